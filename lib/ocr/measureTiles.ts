import type { SkImage } from '@shopify/react-native-skia';

import type { Graphics } from '@/lib/services/graphics';
import type { InferenceSession } from '@/lib/services/inferenceRuntime';

import type { Tile } from './imageQuality';
import { getOutput } from './models';
import { readModelInputs } from './pageRaster';

const STATISTIC_COUNT = 6;

/** Returns the tiles of `reducedPage` in row-major order. */
export async function measureTiles(
  graphics: Graphics,
  session: InferenceSession,
  reducedPage: SkImage,
): Promise<Tile[]> {
  const values = getOutput(await session.run(readModelInputs(graphics, reducedPage)), 'tiles');
  const tileCount = values.length / STATISTIC_COUNT;
  return Array.from({ length: tileCount }, (_, tileIndex) => {
    const maximum = values[tileIndex] ?? 0;
    const minimum = values[tileCount + tileIndex] ?? 0;
    const maxStepX = values[2 * tileCount + tileIndex] ?? 0;
    const maxStepY = values[3 * tileCount + tileIndex] ?? 0;
    const energyX = values[4 * tileCount + tileIndex] ?? 0;
    const energyY = values[5 * tileCount + tileIndex] ?? 0;
    return {
      maximum,
      range: maximum - minimum,
      gradient: Math.min(maxStepX, maxStepY),
      isotropy: Math.min(energyX, energyY) / Math.max(energyX, energyY, Number.EPSILON),
    };
  });
}
