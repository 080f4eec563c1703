import { withTemporaryDirectory } from '@/lib/documents/temporaryFiles';
import { readAlphaChannel } from '@/lib/graphics/alphaChannel';
import { decodeRaster, withRaster } from '@/lib/graphics/raster';
import { limitLongSide } from '@/lib/model/pixelSize';
import type { Services } from '@/lib/services/services';

/** A picked image, upright and without metadata. */
export interface SignatureImage {
  pngBytes: Uint8Array;
  hasTransparency: boolean;
}

/** 300 dpi for a signature of up to 10 cm. */
const MAX_SIGNATURE_SIDE_PX = 1200;

async function convertToPng(services: Services, imagePath: string): Promise<Uint8Array> {
  const image = await services.imageCodec.decodeImage(imagePath);
  try {
    return await withTemporaryDirectory(services, async (directory) => {
      const pngPath = `${directory}/image.png`;
      await image.save(pngPath, { format: 'png' }, limitLongSide(image, MAX_SIGNATURE_SIDE_PX));
      return services.fileStore.readFile(pngPath);
    });
  } finally {
    image.release();
  }
}

/** Reads the picker's copy at `imagePath` into memory, and deletes it whatever the outcome. */
export async function readSignatureImage(
  services: Services,
  imagePath: string,
): Promise<SignatureImage> {
  const { fileStore, graphics } = services;
  const pngBytes = await convertToPng(services, imagePath).finally(() =>
    fileStore.deletePath(imagePath),
  );
  const hasTransparency = await withRaster(decodeRaster(graphics, pngBytes), (image) =>
    readAlphaChannel(graphics, image).includes(0),
  );
  return { pngBytes, hasTransparency };
}
