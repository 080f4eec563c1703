import fc from 'fast-check';

import { moveRect, resizeRect, scaleRect } from './editRect';

const RECT = { x: 0.5, y: 0.6, w: 0.3, h: 0.1 };
const PROPERTY_OPTIONS = { seed: 7, numRuns: 100 };
const distances = fc.double({ min: -2, max: 2, noNaN: true });
const changes = fc.record({ x: distances, y: distances });

test.each([moveRect, resizeRect, scaleRect])('%p keeps a rectangle inside the page', (editRect) => {
  fc.assert(
    fc.property(changes, (change) => {
      const { x, y, w, h } = editRect(RECT, change);

      expect(Math.min(x, y, w - 0.001, h - 0.001, 1 - x - w, 1 - y - h)).toBeGreaterThan(-1e-9);
    }),
    PROPERTY_OPTIONS,
  );
});

test('scaleRect keeps the aspect ratio', () => {
  fc.assert(
    fc.property(changes, (change) => {
      const { w, h } = scaleRect(RECT, change);

      expect(w / h).toBeCloseTo(3);
    }),
    PROPERTY_OPTIONS,
  );
});
