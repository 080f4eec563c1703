import {
  decodeRaster,
  drawRaster,
  encodeRaster,
  getRasterSize,
  withRaster,
} from '@/lib/graphics/raster';
import type { PixelSize } from '@/lib/model/geometry';
import { MAX_IMAGE_SIDE_PX } from '@/lib/model/limits';
import { limitLongSide } from '@/lib/model/pixelSize';
import type { FileStore } from '@/lib/services/fileStore';
import type { ImageEncoding } from '@/lib/services/imageCodec';
import type { Services } from '@/lib/services/services';

const PAGE_ENCODING: ImageEncoding = { format: 'jpg', quality: 85 };

/** Reads the signature, because the picker gives other formats a `.jpeg` extension too. */
function isJpegFile(fileStore: FileStore, path: string): boolean {
  const reader = fileStore.openReader(path);
  try {
    const [firstByte, secondByte] = reader.readBytes(0, 2);
    return firstByte === 0xff && secondByte === 0xd8;
  } finally {
    reader.close();
  }
}

/** Replaces the PNG at `path` with a JPEG of it on white. */
async function flattenOnWhite({ fileStore, graphics }: Services, path: string): Promise<void> {
  const flattenedImage = await withRaster(
    decodeRaster(graphics, await fileStore.readFile(path)),
    (image) =>
      drawRaster(graphics, getRasterSize(image), (canvas) => {
        canvas.clear(graphics.Skia.Color('white'));
        canvas.drawImage(image, 0, 0);
      }),
  );
  await withRaster(flattenedImage, (image) =>
    fileStore.writeFile(path, encodeRaster(graphics, image, PAGE_ENCODING)),
  );
}

/** Writes any image as an upright JPEG on white, without metadata, and returns its size. */
export async function normalizeImage(
  services: Services,
  sourcePath: string,
  outputPath: string,
): Promise<PixelSize> {
  const isOpaque = isJpegFile(services.fileStore, sourcePath);
  const image = await services.imageCodec.decodeImage(sourcePath);
  const size = limitLongSide(image, MAX_IMAGE_SIDE_PX);
  try {
    await image.save(outputPath, isOpaque ? PAGE_ENCODING : { format: 'png' }, size);
  } finally {
    image.release();
  }
  if (!isOpaque) await flattenOnWhite(services, outputPath);
  return size;
}
