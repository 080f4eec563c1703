import type { SkImage } from '@shopify/react-native-skia';

import { AppError } from '@/lib/model/errors';
import type { PixelSize } from '@/lib/model/geometry';
import type { Graphics } from '@/lib/services/graphics';

import { readAlphaChannel } from './alphaChannel';
import { type ColorMatrix, drawWithColorMatrix, IDENTITY_COLOR_MATRIX } from './colorMatrix';
import { drawRaster, encodeRaster, getRasterSize, withRaster } from './raster';

/** An image with transparency, split into the two planes that PDF stores separately. */
export interface MaskedImage extends PixelSize {
  colorJpeg: Uint8Array;
  /** The alpha channel as an 8-bit greyscale PNG. */
  alphaPng: Uint8Array;
}

const COLOR_JPEG_QUALITY = 92;

/** Makes every pixel with an alpha of at least 1/8 opaque, so the matte does not tint it. */
const AMPLIFY_ALPHA_MATRIX: ColorMatrix = {
  ...IDENTITY_COLOR_MATRIX,
  alpha: [0, 0, 0, 8, 0],
};

function drawColorPlane(graphics: Graphics, image: SkImage, matteColor: string): SkImage {
  return drawRaster(graphics, getRasterSize(image), (canvas) => {
    canvas.clear(graphics.Skia.Color(matteColor));
    drawWithColorMatrix(graphics, canvas, image, AMPLIFY_ALPHA_MATRIX);
  });
}

function createAlphaPlane(graphics: Graphics, image: SkImage): SkImage {
  const { Skia, AlphaType, ColorType } = graphics;
  const width = image.width();
  const height = image.height();
  const data = Skia.Data.fromBytes(readAlphaChannel(graphics, image));
  const imageInfo = { width, height, colorType: ColorType.Gray_8, alphaType: AlphaType.Opaque };
  const plane = Skia.Image.MakeImage(imageInfo, data, width);
  data.dispose();
  if (!plane) throw new AppError('OutOfMemory', `Cannot allocate a ${width} x ${height} image`);
  return plane;
}

/**
 * `matteColor` fills the colour plane under transparent pixels. Viewers scale the two planes
 * separately, so a matte that differs from the ink shows as a fringe.
 */
export async function encodeMaskedImage(
  graphics: Graphics,
  image: SkImage,
  matteColor: string,
): Promise<MaskedImage> {
  return {
    ...getRasterSize(image),
    colorJpeg: await withRaster(drawColorPlane(graphics, image, matteColor), (plane) =>
      encodeRaster(graphics, plane, { format: 'jpg', quality: COLOR_JPEG_QUALITY }),
    ),
    alphaPng: await withRaster(createAlphaPlane(graphics, image), (plane) =>
      encodeRaster(graphics, plane, { format: 'png' }),
    ),
  };
}
