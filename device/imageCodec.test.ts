import { writeFileSync } from 'node:fs';

import { ImageManipulator } from 'expo-image-manipulator';

import { createTestServices } from '@/tests/support/testServices';

import { convertPathToUri } from './fileUri';
import { createImageCodec } from './imageCodec';

jest.mock('expo-image-manipulator', () => ({ ImageManipulator: {}, SaveFormat: {} }));

const SIZE = { widthPx: 10, heightPx: 10 };

let fileStore;
let directory;

function installManipulator(renderAsync) {
  ImageManipulator.manipulate = () => ({ resize() {}, release() {}, renderAsync });
}

async function saveImage() {
  const image = await createImageCodec(fileStore).decodeImage('/photo.heic');
  await image.save(`${directory}/page.png`, { format: 'png' }, SIZE);
}

beforeEach(async () => {
  ({ fileStore } = await createTestServices());
  directory = `${fileStore.cacheDirectory}/images`;
  fileStore.createDirectory(directory);
  installManipulator(async () => ({
    release() {},
    async saveAsync() {
      writeFileSync(`${directory}/random-name.png`, 'pixels');
      return { uri: convertPathToUri(`${directory}/random-name.png`) };
    },
  }));
});

test("save moves the library's file to the output path", async () => {
  await saveImage();

  expect(fileStore.listDirectory(directory)).toEqual(['page.png']);
});

test('save discards a file that a full disk may have truncated', async () => {
  jest.spyOn(fileStore, 'getFreeBytes').mockReturnValue(0);

  await expect(saveImage()).rejects.toMatchObject({ code: 'LowStorage' });
  expect(fileStore.listDirectory(directory)).toEqual([]);
});

test('decodeImage reports an unreadable image as Corrupt', async () => {
  installManipulator(() => Promise.reject(new Error('Loading bitmap failed')));

  await expect(saveImage()).rejects.toMatchObject({ code: 'Corrupt' });
});
