import { createRectFromCorners, EMPTY_RECT, uniteRects, type PageRect } from '@/lib/model/geometry';
import type { PageCharacters } from '@/lib/services/pdfEngine';

import { splitIntoCharacters } from './glyphWidths';
import { getLinePoint, type PageTextLine } from './pageTextLine';

/** Returns the bounds of the part of `line` between two fractions of its length. */
export function getSpanRect(line: PageTextLine, start: number, end: number): PageRect {
  return uniteRects(
    createRectFromCorners(getLinePoint(line, start, 0), getLinePoint(line, end, 1)),
    createRectFromCorners(getLinePoint(line, start, 1), getLinePoint(line, end, 0)),
  );
}

/** Returns recognised lines in the form that `PdfEngine` gives for a page's own text. */
export function getPageCharacters(lines: PageTextLine[]): PageCharacters {
  const characters: PageCharacters = { text: '', boxes: [] };
  const appendCharacter = (character: string, { x, y, w, h }: PageRect): void => {
    characters.text += character;
    characters.boxes.push(x, y, w, h);
  };
  lines.forEach((line, lineIndex) => {
    if (lineIndex > 0) for (const character of '\r\n') appendCharacter(character, EMPTY_RECT);
    line.words.forEach((word, wordIndex) => {
      if (wordIndex > 0) appendCharacter(' ', EMPTY_RECT);
      for (const { text, start, end } of splitIntoCharacters(word)) {
        appendCharacter(text, getSpanRect(line, start, end));
      }
    });
  });
  return characters;
}
