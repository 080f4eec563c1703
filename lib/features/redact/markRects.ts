import { centerRect, getRectCenter, type PagePoint, type PageRect } from '@/lib/model/geometry';

/** Of the page's height: about one line of 11 pt text. */
const LINE_HEIGHT = 0.018;
/** Lower than any legible text, so a drag this flat was a swipe along a line. */
const MAX_SWIPE_HEIGHT = 0.005;
const MIN_WIDTH = 0.005;
const DEFAULT_WIDTH = 0.4;
const DEFAULT_HEIGHT = 0.05;

/** Returns a rectangle centred on `center`, moved as needed to lie on the page. */
export function createRectAround(
  center: PagePoint,
  w = DEFAULT_WIDTH,
  h = DEFAULT_HEIGHT,
): PageRect {
  return centerRect({ w, h }, center);
}

/** Turns a swipe along a line of text into a mark that covers the line. */
export function convertDragToMarkRect(rect: PageRect): PageRect {
  const w = Math.max(rect.w, MIN_WIDTH);
  const h = rect.h < MAX_SWIPE_HEIGHT ? LINE_HEIGHT : rect.h;
  return centerRect({ w, h }, getRectCenter(rect));
}
