import { clampNumber, type PagePoint } from '@/lib/model/geometry';

import { findRowAt, PAGE_WIDTH, type PageLayout, type PageRow } from './pageLayout';
import type { SurfacePoint, Viewport, ViewportBounds } from './viewport';

export interface SurfaceGeometry {
  layout: PageLayout;
  viewport: Viewport;
  bounds: ViewportBounds;
}

export interface LocatedPoint {
  row: PageRow;
  /** The nearest point of the page. */
  point: PagePoint;
  isInsidePage: boolean;
}

/** Converts `surfacePoint` to the coordinates of `targetRow`, by default the page under it. */
export function locatePoint(
  { layout, viewport, bounds }: SurfaceGeometry,
  surfacePoint: SurfacePoint,
  targetRow?: PageRow,
): LocatedPoint {
  const scale = bounds.fitScale / viewport.span;
  const layoutY = viewport.top + surfacePoint.y / scale;
  const row = targetRow ?? findRowAt(layout, layoutY);
  const x = (viewport.left + surfacePoint.x / scale) / PAGE_WIDTH;
  const y = (layoutY - row.top) / row.height;
  const point = { x: clampNumber(x, 0, 1), y: clampNumber(y, 0, 1) };
  return { row, point, isInsidePage: point.x === x && point.y === y };
}
