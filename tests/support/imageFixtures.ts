import type sharp from 'sharp';

import { loadNodeGraphics } from '@/dev/node/graphics';
import { requirePackage } from '@/dev/node/requirePackage';
import { layOutLetter, type LetterLanguage } from '@/dev/samples/letters';
import { drawPageImage, type PageImageOptions } from '@/dev/samples/pageImage';

interface LetterImageOptions extends PageImageOptions {
  language?: LetterLanguage;
  heading?: string;
}

/** Creates a JPEG of a printed letter, 1240 x 1755 by default. The English one contains "deposit". */
export async function createPageImage({
  language = 'english',
  heading,
  ...options
}: LetterImageOptions = {}) {
  return drawPageImage(await loadNodeGraphics(), layOutLetter(language, heading), options);
}

/** Creates an image of one CSS colour. `orientation` is the value of the EXIF tag. */
export async function createSolidImage({
  widthPx = 60,
  heightPx = 80,
  color = 'white',
  format = 'jpeg' as 'jpeg' | 'png' | 'webp',
  orientation = 1,
} = {}) {
  const createImage: typeof sharp = requirePackage('sharp');
  const image = createImage({
    create: { width: widthPx, height: heightPx, channels: 4, background: color },
  });
  if (orientation !== 1) image.withMetadata({ orientation });
  return new Uint8Array(await image.toFormat(format).toBuffer());
}
