import type { PixelSize } from '@/lib/model/geometry';

import { computeMedian } from './statistics';

export type LowQualityReason = 'small' | 'blank' | 'blurred' | 'faint';

export interface ImageQuality {
  sharpness: number;
  contrast: number;
  quality: 'good' | 'low';
  reason: LowQualityReason | null;
}

/** Grey-level statistics of one square of the reduced page, on a scale of 0-255. */
export interface Tile {
  maximum: number;
  /** The maximum minus the minimum. */
  range: number;
  /** The smaller of the largest horizontal and the largest vertical step between two pixels. */
  gradient: number;
  /** Near 1 when edges run in both directions, as in text; near 0 for a rule or a page border. */
  isotropy: number;
}

const MIN_SHARPNESS = 0.5;
const MIN_CONTRAST = 0.35;
const MIN_SHORT_SIDE_PX = 1000;

/** The fourth-largest range is the reference, so that a staple or a speck does not set it. */
const REFERENCE_RANGE_INDEX = 3;
const MIN_RELATIVE_RANGE = 0.4;
const MIN_ISOTROPY = 0.1;
/** Keeps the sensor noise of a dark photo from counting as contrast. */
const MIN_BACKGROUND_LEVEL = 64;
/** Maps the point at which print stops being readable to `MIN_SHARPNESS`. */
const SHARPNESS_SCALE = 1.5;

function selectTextTiles(tiles: Tile[]): Tile[] {
  const descendingRanges = Float32Array.from(tiles.map((tile) => tile.range))
    .sort()
    .reverse();
  const minRange = Math.max(1, MIN_RELATIVE_RANGE * (descendingRanges[REFERENCE_RANGE_INDEX] ?? 0));
  return tiles.filter((tile) => tile.range >= minRange && tile.isotropy >= MIN_ISOTROPY);
}

function computeSharpness(textTiles: Tile[]): number {
  const steepness = textTiles.map((tile) => (tile.isotropy * tile.gradient) / tile.range);
  return Math.min(1, SHARPNESS_SCALE * Math.sqrt(computeMedian(steepness)));
}

function computeContrast(textTiles: Tile[]): number {
  const ratios = textTiles.map((tile) => tile.range / Math.max(tile.maximum, MIN_BACKGROUND_LEVEL));
  return Math.sqrt(computeMedian(ratios));
}

export function hasEnoughPixels(size: PixelSize): boolean {
  return Math.min(size.widthPx, size.heightPx) >= MIN_SHORT_SIDE_PX;
}

function findLowQualityReason(sharpness: number, contrast: number): LowQualityReason | null {
  if (contrast === 0) return 'blank';
  if (contrast < MIN_CONTRAST) return 'faint';
  return sharpness < MIN_SHARPNESS ? 'blurred' : null;
}

/** The quality gate. `isLargeEnough` is `hasEnoughPixels` of the scanned image itself. */
export function rateImageQuality(tiles: Tile[], isLargeEnough: boolean): ImageQuality {
  const textTiles = selectTextTiles(tiles);
  const sharpness = computeSharpness(textTiles);
  const contrast = computeContrast(textTiles);
  const reason = isLargeEnough ? findLowQualityReason(sharpness, contrast) : 'small';
  return { sharpness, contrast, quality: reason ? 'low' : 'good', reason };
}
