import { computeSum } from './statistics';

/** A point in pixels, origin top-left. */
export interface ImagePoint {
  x: number;
  y: number;
}

/** A rotated rectangle around one line of text, in pixels. */
export interface LineBox {
  center: ImagePoint;
  /** The reading direction, clockwise from the x axis. */
  angleRadians: number;
  lengthPx: number;
  heightPx: number;
}

/** Returns the point `alongPx` from the centre in the reading direction, and `downPx` below that. */
export function getBoxPoint(box: LineBox, alongPx: number, downPx: number): ImagePoint {
  const cos = Math.cos(box.angleRadians);
  const sin = Math.sin(box.angleRadians);
  return {
    x: box.center.x + alongPx * cos - downPx * sin,
    y: box.center.y + alongPx * sin + downPx * cos,
  };
}

/** Maps `box` through an affine `transformPoint`. */
export function transformBox(
  box: LineBox,
  transformPoint: (point: ImagePoint) => ImagePoint,
): LineBox {
  const center = transformPoint(box.center);
  const end = transformPoint(getBoxPoint(box, box.lengthPx / 2, 0));
  const bottom = transformPoint(getBoxPoint(box, 0, box.heightPx / 2));
  return {
    center,
    angleRadians: Math.atan2(end.y - center.y, end.x - center.x),
    lengthPx: 2 * Math.hypot(end.x - center.x, end.y - center.y),
    heightPx: 2 * Math.hypot(bottom.x - center.x, bottom.y - center.y),
  };
}

export function reverseBox(box: LineBox): LineBox {
  return { ...box, angleRadians: box.angleRadians + Math.PI };
}

/** Returns true when `box` is closer to perpendicular than to parallel with `angleRadians`. */
export function isPerpendicular(box: LineBox, angleRadians: number): boolean {
  return Math.abs(Math.sin(box.angleRadians - angleRadians)) > Math.SQRT1_2;
}

export function getTotalLengthPx(boxes: LineBox[]): number {
  return computeSum(boxes.map((box) => box.lengthPx));
}

/** Returns the mean direction of the horizontal or of the vertical boxes, whichever are longer. */
export function getDominantAngle(boxes: LineBox[]): number {
  const vertical = boxes.filter((box) => isPerpendicular(box, 0));
  const horizontal = boxes.filter((box) => !isPerpendicular(box, 0));
  const majority =
    getTotalLengthPx(vertical) > getTotalLengthPx(horizontal) ? vertical : horizontal;
  return Math.atan2(
    computeSum(majority.map((box) => box.lengthPx ** 2 * Math.sin(box.angleRadians))),
    computeSum(majority.map((box) => box.lengthPx ** 2 * Math.cos(box.angleRadians))),
  );
}
