import { existsSync } from 'node:fs';

import { AppError } from '@/lib/model/errors';
import { renderPagePixels } from '@/tests/support/inspectPdf';
import { createNoteImage } from '@/tests/support/scanFixtures';
import { addTestImages, createNumberedImages } from '@/tests/support/scanPages';
import { createTestContext } from '@/tests/support/testLibrary';

import { createScanDocument } from './createScanDocument';

let context;
let request;
beforeEach(async () => {
  context = await createTestContext();
  const { pages } = await addTestImages(context, await createNumberedImages(2));
  request = { pages, title: 'Scan', ocrRequested: false, operation: 'scan' };
});

test('createScanDocument applies the rotation of a page', async () => {
  request.pages[1].rotation = 90;

  const { document } = await createScanDocument(context, request);

  const { widthPx, heightPx } = await renderPagePixels(document.filePath, { pageIndex: 1 });
  expect(widthPx / heightPx).toBeCloseTo(4, 1);
});

test('createScanDocument deletes the page files once the document is stored', async () => {
  await createScanDocument(context, request);

  expect(request.pages.map(({ imagePath }) => existsSync(imagePath))).toEqual([false, false]);
});

test('createScanDocument keeps the page files when it fails', async () => {
  context.services.fileStore.setFreeBytes(10);

  await expect(createScanDocument(context, request)).rejects.toMatchObject({ code: 'LowStorage' });

  expect(request.pages.map(({ imagePath }) => existsSync(imagePath))).toEqual([true, true]);
});

test('createScanDocument creates an image-only PDF when OCR is unavailable', async () => {
  const { pages } = await addTestImages(context, [await createNoteImage()]);
  jest
    .spyOn(context.services.inferenceRuntime, 'createSession')
    .mockRejectedValue(new AppError('OcrUnavailable', 'The runtime did not load'));

  const created = await createScanDocument(context, { ...request, pages, ocrRequested: true });

  expect(created).toMatchObject({
    isOcrUnavailable: true,
    document: { pageCount: 1, isSearchable: false },
  });
});
