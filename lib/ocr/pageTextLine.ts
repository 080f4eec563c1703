import type { PagePoint, PixelSize } from '@/lib/model/geometry';

import type { Word } from './decodeLine';
import { getBoxPoint } from './lineBox';
import type { RecognizedLine } from './recognizeLine';

/** A recognised line on the displayed page. The corners are named as its reader sees them. */
export interface PageTextLine {
  words: Word[];
  bottomLeft: PagePoint;
  bottomRight: PagePoint;
  topLeft: PagePoint;
}

/** The share of a detected box's height from the top of an ascender to the end of a descender. */
const PRINT_HEIGHT_RATIO = 0.7;

export function createPageTextLine(line: RecognizedLine, imageSize: PixelSize): PageTextLine {
  const halfLengthPx = line.box.lengthPx / 2;
  const halfHeightPx = (PRINT_HEIGHT_RATIO * line.box.heightPx) / 2;
  const getCorner = (alongPx: number, downPx: number): PagePoint => {
    const { x, y } = getBoxPoint(line.box, alongPx, downPx);
    return { x: x / imageSize.widthPx, y: y / imageSize.heightPx };
  };
  return {
    words: line.words,
    bottomLeft: getCorner(-halfLengthPx, halfHeightPx),
    bottomRight: getCorner(halfLengthPx, halfHeightPx),
    topLeft: getCorner(-halfLengthPx, -halfHeightPx),
  };
}

/** `along` and `up` are fractions of the line's length and height, from its bottom-left corner. */
export function getLinePoint(line: PageTextLine, along: number, up: number): PagePoint {
  const { bottomLeft, bottomRight, topLeft } = line;
  return {
    x: bottomLeft.x + along * (bottomRight.x - bottomLeft.x) + up * (topLeft.x - bottomLeft.x),
    y: bottomLeft.y + along * (bottomRight.y - bottomLeft.y) + up * (topLeft.y - bottomLeft.y),
  };
}
