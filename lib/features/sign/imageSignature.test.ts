import { createSolidImage } from '@/tests/support/imageFixtures';
import { listFiles } from '@/tests/support/listFiles';
import { getMeanBrightness, readImagePixels } from '@/tests/support/pixels';
import { createSignaturePhoto } from '@/tests/support/signatureFixtures';
import { createTestServices } from '@/tests/support/testServices';

import { FULL_PAGE_RECT } from '@/lib/model/geometry';

import { createImageMark } from './createImageMark';
import { readSignatureImage } from './readSignatureImage';

let services: Awaited<ReturnType<typeof createTestServices>>;
beforeEach(async () => {
  services = await createTestServices();
});

async function pickImage(bytes: Uint8Array) {
  services.filePicker.setImages([bytes]);
  const [imagePath] = await services.filePicker.pickImages(1);
  return readSignatureImage(services, imagePath);
}

async function createMark(bytes: Uint8Array, shouldRemoveBackground: boolean) {
  const { pngBytes } = await pickImage(bytes);
  return createImageMark(services.graphics, pngBytes, shouldRemoveBackground);
}

test('no file of the image remains after it is read', async () => {
  await pickImage(await createSignaturePhoto());

  expect(listFiles(services.fileStore.cacheDirectory)).toEqual([]);
});

test('an unreadable image is rejected and deleted', async () => {
  await expect(pickImage(Uint8Array.of(1, 2, 3))).rejects.toMatchObject({ code: 'Corrupt' });

  expect(listFiles(services.fileStore.cacheDirectory)).toEqual([]);
});

test('the mark holds no EXIF data', async () => {
  const { image } = await createMark(await createSignaturePhoto(), false);

  expect(Buffer.concat([image.colorJpeg, image.alphaPng]).includes('FixtureCamera')).toBe(false);
});

test('a sideways photo is turned upright', async () => {
  const photo = await createSolidImage({ widthPx: 60, heightPx: 80, orientation: 6 });

  expect((await createMark(photo, false)).image).toMatchObject({ widthPx: 80, heightPx: 60 });
});

test('a large photo is reduced to 1200 px', async () => {
  const photo = await createSolidImage({ widthPx: 2400, heightPx: 200 });

  expect((await createMark(photo, false)).image).toMatchObject({ widthPx: 1200, heightPx: 100 });
});

test('removing the background leaves only the ink, also on paper in shadow', async () => {
  const { image } = await createMark(await createSignaturePhoto(), true);

  const meanAlpha = getMeanBrightness(await readImagePixels(image.alphaPng), FULL_PAGE_RECT) / 255;
  expect(image.widthPx).toBeGreaterThanOrEqual(300);
  expect(image.widthPx).toBeLessThan(315);
  expect(meanAlpha).toBeGreaterThan(0.05);
  expect(meanAlpha).toBeLessThan(0.15);
});

test('removing the background of blank paper gives no mark', async () => {
  expect(await createMark(await createSolidImage({ color: '#DDDDDD' }), true)).toBeNull();
});

test.each([
  ['transparent', true],
  ['white', false],
])('hasTransparency of a %s PNG is %s', async (color, expected) => {
  const image = await pickImage(await createSolidImage({ color, format: 'png' }));

  expect(image.hasTransparency).toBe(expected);
});
