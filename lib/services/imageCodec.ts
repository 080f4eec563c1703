import type { PixelSize } from '@/lib/model/geometry';

/** `quality` is 1-100. */
export type ImageEncoding = { format: 'png' } | { format: 'jpg'; quality: number };

/** An image in memory, with its EXIF orientation applied. */
export interface DecodedImage extends PixelSize {
  /**
   * Writes the image, scaled to `size`, without metadata. JPG output has no background, so
   * transparent pixels turn black.
   */
  save(outputPath: string, encoding: ImageEncoding, size: PixelSize): Promise<void>;
  release(): void;
}

export interface ImageCodec {
  /** Decodes every format that the platform reads, off the JavaScript thread. Rejects with `Corrupt`. */
  decodeImage(path: string): Promise<DecodedImage>;
}
