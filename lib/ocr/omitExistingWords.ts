import { hasIntersection } from '@/lib/model/geometry';
import type { PageCharacters } from '@/lib/services/pdfEngine';
import { getLineRects } from '@/lib/text/getLineRects';

import type { Word } from './decodeLine';
import { getSpanRect } from './getPageCharacters';
import type { PageTextLine } from './pageTextLine';

/** Drops the words that a scanned page already has as text at that position, such as a footer. */
export function omitExistingWords(lines: PageTextLine[], existing: PageCharacters): PageTextLine[] {
  const existingWords = [...existing.text.matchAll(/\S+/g)].map(({ 0: text, index }) => ({
    text,
    rects: getLineRects(existing, { start: index, end: index + text.length }),
  }));
  const isExisting = (line: PageTextLine, word: Word): boolean =>
    existingWords.some(
      ({ text, rects }) =>
        text === word.text &&
        rects.some((rect) => hasIntersection(rect, getSpanRect(line, word.start, word.end))),
    );
  return lines
    .map((line) => ({ ...line, words: line.words.filter((word) => !isExisting(line, word)) }))
    .filter((line) => line.words.length > 0);
}
