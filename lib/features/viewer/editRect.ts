import { clampNumber, type PagePoint, type PageRect } from '@/lib/model/geometry';

/** Of the page's width or height. */
const MIN_SIDE = 0.005;
const MIN_FIXED_RATIO_LONG_SIDE = 0.012;

/** Moves `rect` by `change`, and keeps it inside the page. */
export function moveRect(rect: PageRect, change: PagePoint): PageRect {
  return {
    ...rect,
    x: clampNumber(rect.x + change.x, 0, 1 - rect.w),
    y: clampNumber(rect.y + change.y, 0, 1 - rect.h),
  };
}

/** Moves the bottom-right corner of `rect` by `change`, and keeps it inside the page. */
export function resizeRect(rect: PageRect, change: PagePoint): PageRect {
  return {
    ...rect,
    w: clampNumber(rect.w + change.x, MIN_SIDE, 1 - rect.x),
    h: clampNumber(rect.h + change.y, MIN_SIDE, 1 - rect.y),
  };
}

/** As `resizeRect`, with the corner held on the diagonal so that the aspect ratio is kept. */
export function scaleRect(rect: PageRect, change: PagePoint): PageRect {
  const { w, h } = rect;
  const factor = clampNumber(
    1 + (change.x * w + change.y * h) / (w * w + h * h),
    Math.min(1, MIN_FIXED_RATIO_LONG_SIDE / Math.max(w, h)),
    Math.min((1 - rect.x) / w, (1 - rect.y) / h),
  );
  return { ...rect, w: w * factor, h: h * factor };
}
