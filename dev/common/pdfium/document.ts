import { AppError } from '@/lib/model/errors';
import type { FileReader, FileStore } from '@/lib/services/fileStore';

import { getHeap, type Pdfium, withCString } from './memory';

const FPDF_ERR_PASSWORD = 4;
/** `FPDF_FILEACCESS`: the file's length, the read callback and its first argument. */
const FILE_ACCESS_SIZE_BYTES = 12;

export interface PdfiumDocument {
  module: Pdfium;
  address: number;
  formAddress: number;
  close(): void;
}

/** Describes `reader` to PDFium, which then reads the blocks that it needs. */
function createFileAccess(module: Pdfium, reader: FileReader): { address: number; close(): void } {
  const { pdfium } = module;
  const readBlock = pdfium.addFunction(
    (_parameter: number, offset: number, bufferAddress: number, length: number) => {
      const bytes = reader.readBytes(offset, length);
      getHeap(module).set(bytes, bufferAddress);
      return bytes.length === length ? 1 : 0;
    },
    'iiiii',
  );
  const address = pdfium.wasmExports.malloc(FILE_ACCESS_SIZE_BYTES);
  pdfium.setValue(address, reader.sizeBytes, 'i32');
  pdfium.setValue(address + 4, readBlock, 'i32');
  return {
    address,
    close() {
      pdfium.wasmExports.free(address);
      pdfium.removeFunction(readBlock);
      reader.close();
    },
  };
}

/** Throws `WrongPassword` or `Corrupt`. */
export function loadDocument(
  module: Pdfium,
  fileStore: FileStore,
  path: string,
  password: Uint8Array,
): PdfiumDocument {
  if (!fileStore.hasFile(path)) throw new AppError('Corrupt', `${path} does not exist`);
  const fileAccess = createFileAccess(module, fileStore.openReader(path));
  const address = withCString(module, password, (passwordAddress) =>
    module.pdfium.ccall(
      'FPDF_LoadCustomDocument',
      'number',
      ['number', 'number'],
      [fileAccess.address, passwordAddress],
    ),
  );
  if (address === 0) {
    const errorNumber = module.FPDF_GetLastError();
    fileAccess.close();
    const code = errorNumber === FPDF_ERR_PASSWORD ? 'WrongPassword' : 'Corrupt';
    throw new AppError(code, `PDFium cannot open ${path}: error ${errorNumber}`);
  }

  const formInfoAddress = module.PDFiumExt_OpenFormFillInfo();
  const formAddress = module.PDFiumExt_InitFormFillEnvironment(address, formInfoAddress);
  return {
    module,
    address,
    formAddress,
    close() {
      module.PDFiumExt_ExitFormFillEnvironment(formAddress);
      module.PDFiumExt_CloseFormFillInfo(formInfoAddress);
      module.FPDF_CloseDocument(address);
      fileAccess.close();
    },
  };
}

export function withPage<Result>(
  { module, address }: PdfiumDocument,
  pageIndex: number,
  callback: (pageAddress: number) => Result,
): Result {
  const pageAddress = module.FPDF_LoadPage(address, pageIndex);
  if (pageAddress === 0) throw new AppError('Corrupt', `PDFium cannot load pageIndex ${pageIndex}`);
  try {
    return callback(pageAddress);
  } finally {
    module.FPDF_ClosePage(pageAddress);
  }
}
