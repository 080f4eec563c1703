import {
  createPageLayout,
  getCurrentPageIndex,
  getMountedRows,
  getPageRow,
  getVisibleRange,
} from './pageLayout';

const ALL_PAGES = { firstIndex: 0, lastIndex: 1999 };
const PORTRAIT = { widthPt: 600, heightPt: 900 };
const LANDSCAPE = { widthPt: 900, heightPt: 450 };

function createLayout(sizeEntries, anchor = { pageIndex: 0, top: 0 }) {
  return createPageLayout(ALL_PAGES, new Map(sizeEntries), anchor);
}

function getAreaAtPage(layout, pageIndex, offset = 0) {
  return { left: 0, top: getPageRow(layout, pageIndex).top + offset, width: 1000, height: 2000 };
}

test('a page that is not measured takes the size of the first measured page', () => {
  const layout = createLayout([
    [7, LANDSCAPE],
    [8, PORTRAIT],
  ]);

  expect(getPageRow(layout, 1500).height).toBe(500);
});

test('measuring an earlier page does not move the anchor page', () => {
  const anchor = getPageRow(createLayout([[10, PORTRAIT]]), 10);

  const layout = createLayout(
    [
      [10, PORTRAIT],
      [9, LANDSCAPE],
    ],
    anchor,
  );

  expect(getPageRow(layout, 10).top).toBe(anchor.top);
});

test('only the visible pages and one neighbour on each side are mounted', () => {
  const layout = createLayout([[0, PORTRAIT]]);

  const rows = getMountedRows(layout, getVisibleRange(layout, getAreaAtPage(layout, 1200)));

  expect(rows.map(({ pageIndex }) => pageIndex)).toEqual([1199, 1200, 1201, 1202]);
});

test('pages with almost no height do not all mount at once', () => {
  const layout = createLayout([[0, { widthPt: 14400, heightPt: 3 }]]);

  const rows = getMountedRows(layout, getVisibleRange(layout, getAreaAtPage(layout, 0)));

  expect(rows.length).toBeLessThan(15);
});

test('the current page is the one that is most visible', () => {
  const layout = createLayout([[0, PORTRAIT]]);

  expect(getCurrentPageIndex(layout, getAreaAtPage(layout, 4, 900), 4)).toBe(5);
});

test('the current page does not change while it is wholly visible', () => {
  const layout = createLayout([[0, LANDSCAPE]]);

  expect(getCurrentPageIndex(layout, getAreaAtPage(layout, 4), 6)).toBe(6);
});
