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
export const EMPTY_RECT: PageRect = { x: 0, y: 0, w: 0, h: 0 };

export function isSideways(rotation: Rotation): boolean {
  return rotation === 90 || rotation === 270;
}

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

export function inflateRect(rect: PageRect, margin: Pick<PageRect, 'w' | 'h'>): PageRect {
  const { x, y, w, h } = rect;
  return { x: x - margin.w, y: y - margin.h, w: w + 2 * margin.w, h: h + 2 * margin.h };
}

export function clipRectToPage({ x, y, w, h }: PageRect): PageRect {
  return createRectFromCorners(
    { x: clampNumber(x, 0, 1), y: clampNumber(y, 0, 1) },
    { x: clampNumber(x + w, 0, 1), y: clampNumber(y + h, 0, 1) },
  );
}

export function getRectCenter({ x, y, w, h }: PageRect): PagePoint {
  return { x: x + w / 2, y: y + h / 2 };
}

/** Returns the rectangle of the size of `rect` that is nearest to `center` within the page. */
export function centerRect({ w, h }: Pick<PageRect, 'w' | 'h'>, center: PagePoint): PageRect {
  return {
    x: clampNumber(center.x - w / 2, 0, 1 - w),
    y: clampNumber(center.y - h / 2, 0, 1 - h),
    w,
    h,
  };
}

export function hasArea(rect: PageRect): boolean {
  return rect.w > 0 && rect.h > 0;
}

/** Returns where `rect` lies after its page is rotated by `rotation`. */
export function rotateRect({ x, y, w, h }: PageRect, rotation: Rotation): PageRect {
  switch (rotation) {
    case 0:
      return { x, y, w, h };
    case 90:
      return { x: 1 - y - h, y: x, w: h, h: w };
    case 180:
      return { x: 1 - x - w, y: 1 - y - h, w, h };
    case 270:
      return { x: y, y: 1 - x - w, w: h, h: w };
  }
}
