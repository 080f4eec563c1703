import type { SkImage } from '@shopify/react-native-skia';

import { AppError } from '@/lib/model/errors';
import type { PixelRect } from '@/lib/model/geometry';
import type { Graphics } from '@/lib/services/graphics';

import { drawRaster, getRasterSize } from './raster';

type Dimension = 'widthPx' | 'heightPx';

const ALPHA_BYTE_OFFSET = 3;

/** Returns one byte per pixel, row by row. */
export function readAlphaChannel({ AlphaType, ColorType }: Graphics, image: SkImage): Uint8Array {
  const width = image.width();
  const height = image.height();
  // CanvasKit cannot read Alpha_8.
  const rgbaBytes = image.readPixels(0, 0, {
    width,
    height,
    colorType: ColorType.RGBA_8888,
    alphaType: AlphaType.Premul,
  });
  if (!rgbaBytes) throw new AppError('OutOfMemory', `Cannot read ${width} x ${height} pixels`);
  // The shift makes alpha the low byte of each little-endian word, and the narrowing conversion
  // keeps only that byte. Both run in the engine's native code.
  rgbaBytes.copyWithin(0, ALPHA_BYTE_OFFSET);
  return new Uint8Array(new Uint32Array(rgbaBytes.buffer, 0, width * height));
}

/**
 * Collapses `dimension` to one pixel by drawing one half of the image over the other, recursively.
 * A value of the result is 0 only when its whole row or column is transparent.
 */
function projectAlphaChannel(graphics: Graphics, image: SkImage, dimension: Dimension): Uint8Array {
  const size = getRasterSize(image);
  if (size[dimension] === 1) return readAlphaChannel(graphics, image);

  const halfPx = Math.ceil(size[dimension] / 2);
  const halvedImage = drawRaster(graphics, { ...size, [dimension]: halfPx }, (canvas) => {
    canvas.drawImage(image, 0, 0);
    if (dimension === 'widthPx') canvas.drawImage(image, -halfPx, 0);
    else canvas.drawImage(image, 0, -halfPx);
  });
  try {
    return projectAlphaChannel(graphics, halvedImage, dimension);
  } finally {
    halvedImage.dispose();
  }
}

function isVisible(alpha: number): boolean {
  return alpha > 0;
}

/** Returns the bounds of the pixels that are not transparent, or null when there are none. */
export function findVisibleRect(graphics: Graphics, image: SkImage): PixelRect | null {
  const columns = projectAlphaChannel(graphics, image, 'heightPx');
  const leftPx = columns.findIndex(isVisible);
  if (leftPx === -1) return null;

  const rows = projectAlphaChannel(graphics, image, 'widthPx');
  const topPx = rows.findIndex(isVisible);
  return {
    leftPx,
    topPx,
    widthPx: columns.findLastIndex(isVisible) + 1 - leftPx,
    heightPx: rows.findLastIndex(isVisible) + 1 - topPx,
  };
}
