import type { SkCanvas } from '@shopify/react-native-skia';

import { encodeInlineImage } from '@/lib/graphics/inlineImage';
import { drawRaster, withRaster } from '@/lib/graphics/raster';
import { scalePixelSize } from '@/lib/model/pixelSize';
import type { Graphics } from '@/lib/services/graphics';

import { type DrawnMark, INK_COLORS } from './signatureMark';
import { formatStrokePath, getStrokeBounds, type Stroke, STROKE_WIDTH } from './strokes';

const PREVIEW_LONG_SIDE_PX = 900;

/** Two strokes, because smoothing would round the corner of a single one. */
const TICK_STROKES: Stroke[] = [
  [
    { x: 0, y: 9 },
    { x: 6, y: 16 },
  ],
  [
    { x: 6, y: 16 },
    { x: 19, y: 0 },
  ],
];

function drawStrokes(graphics: Graphics, canvas: SkCanvas, strokes: Stroke[], color: string): void {
  const { Skia, PaintStyle, StrokeCap, StrokeJoin } = graphics;
  const path = Skia.Path.MakeFromSVGString(formatStrokePath(strokes));
  if (!path) throw new RangeError('strokes holds a coordinate that is not finite');
  const paint = Skia.Paint();
  paint.setColor(Skia.Color(color));
  paint.setStyle(PaintStyle.Stroke);
  paint.setStrokeWidth(STROKE_WIDTH);
  paint.setStrokeCap(StrokeCap.Round);
  paint.setStrokeJoin(StrokeJoin.Round);
  canvas.drawPath(path, paint);
  paint.dispose();
  path.dispose();
}

export async function createDrawnMark(
  graphics: Graphics,
  strokes: Stroke[],
  color: string,
): Promise<DrawnMark> {
  const { left, top, width, height } = getStrokeBounds(strokes);
  const scale = PREVIEW_LONG_SIDE_PX / Math.max(width, height);
  const size = scalePixelSize({ widthPx: width, heightPx: height }, scale);
  const image = drawRaster(graphics, size, (canvas) => {
    canvas.scale(scale, scale);
    canvas.translate(-left, -top);
    drawStrokes(graphics, canvas, strokes, color);
  });
  const preview = await withRaster(image, () => encodeInlineImage(graphics, image));
  return { kind: 'drawn', strokes, color, preview };
}

export function createTickMark(graphics: Graphics): Promise<DrawnMark> {
  return createDrawnMark(graphics, TICK_STROKES, INK_COLORS.black);
}
