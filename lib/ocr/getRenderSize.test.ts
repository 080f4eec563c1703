import { getRenderSize } from './getRenderSize';

const PAGE_SIZE = { widthPt: 720, heightPt: 1080 };

function createImage(dpi: number, coverage = 1) {
  return { widthPx: 10 * dpi, heightPx: 15 * dpi * coverage, dpi, coverage };
}

test('a scan is read at its own resolution', () => {
  const size = getRenderSize(PAGE_SIZE, { isScanned: true, largestImage: createImage(100) });

  expect(size).toEqual({ widthPx: 1000, heightPx: 1500 });
});

test('a scan with a side under 1000 px is refused', () => {
  expect(getRenderSize(PAGE_SIZE, { isScanned: true, largestImage: createImage(99) })).toBeNull();
});

test('a very large scan is reduced', () => {
  const size = getRenderSize(PAGE_SIZE, { isScanned: true, largestImage: createImage(600) });

  expect(size).toEqual({ widthPx: 2339, heightPx: 3508 });
});

test('a scan stored in strips has the size of all strips', () => {
  const size = getRenderSize(PAGE_SIZE, { isScanned: true, largestImage: createImage(150, 0.1) });

  expect(size).toEqual({ widthPx: 1500, heightPx: 2250 });
});

test('a page of outlines with a coarse logo is read at 200 dpi', () => {
  const size = getRenderSize(PAGE_SIZE, { isScanned: false, largestImage: createImage(72, 0.02) });

  expect(size).toEqual({ widthPx: 2000, heightPx: 3000 });
});
