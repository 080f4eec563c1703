import type { SkImage } from '@shopify/react-native-skia';

import { withRaster } from '@/lib/graphics/raster';
import type { PixelRect } from '@/lib/model/geometry';
import type { Graphics } from '@/lib/services/graphics';
import type { InferenceSession } from '@/lib/services/inferenceRuntime';

import { fitLineBoxes } from './fitLineBoxes';
import { groupRuns, readRuns } from './groupRuns';
import { getTotalLengthPx, isPerpendicular, type LineBox, transformBox } from './lineBox';
import { getOutput } from './models';
import { readModelInputs, resampleRaster } from './pageRaster';

/**
 * Returns the lines within `region`, in pixels of `reducedPage`. A box may point against its
 * line's reading direction.
 */
export async function detectLines(
  graphics: Graphics,
  detector: InferenceSession,
  reducedPage: SkImage,
  region: PixelRect,
): Promise<LineBox[]> {
  const detectBoxes = async (image: SkImage, imageRegion?: PixelRect): Promise<LineBox[]> => {
    const outputs = await detector.run(readModelInputs(graphics, image, imageRegion));
    const runs = readRuns(getOutput(outputs, 'run_edges'), getOutput(outputs, 'run_prefix_sums'));
    return fitLineBoxes(groupRuns(runs));
  };
  const { leftPx, topPx, widthPx, heightPx } = region;

  const boxes = await detectBoxes(reducedPage, region);
  const verticalBoxes = boxes.filter((box) => isPerpendicular(box, 0));
  if (getTotalLengthPx(verticalBoxes) <= getTotalLengthPx(boxes) / 2) {
    return boxes.map((box) => transformBox(box, ({ x, y }) => ({ x: leftPx + x, y: topPx + y })));
  }

  // The detector separates horizontal lines better, so a sideways page is turned and read again.
  const rotatedSize = { widthPx: heightPx, heightPx: widthPx };
  const rotatedRegion = resampleRaster(graphics, reducedPage, rotatedSize, (canvas) => {
    canvas.rotate(90, 0, 0);
    canvas.translate(-leftPx, -topPx - heightPx);
  });
  const rotatedBoxes = await withRaster(rotatedRegion, detectBoxes);
  return rotatedBoxes.map((box) =>
    transformBox(box, ({ x, y }) => ({ x: leftPx + y, y: topPx + heightPx - x })),
  );
}
