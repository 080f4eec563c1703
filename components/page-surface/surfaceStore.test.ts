import { getPageRow, getVisibleRect } from '@/lib/features/viewer/pageLayout';
import { getVisibleArea } from '@/lib/features/viewer/viewport';

import { createSurfaceStore } from './surfaceStore';

const SURFACE_SIZE = { widthDp: 412, heightDp: 760, bottomInsetDp: 56 };

function createStore(options = {}) {
  const pageSizes = new Map([[0, { widthPt: 600, heightPt: 800 }]]);
  const store = createSurfaceStore({
    mode: 'continuous',
    pageCount: 20,
    pageSizes,
    initialPageIndex: 0,
    initialSize: SURFACE_SIZE,
    ...options,
  });
  return {
    getState: store.getState,
    measurePage(pageIndex, size) {
      pageSizes.set(pageIndex, size);
      store.getState().applyPageSize(pageIndex);
    },
    getVisiblePart(pageIndex) {
      const { layout, viewport, bounds } = store.getState();
      return getVisibleRect(getPageRow(layout, pageIndex), getVisibleArea(viewport, bounds));
    },
  };
}

test('a jump stays on its rectangle when the page turns out taller than estimated', () => {
  const { getState, measurePage, getVisiblePart } = createStore();
  getState().jumpTo({ pageIndex: 9, rect: { x: 0.1, y: 0.9, w: 0.2, h: 0.01 } });

  measurePage(9, { widthPt: 600, heightPt: 6000 });

  const { y, h } = getVisiblePart(9);
  expect([y < 0.9, y + h > 0.91]).toEqual([true, true]);
});

test('measuring an earlier page does not interrupt scrolling', () => {
  const { getState, measurePage } = createStore({ initialPageIndex: 9 });
  getState().clearJumpTarget();
  const expectedViewport = getState().requestedViewport;

  measurePage(8, { widthPt: 800, heightPt: 300 });

  expect(getState().requestedViewport).toBe(expectedViewport);
});

test('an initial page past the end opens the last page', () => {
  expect(createStore({ initialPageIndex: 99 }).getState().currentPageIndex).toBe(19);
});

test('single mode lays out only the page that was jumped to', () => {
  const { getState } = createStore({ mode: 'single' });

  getState().jumpTo({ pageIndex: 4 });

  expect(getState().layout).toMatchObject([{ pageIndex: 4 }]);
});

test('a fling that ends past the first page returns to it', () => {
  const { getState } = createStore();
  const expectedViewport = getState().viewport;
  getState().clearJumpTarget();
  getState().trackViewport({ ...expectedViewport, top: -500 });

  getState().settleViewport();

  expect(getState().viewport).toEqual(expectedViewport);
});
