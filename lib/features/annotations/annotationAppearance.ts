import type { Annotation } from '@/lib/model/annotation';
import {
  centerRect,
  clipRectToPage,
  uniteRects,
  type PagePoint,
  type PageRect,
  type PageSize,
  type Rotation,
} from '@/lib/model/geometry';

// How annotations look on screen, in exported PDFs and in exported images. Lengths are fractions
// of the page's long side, so that they look the same on a page of any size.

/** A highlight is multiplied with the page at this opacity. Underlines and notes are opaque. */
export const HIGHLIGHT_OPACITY = 0.5;
const UNDERLINE_THICKNESS = 0.0024;

/** A note is a disc in its colour that fills its `rect`, with these bars in 0-1 of that `rect`. */
export const NOTE_GLYPH_RECTS: readonly PageRect[] = [
  { x: 0.28, y: 0.3, w: 0.44, h: 0.08 },
  { x: 0.28, y: 0.46, w: 0.44, h: 0.08 },
  { x: 0.28, y: 0.62, w: 0.28, h: 0.08 },
];
export const NOTE_GLYPH_COLOR = '#1E293B';
const NOTE_DIAMETER = 0.042;

export type MarkGeometry = Pick<Annotation, 'type' | 'rect' | 'lineRects'>;

/** Converts a fraction of the long side to fractions of the page's width and height. */
export function getPageExtent(length: number, size: PageSize): Pick<PageRect, 'w' | 'h'> {
  const lengthPt = length * Math.max(size.widthPt, size.heightPt);
  return { w: Math.min(1, lengthPt / size.widthPt), h: Math.min(1, lengthPt / size.heightPt) };
}

export function getNoteRect(center: PagePoint, pageSize: PageSize): PageRect {
  return centerRect(getPageExtent(NOTE_DIAMETER, pageSize), center);
}

/** Returns the stroke along the baseline side of a line whose text is turned by `textRotation`. */
export function getUnderlineRect(
  line: PageRect,
  textRotation: Rotation,
  pageSize: PageSize,
): PageRect {
  const { w, h } = getPageExtent(UNDERLINE_THICKNESS, pageSize);
  const strokeByRotation: Record<Rotation, PageRect> = {
    0: { ...line, y: line.y + line.h, h },
    90: { ...line, x: line.x - w, w },
    180: { ...line, y: line.y - h, h },
    270: { ...line, x: line.x + line.w, w },
  };
  return clipRectToPage(strokeByRotation[textRotation]);
}

/**
 * Returns the clockwise rotation of an underline's text on the displayed page. Its `rect` bounds the
 * strokes too, so it overhangs the lines on the baseline side, also after the page is rotated.
 */
export function getUnderlineRotation({ rect, lineRects }: MarkGeometry): Rotation {
  const epsilon = 1e-6;
  const lines = lineRects.reduce(uniteRects, lineRects[0] ?? rect);
  if (rect.x < lines.x - epsilon) return 90;
  if (rect.y < lines.y - epsilon) return 180;
  return rect.w > lines.w + epsilon ? 270 : 0;
}

/** Returns the rectangles that a highlight or an underline fills with its colour. */
export function getMarkRects(mark: MarkGeometry, pageSize: PageSize): PageRect[] {
  if (mark.type !== 'underline') return mark.lineRects;
  const textRotation = getUnderlineRotation(mark);
  return mark.lineRects.map((line) => getUnderlineRect(line, textRotation, pageSize));
}
