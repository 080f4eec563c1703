import { createScannedPdf } from '@/dev/samples/samplePdf';
import { createPageImage } from '@/tests/support/imageFixtures';

import { expect, test } from './fixtures';

const RECOGNITION_TIMEOUT_MS = 90_000;

function getOcrRoute([{ id }]) {
  return `/document/${id}/ocr`;
}

test('OCR with skipped pages', async ({ app, page, capture }) => {
  const images = await Promise.all([
    createPageImage(),
    createPageImage({ isBlurred: true }),
    createPageImage({ language: 'cyrillic' }),
  ]);
  const bytes = await createScannedPdf(images);
  await app.open({ documents: [{ title: 'Scan 2027-01-10 09:41', bytes }], route: getOcrRoute });

  await expect(page.getByText('Skipped pages')).toBeVisible({ timeout: RECOGNITION_TIMEOUT_MS });
  await capture('ocr-summary');
});

test('OCR without a searchable page', async ({ app, page, capture }) => {
  await app.open({ samples: ['Письмо о продлении'], route: getOcrRoute });

  await expect(page.getByText('Skipped pages')).toBeVisible({ timeout: RECOGNITION_TIMEOUT_MS });
  await capture('ocr-not-searchable');
});

test('OCR of a searchable document, in progress, cancelled and failed', async ({
  app,
  page,
  capture,
}) => {
  await app.open({ samples: ['Lease agreement'], route: getOcrRoute });
  const startButton = page.getByRole('button', { name: 'Make searchable' });
  await expect(startButton).toBeVisible();
  await capture('ocr-start');

  await page.evaluate(() => {
    const { pdfEngine } = window.previewControl.services;
    const { extractPageText } = pdfEngine;
    pdfEngine.extractPageText = (handle, pageIndex) =>
      pageIndex < 6 ? extractPageText(handle, pageIndex) : new Promise(() => {});
  });
  await startButton.tap();
  await expect(page.getByText('Page 7 of 12')).toBeVisible();
  await capture('ocr-progress');

  await page.getByRole('button', { name: 'Cancel' }).tap();
  await capture('ocr-cancelled');

  await app.setFreeBytes(0);
  await startButton.tap();
  await expect(page.getByText('Not enough storage')).toBeVisible();
  await capture('ocr-error');
});
