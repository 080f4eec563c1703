import fc from 'fast-check';

import { renderPagePixels } from '@/tests/support/inspectPdf';
import { findInkRect } from '@/tests/support/pixels';
import { createRawPdf, formatStream, readRawPdf } from '@/tests/support/rawPdf';

import { getPageGeometry, toPageRect, toUserSpaceBox } from './pageGeometry';
import { createPage, createPdf } from './pdfFile';

function expectCloseRect(rect, expectedRect, digitCount) {
  for (const key of ['x', 'y', 'w', 'h'])
    expect(rect[key]).toBeCloseTo(expectedRect[key], digitCount);
}

test.each([
  ['a plain page', '/MediaBox[0 0 300 200]'],
  ['Rotate 90', '/MediaBox[0 0 300 200]/Rotate 90'],
  ['Rotate 180 and a CropBox', '/MediaBox[0 0 300 200]/CropBox[20 30 250 190]/Rotate 180'],
  ['a negative Rotate and an offset MediaBox', '/MediaBox[-50 20 300 200]/Rotate -90'],
  ['a Rotate that is not a right angle', '/MediaBox[0 0 300 200]/Rotate 135'],
  ['reversed corners', '/MediaBox[300 200 0 0]/CropBox[280 10 10 190]'],
  ['a CropBox beyond the MediaBox', '/MediaBox[0 0 300 200]/CropBox[-100 40 400 400]'],
  ['an empty CropBox', '/MediaBox[0 0 300 200]/CropBox[0 0 0 0]'],
  ['no MediaBox', ''],
  ['UserUnit', '/MediaBox[0 0 300 200]/UserUnit 2'],
])('the geometry of %s is the one that PDFium displays', async (_name, inheritedEntries) => {
  const pdf = await readRawPdf(
    createRawPdf({
      tree: inheritedEntries,
      pages: ['/Contents 3 0 R'],
      objects: { 3: formatStream('50 60 40 20 re f') },
    }),
  );
  const pixels = await renderPagePixels(pdf.path);

  const geometry = getPageGeometry(pdf.pages[0]);

  expect([geometry.widthPt, geometry.heightPt]).toEqual([pixels.widthPx, pixels.heightPx]);
  expectCloseRect(toPageRect(geometry, [50, 60, 90, 80]), findInkRect(pixels), 2);
});

test('toPageRect reverses toUserSpaceBox on any page', () => {
  const box = fc.array(fc.integer({ min: -2000, max: 2000 }), { minLength: 4, maxLength: 4 });
  const fraction = fc.double({ min: 0, max: 1, noNaN: true });
  const pageEntries = fc.record({ MediaBox: box, CropBox: box, Rotate: fc.integer() });
  const pageRect = fc.record({ x: fraction, y: fraction, w: fraction, h: fraction });

  fc.assert(
    fc.property(pageEntries, pageRect, (entries, rect) => {
      const geometry = getPageGeometry(createPage(createPdf(), { ...entries }));

      expectCloseRect(toPageRect(geometry, toUserSpaceBox(geometry, rect)), rect, 6);
    }),
    { seed: 1 },
  );
});
