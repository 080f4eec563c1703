/** Latin, Greek and Cyrillic accents, Hebrew and Arabic vowel points, and zero-width characters. */
const IGNORED_CHARACTERS =
  /[\u0300-\u036f\u0591-\u05bd\u05bf\u05c1\u05c2\u05c7\u064b-\u065f\u0670]|[\u0640\u200b-\u200f\u2060\ufeff]/g;

/** Characters that Unicode does not decompose, but that users type in their plain form. */
const REPLACEMENT_BY_CHARACTER: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ħ: 'h',
  ı: 'i',
  ς: 'σ',
  // Fonts draw the Persian yeh and keheh with the glyphs of the Arabic yeh and kaf.
  '\u06cc': '\u064a',
  '\u06a9': '\u0643',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
  '‐': '-',
  '‒': '-',
  '–': '-',
  '—': '-',
  '−': '-',
};
const REPLACED_CHARACTERS = new RegExp(`[${Object.keys(REPLACEMENT_BY_CHARACTER).join('')}]`, 'g');

/** Removes the differences that search ignores: case, diacritics, ligatures and typographic forms. */
export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(IGNORED_CHARACTERS, '')
    .replace(REPLACED_CHARACTERS, (character) => REPLACEMENT_BY_CHARACTER[character] ?? character);
}
