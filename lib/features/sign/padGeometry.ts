import { getStrokeBounds, type Stroke, STROKE_WIDTH, type StrokePoint } from './strokes';

/** Pad units have their origin at the pad's centre, so strokes stay centred when the phone turns. */
export interface PadGeometry {
  widthDp: number;
  heightDp: number;
  dpPerUnit: number;
}

const PAD_HEIGHT_UNITS = 260;

/** Scales strokes with the pad's height, and reduces those that were drawn on a wider pad. */
export function getPadGeometry(widthDp: number, heightDp: number, strokes: Stroke[]): PadGeometry {
  const heightScale = heightDp / PAD_HEIGHT_UNITS;
  if (strokes.length === 0) return { widthDp, heightDp, dpPerUnit: heightScale };
  const { left, width } = getStrokeBounds(strokes);
  const widthScale = widthDp / 2 / Math.max(-left, left + width);
  return { widthDp, heightDp, dpPerUnit: Math.min(heightScale, widthScale) };
}

/** Converts a touch to pad units. A finger that leaves the pad draws along its edge. */
export function toPadPoint(geometry: PadGeometry, xDp: number, yDp: number): StrokePoint {
  'worklet';
  const { widthDp, heightDp, dpPerUnit } = geometry;
  const maxX = widthDp / 2 / dpPerUnit - STROKE_WIDTH;
  const maxY = heightDp / 2 / dpPerUnit - STROKE_WIDTH;
  return {
    x: Math.min(Math.max((xDp - widthDp / 2) / dpPerUnit, -maxX), maxX),
    y: Math.min(Math.max((yDp - heightDp / 2) / dpPerUnit, -maxY), maxY),
  };
}
