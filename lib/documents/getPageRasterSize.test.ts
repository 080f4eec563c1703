import { getPageRasterSize } from './getPageRasterSize';

test('getPageRasterSize uses 200 dpi for a letter page', () => {
  expect(getPageRasterSize({ widthPt: 612, heightPt: 792 })).toEqual({
    widthPx: 1700,
    heightPx: 2200,
  });
});

test('getPageRasterSize enlarges a small page to a long side of 1000 px', () => {
  expect(getPageRasterSize({ widthPt: 144, heightPt: 72 })).toEqual({
    widthPx: 1000,
    heightPx: 500,
  });
});

test('getPageRasterSize reduces a poster to 16 megapixels', () => {
  expect(getPageRasterSize({ widthPt: 7200, heightPt: 7200 })).toEqual({
    widthPx: 4000,
    heightPx: 4000,
  });
});
