import fc from 'fast-check';

import { locatePoint } from './locatePoint';
import { createPageLayout, getPageRow, getVisibleRect } from './pageLayout';
import {
  createViewportBounds,
  getVisibleArea,
  panViewport,
  scrollToPage,
  scrollToRect,
  zoomViewport,
} from './viewport';

const SURFACE_SIZE = { widthDp: 412, heightDp: 700, bottomInsetDp: 56 };
const CENTER = { x: 206, y: 350 };
const PROPERTY_OPTIONS = { seed: 7, numRuns: 50 };

const layout = createPageLayout({ firstIndex: 0, lastIndex: 19 }, new Map(), {
  pageIndex: 0,
  top: 0,
});
const bounds = createViewportBounds(layout, SURFACE_SIZE, 'width');
const row = getPageRow(layout, 10);
const viewport = scrollToPage({ left: 0, top: 0, span: 1 }, row, bounds);

const createNumberArbitrary = (min, max) => fc.double({ min, max, noNaN: true });

test('zooming in keeps the content under the focal point', () => {
  const focalPoints = fc.record({
    x: createNumberArbitrary(20, 390),
    y: createNumberArbitrary(20, 500),
  });
  fc.assert(
    fc.property(focalPoints, createNumberArbitrary(1, 4), (focalPoint, zoom) => {
      const zoomed = zoomViewport(viewport, zoom, focalPoint, bounds);

      const expected = locatePoint({ layout, viewport, bounds }, focalPoint, row).point;
      expect(locatePoint({ layout, viewport: zoomed, bounds }, focalPoint, row).point).toEqual({
        x: expect.closeTo(expected.x, 6),
        y: expect.closeTo(expected.y, 6),
      });
    }),
    PROPERTY_OPTIONS,
  );
});

test.each([
  [0.1, 0.5],
  [9, 4],
])('a zoom of %d is limited to %d', (zoom, expectedZoom) => {
  expect(1 / zoomViewport(viewport, zoom, CENTER, bounds).span).toBe(expectedZoom);
});

test('pages that are narrower than the surface are centred', () => {
  const zoomed = zoomViewport(viewport, 0.5, { x: 0, y: 0 }, bounds);

  expect(locatePoint({ layout, viewport: zoomed, bounds }, CENTER).point.x).toBeCloseTo(0.5);
});

test('the last page scrolls clear of the floating controls and no further', () => {
  const scrolled = panViewport(viewport, { x: 0, y: -1e6 }, bounds);

  expect((bounds.contentBottom - scrolled.top) * bounds.fitScale).toBeCloseTo(700 - 56);
});

test('a jump shows its whole rectangle at every zoom', () => {
  const corners = fc.record({ x: createNumberArbitrary(0, 0.9), y: createNumberArbitrary(0, 0.9) });
  fc.assert(
    fc.property(corners, createNumberArbitrary(0.5, 4), ({ x, y }, zoom) => {
      const zoomed = zoomViewport(viewport, zoom, CENTER, bounds);

      const scrolled = scrollToRect(zoomed, row, { x, y, w: 0.1, h: 0.1 }, bounds);

      const visible = getVisibleRect(row, getVisibleArea(scrolled, bounds));
      const margins = [
        x - visible.x,
        y - visible.y,
        visible.x + visible.w - x - 0.1,
        visible.y + visible.h - y - 0.1,
      ];
      expect(Math.min(...margins)).toBeGreaterThan(-1e-9);
    }),
    PROPERTY_OPTIONS,
  );
});

test('a whole-page fit shows all of a page on a short surface', () => {
  const singlePage = createPageLayout({ firstIndex: 10, lastIndex: 10 }, new Map(), row);
  const pageBounds = createViewportBounds(singlePage, { ...SURFACE_SIZE, heightDp: 300 }, 'page');

  const area = getVisibleArea(scrollToPage(viewport, singlePage[0], pageBounds), pageBounds);

  expect(getVisibleRect(singlePage[0], area)).toEqual({ x: 0, y: 0, w: 1, h: 1 });
});
