import { SAMPLE_PASSWORD } from '@/dev/samples/sampleDocuments';
import { getButton } from '@/tests/support/browser/controls';
import { createTextPdf } from '@/tests/support/pdfFixtures';

import { expect, test } from './fixtures';

test('Pages', async ({ app, page, capture }) => {
  await app.open({
    samples: ['Bank statement March', 'Payslip March'],
    route: ([{ id }]) => `/document/${id}/pages`,
  });
  await getButton(page, 'Rotate page 2').tap();
  await capture('pages');

  await getButton(page, 'Add PDF').tap();
  await page.getByRole('checkbox', { name: 'Payslip March' }).tap();
  await getButton(page, 'Add').tap();
  await page.getByLabel('Password', { exact: true }).fill('incorrect');
  await getButton(page, 'Open').tap();
  await expect(page.getByText('Incorrect password')).toBeVisible();
  await capture('pages-password');
  await page.getByLabel('Password', { exact: true }).fill(SAMPLE_PASSWORD);
  await getButton(page, 'Open').tap();
  await expect(page.getByText(/^The copy will open/)).toBeVisible();
  await capture('pages-appended');

  await page.getByRole('checkbox', { name: 'Page 2 of 3' }).tap();
  await capture('pages-selected');
  await getButton(page, 'Select all').tap();
  await getButton(page, 'Delete').tap();
  await capture('pages-empty');

  await getButton(page, 'Undo').tap();
  await getButton(page, 'Save copy').tap();
  await expect(page.getByText('Documents merged')).toBeVisible();
  await capture('pages-done');
});

test('Pages, when its job fails or runs', async ({ app, page, capture }) => {
  await app.open({
    samples: ['Bank statement March'],
    route: ([{ id }]) => `/document/${id}/pages`,
  });
  await getButton(page, 'Rotate page 2').tap();
  await app.setFreeBytes(1000);
  await getButton(page, 'Save copy').tap();
  await capture('pages-failed');

  await app.setFreeBytes(null);
  await page.evaluate(() => {
    window.previewControl.services.pdfEngine.open = () => new Promise(() => undefined);
  });
  await getButton(page, 'Try again').tap();
  await capture('pages-progress');
});

test('Pages with 2000 pages', async ({ app, page, capture }) => {
  await app.open({
    documents: [{ title: 'Manual', bytes: await createTextPdf({ pageCount: 2000 }) }],
    route: ([{ id }]) => `/document/${id}/pages`,
  });
  await page.getByRole('checkbox', { name: 'Page 1 of 2000' }).tap();
  await getButton(page, 'Move to').tap();
  await page.getByLabel('Page number').fill('1500');
  await capture('pages-move');
  await page.getByLabel('Page number').press('Enter');
  await expect(page.getByTestId('page-card-1500')).toBeInViewport();
  await expect(page.getByTestId('page-card-1501').locator('img')).toBeVisible();
  await capture('pages-2000');
});
