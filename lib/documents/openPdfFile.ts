import { hasErrorCode } from '@/lib/model/errors';
import type { OpenedPdf, PdfEngine } from '@/lib/services/pdfEngine';

import { preparePassword } from './password';

export interface OpenPdfFile extends OpenedPdf {
  path: string;
  /** The form of the password that opened the file, or null when it needs none. */
  password: string | null;
}

/** Opens the file with the password as typed, then in its prepared form. */
export async function openPdfFile(
  pdfEngine: PdfEngine,
  path: string,
  password: string | null,
): Promise<OpenPdfFile> {
  try {
    return { ...(await pdfEngine.open(path, password)), path, password };
  } catch (error) {
    const preparedPassword = password && preparePassword(password);
    if (!hasErrorCode(error, 'WrongPassword') || preparedPassword === password) throw error;
    return { ...(await pdfEngine.open(path, preparedPassword)), path, password: preparedPassword };
  }
}

/** Passes `file` to `callback`, and closes it afterwards. */
export async function withOpenPdfFile<Result>(
  pdfEngine: PdfEngine,
  file: OpenPdfFile,
  callback: (file: OpenPdfFile) => Promise<Result>,
): Promise<Result> {
  try {
    return await callback(file);
  } finally {
    await pdfEngine.closeDocument(file.handle);
  }
}
