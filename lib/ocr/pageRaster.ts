import type { SkCanvas, SkImage } from '@shopify/react-native-skia';

import { drawRaster, getRasterSize } from '@/lib/graphics/raster';
import { AppError } from '@/lib/model/errors';
import type { PixelRect, PixelSize } from '@/lib/model/geometry';
import { limitLongSide } from '@/lib/model/pixelSize';
import type { Graphics } from '@/lib/services/graphics';
import type { InputTensor } from '@/lib/services/inferenceRuntime';

/** The side of a quality tile. The detector also needs sides that are multiples of it. */
export const TILE_SIDE_PX = 32;
/** At 960, word recall on 7 pt print falls to 92%. */
const REDUCED_LONG_SIDE_PX = 1280;

/** Draws the opaque `image` on white, through the transform that `applyTransform` sets on the canvas. */
export function resampleRaster(
  graphics: Graphics,
  image: SkImage,
  size: PixelSize,
  applyTransform: (canvas: SkCanvas) => void,
): SkImage {
  const { Skia, BlendMode, FilterMode, MipmapMode } = graphics;
  return drawRaster(graphics, size, (canvas) => {
    const paint = Skia.Paint();
    paint.setAntiAlias(false);
    // Skia cannot tell that the image is opaque, and would blend every pixel.
    paint.setBlendMode(BlendMode.Src);
    canvas.clear(Skia.Color('white'));
    applyTransform(canvas);
    canvas.drawImageOptions(image, 0, 0, FilterMode.Linear, MipmapMode.Nearest, paint);
    paint.dispose();
  });
}

function roundToTiles(lengthPx: number): number {
  return Math.max(1, Math.round(lengthPx / TILE_SIDE_PX)) * TILE_SIDE_PX;
}

/** Returns the copy of `page` that the quality gate and the detector read. */
export function reducePageRaster(graphics: Graphics, page: SkImage): SkImage {
  const limitedSize = limitLongSide(getRasterSize(page), REDUCED_LONG_SIDE_PX);
  const widthPx = roundToTiles(limitedSize.widthPx);
  const heightPx = roundToTiles(limitedSize.heightPx);
  return resampleRaster(graphics, page, { widthPx, heightPx }, (canvas) =>
    canvas.scale(widthPx / page.width(), heightPx / page.height()),
  );
}

/** Returns the inputs of any of the three models. `region` defaults to the whole image. */
export function readModelInputs(
  { AlphaType, ColorType }: Graphics,
  image: SkImage,
  region: PixelRect = { leftPx: 0, topPx: 0, ...getRasterSize(image) },
): { rgba: InputTensor } {
  const { leftPx, topPx, widthPx, heightPx } = region;
  const data = image.readPixels(leftPx, topPx, {
    width: widthPx,
    height: heightPx,
    colorType: ColorType.RGBA_8888,
    // The same bytes as Unpremul for opaque pixels, without a conversion on the phone.
    alphaType: AlphaType.Premul,
  });
  if (!(data instanceof Uint8Array)) {
    throw new AppError('OutOfMemory', `Cannot read ${widthPx} x ${heightPx} pixels`);
  }
  return { rgba: { data, dimensions: [1, heightPx, widthPx, 4] } };
}
