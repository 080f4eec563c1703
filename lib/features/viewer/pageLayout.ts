import type { PageRect, PageSize } from '@/lib/model/geometry';
import { clampNumber } from '@/lib/model/geometry';

// Pages form one column. Lengths are in layout units: each page spans x = 0 to PAGE_WIDTH.
export const PAGE_WIDTH = 1000;
export const PAGE_MARGIN = 28;

/** Bounds the number of pages that fit on the screen, whatever their shape. */
const MIN_ROW_HEIGHT = 150;
const A4_SIZE: PageSize = { widthPt: 595, heightPt: 842 };

/** A rectangle in layout units. */
export interface LayoutArea {
  left: number;
  top: number;
  width: number;
  height: number;
}

export interface PageRow {
  pageIndex: number;
  top: number;
  height: number;
}

/** Consecutive pages, from top to bottom. Never empty. */
export type PageLayout = readonly PageRow[];

export interface PageRange {
  firstIndex: number;
  lastIndex: number;
}

/**
 * Lays out `range` so that the anchor page starts at `anchor.top`. Measuring a page above the
 * anchor therefore moves the start of the column, and not what the user is reading. A page that is
 * missing from `pageSizes` takes the size of the first page that was measured.
 */
export function createPageLayout(
  range: PageRange,
  pageSizes: ReadonlyMap<number, PageSize>,
  anchor: Pick<PageRow, 'pageIndex' | 'top'>,
): PageLayout {
  const [estimatedSize = A4_SIZE] = pageSizes.values();
  const rows: PageRow[] = [];
  let top = 0;
  for (let pageIndex = range.firstIndex; pageIndex <= range.lastIndex; pageIndex++) {
    const size = pageSizes.get(pageIndex) ?? estimatedSize;
    const height = (PAGE_WIDTH * size.heightPt) / size.widthPt;
    rows.push({ pageIndex, top, height });
    top += Math.max(height, MIN_ROW_HEIGHT) + PAGE_MARGIN;
  }
  const shift = anchor.top - getPageRow(rows, anchor.pageIndex).top;
  for (const row of rows) row.top += shift;
  return rows;
}

/** Returns the row of `pageIndex`, or the nearest row when the layout does not have that page. */
export function getPageRow(layout: PageLayout, pageIndex: number): PageRow {
  const firstIndex = layout[0]?.pageIndex ?? 0;
  const row = layout[clampNumber(pageIndex - firstIndex, 0, layout.length - 1)];
  if (!row) throw new RangeError(`layout has no row for pageIndex ${pageIndex}`);
  return row;
}

/** Returns the last row that starts at or above `y`, or the first row. */
export function findRowAt(layout: PageLayout, y: number): PageRow {
  let lowIndex = getPageRow(layout, 0).pageIndex;
  let highIndex = lowIndex + layout.length - 1;
  while (lowIndex < highIndex) {
    const middleIndex = Math.ceil((lowIndex + highIndex) / 2);
    if (getPageRow(layout, middleIndex).top <= y) lowIndex = middleIndex;
    else highIndex = middleIndex - 1;
  }
  return getPageRow(layout, lowIndex);
}

export function getVisibleRange(layout: PageLayout, visibleArea: LayoutArea): PageRange {
  return {
    firstIndex: findRowAt(layout, visibleArea.top + PAGE_MARGIN + 1).pageIndex,
    lastIndex: findRowAt(layout, visibleArea.top + visibleArea.height).pageIndex,
  };
}

/** Returns the rows of `range`, and one neighbour on each side. */
export function getMountedRows(layout: PageLayout, range: PageRange): PageRow[] {
  const firstIndex = getPageRow(layout, 0).pageIndex;
  return layout.slice(
    Math.max(0, range.firstIndex - firstIndex - 1),
    range.lastIndex - firstIndex + 2,
  );
}

/** Returns the part of the page that lies inside `area`. It is empty when there is none. */
export function getVisibleRect(row: PageRow, area: LayoutArea): PageRect {
  const x = clampNumber(area.left / PAGE_WIDTH, 0, 1);
  const y = clampNumber((area.top - row.top) / row.height, 0, 1);
  const right = clampNumber((area.left + area.width) / PAGE_WIDTH, 0, 1);
  const bottom = clampNumber((area.top + area.height - row.top) / row.height, 0, 1);
  return { x, y, w: right - x, h: bottom - y };
}

/**
 * Returns the page of which the largest fraction is visible. Among wholly visible pages it is the
 * one nearest to `previousIndex`, so a jump to one of several short pages keeps that page current.
 */
export function getCurrentPageIndex(
  layout: PageLayout,
  visibleArea: LayoutArea,
  previousIndex: number,
): number {
  const { firstIndex, lastIndex } = getVisibleRange(layout, visibleArea);
  const getScore = (pageIndex: number): number =>
    getVisibleRect(getPageRow(layout, pageIndex), visibleArea).h -
    Math.abs(pageIndex - previousIndex) * 1e-6;

  let currentIndex = firstIndex;
  for (let pageIndex = firstIndex + 1; pageIndex <= lastIndex; pageIndex++) {
    if (getScore(pageIndex) > getScore(currentIndex)) currentIndex = pageIndex;
  }
  return currentIndex;
}
