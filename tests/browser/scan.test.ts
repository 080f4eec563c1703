import { statSync } from 'node:fs';

import sharp from 'sharp';

import { getButton } from '@/tests/support/browser/controls';
import { expect, test } from '@/tests/support/browser/fixtures';
import { createSolidImage } from '@/tests/support/imageFixtures';
import { renderPagePixels } from '@/tests/support/inspectPdf';
import { getPixelColor } from '@/tests/support/pixels';

const COLORS = ['red', 'lime', 'blue'];

function createImages(pageCount: number) {
  return Promise.all(
    Array.from({ length: pageCount }, (_, index) => createSolidImage({ color: COLORS[index % 3] })),
  );
}

async function scanImages(app, page, images: Uint8Array[]) {
  await app.open();
  await app.setScanner(images);
  await getButton(page, 'Scan').tap();
  await page.getByRole('switch', { name: 'Add searchable text (OCR)' }).tap();
}

async function createPdf(app, page) {
  await getButton(page, 'Create PDF').tap();
  await expect(page.getByTestId('page-image-1')).toBeVisible();
  const [document] = await app.listDocuments();
  return document;
}

async function readPageColor(path: string, pageIndex: number) {
  const pixels = await renderPagePixels(path, { pageIndex, dpi: 10 });
  return COLORS[getPixelColor(pixels, { x: 0.5, y: 0.5 }).findIndex((value) => value > 200)];
}

test('acceptance check 2: a 21st page is refused, and Create gives 20 pages', async ({
  app,
  page,
}) => {
  await scanImages(app, page, await createImages(20));

  await getButton(page, 'Add pages').tap();

  await expect(page.getByText('Up to 20 pages per scan')).toBeVisible();
  expect(await createPdf(app, page)).toMatchObject({ pageCount: 20 });
});

test('acceptance check 3: dragging page 3 to the start reorders the PDF', async ({
  app,
  page,
  touch,
}) => {
  await scanImages(app, page, await createImages(3));

  await touch.holdAndDrag(getButton(page, /^Page 3 of 3/), getButton(page, /^Page 1 of 3/));

  const path = await app.copyDocumentFile(await createPdf(app, page));
  const colors = [];
  for (const pageIndex of [0, 1, 2]) colors.push(await readPageColor(path, pageIndex));
  expect(colors).toEqual(['blue', 'red', 'lime']);
});

test('a swipe over the pages scrolls the grid', async ({ app, page, touch }) => {
  await scanImages(app, page, await createImages(6));

  await touch.fling(getButton(page, /^Page 3 of 6/), { x: 100, y: 100 });

  await expect(getButton(page, 'Delete page 6')).toBeInViewport();
});

test('dragging a page past the bottom edge scrolls the grid', async ({ app, page, touch }) => {
  await scanImages(app, page, await createImages(8));

  await touch.holdAndDrag(getButton(page, /^Page 3 of 8/), { x: 100, y: 900 });

  const grid = page.getByTestId('page-grid');
  expect(await grid.evaluate(({ scrollTop }) => scrollTop)).toBeGreaterThan(0);
});

test('a cancelled scanner changes nothing', async ({ app, page }) => {
  await app.open();
  await app.setScanner('cancelled');

  await getButton(page, 'Scan').tap();

  await expect(page.getByText('No documents yet')).toBeVisible();
  await expect(page).toHaveURL('/');
});

test('an unavailable scanner offers Import image', async ({ app, page }) => {
  await app.open();
  await app.setScanner('unavailable');
  await getButton(page, 'Scan').tap();

  await app.pickFiles(page.getByRole('dialog').getByRole('button', { name: 'Import image' }), [
    { name: 'page.jpg', mimeType: 'image/jpeg', bytes: await createSolidImage() },
  ]);

  await expect(page.getByText('1 of 20 pages')).toBeVisible();
});

test('a scanner that never answers does not block the next scan', async ({ app, page }) => {
  await app.open();
  await app.setScanner('pending');
  await getButton(page, 'Scan').tap();

  await app.setScanner(await createImages(1));

  await expect(async () => {
    await getButton(page, 'Scan').tap({ timeout: 1000 });
    await page.waitForURL('/scan-review', { timeout: 3000 });
  }).toPass();
  await expect(page.getByText('1 of 20 pages')).toBeVisible();
});

test('a scan is compressed to under 2 MB and shared', async ({ app, page }) => {
  const noise = { type: 'gaussian', mean: 128, sigma: 70 } as const;
  const create = { width: 1400, height: 2000, channels: 3, background: 'white', noise } as const;
  const photo = await sharp({ create }).jpeg({ quality: 85 }).toBuffer();
  await scanImages(app, page, [photo, photo]);
  await getButton(page, 'Create PDF').tap();

  await getButton(page, 'Make smaller').tap();
  await getButton(page, 'Compress to 2 MB').tap();
  await expect(page.getByText('Now under 2 MB')).toBeVisible();
  await getButton(page, 'Share').tap();

  const { paths } = await app.takeExport();
  expect(statSync(paths[0]).size).toBeLessThanOrEqual(2_000_000);
});
