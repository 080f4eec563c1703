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

/** How far accents and descenders reach from a detected box's centre, in heights of the box. */
const ASCENT_RATIO = 0.42;
const DESCENT_RATIO = 0.35;

export function createPageTextLine(line: RecognizedLine, imageSize: PixelSize): PageTextLine {
  const halfLengthPx = line.box.lengthPx / 2;
  const ascentPx = ASCENT_RATIO * line.box.heightPx;
  const descentPx = DESCENT_RATIO * line.box.heightPx;
  const getCorner = (alongPx: number, downPx: number): PagePoint => {
    const { x, y } = getBoxPoint(line.box, alongPx, downPx);
    return { x: x / imageSize.widthPx, y: y / imageSize.heightPx };
  };
  return {
    words: line.words,
    bottomLeft: getCorner(-halfLengthPx, descentPx),
    bottomRight: getCorner(halfLengthPx, descentPx),
    topLeft: getCorner(-halfLengthPx, -ascentPx),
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
