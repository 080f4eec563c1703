import type { RgbaPixels } from '@/dev/common/pdfium/render';
import { AppError } from '@/lib/model/errors';
import type { PixelSize } from '@/lib/model/geometry';
import type { FileStore } from '@/lib/services/fileStore';
import type { ImageCodec, ImageEncoding } from '@/lib/services/imageCodec';

/** As on Android, a canvas writes no metadata, and its JPEG output is black where it is transparent. */
async function drawImageFile(
  { widthPx, heightPx }: PixelSize,
  encoding: ImageEncoding,
  draw: (context: CanvasRenderingContext2D) => void,
): Promise<Uint8Array> {
  const canvas = Object.assign(document.createElement('canvas'), {
    width: widthPx,
    height: heightPx,
  });
  const context = canvas.getContext('2d', { willReadFrequently: true });
  if (!context) throw new AppError('OutOfMemory', `No canvas of ${widthPx} x ${heightPx}`);
  draw(context);
  // toBlob waits for idle time, which can be seconds away during an animation.
  const dataUrl =
    encoding.format === 'png'
      ? canvas.toDataURL('image/png')
      : canvas.toDataURL('image/jpeg', encoding.quality / 100);
  return new Uint8Array(await (await fetch(dataUrl)).arrayBuffer());
}

export function encodePixels(pixels: RgbaPixels, encoding: ImageEncoding): Promise<Uint8Array> {
  const imageData = new ImageData(new Uint8ClampedArray(pixels.data.buffer), pixels.widthPx);
  return drawImageFile(pixels, encoding, (context) => context.putImageData(imageData, 0, 0));
}

export function createCanvasImageCodec(fileStore: FileStore): ImageCodec {
  return {
    async decodeImage(path) {
      const bitmap = await fileStore
        .readFile(path)
        .then((bytes) => createImageBitmap(new Blob([new Uint8Array(bytes)])))
        .catch((cause: unknown) => {
          throw new AppError('Corrupt', `Cannot decode ${path}`, { cause });
        });
      return {
        widthPx: bitmap.width,
        heightPx: bitmap.height,
        async save(outputPath, encoding, size) {
          const bytes = await drawImageFile(size, encoding, (context) => {
            context.imageSmoothingQuality = 'medium';
            context.drawImage(bitmap, 0, 0, size.widthPx, size.heightPx);
          });
          fileStore.writeFile(outputPath, bytes);
        },
        release: () => bitmap.close(),
      };
    },
  };
}
