import { createTestServices } from '@/tests/support/testServices';

test('backing out selects nothing', async () => {
  const { filePicker } = await createTestServices();

  expect(await filePicker.pickPdf()).toBeNull();
  expect(await filePicker.pickImages(20)).toEqual([]);
});

test('picked images are unmodified copies, cut to maxCount', async () => {
  const { filePicker, fileStore } = await createTestServices();
  const images = [1, 2, 3].map((value) => Uint8Array.of(value));
  filePicker.setImages(images);

  const paths = await filePicker.pickImages(2);

  expect(await Promise.all(paths.map(fileStore.readFile))).toEqual(images.slice(0, 2));
});
