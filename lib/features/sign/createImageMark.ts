import type { SkImage } from '@shopify/react-native-skia';

import { findVisibleRect } from '@/lib/graphics/alphaChannel';
import { encodeInlineImage } from '@/lib/graphics/inlineImage';
import { encodeMaskedImage } from '@/lib/graphics/maskedImage';
import { decodeRaster, drawRaster, withRaster } from '@/lib/graphics/raster';
import type { Graphics } from '@/lib/services/graphics';

import { removePaperBackground } from './removePaperBackground';
import { type ImageMark, INK_COLORS } from './signatureMark';

async function createCroppedMark(graphics: Graphics, image: SkImage): Promise<ImageMark | null> {
  const visibleRect = findVisibleRect(graphics, image);
  if (!visibleRect) return null;
  const croppedImage = drawRaster(graphics, visibleRect, (canvas) =>
    canvas.drawImage(image, -visibleRect.leftPx, -visibleRect.topPx),
  );
  return withRaster(croppedImage, async () => ({
    kind: 'image',
    image: await encodeMaskedImage(graphics, croppedImage, INK_COLORS.black),
    preview: encodeInlineImage(graphics, croppedImage),
  }));
}

/** Crops the image to its visible pixels. Resolves with null when it has none. */
export function createImageMark(
  graphics: Graphics,
  pngBytes: Uint8Array,
  shouldRemoveBackground: boolean,
): Promise<ImageMark | null> {
  return withRaster(decodeRaster(graphics, pngBytes), async (image) => {
    if (!shouldRemoveBackground) return createCroppedMark(graphics, image);
    const inkImage = await removePaperBackground(graphics, image);
    return withRaster(inkImage, () => createCroppedMark(graphics, inkImage));
  });
}
