import { clampNumber, type PageRect } from '@/lib/model/geometry';

import {
  getPageRow,
  type LayoutArea,
  PAGE_MARGIN,
  PAGE_WIDTH,
  type PageLayout,
  type PageRow,
} from './pageLayout';

// Gestures call the worklets below on the UI thread. A worklet is not hoisted: declare it before
// the worklets that call it.

const MIN_ZOOM = 0.5;
const MAX_ZOOM = 4;
const DOUBLE_TAP_ZOOM = 2.5;

/** The position of the screen over the page layout. */
export interface Viewport {
  /** Layout units. */
  left: number;
  /** Layout units. */
  top: number;
  /**
   * 1 / zoom. `left` and `top` are linear in it, so animating the three together holds the focal
   * point still.
   */
  span: number;
}

/** A point in dp from the surface's top-left corner. */
export interface SurfacePoint {
  x: number;
  y: number;
}

export interface SurfaceSize {
  widthDp: number;
  heightDp: number;
  /** The height at the bottom that floating controls cover. */
  bottomInsetDp: number;
}

/** What limits a viewport. It is small, so that copying it to the UI thread is cheap. */
export interface ViewportBounds extends SurfaceSize {
  /** dp per layout unit at 100% zoom. */
  fitScale: number;
  contentTop: number;
  contentBottom: number;
}

export type PageFit = 'width' | 'page';

export function createViewportBounds(
  layout: PageLayout,
  size: SurfaceSize,
  fit: PageFit,
): ViewportBounds {
  const lastRow = getPageRow(layout, Infinity);
  const contentTop = getPageRow(layout, 0).top - PAGE_MARGIN;
  const contentBottom = lastRow.top + lastRow.height + PAGE_MARGIN;
  const widthScale = size.widthDp / (PAGE_WIDTH + 2 * PAGE_MARGIN);
  const heightScale =
    Math.max(1, size.heightDp - size.bottomInsetDp) / (contentBottom - contentTop);
  const fitScale = fit === 'page' ? Math.min(widthScale, heightScale) : widthScale;
  return { ...size, fitScale, contentTop, contentBottom };
}

/** Content that is shorter than `visibleLength` is centred. */
function getAxisRange(start: number, end: number, visibleLength: number): [number, number] {
  'worklet';
  const overflow = end - start - visibleLength;
  return overflow > 0 ? [start, start + overflow] : [start + overflow / 2, start + overflow / 2];
}

/** Returns the minimum and maximum of `left` and of `top` at `span`. */
export function getScrollRanges(
  span: number,
  bounds: ViewportBounds,
): Record<'left' | 'top', [number, number]> {
  'worklet';
  const scale = bounds.fitScale / span;
  const uncoveredHeight = (bounds.heightDp - bounds.bottomInsetDp) / scale;
  return {
    left: getAxisRange(-PAGE_MARGIN, PAGE_WIDTH + PAGE_MARGIN, bounds.widthDp / scale),
    top: getAxisRange(bounds.contentTop, bounds.contentBottom, uncoveredHeight),
  };
}

export function clampViewport(viewport: Viewport, bounds: ViewportBounds): Viewport {
  'worklet';
  const { left, top } = getScrollRanges(viewport.span, bounds);
  return {
    left: clampNumber(viewport.left, left[0], left[1]),
    top: clampNumber(viewport.top, top[0], top[1]),
    span: viewport.span,
  };
}

/** Moves the content by `change`, as a finger does. */
export function panViewport(
  viewport: Viewport,
  change: SurfacePoint,
  bounds: ViewportBounds,
): Viewport {
  'worklet';
  const scale = bounds.fitScale / viewport.span;
  const left = viewport.left - change.x / scale;
  return clampViewport({ left, top: viewport.top - change.y / scale, span: viewport.span }, bounds);
}

/** Zooms so that the content under `focalPoint` stays there. */
export function zoomViewport(
  viewport: Viewport,
  zoom: number,
  focalPoint: SurfacePoint,
  bounds: ViewportBounds,
): Viewport {
  'worklet';
  const span = 1 / clampNumber(zoom, MIN_ZOOM, MAX_ZOOM);
  const unitsPerDp = (viewport.span - span) / bounds.fitScale;
  const left = viewport.left + focalPoint.x * unitsPerDp;
  return clampViewport({ left, top: viewport.top + focalPoint.y * unitsPerDp, span }, bounds);
}

export function isFitZoom(span: number): boolean {
  'worklet';
  return Math.abs(span - 1) < 0.01;
}

export function getDoubleTapZoom(span: number): number {
  'worklet';
  return isFitZoom(span) ? DOUBLE_TAP_ZOOM : 1;
}

/** Returns the area that the surface shows, including the part behind floating controls. */
export function getVisibleArea(viewport: Viewport, bounds: ViewportBounds): LayoutArea {
  const scale = bounds.fitScale / viewport.span;
  const { left, top } = viewport;
  return { left, top, width: bounds.widthDp / scale, height: bounds.heightDp / scale };
}

export function scrollToPage(viewport: Viewport, row: PageRow, bounds: ViewportBounds): Viewport {
  return clampViewport({ ...viewport, top: row.top - PAGE_MARGIN }, bounds);
}

/** Centres `rect` as far as its page allows, so that its page becomes the current one. */
export function scrollToRect(
  viewport: Viewport,
  row: PageRow,
  rect: PageRect,
  bounds: ViewportBounds,
): Viewport {
  const scale = bounds.fitScale / viewport.span;
  const width = bounds.widthDp / scale;
  const height = (bounds.heightDp - bounds.bottomInsetDp) / scale;
  const pageStart = row.top - PAGE_MARGIN;
  const pageEnd = row.top + row.height + PAGE_MARGIN;
  // A rectangle that is larger than the screen shows its start.
  const left = rect.x * PAGE_WIDTH - Math.max(PAGE_MARGIN, (width - rect.w * PAGE_WIDTH) / 2);
  const top =
    row.top + rect.y * row.height - Math.max(PAGE_MARGIN, (height - rect.h * row.height) / 2);
  const topInPage = clampNumber(top, pageStart, Math.max(pageStart, pageEnd - height));
  return clampViewport({ left, top: topInPage, span: viewport.span }, bounds);
}
