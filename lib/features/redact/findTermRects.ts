import {
  clipRectToPage,
  EMPTY_RECT,
  inflateRect,
  type PageRect,
  type PageSize,
} from '@/lib/model/geometry';
import type { PageCharacters } from '@/lib/services/pdfEngine';
import { UNSPACED_LETTERS } from '@/lib/text/characterClasses';
import type { TextRange } from '@/lib/text/findMatches';
import { getLineRects } from '@/lib/text/getLineRects';

import { findTermMatches } from './termSearch';

/** Paddings are fractions of the line's height. A font's boxes are tight around each glyph. */
const EXACT_PADDING_RATIO = 0.2;
/** The boxes of an OCR layer often start at the baseline, and omit the descenders. */
const APPROXIMATE_PADDING_RATIO = 0.25;
const WORD_CHARACTER_PATTERN = new RegExp(`[^\\s${UNSPACED_LETTERS}]`);
const DIGIT_BY_LOOKALIKE: Record<string, string> = {
  O: '0',
  o: '0',
  I: '1',
  l: '1',
  '|': '1',
  S: '5',
  B: '8',
};

/** Returns the part of the padded rectangle that is on the page, which may be empty. */
export function padRect(rect: PageRect, pageSize: PageSize, paddingRatio: number): PageRect {
  // The shorter side is the line's height, also when the text runs vertically.
  const paddingPt = Math.min(rect.w * pageSize.widthPt, rect.h * pageSize.heightPt) * paddingRatio;
  return clipRectToPage(
    inflateRect(rect, { w: paddingPt / pageSize.widthPt, h: paddingPt / pageSize.heightPt }),
  );
}

export function hasDigitRun(term: string): boolean {
  return /\d{3}/.test(term);
}

/** Keeps every index of `text`. */
export function replaceLookalikes(text: string): string {
  return text.replace(/[OoIl|SB]/g, (character) => DIGIT_BY_LOOKALIKE[character] ?? character);
}

/** Also matches a number in which OCR read a digit as a letter, such as `441O` for `4410`. */
export function findRecognizedMatches(text: string, term: string): TextRange[] {
  const matches = findTermMatches(text, term);
  if (!hasDigitRun(term)) return matches;
  const starts = new Set(matches.map((match) => match.start));
  const lookalikeMatches = findTermMatches(replaceLookalikes(text), replaceLookalikes(term));
  return [...matches, ...lookalikeMatches.filter((match) => !starts.has(match.start))];
}

function extendToWords(text: string, { start, end }: TextRange): TextRange {
  while (WORD_CHARACTER_PATTERN.test(text.charAt(start - 1))) start--;
  while (WORD_CHARACTER_PATTERN.test(text.charAt(end))) end++;
  return { start, end };
}

/** A match without boxes is invisible. Its empty rectangle still has the page rasterised. */
function getPaddedRects(
  characters: PageCharacters,
  range: TextRange,
  pageSize: PageSize,
  paddingRatio: number,
): PageRect[] {
  const rects = getLineRects(characters, range);
  if (rects.length === 0) return [EMPTY_RECT];
  return rects.map((rect) => padRect(rect, pageSize, paddingRatio));
}

/**
 * Returns a rectangle for each line of each occurrence of `term`, and of each of `fragmentRanges`,
 * in text that fonts draw.
 */
export function findExactRects(
  characters: PageCharacters,
  term: string,
  pageSize: PageSize,
  fragmentRanges: TextRange[] = [],
): PageRect[] {
  return [...findTermMatches(characters.text, term), ...fragmentRanges].flatMap((range) =>
    getPaddedRects(characters, range, pageSize, EXACT_PADDING_RATIO),
  );
}

/** Like `findExactRects`, for text from OCR, which locates only whole words reliably. */
export function findRecognizedRects(
  characters: PageCharacters,
  term: string,
  pageSize: PageSize,
  fragmentRanges: TextRange[] = [],
): PageRect[] {
  return [...findRecognizedMatches(characters.text, term), ...fragmentRanges]
    .map((match) => extendToWords(characters.text, match))
    .flatMap((range) => getPaddedRects(characters, range, pageSize, APPROXIMATE_PADDING_RATIO));
}
