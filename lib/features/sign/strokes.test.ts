import { getPadGeometry, toPadPoint } from './padGeometry';
import { formatStrokePath, smoothStroke } from './strokes';

const CORNER_STROKE = [
  { x: 0, y: 0 },
  { x: 60, y: 0 },
  { x: 60, y: 60 },
];

test('a smoothed stroke starts at the first sample and ends at the last', () => {
  const { start, curves } = smoothStroke(CORNER_STROKE);

  expect(start).toEqual({ x: 0, y: 0 });
  expect(curves.at(-1).slice(4)).toEqual([60, 60]);
});

test('a corner becomes a curve between the midpoints of its sides', () => {
  expect(smoothStroke(CORNER_STROKE).curves[1]).toEqual([50, 0, 60, 10, 60, 30]);
});

test('a coordinate near 0 is formatted without an exponent', () => {
  expect(formatStrokePath([[{ x: 1e-9, y: 2 }]])).toBe('M0 2C0 2 0 2 0 2');
});

test('a touch outside the pad is moved inside its edge', () => {
  expect(toPadPoint(getPadGeometry(400, 260, []), 900, -50)).toEqual({ x: 197, y: -127 });
});

test('strokes from a landscape pad are reduced to fit a portrait pad', () => {
  const wideStroke = [
    { x: -397, y: 0 },
    { x: 100, y: 0 },
  ];

  expect(getPadGeometry(400, 260, [wideStroke]).dpPerUnit).toBe(0.5);
});
