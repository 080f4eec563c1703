import type { Document } from '@/lib/model/document';
import { AppError } from '@/lib/model/errors';
import type { FileStore } from '@/lib/services/fileStore';

import type { LibraryContext } from './context';
import { openPdfFile, type OpenPdfFile } from './openPdfFile';
import { createDocumentCacheDirectory } from './temporaryFiles';

export interface OpenDocument extends OpenPdfFile {
  document: Document;
  /** For plaintext derived from the document. `closeDocument` deletes it. */
  renderDirectory: string;
}

export function assertFileExists(fileStore: FileStore, document: Document): void {
  if (!fileStore.hasFile(document.filePath)) {
    throw new AppError('FileMissing', `The file of document ${document.id} does not exist`);
  }
}

/** Rejects with `FileMissing`, `WrongPassword` or `Corrupt`. */
export async function openDocument(
  { services }: LibraryContext,
  document: Document,
  password: string | null,
): Promise<OpenDocument> {
  assertFileExists(services.fileStore, document);
  const requiredPassword = document.isEncrypted ? password : null;
  const file = await openPdfFile(services.pdfEngine, document.filePath, requiredPassword);
  try {
    return {
      ...file,
      document,
      renderDirectory: createDocumentCacheDirectory(services, document.id),
    };
  } catch (error) {
    await services.pdfEngine.closeDocument(file.handle);
    throw error;
  }
}

export async function closeDocument(
  { services }: LibraryContext,
  source: OpenDocument,
): Promise<void> {
  try {
    // The engine runs calls in order, so no render can write to the directory after this.
    await services.pdfEngine.closeDocument(source.handle);
  } finally {
    await services.fileStore.deletePathAsync(source.renderDirectory);
  }
}

/** Opens the document for the duration of `callback`. */
export async function withOpenDocument<Result>(
  library: LibraryContext,
  document: Document,
  password: string | null,
  callback: (source: OpenDocument) => Promise<Result>,
): Promise<Result> {
  const source = await openDocument(library, document, password);
  try {
    return await callback(source);
  } finally {
    await closeDocument(library, source);
  }
}
