import type { SkImage } from '@shopify/react-native-skia';

import recognizerDictionary from '@/assets/ocr/recognizer-dictionary.json';
import { withRaster } from '@/lib/graphics/raster';
import type { Graphics } from '@/lib/services/graphics';
import type { InferenceSession } from '@/lib/services/inferenceRuntime';

import { type DecodedLine, decodeLine } from './decodeLine';
import type { LineBox } from './lineBox';
import { getOutput } from './models';
import { readModelInputs, resampleRaster } from './pageRaster';

export interface RecognizedLine extends DecodedLine {
  box: LineBox;
}

const WIDTH_MULTIPLE_PX = 8;
/** A box as detected cuts into accents and descenders. From 1.3, neighbouring lines cause errors. */
const CROP_HEIGHT_RATIO = 1.17;

function cropLine(graphics: Graphics, page: SkImage, box: LineBox): SkImage {
  const heightPx = recognizerDictionary.height;
  const scale = heightPx / (CROP_HEIGHT_RATIO * box.heightPx);
  const widthPx = Math.ceil((scale * box.lengthPx) / WIDTH_MULTIPLE_PX) * WIDTH_MULTIPLE_PX;
  return resampleRaster(graphics, page, { widthPx, heightPx }, (canvas) => {
    canvas.translate(widthPx / 2, heightPx / 2);
    canvas.scale(widthPx / box.lengthPx, scale);
    canvas.rotate((-box.angleRadians * 180) / Math.PI, 0, 0);
    canvas.translate(-box.center.x, -box.center.y);
  });
}

/** Reads the part of the full-resolution `page` that is inside `box`, in the box's direction. */
export async function recognizeLine(
  graphics: Graphics,
  recognizer: InferenceSession,
  page: SkImage,
  box: LineBox,
): Promise<RecognizedLine> {
  const outputs = await withRaster(cropLine(graphics, page, box), (crop) =>
    recognizer.run(readModelInputs(graphics, crop)),
  );
  const decodedLine = decodeLine({
    labels: getOutput(outputs, 'labels'),
    scores: getOutput(outputs, 'scores'),
    foregroundPixelCounts: getOutput(outputs, 'foreground_pixel_counts'),
  });
  return { ...decodedLine, box };
}
