import type { SkImage } from '@shopify/react-native-skia';

import { AppError } from '@/lib/model/errors';
import type { PixelSize } from '@/lib/model/geometry';
import type { JobControl } from '@/lib/model/job';
import type { Graphics } from '@/lib/services/graphics';
import type { ImageEncoding } from '@/lib/services/imageCodec';

import { readAlphaChannel } from './alphaChannel';
import { type ColorMatrix, drawWithColorMatrix, IDENTITY_COLOR_MATRIX } from './colorMatrix';
import { drawRaster, encodeRaster, getRasterSize, withRaster } from './raster';

/** An image with transparency, split into the two planes that PDF stores separately. */
export interface MaskedImage extends PixelSize {
  colorJpeg: Uint8Array;
  /** The alpha channel as an 8-bit greyscale PNG. */
  alphaPng: Uint8Array;
}

const COLOR_ENCODING: ImageEncoding = { format: 'jpg', quality: 92 };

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
  control?: JobControl,
): Promise<MaskedImage> {
  /** Skia's calls are synchronous, so a job yields between them. */
  async function encodePlane(
    createPlane: () => SkImage,
    encoding: ImageEncoding,
  ): Promise<Uint8Array> {
    await control?.yieldControl();
    return withRaster(createPlane(), async (plane) => {
      await control?.yieldControl();
      return encodeRaster(graphics, plane, encoding);
    });
  }

  return {
    ...getRasterSize(image),
    colorJpeg: await encodePlane(() => drawColorPlane(graphics, image, matteColor), COLOR_ENCODING),
    alphaPng: await encodePlane(() => createAlphaPlane(graphics, image), { format: 'png' }),
  };
}
