import {
  ImageManipulator,
  SaveFormat,
  type ImageRef,
  type SaveOptions,
} from 'expo-image-manipulator';

import { AppError } from '@/lib/model/errors';
import type { PixelSize } from '@/lib/model/geometry';
import type { FileStore } from '@/lib/services/fileStore';
import type { ImageCodec, ImageEncoding } from '@/lib/services/imageCodec';

import { convertPathToUri, convertUriToPath } from './fileUri';
import { throwNativeError } from './nativeErrors';

const MIN_FREE_BYTES_AFTER_SAVE = 1024 * 1024;

async function renderImage(source: string | ImageRef, size?: PixelSize): Promise<ImageRef> {
  const context = ImageManipulator.manipulate(source);
  try {
    if (size) context.resize({ width: size.widthPx, height: size.heightPx });
    return await context.renderAsync();
  } finally {
    context.release();
  }
}

function createSaveOptions(encoding: ImageEncoding): SaveOptions {
  if (encoding.format === 'png') return { format: SaveFormat.PNG };
  // The library truncates compress * 100, and 0.57 * 100 is below 57.
  return { format: SaveFormat.JPEG, compress: Math.min((encoding.quality + 0.5) / 100, 1) };
}

export function createImageCodec(fileStore: FileStore): ImageCodec {
  async function saveImage(
    image: ImageRef,
    outputPath: string,
    encoding: ImageEncoding,
  ): Promise<void> {
    const savedPath = convertUriToPath((await image.saveAsync(createSaveOptions(encoding))).uri);
    try {
      // saveAsync ignores the result of Bitmap.compress, so a full disk leaves a truncated file.
      if (fileStore.getFreeBytes() < MIN_FREE_BYTES_AFTER_SAVE) {
        throw new AppError('LowStorage', `The disk filled up while writing ${outputPath}`);
      }
      fileStore.deletePath(outputPath);
      await fileStore.moveFile(savedPath, outputPath);
    } finally {
      fileStore.deletePath(savedPath);
    }
  }

  return {
    async decodeImage(path) {
      const image = await renderImage(convertPathToUri(path)).catch((error: unknown) =>
        throwNativeError(error, 'Corrupt'),
      );
      return {
        widthPx: image.width,
        heightPx: image.height,
        async save(outputPath, encoding, size) {
          const scaledImage = await renderImage(image, size).catch(throwNativeError);
          await saveImage(scaledImage, outputPath, encoding)
            .catch(throwNativeError)
            .finally(() => scaledImage.release());
        },
        release: () => image.release(),
      };
    },
  };
}
