import sharp from 'sharp';

import { getButton } from '@/tests/support/browser/controls';
import { expect, test } from './fixtures';

test('Scan Review', async ({ app, page, capture }) => {
  await app.open();
  await app.setScanner({ pageCount: 4, kind: 'mixed' });
  await getButton(page, 'Scan').tap();
  await expect(getButton(page, 'Page 4 of 4. Good quality')).toBeVisible();
  await capture('scan-review');

  await getButton(page, /^Page 2 of 4/).tap();
  await capture('scan-review-page-menu');
  await app.pressSystemBack();

  await getButton(page, 'Rotate page 1').tap();
  await getButton(page, 'Delete page 4').tap();
  await capture('scan-review-deleted');

  await app.restart('/');
  await expect(page.getByText('Unfinished scan')).toBeVisible();
  await capture('scan-unfinished');

  await getButton(page, 'Resume').tap();
  await getButton(page, 'Create PDF').tap();
  await expect(page.getByText('Skipped pages')).toBeVisible({ timeout: 60_000 });
  await capture('scan-skipped-pages');
});

test('Scan Review at a large font scale', async ({ app, page, capture }) => {
  await app.open();
  await app.setFontScale(1.3);
  await app.setScanner({ pageCount: 2, kind: 'mixed' });
  await getButton(page, 'Scan').tap();
  await expect(getButton(page, /^Page 2 of 2. Low/)).toBeVisible();
  await capture('scan-review-large-text');
});

test('Scan without text recognition', async ({ app, page, capture }) => {
  await app.open();
  await page.evaluate(() => {
    const { inferenceRuntime } = window.previewControl.services;
    const { createSession } = inferenceRuntime;
    inferenceRuntime.createSession = () => createSession('missing-model');
  });
  await getButton(page, 'Scan').tap();
  await getButton(page, 'Create PDF').tap();
  await expect(page.getByText("This PDF isn't searchable")).toBeVisible();
  await capture('scan-ocr-unavailable');
});

test('A large scan with a skipped page', async ({ app, page, capture }) => {
  const noise = { type: 'gaussian', mean: 128, sigma: 70 } as const;
  const create = { width: 900, height: 3400, channels: 3, background: 'white', noise } as const;
  const photo = await sharp({ create }).jpeg({ quality: 85 }).toBuffer();
  await app.open();
  await app.setScanner([photo, photo]);
  await getButton(page, 'Scan').tap();
  await getButton(page, 'Create PDF').tap();
  await expect(getButton(page, 'Make smaller')).toBeVisible({ timeout: 60_000 });
  await capture('scan-skipped-pages-large');
});

test('Cancel while scanned pages are prepared', async ({ app, page, capture }) => {
  await app.open();
  await page.evaluate(() => {
    window.previewControl.services.imageCodec.decodeImage = () => new Promise(() => undefined);
  });
  await getButton(page, 'Scan').tap();
  await getButton(page, 'Cancel').tap();
  await capture('scan-discard-new-pages');
});

test('Scanner unavailable', async ({ app, page, capture }) => {
  await app.open();
  await app.setScanner('unavailable');
  await getButton(page, 'Scan').tap();
  await capture('scan-unavailable');
});

test('Scan Review, when it is left, fails or is emptied', async ({ app, page, capture }) => {
  await app.open();
  await app.setScanner({ pageCount: 1 });
  await getButton(page, 'Scan').tap();
  await getButton(page, 'Add pages').tap();
  await capture('scan-review-add');
  await app.pressSystemBack();

  await getButton(page, 'Back').tap();
  await capture('scan-review-discard');
  await getButton(page, 'Keep editing').tap();

  await app.setFreeBytes(1000);
  await getButton(page, 'Create PDF').tap();
  await expect(page.getByText('Not enough storage')).toBeVisible();
  await capture('scan-review-failed');
  await getButton(page, 'Close').tap();
  await app.setFreeBytes(null);

  await page.evaluate(() => {
    window.previewControl.services.pdfEngine.open = () => new Promise(() => undefined);
  });
  await getButton(page, 'Create PDF').tap();
  await capture('scan-review-creating');
  await getButton(page, 'Cancel').tap();

  await getButton(page, 'Delete page 1').tap();
  await capture('scan-review-empty');
});
