function getUtf8Length(character: string): number {
  const codePoint = character.codePointAt(0) ?? 0;
  if (codePoint < 0x80) return 1;
  if (codePoint < 0x800) return 2;
  return codePoint < 0x10000 ? 3 : 4;
}

function truncateToSize(
  text: string,
  maxSize: number,
  getSize: (character: string) => number,
): string {
  let truncatedText = '';
  let size = 0;
  for (const character of text) {
    size += getSize(character);
    if (size > maxSize) break;
    truncatedText += character;
  }
  return truncatedText;
}

/** Keeps at most `maxLength` UTF-16 code units, without splitting a code point. */
export function truncateToLength(text: string, maxLength: number): string {
  return truncateToSize(text, maxLength, (character) => character.length);
}

/** Keeps at most `maxByteCount` bytes of UTF-8, without splitting a code point. */
export function truncateToUtf8Bytes(text: string, maxByteCount: number): string {
  return truncateToSize(text, maxByteCount, getUtf8Length);
}
