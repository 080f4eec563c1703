import {
  getMarkRects,
  getUnderlineRotation,
  HIGHLIGHT_OPACITY,
  NOTE_GLYPH_COLOR,
  NOTE_GLYPH_RECTS,
} from '@/lib/features/annotations/annotationAppearance';
import type { Annotation } from '@/lib/model/annotation';
import type { PageRect, Rotation } from '@/lib/model/geometry';
import { createFormXObject } from '@/lib/pdf/formXObject';
import { type Box, formatNumbers, multiplyMatrices, transformPoint } from '@/lib/pdf/matrix';
import type { DictLiteral } from '@/lib/pdf/objects';
import { getRectMatrix, type PageGeometry, toUserSpaceBox } from '@/lib/pdf/pageGeometry';
import { parseColor } from '@/lib/pdf/parseColor';
import type { PdfFile } from '@/lib/pdf/pdfFile';

const PRINT_FLAG = 4;
const NO_ROTATE_FLAG = 16;

/** The disc that fills the unit square, as four Bézier curves. */
const DISC_PATH = [
  '1 .5 m',
  '1 .776 .776 1 .5 1 c',
  '.224 1 0 .776 0 .5 c',
  '0 .224 .224 0 .5 0 c',
  '.776 0 1 .224 1 .5 c',
].join(' ');

type Corner = [x: number, y: number];

const TOP_LEFT: Corner = [0, 1];
const TOP_RIGHT: Corner = [1, 1];
const BOTTOM_LEFT: Corner = [0, 0];
const BOTTOM_RIGHT: Corner = [1, 0];

/** The order of QuadPoints for text with each rotation. Viewers take the last two as the baseline. */
const QUAD_CORNERS_BY_ROTATION: Record<Rotation, Corner[]> = {
  0: [TOP_LEFT, TOP_RIGHT, BOTTOM_LEFT, BOTTOM_RIGHT],
  90: [TOP_RIGHT, BOTTOM_RIGHT, TOP_LEFT, BOTTOM_LEFT],
  180: [BOTTOM_RIGHT, BOTTOM_LEFT, TOP_RIGHT, TOP_LEFT],
  270: [BOTTOM_LEFT, TOP_LEFT, BOTTOM_RIGHT, TOP_RIGHT],
};

function formatFill(color: string, path: string): string {
  return `${formatNumbers(parseColor(color))} rg ${path} f`;
}

function formatBoxPath([left, bottom, right, top]: Box): string {
  return `${formatNumbers([left, bottom, right - left, top - bottom])} re`;
}

/** Returns a corner of `rect`, as displayed, in user space. */
function toUserSpacePoint(
  geometry: PageGeometry,
  rect: PageRect,
  [x, y]: Corner,
): [number, number] {
  const matrix = multiplyMatrices(getRectMatrix(geometry, rect), geometry.displayMatrix);
  return transformPoint(matrix, x, y);
}

/** Returns the entries of a Highlight or an Underline annotation. */
export function createMarkEntries(
  pdf: PdfFile,
  geometry: PageGeometry,
  mark: Annotation,
): DictLiteral {
  const isHighlight = mark.type === 'highlight';
  const opacity = isHighlight ? HIGHLIGHT_OPACITY : 1;
  const box = toUserSpaceBox(geometry, mark.rect);
  const corners = QUAD_CORNERS_BY_ROTATION[getUnderlineRotation(mark)];
  const path = getMarkRects(mark, geometry)
    .map((rect) => formatBoxPath(toUserSpaceBox(geometry, rect)))
    .join(' ');
  const appearance = createFormXObject(pdf, `/G gs ${formatFill(mark.color, path)}`, box, {
    ExtGState: { G: { ca: opacity, BM: isHighlight ? 'Multiply' : 'Normal' } },
  });
  return {
    Subtype: isHighlight ? 'Highlight' : 'Underline',
    F: PRINT_FLAG,
    Rect: box,
    QuadPoints: mark.lineRects.flatMap((line) =>
      corners.flatMap((corner) => toUserSpacePoint(geometry, line, corner)),
    ),
    C: parseColor(mark.color),
    CA: opacity,
    AP: { N: appearance },
  };
}

/**
 * Returns the entries of a Text annotation. Some viewers keep its icon upright on a rotated page
 * even without NoRotate, so the flag is set, and Rect starts at the top-left corner as displayed.
 */
export function createNoteEntries(
  pdf: PdfFile,
  geometry: PageGeometry,
  note: Annotation,
): DictLiteral {
  const [left, top] = toUserSpacePoint(geometry, note.rect, TOP_LEFT);
  const widthPt = note.rect.w * geometry.widthPt;
  const heightPt = note.rect.h * geometry.heightPt;
  const glyphPath = NOTE_GLYPH_RECTS.map(({ x, y, w, h }) =>
    formatBoxPath([x, 1 - y - h, x + w, 1 - y]),
  ).join(' ');
  const content = [
    `${formatNumbers([widthPt, 0, 0, heightPt, 0, 0])} cm`,
    formatFill(note.color, DISC_PATH),
    formatFill(NOTE_GLYPH_COLOR, glyphPath),
  ].join('\n');
  return {
    Subtype: 'Text',
    Name: 'Comment',
    F: PRINT_FLAG | NO_ROTATE_FLAG,
    Rect: [left, top - heightPt, left + widthPt, top],
    C: parseColor(note.color),
    AP: { N: createFormXObject(pdf, content, [0, 0, widthPt, heightPt]) },
  };
}
