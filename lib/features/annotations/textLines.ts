import { hasErrorCode } from '@/lib/model/errors';
import {
  getRectCenter,
  hasIntersection,
  isSideways,
  uniteRects,
  type PageRect,
  type PageSize,
  type Rotation,
} from '@/lib/model/geometry';
import type { PageCharacters, PdfEngine } from '@/lib/services/pdfEngine';
import {
  LINE_END_HYPHENS,
  RIGHT_TO_LEFT_BLOCKS,
  UNSPACED_LETTERS,
} from '@/lib/text/characterClasses';
import { getLineRects } from '@/lib/text/getLineRects';

const LINE = new RegExp(`[^\\r\\n${LINE_END_HYPHENS}]+[${LINE_END_HYPHENS}]?`, 'g');
const WORD = new RegExp(`[${UNSPACED_LETTERS}]\\s*|[^\\s${UNSPACED_LETTERS}]+\\s*`, 'g');
const LINE_END_HYPHEN = new RegExp(`[${LINE_END_HYPHENS}]`);
const RIGHT_TO_LEFT_LETTER = new RegExp(`[${RIGHT_TO_LEFT_BLOCKS}]`);

export interface TextWord {
  /** With the spaces that follow it. */
  text: string;
  /** As thick as its line. */
  rect: PageRect;
}

export interface TextLine {
  words: TextWord[];
  rect: PageRect;
  /** The clockwise rotation of the text on the displayed page. */
  rotation: Rotation;
}

/** Derives the rotation from the direction in which the characters `start` to `end` advance. */
function getTextRotation(
  { text, boxes }: PageCharacters,
  start: number,
  end: number,
  pageSize: PageSize,
): Rotation {
  // Each pair of adjacent characters votes, so a right-to-left line may contain numbers.
  const votes: Record<Rotation, number> = { 0: 0, 90: 0, 180: 0, 270: 0 };
  for (let index = start; index < end - 1; index++) {
    const [x = 0, y = 0, w = 0, h = 0, nextX = 0, nextY = 0, nextW = 0, nextH = 0] = boxes.slice(
      index * 4,
      index * 4 + 8,
    );
    if (w * h === 0 || nextW * nextH === 0) continue;
    const sign = RIGHT_TO_LEFT_LETTER.test(text.charAt(index)) ? -1 : 1;
    const stepX = sign * (nextX + nextW / 2 - x - w / 2) * pageSize.widthPt;
    const stepY = sign * (nextY + nextH / 2 - y - h / 2) * pageSize.heightPt;
    if (Math.abs(stepX) >= Math.abs(stepY)) votes[stepX >= 0 ? 0 : 180]++;
    else votes[stepY > 0 ? 90 : 270]++;
  }
  return ([90, 180, 270] as const).reduce<Rotation>(
    (best, rotation) => (votes[rotation] > votes[best] ? rotation : best),
    0,
  );
}

export function splitTextLines(characters: PageCharacters, pageSize: PageSize): TextLine[] {
  return [...characters.text.matchAll(LINE)].flatMap(({ 0: lineText, index: lineStart }) => {
    const words = [...lineText.matchAll(WORD)].flatMap(({ 0: text, index }) => {
      const start = lineStart + index;
      const [rect] = getLineRects(characters, { start, end: start + text.trimEnd().length });
      return rect ? [{ text: text.replace(LINE_END_HYPHEN, '-'), rect }] : [];
    });
    if (words.length === 0) return [];

    const rect = words.map((word) => word.rect).reduce(uniteRects);
    const rotation = getTextRotation(characters, lineStart, lineStart + lineText.length, pageSize);
    const thickness = isSideways(rotation) ? { x: rect.x, w: rect.w } : { y: rect.y, h: rect.h };
    for (const word of words) word.rect = { ...word.rect, ...thickness };
    return [{ words, rect, rotation }];
  });
}

/** A page that the engine cannot load has no lines. */
export async function loadTextLines(
  pdfEngine: PdfEngine,
  handle: number,
  pageIndex: number,
  pageSize: PageSize,
): Promise<TextLine[]> {
  try {
    return splitTextLines(await pdfEngine.extractPageCharacters(handle, pageIndex), pageSize);
  } catch (error) {
    if (hasErrorCode(error, 'Corrupt')) return [];
    throw error;
  }
}

/** Returns the words whose centres lie in one of `rects`. */
export function getTextInRects(lines: TextLine[], rects: PageRect[]): string {
  const isInRects = (word: TextWord): boolean =>
    rects.some((rect) => hasIntersection(rect, { ...getRectCenter(word.rect), w: 0, h: 0 }));
  return lines
    .map(({ words }) => words.filter(isInRects).map(({ text }) => text))
    .map((texts) => texts.join('').trim())
    .filter((text) => text !== '')
    .join(' ');
}
