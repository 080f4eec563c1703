import type { OpenedPdf, PdfEngine } from '@/lib/services/pdfEngine';

import { preparePassword, toLegacyPassword, tryPasswords } from './password';

export interface OpenPdfFile extends OpenedPdf {
  path: string;
  /** The password that opened the file, as typed or prepared, or null when it needs none. */
  password: string | null;
}

/** Opens the file with the password as typed, then in the forms that its revision may need. */
export async function openPdfFile(
  pdfEngine: PdfEngine,
  path: string,
  password: string | null,
): Promise<OpenPdfFile> {
  if (password === null) return { ...(await pdfEngine.open(path, null)), path, password };
  const preparedPassword = preparePassword(password);
  return tryPasswords([password, preparedPassword, toLegacyPassword(password)], async (form) => ({
    ...(await pdfEngine.open(path, form)),
    path,
    // A copy is encrypted with this, so it must be text that the user can type.
    password: form === preparedPassword ? form : password,
  }));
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
