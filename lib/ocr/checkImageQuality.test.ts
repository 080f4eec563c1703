import { loadNodeGraphics } from '@/dev/node/graphics';
import { drawPageImage } from '@/dev/samples/pageImage';
import { PageBuilder } from '@/dev/samples/samplePage';
import { createPageImage, createSolidImage } from '@/tests/support/imageFixtures';
import { createTestServices, writeTestFile } from '@/tests/support/testServices';

import { checkImageQuality } from './checkImageQuality';

async function createFaintImage() {
  const page = new PageBuilder().addLine('Printed with very little toner', { color: '#EAEAE6' });
  return drawPageImage(await loadNodeGraphics(), page);
}

async function checkBytes(bytes: Uint8Array) {
  const services = await createTestServices();
  return checkImageQuality(services, writeTestFile(services, bytes));
}

test('a sharp page is good', async () => {
  expect(await checkBytes(await createPageImage())).toMatchObject({
    quality: 'good',
    reason: null,
  });
});

test.each([
  ['blurred', () => createPageImage({ isBlurred: true, widthPx: 1000 })],
  ['small', () => createPageImage({ widthPx: 300 })],
  ['faint', createFaintImage],
  ['blank', () => createSolidImage({ widthPx: 1000, heightPx: 1000 })],
])('a %s page is low, with that reason', async (reason, createImage) => {
  expect(await checkBytes(await createImage())).toMatchObject({ quality: 'low', reason });
});

test('a file that is not an image is Corrupt', async () => {
  await expect(checkBytes(Uint8Array.of(1, 2, 3))).rejects.toMatchObject({ code: 'Corrupt' });
});
