import fc from 'fast-check';

import { layOutWatermark } from './layOutWatermark';

const PAGE_SIZE = { widthPt: 600, heightPt: 800 };
const LONG_TEXT_SIZE = { widthPx: 1000, heightPx: 100 };

test.each([
  ['S', 'horizontal', 240],
  ['M', 'horizontal', 360],
  ['L', 'horizontal', 480],
  ['S', 'diagonal', 400],
  ['M', 'diagonal', 600],
  ['L', 'diagonal', 800],
] as const)('size %s, %s, spans %d pt of a 600 x 800 pt page', (size, angle, expectedWidthPt) => {
  const { widthPt } = layOutWatermark(PAGE_SIZE, LONG_TEXT_SIZE, { size, angle });

  expect(widthPt).toBeCloseTo(expectedWidthPt);
});

test('a short text covers at most 25% of the page across', () => {
  const textSize = { widthPx: 100, heightPx: 100 };

  const layout = layOutWatermark(PAGE_SIZE, textSize, { size: 'L', angle: 'horizontal' });

  expect(layout).toEqual({ widthPt: 200, heightPt: 200, angleRadians: 0 });
});

test('a diagonal watermark stays on a page of any shape', () => {
  const length = fc.integer({ min: 3, max: 14_400 });
  fc.assert(
    fc.property(length, length, length, length, (pageWidth, pageHeight, widthPx, heightPx) => {
      const { widthPt, heightPt, angleRadians } = layOutWatermark(
        { widthPt: pageWidth, heightPt: pageHeight },
        { widthPx, heightPx },
        { size: 'L', angle: 'diagonal' },
      );
      const [cosine, sine] = [Math.cos(angleRadians), Math.sin(angleRadians)];
      expect(widthPt * cosine + heightPt * sine).toBeLessThan(pageWidth);
      expect(widthPt * sine + heightPt * cosine).toBeLessThan(pageHeight);
    }),
    { seed: 1 },
  );
});
