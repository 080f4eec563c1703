const MAX_PASSWORD_BYTES = 127;

// The tables of RFC 3454 that RFC 4013 selects.
const NON_ASCII_SPACE = /[\u00A0\u1680\u2000-\u200B\u202F\u205F\u3000]/gu;
const MAPPED_TO_NOTHING =
  /\u034F|[\u180B-\u180D\uFE00-\uFE0F]|[\u00AD\u1806\u200C\u2060\uFEFF]|\u200D/gu;
const PROHIBITED =
  /[\p{Cc}\p{Co}\p{Cs}\p{Cn}\u06DD\u070F\u180E\u200E\u200F\u2028-\u202E\u2061-\u2063\u206A-\u206F\u2FF0-\u2FFB\uFFF9-\uFFFD\u{1D173}-\u{1D17A}\u{E0001}-\u{E007F}]/u;
const RIGHT_TO_LEFT_LETTER = /(?=\p{L})[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC]/u;
const LETTER = /\p{L}/u;

function violatesBidirectionalRule(text: string): boolean {
  if (!RIGHT_TO_LEFT_LETTER.test(text)) return false;
  const characters = [...text];
  return characters.some((character, index) => {
    const isAtEdge = index === 0 || index === characters.length - 1;
    return (isAtEdge || LETTER.test(character)) && !RIGHT_TO_LEFT_LETTER.test(character);
  });
}

/**
 * Returns the bytes from which PDFBox derives a revision 6 key: SASLprep, then the first 127 bytes
 * of UTF-8. Returns null when SASLprep prohibits `password`.
 */
export function encodePdfBoxPassword(password: string): Uint8Array | null {
  const prepared = password
    .replace(NON_ASCII_SPACE, ' ')
    .replace(MAPPED_TO_NOTHING, '')
    .normalize('NFKC');
  if (PROHIBITED.test(prepared) || violatesBidirectionalRule(prepared)) return null;
  return new TextEncoder().encode(prepared).subarray(0, MAX_PASSWORD_BYTES);
}
