import { existsSync, truncateSync } from 'node:fs';

import { getScanDirectory } from '@/lib/features/scan/scanPage';
import { replacePage } from '@/lib/features/scan/scanSession';
import { AppError } from '@/lib/model/errors';
import { listFiles } from '@/tests/support/listFiles';
import { addTestImages, createNumberedImages } from '@/tests/support/scanPages';
import { createTestContext } from '@/tests/support/testLibrary';

import { getScanStore } from './scanSession';

let context;
let store;
let pages;
beforeEach(async () => {
  context = await createTestContext();
  store = getScanStore(context.services);
  ({ pages } = await addTestImages(context, await createNumberedImages(3)));
  store.getState().addPages(pages, 'scan', null);
});

/** A new `Services` object on the same files stands for a new process. */
const restartStore = () => getScanStore({ ...context.services });
const getWidths = (scanStore) => scanStore.getState().session?.pages.map(({ width }) => width);

test('a restart restores the order, rotations and options', () => {
  store.getState().updateSession(() => ({
    pages: [pages[2], { ...pages[0], rotation: 90 }, pages[1]],
    title: 'Договор "A"',
    ocrRequested: false,
  }));

  expect(restartStore().getState().session).toEqual(store.getState().session);
});

test('a restart does not bring back a deleted page', () => {
  store.getState().updateSession((session) => replacePage(session, pages[1].id, []));

  expect(getWidths(restartStore())).toEqual([10, 30]);
  expect(existsSync(pages[1].imagePath)).toBe(false);
});

test('a restart restores every page when the manifest is truncated', () => {
  truncateSync(`${getScanDirectory(context.services)}/session.json`, 20);

  expect(getWidths(restartStore()).sort()).toEqual([10, 20, 30]);
});

test('a restart restores the images that were still being prepared', async () => {
  const { imageCodec } = context.services;
  const images = await createNumberedImages(2);
  await new Promise<void>((resolve) => {
    jest.spyOn(imageCodec, 'decodeImage').mockImplementationOnce(() => {
      resolve();
      return new Promise(() => undefined);
    });
    void addTestImages(context, images);
  });

  const restartedStore = restartStore();
  await new Promise((resolve) => restartedStore.subscribe(resolve));

  expect(getWidths(restartedStore)).toEqual([10, 20, 30, 10, 20]);
});

test('discardSession also deletes the images that a full disk left pending', async () => {
  jest
    .spyOn(context.services.imageCodec, 'decodeImage')
    .mockRejectedValueOnce(new AppError('LowStorage', 'The disk is full'));
  await addTestImages(context, await createNumberedImages(1));

  store.getState().discardSession();

  expect(listFiles(context.services.fileStore.libraryDirectory)).toEqual([]);
});

test('a new scan after a restart joins the unfinished one', async () => {
  const restartedStore = restartStore();
  const added = await addTestImages(context, await createNumberedImages(1));

  restartedStore.getState().addPages(added.pages, 'import_image', null);

  expect(getWidths(restartedStore)).toEqual([10, 20, 30, 10]);
});

test('a replacement takes the index of the replaced page', async () => {
  const added = await addTestImages(context, await createNumberedImages(1));

  store.getState().addPages(added.pages, 'scan', pages[1].id);

  expect(getWidths(store)).toEqual([10, 10, 30]);
});

test('endSession leaves no file, of deleted pages either', () => {
  store.getState().updateSession((session) => replacePage(session, pages[1].id, []));

  store.getState().endSession(store.getState().session.pages);

  expect(listFiles(getScanDirectory(context.services))).toEqual([]);
});

test('endSession keeps a page that arrived while the PDF was created', () => {
  store.getState().endSession(pages.slice(0, 2));

  expect(getWidths(store)).toEqual([30]);
});
