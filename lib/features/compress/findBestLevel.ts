import { COMPRESSION_LEVELS, type CompressionLevel } from './compressionLevels';

export interface LevelSizes {
  /** Encodes only a sample of the images. */
  estimateSize(level: CompressionLevel): Promise<number>;
  /** Encodes every image. */
  measureSize(level: CompressionLevel): Promise<number>;
}

interface MeasuredLevel {
  level: CompressionLevel;
  sizeBytes: number;
}

/**
 * Returns the best level whose measured size is within `budgetBytes`, or else the smallest level.
 * Estimates choose which level to measure, and each measurement corrects them.
 */
export async function findBestLevel(
  sizes: LevelSizes,
  budgetBytes: number,
): Promise<MeasuredLevel> {
  let candidates = COMPRESSION_LEVELS;
  let correction = 1;
  let result: MeasuredLevel | undefined;
  for (;;) {
    const hasFittingResult = result !== undefined && result.sizeBytes <= budgetBytes;
    const estimatedLevel = await findEstimatedLevel(sizes, candidates, budgetBytes / correction);
    const level = estimatedLevel ?? (hasFittingResult ? undefined : candidates.at(-1));
    if (!level) break;

    const sizeBytes = await sizes.measureSize(level);
    const isFitting = sizeBytes <= budgetBytes;
    if (isFitting || !hasFittingResult) result = { level, sizeBytes };
    correction = sizeBytes / (await sizes.estimateSize(level));
    const index = candidates.indexOf(level);
    candidates = isFitting ? candidates.slice(0, index) : candidates.slice(index + 1);
  }
  if (!result) throw new RangeError('COMPRESSION_LEVELS is empty');
  return result;
}

/** A binary search for the first of `levels` that is estimated to fit. */
async function findEstimatedLevel(
  sizes: LevelSizes,
  levels: CompressionLevel[],
  budgetBytes: number,
): Promise<CompressionLevel | undefined> {
  const index = Math.floor(levels.length / 2);
  const level = levels[index];
  if (!level) return undefined;
  if ((await sizes.estimateSize(level)) > budgetBytes) {
    return findEstimatedLevel(sizes, levels.slice(index + 1), budgetBytes);
  }
  return (await findEstimatedLevel(sizes, levels.slice(0, index), budgetBytes)) ?? level;
}
