import { AppError, hasErrorCode } from '@/lib/model/errors';
import type { FileStore } from '@/lib/services/fileStore';

import { loadDocument, type PdfiumDocument } from './document';
import { getHeap, type Pdfium, withCString, withMemory } from './memory';
import { encodePdfBoxPassword } from './saslPrep';
import { createRealShorteningWriter } from './shortenReals';

const FPDF_NO_INCREMENTAL = 2;
const ALL_PERMISSIONS = 0xf3c;
/** `FPDF_FILEWRITE`: the version, which is 1, and the write callback. */
const FILE_WRITE_SIZE_BYTES = 8;

function saveDocument(document: PdfiumDocument, fileStore: FileStore, outPath: string): void {
  const { module } = document;
  const writer = createRealShorteningWriter(fileStore.openWriter(outPath));
  let writeError: unknown;
  // An exception must not unwind through PDFium's frames, so the callback reports failure instead.
  const writeBlock = module.pdfium.addFunction((_self: number, address: number, length: number) => {
    try {
      writer.writeBytes(getHeap(module).subarray(address, address + length));
      return 1;
    } catch (error) {
      writeError = error;
      return 0;
    }
  }, 'iiii');
  const isSaved = withMemory(module, FILE_WRITE_SIZE_BYTES, (address) => {
    module.pdfium.setValue(address, 1, 'i32');
    module.pdfium.setValue(address + 4, writeBlock, 'i32');
    return module.FPDF_SaveAsCopy(document.address, address, FPDF_NO_INCREMENTAL);
  });
  module.pdfium.removeFunction(writeBlock);
  writer.close();
  if (writeError) throw writeError;
  if (!isSaved) throw new AppError('Corrupt', `PDFium cannot write ${outPath}`);
}

export function writeEncryptedCopy(
  module: Pdfium,
  fileStore: FileStore,
  inPath: string,
  outPath: string,
  password: string,
): void {
  const passwordBytes = encodePdfBoxPassword(password);
  if (!passwordBytes) throw new AppError('UnsupportedPassword', 'SASLprep prohibits the password');
  const document = loadDocument(module, fileStore, inPath, new Uint8Array());
  try {
    withCString(module, passwordBytes, (passwordAddress) =>
      module.pdfium.ccall(
        'EPDF_SetEncryption',
        'number',
        ['number', 'number', 'number', 'number'],
        [document.address, passwordAddress, passwordAddress, ALL_PERMISSIONS],
      ),
    );
    saveDocument(document, fileStore, outPath);
  } finally {
    document.close();
  }
}

/** PDFBox prepares the password of a revision 6 file, and takes that of an older file as typed. */
function loadAsPdfBox(
  module: Pdfium,
  fileStore: FileStore,
  path: string,
  password: string,
): PdfiumDocument {
  const typedBytes = new TextEncoder().encode(password);
  try {
    return loadDocument(module, fileStore, path, encodePdfBoxPassword(password) ?? typedBytes);
  } catch (error) {
    if (!hasErrorCode(error, 'WrongPassword')) throw error;
    const document = loadDocument(module, fileStore, path, typedBytes);
    if (module.FPDF_GetSecurityHandlerRevision(document.address) < 6) return document;
    document.close();
    throw error;
  }
}

export function writeDecryptedCopy(
  module: Pdfium,
  fileStore: FileStore,
  inPath: string,
  outPath: string,
  password: string,
): void {
  const document = loadAsPdfBox(module, fileStore, inPath, password);
  try {
    module.EPDF_RemoveEncryption(document.address);
    saveDocument(document, fileStore, outPath);
  } finally {
    document.close();
  }
}
