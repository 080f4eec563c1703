import { hasErrorCode } from '@/lib/model/errors';
import { truncateToUtf8Bytes } from '@/lib/text/truncateText';

export const MAX_PASSWORD_BYTE_COUNT = 127;

/** Returns the form that revision 6 encryption hashes. PDFBox derives it, and PDFium does not. */
export function preparePassword(typedPassword: string): string {
  return truncateToUtf8Bytes(typedPassword.normalize('NFKC'), MAX_PASSWORD_BYTE_COUNT);
}

/** Codes 0x80 to 0xA0 of PDFDocEncoding, where it differs from ISO 8859-1. 0x9F is undefined. */
const PDF_DOC_CHARACTERS = '•†‡…—–ƒ⁄‹›−‰„“”‘’‚™ﬁﬂŁŒŠŸŽıłœšž\x9f€';
const FIRST_PDF_DOC_CODE = 0x80;

/**
 * Up to revision 4 a password is hashed in PDFDocEncoding, but PDFium and PDFBox encode it in
 * ISO 8859-1. Returns the text for which they get the right bytes.
 */
export function toLegacyPassword(password: string): string {
  return password.replace(/[^\0-\xff]/g, (character) => {
    const index = PDF_DOC_CHARACTERS.indexOf(character);
    return index === -1 ? character : String.fromCharCode(FIRST_PDF_DOC_CODE + index);
  });
}

/** Passes each distinct form to `callback`, until one does not reject with `WrongPassword`. */
export async function tryPasswords<Result>(
  [password, ...fallbacks]: [string, ...string[]],
  callback: (password: string) => Promise<Result>,
): Promise<Result> {
  try {
    return await callback(password);
  } catch (error) {
    const [next, ...rest] = fallbacks.filter((fallback) => fallback !== password);
    if (next === undefined || !hasErrorCode(error, 'WrongPassword')) throw error;
    return tryPasswords([next, ...rest], callback);
  }
}
