import { AppError } from '@/lib/model/errors';
import { readImagePixels } from '@/tests/support/pixels';
import { createTestContext, openTextPdf } from '@/tests/support/testLibrary';

import { PageRenderer } from './pageRenderer';

async function createRenderer(pdfOptions = { pageCount: 8 }, cacheLimits = undefined) {
  const context = await createTestContext();
  const source = await openTextPdf(context, pdfOptions);
  const { fileStore, pdfEngine } = context.services;
  const renderPage = jest.spyOn(pdfEngine, 'renderPage');
  const getPageSize = jest.spyOn(pdfEngine, 'getPageSize');
  return {
    renderer: new PageRenderer(context.services, source, cacheLimits),
    fileStore,
    renderPage,
    listRenderedPages: () => renderPage.mock.calls.map(([, pageIndex]) => pageIndex),
    listMeasuredPages: () => getPageSize.mock.calls.map(([, pageIndex]) => pageIndex),
    countFiles: () => fileStore.listDirectory(source.renderDirectory).length,
  };
}

function subscribeToPage(renderer, request, priority = 'visible') {
  let unsubscribe;
  const result = new Promise((resolve) => {
    unsubscribe = renderer.subscribeToImage({ widthPx: 100, ...request }, priority, resolve);
  });
  return { result, unsubscribe };
}

async function renderAndRelease(renderer, pageIndexes) {
  for (const pageIndex of pageIndexes) {
    const { result, unsubscribe } = subscribeToPage(renderer, { pageIndex });
    await result;
    unsubscribe();
  }
}

test('a page is rendered without measuring or rendering another', async () => {
  const { renderer, listRenderedPages, listMeasuredPages } = await createRenderer();

  await subscribeToPage(renderer, { pageIndex: 5 }).result;

  expect([listMeasuredPages(), listRenderedPages()]).toEqual([[5], [5]]);
});

test('a visible page is rendered before a neighbour that subscribed earlier', async () => {
  const { renderer, listRenderedPages } = await createRenderer();

  const neighbour = subscribeToPage(renderer, { pageIndex: 1 }, 'neighbour');
  subscribeToPage(renderer, { pageIndex: 2 });
  await neighbour.result;

  expect(listRenderedPages()).toEqual([2, 1]);
});

test('a page that scrolls away before its turn is not rendered', async () => {
  const { renderer, listRenderedPages } = await createRenderer();

  const first = subscribeToPage(renderer, { pageIndex: 0 });
  const stale = subscribeToPage(renderer, { pageIndex: 1 });
  const last = subscribeToPage(renderer, { pageIndex: 2 });
  stale.unsubscribe();
  await Promise.all([first.result, last.result]);

  expect(listRenderedPages()).toEqual([0, 2]);
});

test('a page that scrolls away while it is measured is not rendered', async () => {
  const { renderer, listRenderedPages } = await createRenderer();
  const stale = subscribeToPage(renderer, { pageIndex: 0 });
  renderer.subscribeToPageSizes(stale.unsubscribe);

  await subscribeToPage(renderer, { pageIndex: 1 }).result;

  expect(listRenderedPages()).toEqual([1]);
});

test('a page that returns comes from the cache', async () => {
  const { renderer, listRenderedPages } = await createRenderer();

  await renderAndRelease(renderer, [0, 1, 0]);

  expect(listRenderedPages()).toEqual([0, 1]);
});

test.each([
  ['image count', { maxImageCount: 3, maxPixelCount: Infinity }],
  ['pixel count', { maxImageCount: Infinity, maxPixelCount: 45_000 }],
])('the files on disk are bounded by %s', async (_limitName, cacheLimits) => {
  const { renderer, countFiles } = await createRenderer(undefined, cacheLimits);

  await renderAndRelease(renderer, [0, 1, 2, 3, 4, 5, 6, 7]);

  expect(countFiles()).toBe(3);
});

test('the least recently used image is evicted first', async () => {
  const cacheLimits = { maxImageCount: 2, maxPixelCount: Infinity };
  const { renderer, listRenderedPages } = await createRenderer(undefined, cacheLimits);

  await renderAndRelease(renderer, [0, 1, 0, 2, 0, 1]);

  expect(listRenderedPages()).toEqual([0, 1, 2, 1]);
});

test('an image that is on screen is not evicted', async () => {
  const cacheLimits = { maxImageCount: 1, maxPixelCount: Infinity };
  const { renderer, fileStore } = await createRenderer(undefined, cacheLimits);
  const image = await subscribeToPage(renderer, { pageIndex: 0 }).result;

  await renderAndRelease(renderer, [1, 2]);

  expect(fileStore.hasFile(image.path)).toBe(true);
});

test('a page that fails does not stop the next one', async () => {
  const { renderer, renderPage } = await createRenderer();
  renderPage.mockRejectedValueOnce(new AppError('Corrupt', 'Cannot load page 0'));

  const results = await Promise.all(
    [0, 1].map((pageIndex) => subscribeToPage(renderer, { pageIndex }).result),
  );

  expect(results).toEqual(['failed', expect.objectContaining({ path: expect.any(String) })]);
});

test('a region is rendered at the full displayed resolution', async () => {
  const { renderer } = await createRenderer({ pages: [{ text: 'A', sizePt: [600, 800] }] });
  const region = { x: 0.25, y: 0.5, w: 0.25, h: 0.125 };

  const image = await subscribeToPage(renderer, { pageIndex: 0, widthPx: 4200, region }).result;

  expect(await readImagePixels(image.path)).toMatchObject({ widthPx: 1050, heightPx: 700 });
});

test('the image of a very long page fits a texture', async () => {
  const { renderer } = await createRenderer({ pages: [{ text: 'A', sizePt: [200, 14400] }] });

  const image = await subscribeToPage(renderer, { pageIndex: 0, widthPx: 1080 }).result;

  expect((await readImagePixels(image.path)).heightPx).toBe(4096);
});
