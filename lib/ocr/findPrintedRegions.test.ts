import { findPrintedRegions } from './findPrintedRegions';

function findRegions(rows: string[], printGradient = 150) {
  const tiles = [...rows.join('')].map((tile) => ({
    maximum: 255,
    range: 0,
    isotropy: 1,
    gradient: tile === '#' ? printGradient : 2,
  }));
  return findPrintedRegions(tiles, { widthPx: 32 * rows[0].length, heightPx: 32 * rows.length });
}

test('a region has one tile of margin, inside the page', () => {
  expect(findRegions(['....', '....', '..##'])).toEqual([
    { leftPx: 32, topPx: 32, widthPx: 96, heightPx: 64 },
  ]);
});

test('print with little space between it shares a region', () => {
  expect(findRegions(['#', '.', '.', '#'])).toHaveLength(1);
});

test('a distant footer has its own region', () => {
  expect(findRegions(['#', '.', '.', '.', '#']).map((region) => region.topPx)).toEqual([0, 96]);
});

test('faint print has a region', () => {
  expect(findRegions(['#'], 15)).toHaveLength(1);
});
