import { startPage, type JobControl } from '@/lib/model/job';

import type { LevelSizes } from './findBestLevel';
import { sumImageSizes, type LargeImage } from './findLargeImages';
import type { ImageEncoder } from './imageEncoder';

const SAMPLE_COUNT = 3;

export function createLevelSizes(
  encoder: ImageEncoder,
  images: LargeImage[],
  pageCount: number,
  control: JobControl,
): LevelSizes {
  const samples = selectSamples(images);
  return {
    async estimateSize(level) {
      let ratioSum = 0;
      for (const image of samples) {
        await control.yieldControl();
        ratioSum += (await encoder.measureImage(image, level)) / image.stream.getContentsSize();
      }
      return (ratioSum / samples.length) * sumImageSizes(images);
    },
    async measureSize(level) {
      let sizeBytes = 0;
      for (const image of images) {
        await startPage(control, image.pageIndex, pageCount);
        sizeBytes += await encoder.measureImage(image, level);
      }
      return sizeBytes;
    },
  };
}

/** Picks at even steps through the images' bytes, so that each sample stands for an equal share. */
function selectSamples(images: LargeImage[]): LargeImage[] {
  const stepBytes = sumImageSizes(images) / SAMPLE_COUNT;
  const samples: LargeImage[] = [];
  let endOffset = 0;
  for (const image of images) {
    endOffset += image.stream.getContentsSize();
    while ((samples.length + 0.5) * stepBytes < endOffset) samples.push(image);
  }
  return samples;
}
