import { createScannedPdf } from '@/dev/samples/samplePdf';
import { getButton } from '@/tests/support/browser/controls';
import { getPointIn } from '@/tests/support/browser/touch';
import { createPageImage } from '@/tests/support/imageFixtures';

import { expect, test } from './fixtures';

const route = ([{ id }]) => `/document/${id}/redact`;

async function markTerm(page, term) {
  await page.getByLabel('Find and mark').fill(term);
  await page.keyboard.press('Enter');
}

test('marking', async ({ app, page, touch, capture }) => {
  await app.open({ samples: ['Bank statement March'], route });
  await expect(page.getByTestId('page-image-1')).toBeVisible();
  await capture('redact-empty');

  await page.getByLabel('Find and mark').fill('4410 2287 9031');
  await capture('redact-typing');
  await getButton(page, 'Mark every match').tap();
  await expect(page.getByText(/\d marked/)).toBeVisible();
  await capture('redact-marked');

  const firstPage = page.getByTestId('page-1');
  await touch.drag(
    await getPointIn(firstPage, { x: 0.55, y: 0.3 }),
    await getPointIn(firstPage, { x: 0.9, y: 0.38 }),
  );
  await markTerm(page, 'Nobody');
  await expect(page.getByText('No matches')).toBeVisible();
  await capture('redact-selected');
  await app.setFontScale(1.3);
  await capture('redact-selected-large-text');
  await app.setFontScale(1);

  await getButton(page, 'Review list').tap();
  await capture('redact-list');
  await getButton(page, 'Done').tap();
  await getButton(page, 'Back').tap();
  await capture('redact-discard');
});

test('suggestions and result', async ({ app, page, capture }) => {
  await app.open({ samples: ['Bank statement March'], route });
  await getButton(page, 'Suggest details to hide').tap();
  await page.getByRole('checkbox', { name: /4410/ }).tap();
  await page.getByRole('checkbox', { name: /IBAN/ }).tap();
  await capture('redact-suggestions');

  await getButton(page, 'Mark 2 selected').tap();
  await expect(page.getByText(/areas on/)).toBeVisible();
  await app.setFontScale(1.3);
  await capture('redact-large-text');
  await app.setFontScale(1);

  await getButton(page, 'Export redacted copy').tap();
  await expect(page.getByText('Redacted and checked')).toBeVisible({ timeout: 60_000 });
  await capture('redact-done');
});

test('scanned pages', async ({ app, page, capture }) => {
  const images = [await createPageImage(), await createPageImage({ isBlurred: true })];
  await app.open({
    documents: [{ title: 'Letter', bytes: await createScannedPdf(images) }],
    route,
  });
  await getButton(page, 'Suggest details to hide').tap();
  await expect(page.getByText('Nothing to suggest')).toBeVisible({ timeout: 60_000 });
  await capture('redact-no-suggestions');

  await getButton(page, 'Close').tap();
  await markTerm(page, 'deposit');
  await expect(page.getByText(/\d marked/)).toBeVisible();
  await capture('redact-scan');
  await getButton(page, 'Export redacted copy').tap();
  await capture('redact-unsearchable');
});

test('progress and failure', async ({ app, page, capture }) => {
  await app.open({ samples: ['Bank statement March'], route });
  await getButton(page, 'Add an area').tap();
  // The job waits at its first read of the copy, which then seems to have kept its text.
  await page.evaluate(() => {
    const text = new Promise((resolve) => (window.resolveText = resolve));
    window.previewControl.services.pdfEngine.extractPageText = () => text;
  });

  await getButton(page, 'Export redacted copy').tap();
  await expect(page.getByText('Checking the result')).toBeVisible({ timeout: 60_000 });
  await capture('redact-progress');
  await page.evaluate(() => window.resolveText('Account'));
  await expect(page.getByText("The redaction couldn't be verified")).toBeVisible();
  await capture('redact-unverified');
});

test('cancelled search', async ({ app, page, capture }) => {
  await app.open({ samples: ['Lease agreement'], route });
  await expect(page.getByTestId('page-image-1')).toBeVisible();
  await page.evaluate(() => {
    const text = new Promise((resolve) => (window.resolveText = resolve));
    window.previewControl.services.pdfEngine.extractPageText = () => text;
  });

  await markTerm(page, 'deposit');
  await capture('redact-searching');
  await getButton(page, 'Cancel').tap();
  await page.evaluate(() => window.resolveText('Lease'));
  await capture('redact-cancelled');
});
