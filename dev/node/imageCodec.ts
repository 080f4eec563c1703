import type sharp from 'sharp';
import type { Sharp } from 'sharp';

import type { RgbaPixels } from '@/dev/common/pdfium/render';
import { AppError } from '@/lib/model/errors';
import type { FileStore } from '@/lib/services/fileStore';
import type { ImageCodec, ImageEncoding } from '@/lib/services/imageCodec';

import { requirePackage } from './requirePackage';

function loadSharp(): typeof sharp {
  return requirePackage('sharp');
}

function wrapPixels({ data, widthPx, heightPx }: RgbaPixels): Sharp {
  return loadSharp()(data, { raw: { width: widthPx, height: heightPx, channels: 4 } });
}

function encodeImage(image: Sharp, encoding: ImageEncoding): Promise<Uint8Array> {
  return encoding.format === 'png'
    ? image.png({ compressionLevel: 3 }).toBuffer()
    : image.flatten({ background: 'black' }).jpeg({ quality: encoding.quality }).toBuffer();
}

/** For a rendered page, which is opaque. As on the phone, the file has no alpha channel. */
export function encodePixels(pixels: RgbaPixels, encoding: ImageEncoding): Promise<Uint8Array> {
  return encodeImage(wrapPixels(pixels).removeAlpha(), encoding);
}

/** Applies the EXIF orientation. */
export async function decodePixels(bytes: Uint8Array): Promise<RgbaPixels> {
  const { data, info } = await loadSharp()(bytes, { autoOrient: true, failOn: 'error' })
    .toColourspace('srgb')
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { data: data as RgbaPixels['data'], widthPx: info.width, heightPx: info.height };
}

export function createSharpImageCodec(fileStore: FileStore): ImageCodec {
  return {
    async decodeImage(path) {
      const pixels = await fileStore
        .readFile(path)
        .then(decodePixels)
        .catch((cause: unknown) => {
          throw new AppError('Corrupt', `Cannot decode ${path}`, { cause });
        });
      let isReleased = false;
      return {
        widthPx: pixels.widthPx,
        heightPx: pixels.heightPx,
        async save(outputPath, encoding, { widthPx, heightPx }) {
          if (isReleased) throw new Error(`The image of ${path} is released`);
          // Android scales bitmaps with a bilinear filter.
          const image = wrapPixels(pixels).resize(widthPx, heightPx, {
            fit: 'fill',
            kernel: 'linear',
          });
          fileStore.writeFile(outputPath, await encodeImage(image, encoding));
        },
        release() {
          isReleased = true;
        },
      };
    },
  };
}
