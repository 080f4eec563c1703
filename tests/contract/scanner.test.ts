import { createTestServices } from '@/tests/support/testServices';

const IMAGES = [1, 2, 3].map((value) => Uint8Array.of(value));

test('a scan gives up to maxPages files in the cache directory, in order', async () => {
  const { scanner, fileStore } = await createTestServices();
  scanner.setScript(IMAGES);

  const { imagePaths } = await scanner.scan(2);

  expect(imagePaths).toEqual(Array(2).fill(expect.stringContaining(fileStore.cacheDirectory)));
  expect(await Promise.all(imagePaths.map(fileStore.readFile))).toEqual(IMAGES.slice(0, 2));
});

test('two scans give different files', async () => {
  const { scanner } = await createTestServices();
  scanner.setScript(IMAGES);

  expect(await scanner.scan(1)).not.toEqual(await scanner.scan(1));
});

test.each(['cancelled', 'unavailable'])('a %s scan resolves with that outcome', async (outcome) => {
  const { scanner } = await createTestServices();
  scanner.setScript(outcome);

  expect(await scanner.scan(20)).toBe(outcome);
});
