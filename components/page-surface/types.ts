import type { ReactNode } from 'react';

import type { PagePoint, PageRect, PageSize } from '@/lib/model/geometry';

/** A page as laid out at the current zoom. */
export interface DisplayedPage {
  pageIndex: number;
  size: PageSize;
  widthDp: number;
  heightDp: number;
}

export interface PageLocation {
  pageIndex: number;
  point: PagePoint;
}

/** A one-finger drag, limited to the page on which it started. */
export interface PageDrag {
  pageIndex: number;
  start: PagePoint;
  end: PagePoint;
  rect: PageRect;
}

export interface DrawingMode {
  /** `#RRGGBB` of the rectangle that follows the finger. */
  color: string;
  onDraw: (drag: PageDrag) => void;
  /** Replaces that rectangle. */
  renderDraft?: (drag: PageDrag, page: DisplayedPage) => ReactNode;
}

export interface PageSurfaceHandle {
  jumpToPage(pageIndex: number): void;
  /** Without a `rect` it shows the top of the page. */
  jumpToRect(pageIndex: number, rect: PageRect | undefined): void;
  /** Returns the centre of the visible part of the current page. */
  getVisibleCenter(): PageLocation;
}
