import { loadNodeGraphics } from '@/dev/node/graphics';

import { decodeRaster, drawRaster, encodeRaster, getRasterSize } from './raster';

test('decodeRaster reads an image that is a view of a larger buffer', async () => {
  const graphics = await loadNodeGraphics();
  const size = { widthPx: 3, heightPx: 2 };
  const image = drawRaster(graphics, size, (canvas) => canvas.clear(graphics.Skia.Color('red')));
  const pngBytes = encodeRaster(graphics, image, { format: 'png' });
  const view = Uint8Array.of(0, 0, 0, 0, ...pngBytes).subarray(4);

  expect(getRasterSize(decodeRaster(graphics, view))).toEqual(size);
});
