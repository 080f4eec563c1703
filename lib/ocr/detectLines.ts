import type { SkImage } from '@shopify/react-native-skia';

import { withRaster } from '@/lib/graphics/raster';
import type { PixelRect } from '@/lib/model/geometry';
import type { Graphics } from '@/lib/services/graphics';
import type { InferenceSession } from '@/lib/services/inferenceRuntime';

import { fitLineBoxes } from './fitLineBoxes';
import { groupRuns, readRuns } from './groupRuns';
import { getTotalLengthPx, isPerpendicular, type LineBox, transformBox } from './lineBox';
import { mapInSequence } from './mapInSequence';
import { getOutput } from './models';
import { readModelInputs, resampleRaster } from './pageRaster';

/**
 * Returns the lines within `regions`, in pixels of `reducedPage`. A box may point against its
 * line's reading direction.
 */
export async function detectLines(
  graphics: Graphics,
  detector: InferenceSession,
  reducedPage: SkImage,
  regions: PixelRect[],
): Promise<LineBox[]> {
  async function detectBoxes(image: SkImage, region?: PixelRect): Promise<LineBox[]> {
    const outputs = await detector.run(readModelInputs(graphics, image, region));
    const runs = readRuns(getOutput(outputs, 'run_edges'), getOutput(outputs, 'run_prefix_sums'));
    return fitLineBoxes(groupRuns(runs));
  }

  async function detectLevelBoxes(region: PixelRect): Promise<LineBox[]> {
    return (await detectBoxes(reducedPage, region)).map((box) =>
      transformBox(box, ({ x, y }) => ({ x: region.leftPx + x, y: region.topPx + y })),
    );
  }

  async function detectSidewaysBoxes(region: PixelRect): Promise<LineBox[]> {
    const { leftPx, topPx, widthPx, heightPx } = region;
    const rotatedSize = { widthPx: heightPx, heightPx: widthPx };
    const rotatedRegion = resampleRaster(graphics, reducedPage, rotatedSize, (canvas) => {
      canvas.rotate(90, 0, 0);
      canvas.translate(-leftPx, -topPx - heightPx);
    });
    return (await withRaster(rotatedRegion, detectBoxes)).map((box) =>
      transformBox(box, ({ x, y }) => ({ x: leftPx + y, y: topPx + heightPx - x })),
    );
  }

  const boxes = (await mapInSequence(regions, detectLevelBoxes)).flat();
  const verticalBoxes = boxes.filter((box) => isPerpendicular(box, 0));
  if (getTotalLengthPx(verticalBoxes) <= getTotalLengthPx(boxes) / 2) return boxes;
  // The detector separates horizontal lines better, so a sideways page is turned and read again.
  return (await mapInSequence(regions, detectSidewaysBoxes)).flat();
}
