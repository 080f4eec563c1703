/** A point in 0-1 of the page as displayed (after Rotate and CropBox), origin top-left. */
export interface PagePoint {
  x: number;
  y: number;
}

/** A rectangle in 0-1 of the page as displayed (after Rotate and CropBox), origin top-left. */
export interface PageRect extends PagePoint {
  w: number;
  h: number;
}

/** The size of a page as displayed, in PDF points. */
export interface PageSize {
  widthPt: number;
  heightPt: number;
}

export interface PixelSize {
  widthPx: number;
  heightPx: number;
}

/** A rectangle in whole pixels of an image, origin top-left. */
export interface PixelRect extends PixelSize {
  leftPx: number;
  topPx: number;
}

/** Clockwise rotation in degrees. */
export type Rotation = 0 | 90 | 180 | 270;

export const FULL_PAGE_RECT: PageRect = { x: 0, y: 0, w: 1, h: 1 };

export function rotateClockwise(rotation: Rotation): Rotation {
  return ((rotation + 90) % 360) as Rotation;
}

export function clampNumber(value: number, minimum: number, maximum: number): number {
  'worklet';
  return Math.min(Math.max(value, minimum), maximum);
}

export function createRectFromCorners(first: PagePoint, second: PagePoint): PageRect {
  return {
    x: Math.min(first.x, second.x),
    y: Math.min(first.y, second.y),
    w: Math.abs(first.x - second.x),
    h: Math.abs(first.y - second.y),
  };
}

/** Returns the smallest rectangle that contains both arguments. */
export function uniteRects(first: PageRect, second: PageRect): PageRect {
  return createRectFromCorners(
    { x: Math.min(first.x, second.x), y: Math.min(first.y, second.y) },
    {
      x: Math.max(first.x + first.w, second.x + second.w),
      y: Math.max(first.y + first.h, second.y + second.h),
    },
  );
}

export function hasIntersection(first: PageRect, second: PageRect): boolean {
  return (
    first.x < second.x + second.w &&
    second.x < first.x + first.w &&
    first.y < second.y + second.h &&
    second.y < first.y + first.h
  );
}
