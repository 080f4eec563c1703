import { truncateToUtf8Bytes } from '@/lib/text/truncateText';

export const MAX_PASSWORD_BYTE_COUNT = 127;

/** Returns the form that revision 6 encryption hashes. PDFBox derives it, and PDFium does not. */
export function preparePassword(typedPassword: string): string {
  return truncateToUtf8Bytes(typedPassword.normalize('NFKC'), MAX_PASSWORD_BYTE_COUNT);
}
