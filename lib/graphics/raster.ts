import type { SkCanvas, SkImage } from '@shopify/react-native-skia';

import { AppError } from '@/lib/model/errors';
import type { PixelSize } from '@/lib/model/geometry';
import type { Graphics } from '@/lib/services/graphics';
import type { ImageEncoding } from '@/lib/services/imageCodec';

// Skia's pixels are invisible to the garbage collector, so the owner of an image disposes of it.

export function decodeRaster({ Skia }: Graphics, bytes: Uint8Array): SkImage {
  // On the phone, `fromBytes` reads the whole underlying buffer and ignores the bounds of a view.
  const isWholeBuffer = bytes.byteLength === bytes.buffer.byteLength;
  const data = Skia.Data.fromBytes(isWholeBuffer ? bytes : new Uint8Array(bytes));
  const image = Skia.Image.MakeImageFromEncoded(data);
  data.dispose();
  if (!image) throw new AppError('Corrupt', `Skia cannot decode an image of ${bytes.length} bytes`);
  return image;
}

/** Draws on a transparent CPU surface, and returns its pixels. */
export function drawRaster(
  { Skia }: Graphics,
  size: PixelSize,
  draw: (canvas: SkCanvas) => void,
): SkImage {
  const surface = Skia.Surface.Make(size.widthPx, size.heightPx);
  if (!surface) {
    throw new AppError(
      'OutOfMemory',
      `Cannot allocate a ${size.widthPx} x ${size.heightPx} surface`,
    );
  }
  try {
    draw(surface.getCanvas());
    surface.flush();
    return surface.makeImageSnapshot();
  } finally {
    surface.dispose();
  }
}

export function encodeRaster(
  { ImageFormat }: Graphics,
  image: SkImage,
  encoding: ImageEncoding,
): Uint8Array {
  return encoding.format === 'png'
    ? image.encodeToBytes(ImageFormat.PNG)
    : image.encodeToBytes(ImageFormat.JPEG, encoding.quality);
}

export function getRasterSize(image: SkImage): PixelSize {
  return { widthPx: image.width(), heightPx: image.height() };
}

/** Passes `image` to `callback`, and disposes of it afterwards. */
export async function withRaster<Result>(
  image: SkImage,
  callback: (image: SkImage) => Result | Promise<Result>,
): Promise<Result> {
  try {
    return await callback(image);
  } finally {
    image.dispose();
  }
}

/** Decodes the file once. The lazy image of `decodeRaster` is decoded again for each read. */
export function decodeRasterEagerly(graphics: Graphics, bytes: Uint8Array): Promise<SkImage> {
  return withRaster(decodeRaster(graphics, bytes), (lazyImage) =>
    drawRaster(graphics, getRasterSize(lazyImage), (canvas) => canvas.drawImage(lazyImage, 0, 0)),
  );
}
