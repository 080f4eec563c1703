import type { SkImage } from '@shopify/react-native-skia';

import type { PixelSize } from '@/lib/model/geometry';
import type { Graphics } from '@/lib/services/graphics';

import { getRasterSize } from './raster';

/** A PNG that an image view can show without a file. */
export interface InlineImage extends PixelSize {
  dataUri: string;
}

export function encodeInlineImage({ ImageFormat }: Graphics, image: SkImage): InlineImage {
  const dataUri = `data:image/png;base64,${image.encodeToBase64(ImageFormat.PNG)}`;
  return { ...getRasterSize(image), dataUri };
}
