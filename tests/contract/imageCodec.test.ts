import { createSolidImage } from '@/tests/support/imageFixtures';
import { getPixelColor, readImagePixels } from '@/tests/support/pixels';
import { createTestServices, writeTestFile } from '@/tests/support/testServices';

const JPG = { format: 'jpg', quality: 90 };
const CENTER = { x: 0.5, y: 0.5 };

async function decodeBytes(bytes) {
  const services = await createTestServices();
  const image = await services.imageCodec.decodeImage(writeTestFile(services, bytes, 'image.jpeg'));
  async function saveImage(encoding, size = image) {
    const outputPath = `${services.fileStore.cacheDirectory}/output`;
    await image.save(outputPath, encoding, size);
    return services.fileStore.readFile(outputPath);
  }
  return { image, saveImage };
}

test.each(['jpeg', 'png', 'webp'])('%s is decoded whatever its extension', async (format) => {
  const { image } = await decodeBytes(await createSolidImage({ format }));

  expect(image).toMatchObject({ widthPx: 60, heightPx: 80 });
});

test('the EXIF orientation is applied', async () => {
  const { image } = await decodeBytes(await createSolidImage({ orientation: 6 }));

  expect(image).toMatchObject({ widthPx: 80, heightPx: 60 });
});

test('the output has no EXIF data', async () => {
  const { saveImage } = await decodeBytes(await createSolidImage({ orientation: 6 }));

  expect(Buffer.from(await saveImage(JPG)).includes('Exif')).toBe(false);
});

test('the output has the requested size', async () => {
  const { saveImage } = await decodeBytes(await createSolidImage());
  const size = { widthPx: 30, heightPx: 10 };

  expect(await readImagePixels(await saveImage(JPG, size))).toMatchObject(size);
});

test.each([
  ['turns black', JPG, [0, 0, 0, 255]],
  ['is kept', { format: 'png' }, [...Array(3).fill(expect.any(Number)), 0]],
])('transparency %s with %j', async (_description, encoding, expectedColor) => {
  const { saveImage } = await decodeBytes(
    await createSolidImage({ format: 'png', color: '#FFFFFF00' }),
  );

  const pixels = await readImagePixels(await saveImage(encoding));

  expect(getPixelColor(pixels, CENTER)).toEqual(expectedColor);
});

test('a file that is not an image rejects with Corrupt', async () => {
  await expect(decodeBytes(Uint8Array.of(1, 2, 3))).rejects.toMatchObject({ code: 'Corrupt' });
});

test('a released image cannot be saved', async () => {
  const { image, saveImage } = await decodeBytes(await createSolidImage());

  image.release();

  await expect(saveImage(JPG)).rejects.toThrow(/released/);
});
