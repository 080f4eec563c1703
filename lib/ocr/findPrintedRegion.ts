import type { PixelRect, PixelSize } from '@/lib/model/geometry';

import type { Tile } from './imageQuality';
import { TILE_SIDE_PX } from './pageRaster';

/** Paper grain and JPEG noise stay below this range, and the faintest readable print above it. */
const MIN_PRINT_RANGE = 32;
/** The detector needs some background around a line. */
const MARGIN_TILE_COUNT = 1;

function getSpanPx(tileIndexes: number[], limitPx: number): [startPx: number, endPx: number] {
  return [
    Math.max(0, (Math.min(...tileIndexes) - MARGIN_TILE_COUNT) * TILE_SIDE_PX),
    Math.min(limitPx, (Math.max(...tileIndexes) + 1 + MARGIN_TILE_COUNT) * TILE_SIDE_PX),
  ];
}

/**
 * Returns the reduced page without its empty margins, or all of it when no tile has print. The
 * detector's time is proportional to the area that it reads.
 */
export function findPrintedRegion(tiles: Tile[], reducedSize: PixelSize): PixelRect {
  const columnCount = reducedSize.widthPx / TILE_SIDE_PX;
  const indexes = tiles.flatMap((tile, index) => (tile.range >= MIN_PRINT_RANGE ? [index] : []));
  if (indexes.length === 0) return { leftPx: 0, topPx: 0, ...reducedSize };
  const columns = indexes.map((index) => index % columnCount);
  const rows = indexes.map((index) => Math.floor(index / columnCount));
  const [leftPx, rightPx] = getSpanPx(columns, reducedSize.widthPx);
  const [topPx, bottomPx] = getSpanPx(rows, reducedSize.heightPx);
  return { leftPx, topPx, widthPx: rightPx - leftPx, heightPx: bottomPx - topPx };
}
