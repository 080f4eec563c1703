import type { SkCanvas, SkImage, SkPaint } from '@shopify/react-native-skia';

import {
  type ColorMatrix,
  drawWithColorMatrix,
  IDENTITY_COLOR_MATRIX,
} from '@/lib/graphics/colorMatrix';
import { drawRaster, getRasterSize, withRaster } from '@/lib/graphics/raster';
import type { PixelSize } from '@/lib/model/geometry';
import type { Graphics } from '@/lib/services/graphics';

const PAPER_SAMPLE_SIZE: PixelSize = { widthPx: 48, heightPx: 48 };
const INK_ERASURE_RADIUS_PX = 2;
/** A darker area is ink, however large it is. */
const DARKEST_PAPER_COLOR = '#606060';

/** Brightness relative to the paper. Alpha is linear between the two. */
const TRANSPARENT_BRIGHTNESS = 0.85;
const OPAQUE_BRIGHTNESS = 0.6;

const ALPHA_SLOPE = 1 / (TRANSPARENT_BRIGHTNESS - OPAQUE_BRIGHTNESS);
const CHANNEL_FACTOR = -ALPHA_SLOPE / 3;
const BRIGHTNESS_TO_ALPHA_MATRIX: ColorMatrix = {
  ...IDENTITY_COLOR_MATRIX,
  alpha: [CHANNEL_FACTOR, CHANNEL_FACTOR, CHANNEL_FACTOR, 0, ALPHA_SLOPE * TRANSPARENT_BRIGHTNESS],
};

function drawStretched(
  { Skia, FilterMode, MipmapMode }: Graphics,
  canvas: SkCanvas,
  image: SkImage,
  size: PixelSize,
  paint: SkPaint,
): void {
  const source = Skia.XYWHRect(0, 0, image.width(), image.height());
  const destination = Skia.XYWHRect(0, 0, size.widthPx, size.heightPx);
  canvas.drawImageRectOptions(
    image,
    source,
    destination,
    FilterMode.Linear,
    MipmapMode.Linear,
    paint,
  );
}

/** Returns a small negative of the paper without its ink: the brightest colour around each point. */
function drawPaperNegative(graphics: Graphics, image: SkImage): SkImage {
  const { Skia, BlendMode } = graphics;
  const dilation = Skia.ImageFilter.MakeDilate(INK_ERASURE_RADIUS_PX, INK_ERASURE_RADIUS_PX);
  const paint = Skia.Paint();
  paint.setImageFilter(dilation);
  const negative = drawRaster(graphics, PAPER_SAMPLE_SIZE, (canvas) => {
    canvas.clear(Skia.Color('white'));
    drawStretched(graphics, canvas, image, PAPER_SAMPLE_SIZE, paint);
    canvas.drawColor(Skia.Color(DARKEST_PAPER_COLOR), BlendMode.Lighten);
    canvas.drawColor(Skia.Color('white'), BlendMode.Difference);
  });
  paint.dispose();
  dilation.dispose();
  return negative;
}

/** Divides each pixel by the paper's colour there. Colour dodge computes `pixel / (1 - source)`. */
function whitenPaper(graphics: Graphics, image: SkImage): SkImage {
  const { Skia, BlendMode } = graphics;
  const size = getRasterSize(image);
  const paperNegative = drawPaperNegative(graphics, image);
  const paint = Skia.Paint();
  paint.setAntiAlias(false);
  paint.setBlendMode(BlendMode.ColorDodge);
  const whitenedImage = drawRaster(graphics, size, (canvas) => {
    canvas.clear(Skia.Color('white'));
    canvas.drawImage(image, 0, 0);
    drawStretched(graphics, canvas, paperNegative, size, paint);
  });
  paint.dispose();
  paperNegative.dispose();
  return whitenedImage;
}

/** Makes the paper transparent, also where a photo shows it grey, tinted or in shadow. */
export function removePaperBackground(graphics: Graphics, image: SkImage): Promise<SkImage> {
  return withRaster(whitenPaper(graphics, image), (whitenedImage) =>
    drawRaster(graphics, getRasterSize(image), (canvas) =>
      drawWithColorMatrix(graphics, canvas, whitenedImage, BRIGHTNESS_TO_ALPHA_MATRIX),
    ),
  );
}
