import {
  clipRectToPage,
  createRectFromCorners,
  hasIntersection,
  inflateRect,
  isSideways,
  uniteRects,
  type PagePoint,
  type PageRect,
  type PageSize,
  type Rotation,
} from '@/lib/model/geometry';

import { getPageExtent, getUnderlineRect, type MarkGeometry } from './annotationAppearance';
import type { TextLine } from './textLines';

// Fractions of the page's long side.
const SNAP_DISTANCE = 0.008;
const LINE_PADDING = 0.0015;
const MIN_FREE_MARK_SIDE = 0.018;

/** A finger in the margin means the line beside it, and not a nearer word of another line. */
const ALONG_LINE_WEIGHT = 0.05;

export type MarkType = 'highlight' | 'underline';

interface Drag {
  start: PagePoint;
  end: PagePoint;
}

interface LocatedWord {
  line: TextLine;
  rect: PageRect;
}

function getDistancePt({ line, rect }: LocatedWord, point: PagePoint, size: PageSize): number {
  const x = Math.max(rect.x - point.x, point.x - rect.x - rect.w, 0) * size.widthPt;
  const y = Math.max(rect.y - point.y, point.y - rect.y - rect.h, 0) * size.heightPt;
  return isSideways(line.rotation) ? x + y * ALONG_LINE_WEIGHT : y + x * ALONG_LINE_WEIGHT;
}

function findNearestWord(words: LocatedWord[], point: PagePoint, size: PageSize): LocatedWord {
  return words.reduce((nearest, word) =>
    getDistancePt(word, point, size) < getDistancePt(nearest, point, size) ? word : nearest,
  );
}

/** Returns the position of the line's middle along the direction in which lines follow each other. */
function getLineOffset({ rect: { x, y, w, h } }: TextLine, rotation: Rotation): number {
  return { 0: y + h / 2, 90: -x - w / 2, 180: -y - h / 2, 270: x + w / 2 }[rotation];
}

function listWords(lines: TextLine[]): LocatedWord[] {
  return lines.flatMap((line) => line.words.map(({ rect }) => ({ line, rect })));
}

/** Returns the words from the drag's start to its end, as a text selection does. */
function selectWords(lines: TextLine[], { start, end }: Drag, pageSize: PageSize): LocatedWord[] {
  const area = inflateRect(
    createRectFromCorners(start, end),
    getPageExtent(SNAP_DISTANCE, pageSize),
  );
  const touchedWords = listWords(lines).filter(({ rect }) => hasIntersection(rect, area));
  if (touchedWords.length === 0) return [];
  const startWord = findNearestWord(touchedWords, start, pageSize);
  const endWord = findNearestWord(touchedWords, end, pageSize);

  // The engine's line order jumps around forms, and runs backwards on some rotated pages. Take the
  // lines that lie between the two words' lines, in the order in which they are displayed.
  const { rotation } = startWord.line;
  const block = uniteRects(startWord.line.rect, endWord.line.rect);
  const words = listWords(
    lines
      .filter((line) => line.rotation === rotation || line === endWord.line)
      .filter(({ rect }) => hasIntersection(rect, block))
      .sort((first, second) => getLineOffset(first, rotation) - getLineOffset(second, rotation)),
  );
  const indexes = [startWord, endWord].map((word) =>
    words.findIndex(({ rect }) => rect === word.rect),
  );
  return words.slice(Math.min(...indexes), Math.max(...indexes) + 1);
}

/** A swipe has no thickness, so it gets that of a line: around a highlight, above an underline. */
function getFreeRect(type: MarkType, { start, end }: Drag, pageSize: PageSize): PageRect {
  const rect = createRectFromCorners(start, end);
  const minimum = getPageExtent(MIN_FREE_MARK_SIDE, pageSize);
  const w = Math.max(rect.w, minimum.w);
  const h = Math.max(rect.h, minimum.h);
  const y = rect.y - (h - rect.h) * (type === 'underline' ? 1 : 0.5);
  return { x: rect.x - (w - rect.w) / 2, y, w, h };
}

export function createMarkGeometry(
  type: MarkType,
  textRects: PageRect[],
  textRotation: Rotation,
  pageSize: PageSize,
): MarkGeometry {
  const padding = getPageExtent(LINE_PADDING, pageSize);
  const lineRects = textRects.map((rect) => clipRectToPage(inflateRect(rect, padding)));
  const strokes =
    type === 'underline'
      ? lineRects.map((line) => getUnderlineRect(line, textRotation, pageSize))
      : [];
  return { type, lineRects, rect: [...lineRects, ...strokes].reduce(uniteRects) };
}

/** Snaps a drag to whole words and their lines. Where it touches no text, it marks its own area. */
export function snapMark(
  type: MarkType,
  lines: TextLine[],
  drag: Drag,
  pageSize: PageSize,
): MarkGeometry {
  const rectByLine = new Map<TextLine, PageRect>();
  for (const { line, rect } of selectWords(lines, drag, pageSize)) {
    rectByLine.set(line, uniteRects(rectByLine.get(line) ?? rect, rect));
  }
  const [firstLine] = rectByLine.keys();
  return firstLine
    ? createMarkGeometry(type, [...rectByLine.values()], firstLine.rotation, pageSize)
    : createMarkGeometry(type, [getFreeRect(type, drag, pageSize)], 0, pageSize);
}
