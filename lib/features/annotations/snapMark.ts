import {
  createRectFromCorners,
  hasIntersection,
  type PagePoint,
  type PageRect,
  type PageSize,
  type Rotation,
  uniteRects,
} from '@/lib/model/geometry';

import {
  clipRectToPage,
  getPageExtent,
  getUnderlineRect,
  type MarkGeometry,
} from './annotationAppearance';
import { isVertical, type TextLine } from './textLines';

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

export function inflateRect(rect: PageRect, margin: Pick<PageRect, 'w' | 'h'>): PageRect {
  const { x, y, w, h } = rect;
  return { x: x - margin.w, y: y - margin.h, w: w + 2 * margin.w, h: h + 2 * margin.h };
}

function getDistancePt({ line, rect }: LocatedWord, point: PagePoint, size: PageSize): number {
  const x = Math.max(rect.x - point.x, point.x - rect.x - rect.w, 0) * size.widthPt;
  const y = Math.max(rect.y - point.y, point.y - rect.y - rect.h, 0) * size.heightPt;
  return isVertical(line.rotation) ? x + y * ALONG_LINE_WEIGHT : y + x * ALONG_LINE_WEIGHT;
}

/** Returns the words from the drag's start to its end in reading order, as a text selection does. */
function selectWords(lines: TextLine[], { start, end }: Drag, pageSize: PageSize): LocatedWord[] {
  const area = inflateRect(
    createRectFromCorners(start, end),
    getPageExtent(SNAP_DISTANCE, pageSize),
  );
  // Reading order can visit any part of a form or table. Keep to the lines that the drag crosses.
  const words = lines
    .filter(({ rect, rotation }) =>
      hasIntersection(rect, {
        ...area,
        ...(isVertical(rotation) ? { y: 0, h: 1 } : { x: 0, w: 1 }),
      }),
    )
    .flatMap((line) => line.words.map(({ rect }) => ({ line, rect })));
  const touchedWords = words.filter(({ rect }) => hasIntersection(rect, area));
  if (touchedWords.length === 0) return [];

  const indexes = [start, end].map((point) =>
    words.indexOf(
      touchedWords.reduce((nearest, word) =>
        getDistancePt(word, point, pageSize) < getDistancePt(nearest, point, pageSize)
          ? word
          : nearest,
      ),
    ),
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
