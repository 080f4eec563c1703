import type { PixelRect, PixelSize } from '@/lib/model/geometry';

import type { Tile } from './imageQuality';
import { TILE_SIDE_PX } from './pageRaster';

/** Paper grain, rules and the page's border have a lower gradient than print. */
const MIN_PRINT_GRADIENT = 24;
/** Lowers that threshold on a page whose darkest print is faint. */
const MIN_RELATIVE_GRADIENT = 0.25;
/** The detector needs some background around a line. */
const MARGIN_TILE_COUNT = 1;

/** Tile indexes. Both ends are inclusive. */
interface Band {
  firstRow: number;
  lastRow: number;
  firstColumn: number;
  lastColumn: number;
}

function findBands(tiles: Tile[], columnCount: number): Band[] {
  const maxGradient = Math.max(...tiles.map((tile) => tile.gradient));
  const minGradient = Math.min(MIN_PRINT_GRADIENT, MIN_RELATIVE_GRADIENT * maxGradient);
  const bands: Band[] = [];
  tiles.forEach((tile, index) => {
    if (tile.gradient < minGradient) return;
    const row = Math.floor(index / columnCount);
    const column = index % columnCount;
    const band = bands[bands.length - 1];
    if (band && row - band.lastRow <= 2 * MARGIN_TILE_COUNT + 1) {
      band.lastRow = row;
      band.firstColumn = Math.min(band.firstColumn, column);
      band.lastColumn = Math.max(band.lastColumn, column);
    } else {
      bands.push({ firstRow: row, lastRow: row, firstColumn: column, lastColumn: column });
    }
  });
  return bands;
}

function getSpanPx(firstIndex: number, lastIndex: number, limitPx: number): [number, number] {
  return [
    Math.max(0, (firstIndex - MARGIN_TILE_COUNT) * TILE_SIDE_PX),
    Math.min(limitPx, (lastIndex + 1 + MARGIN_TILE_COUNT) * TILE_SIDE_PX),
  ];
}

/**
 * Returns the disjoint horizontal bands of the reduced page that hold print. The detector's time is
 * proportional to the area that it reads.
 */
export function findPrintedRegions(tiles: Tile[], reducedSize: PixelSize): PixelRect[] {
  return findBands(tiles, reducedSize.widthPx / TILE_SIDE_PX).map((band) => {
    const [leftPx, rightPx] = getSpanPx(band.firstColumn, band.lastColumn, reducedSize.widthPx);
    const [topPx, bottomPx] = getSpanPx(band.firstRow, band.lastRow, reducedSize.heightPx);
    return { leftPx, topPx, widthPx: rightPx - leftPx, heightPx: bottomPx - topPx };
  });
}
