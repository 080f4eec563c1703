import fc from 'fast-check';
import { roundRectOutwards } from './pixelSize';

test('roundRectOutwards contains the part of the rectangle that is on the page', () => {
  const fraction = fc.double({ min: 0, max: 1, noNaN: true });
  const rects = fc.record({ x: fraction, y: fraction, w: fraction, h: fraction });

  fc.assert(
    fc.property(rects, (rect) => {
      const pixels = roundRectOutwards(rect, { widthPx: 1654, heightPx: 2339 });

      expect(pixels.leftPx).toBeLessThanOrEqual(rect.x * 1654);
      expect(pixels.topPx).toBeLessThanOrEqual(rect.y * 2339);
      expect(pixels.leftPx + pixels.widthPx).toBeGreaterThanOrEqual(
        Math.min(1, rect.x + rect.w) * 1654,
      );
      expect(pixels.topPx + pixels.heightPx).toBeGreaterThanOrEqual(
        Math.min(1, rect.y + rect.h) * 2339,
      );
    }),
    { seed: 1 },
  );
});

test('roundRectOutwards keeps the margin inside the raster', () => {
  expect(roundRectOutwards({ x: 0, y: 0, w: 1, h: 1 }, { widthPx: 10, heightPx: 20 }, 3)).toEqual({
    leftPx: 0,
    topPx: 0,
    widthPx: 10,
    heightPx: 20,
  });
});
