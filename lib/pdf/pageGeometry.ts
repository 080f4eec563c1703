import type { PageRect, PageSize, Rotation } from '@/lib/model/geometry';

import { intersectBoxes, invertMatrix, transformBox, type Box, type Matrix } from './matrix';
import { getNumber, getNumbers } from './objects';
import type { PdfPage } from './pdfFile';

// Three coordinate spaces meet here:
// - PageRect: 0-1 of the page as displayed, origin top-left.
// - Display space: points, origin at the bottom-left of the page as displayed, y upwards.
// - User space: the coordinates of the page's own content and annotations.

export interface PageGeometry extends PageSize {
  rotation: Rotation;
  /** The visible area in user space. */
  box: Box;
  /** Maps display space to user space. */
  displayMatrix: Matrix;
}

export const US_LETTER_BOX: Box = [0, 0, 612, 792];

/** Follows PDFium, which displays the pages: it ignores UserUnit, and defaults to US Letter. */
export function getPageGeometry(page: PdfPage): PageGeometry {
  const mediaBox = getMediaBox(page);
  const cropBox = getBox(page, 'CropBox');
  const box = (cropBox && intersectBoxes(cropBox, mediaBox)) ?? mediaBox;
  const rotation = getPageRotation(page);
  const width = box[2] - box[0];
  const height = box[3] - box[1];
  const isSideways = rotation % 180 !== 0;
  return {
    widthPt: isSideways ? height : width,
    heightPt: isSideways ? width : height,
    rotation,
    box,
    displayMatrix: getDisplayMatrix(box, rotation),
  };
}

export function getPageRotation(page: PdfPage): Rotation {
  const quarterTurnCount = Math.trunc((getNumber(page.node, 'Rotate') ?? 0) / 90);
  return ((((quarterTurnCount % 4) + 4) % 4) * 90) as Rotation;
}

export function getMediaBox(page: PdfPage): Box {
  return getBox(page, 'MediaBox') ?? US_LETTER_BOX;
}

/** Returns the matrix that maps the unit square, which an image fills, to `rect` in display space. */
export function getRectMatrix({ widthPt, heightPt }: PageSize, { x, y, w, h }: PageRect): Matrix {
  return [w * widthPt, 0, 0, h * heightPt, x * widthPt, (1 - y - h) * heightPt];
}

export function toUserSpaceBox(geometry: PageGeometry, rect: PageRect): Box {
  const displayBox = transformBox(getRectMatrix(geometry, rect), [0, 0, 1, 1]);
  return transformBox(geometry.displayMatrix, displayBox);
}

export function toPageRect({ displayMatrix, widthPt, heightPt }: PageGeometry, box: Box): PageRect {
  const [left, bottom, right, top] = transformBox(invertMatrix(displayMatrix), box);
  return {
    x: left / widthPt,
    y: 1 - top / heightPt,
    w: (right - left) / widthPt,
    h: (top - bottom) / heightPt,
  };
}

/** Returns null for a box that is missing or empty. Its corners may be in any order. */
function getBox(page: PdfPage, key: string): Box | null {
  const numbers = getNumbers(page.node, key);
  if (numbers.length !== 4) return null;
  const [x1, y1, x2, y2] = numbers as Box;
  if (x1 === x2 || y1 === y2) return null;
  return [Math.min(x1, x2), Math.min(y1, y2), Math.max(x1, x2), Math.max(y1, y2)];
}

function getDisplayMatrix([left, bottom, right, top]: Box, rotation: Rotation): Matrix {
  switch (rotation) {
    case 0:
      return [1, 0, 0, 1, left, bottom];
    case 90:
      return [0, 1, -1, 0, right, bottom];
    case 180:
      return [-1, 0, 0, -1, right, top];
    case 270:
      return [0, -1, 1, 0, left, top];
  }
}
