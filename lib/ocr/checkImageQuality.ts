import { decodeRasterEagerly, getRasterSize, withRaster } from '@/lib/graphics/raster';
import type { Services } from '@/lib/services/services';

import { hasEnoughPixels, type ImageQuality, rateImageQuality } from './imageQuality';
import { measureTiles } from './measureTiles';
import { reducePageRaster } from './pageRaster';

/** Applies the quality gate to an upright JPEG file. */
export async function checkImageQuality(
  services: Services,
  imagePath: string,
): Promise<ImageQuality> {
  const { graphics, inferenceRuntime } = services;
  const session = await inferenceRuntime.createSession('quality-tiles');
  try {
    const bytes = await services.fileStore.readFile(imagePath);
    return await withRaster(await decodeRasterEagerly(graphics, bytes), async (page) => {
      await services.yieldToEventLoop();
      const tiles = await withRaster(reducePageRaster(graphics, page), (reducedPage) =>
        measureTiles(graphics, session, reducedPage),
      );
      return rateImageQuality(tiles, hasEnoughPixels(getRasterSize(page)));
    });
  } finally {
    await session.release();
  }
}
