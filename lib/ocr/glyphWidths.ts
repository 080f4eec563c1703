import type { Word } from './decodeLine';

/**
 * Approximate advance widths of Latin print, in thousandths of the font size. They divide a word's
 * measured width among its characters.
 */
const NARROW_WIDTH = 290;
const REGULAR_WIDTH = 530;
const CAPITAL_WIDTH = 680;
const WIDE_WIDTH = 850;

export const GLYPH_WIDTHS = [NARROW_WIDTH, REGULAR_WIDTH, CAPITAL_WIDTH, WIDE_WIDTH];

const NARROW_CHARACTERS = " iíìîïıjlłftrI.,:;'’‘!|()[]/-";
const WIDE_CHARACTERS = 'mwMW@%æœÆŒ—…';

export function getGlyphWidth(character: string): number {
  if (NARROW_CHARACTERS.includes(character)) return NARROW_WIDTH;
  if (WIDE_CHARACTERS.includes(character)) return WIDE_WIDTH;
  return character === character.toLowerCase() ? REGULAR_WIDTH : CAPITAL_WIDTH;
}

export function getTextWidth(text: string): number {
  let width = 0;
  for (const character of text) width += getGlyphWidth(character);
  return width;
}

/** Returns each character of `word` with its own part of the word's span. */
export function splitIntoCharacters(word: Word): Word[] {
  const scale = (word.end - word.start) / getTextWidth(word.text);
  let end = word.start;
  return [...word.text].map((text) => {
    const start = end;
    end += scale * getGlyphWidth(text);
    return { text, start, end };
  });
}
