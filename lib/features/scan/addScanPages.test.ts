import { readFileSync } from 'node:fs';

import { AppError } from '@/lib/model/errors';
import { createSolidImage } from '@/tests/support/imageFixtures';
import { getPixelColor, readImagePixels } from '@/tests/support/pixels';
import { addTestImages, createNumberedImages } from '@/tests/support/scanPages';
import { createTestContext } from '@/tests/support/testLibrary';
import { writeTestFile } from '@/tests/support/testServices';

import { addScanPages, recoverPendingPages } from './addScanPages';

let context;
beforeEach(async () => {
  context = await createTestContext();
});

async function addSolidImage(options) {
  const { pages } = await addTestImages(context, [await createSolidImage(options)]);
  return pages[0];
}

test('addScanPages applies the EXIF orientation to the pixels', async () => {
  const page = await addSolidImage({ widthPx: 60, heightPx: 80, orientation: 6 });

  expect(await readImagePixels(page.imagePath)).toMatchObject({ widthPx: 80, heightPx: 60 });
});

test('addScanPages removes EXIF data', async () => {
  const image = await createSolidImage({ orientation: 6 });
  expect(Buffer.from(image).includes('Exif')).toBe(true);

  const { pages } = await addTestImages(context, [image]);

  expect(readFileSync(pages[0].imagePath).includes('Exif')).toBe(false);
});

test.each(['png', 'webp'])('addScanPages lays a transparent %s on white', async (format) => {
  const page = await addSolidImage({ color: '#00000000', format });

  const pixels = await readImagePixels(page.imagePath);
  expect(getPixelColor(pixels, { x: 0.5, y: 0.5 })).toEqual([255, 255, 255, 255]);
});

test('addScanPages reduces the long side to 3508 px', async () => {
  const page = await addSolidImage({ widthPx: 7016, heightPx: 200 });

  expect(await readImagePixels(page.imagePath)).toMatchObject({ widthPx: 3508, heightPx: 100 });
});

test('addScanPages keeps the images that fit under the cap and reports the rest', async () => {
  const { pages, failure } = await addTestImages(context, await createNumberedImages(3), 18);

  expect(pages.map(({ width }) => width)).toEqual([10, 20]);
  expect(failure).toMatchObject({ code: 'TooManyScanPages' });
});

test('addScanPages keeps the images around an unreadable one', async () => {
  const [first, second] = await createNumberedImages(2);

  const { pages, failure } = await addTestImages(context, [first, Buffer.from('text'), second]);

  expect(pages.map(({ width }) => width)).toEqual([10, 20]);
  expect(failure).toMatchObject({ code: 'Corrupt' });
});

test.each([
  ['a full disk', new AppError('LowStorage', 'The disk is full')],
  ['an unexpected failure', new Error('The codec failed')],
])('a repeat of addScanPages prepares the image that %s left pending', async (_name, error) => {
  const images = await createNumberedImages(2);
  const paths = images.map((image, index) =>
    writeTestFile(context.services, image, `${index}.jpg`),
  );
  jest.spyOn(context.services.imageCodec, 'decodeImage').mockRejectedValueOnce(error);
  expect(await addScanPages(context, paths, 0)).toMatchObject({
    failure: error,
    hasPendingImages: true,
  });

  const { pages } = await addScanPages(context, paths, 1);

  expect(pages.map(({ width }) => width)).toEqual([10]);
});

test('recoverPendingPages keeps the images until the disk has room', async () => {
  const { imageCodec } = context.services;
  const decodeImage = jest
    .spyOn(imageCodec, 'decodeImage')
    .mockRejectedValue(new AppError('LowStorage', 'The disk is full'));
  await addTestImages(context, await createNumberedImages(2));
  await recoverPendingPages(context.services);
  decodeImage.mockRestore();

  const { pages } = await recoverPendingPages(context.services);

  expect(pages.map(({ width }) => width)).toEqual([10, 20]);
});
