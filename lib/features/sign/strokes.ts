/** A point on the signature pad, in pad units. The y axis points down. */
export interface StrokePoint {
  x: number;
  y: number;
}

export type Stroke = StrokePoint[];

/** A cubic Bezier curve from the end of the previous one. */
type Curve = [x1: number, y1: number, x2: number, y2: number, endX: number, endY: number];

interface SmoothStroke {
  start: StrokePoint;
  curves: Curve[];
}

export const STROKE_WIDTH = 3;

// The pad calls the worklets below on the UI thread while the finger moves.

function interpolatePoint(from: StrokePoint, to: StrokePoint, fraction: number): StrokePoint {
  'worklet';
  return {
    x: Math.round((from.x + (to.x - from.x) * fraction) * 100) / 100,
    y: Math.round((from.y + (to.y - from.y) * fraction) * 100) / 100,
  };
}

/**
 * Joins the midpoints of consecutive samples with quadratic curves whose control points are the
 * samples, so the tangent is continuous. They are returned as cubic curves, the only kind in PDF.
 * A single sample gives a curve of length 0, which a round cap draws as a dot.
 */
export function smoothStroke(stroke: Stroke): SmoothStroke {
  'worklet';
  const curves = stroke.map((point, index): Curve => {
    const previousPoint = stroke[index - 1] ?? point;
    const nextPoint = stroke[index + 1] ?? point;
    // 2/3 of the way from a midpoint to the sample is 1/6 of the way from the sample to its neighbour.
    const firstControl = interpolatePoint(point, previousPoint, 1 / 6);
    const secondControl = interpolatePoint(point, nextPoint, 1 / 6);
    const end = interpolatePoint(point, nextPoint, 1 / 2);
    return [firstControl.x, firstControl.y, secondControl.x, secondControl.y, end.x, end.y];
  });
  const firstPoint = stroke[0] ?? { x: 0, y: 0 };
  return { start: interpolatePoint(firstPoint, firstPoint, 0), curves };
}

/** Returns SVG path data. */
export function formatStrokePath(strokes: Stroke[]): string {
  'worklet';
  return strokes
    .map((stroke) => {
      const { start, curves } = smoothStroke(stroke);
      return `M${start.x} ${start.y}${curves.map((curve) => `C${curve.join(' ')}`).join('')}`;
    })
    .join('');
}

interface StrokeBounds {
  left: number;
  top: number;
  width: number;
  height: number;
}

/** Includes the line's width. `strokes` must hold at least one point. */
export function getStrokeBounds(strokes: Stroke[]): StrokeBounds {
  let [left, top, right, bottom] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const { x, y } of strokes.flat()) {
    left = Math.min(left, x);
    top = Math.min(top, y);
    right = Math.max(right, x);
    bottom = Math.max(bottom, y);
  }
  return {
    left: left - STROKE_WIDTH,
    top: top - STROKE_WIDTH,
    width: right - left + 2 * STROKE_WIDTH,
    height: bottom - top + 2 * STROKE_WIDTH,
  };
}
