import { getButton, selectOption } from '@/tests/support/browser/controls';

import { expect, test } from './fixtures';

test.beforeEach(async ({ app, page }) => {
  await app.open({
    samples: ['Lease agreement'],
    route: ([{ id }]) => `/document/${id}/watermark`,
  });
  await page.getByTestId('page-1').getByTestId('watermark-preview').waitFor();
});

test('watermark: form', async ({ app, page, capture }) => {
  await capture('watermark');
  await page.getByRole('textbox').fill('');
  await capture('watermark-invalid');
  await page.getByRole('textbox').fill('Копия для банка');
  await selectOption(page, 'Horizontal');
  await selectOption(page, 'Large');
  await app.setFontScale(1.3);
  await capture('watermark-large-text');
});

test('watermark: in progress and cancelled', async ({ page, capture }) => {
  await page.evaluate(() => {
    window.previewControl.services.yieldToEventLoop = () =>
      new Promise((resolve) => setTimeout(resolve, 800));
  });
  await getButton(page, 'Create copy').tap();
  await page.getByText('Page 2 of 12').waitFor();
  await capture('watermark-progress');
  await getButton(page, 'Cancel').tap();
  await expect(page.getByText('Cancelled. Nothing was changed.')).toBeVisible();
  await capture('watermark-cancelled');
});

test('watermark: error and done', async ({ app, page, capture }) => {
  await app.setFreeBytes(0);
  await getButton(page, 'Create copy').tap();
  await expect(page.getByText('Not enough storage')).toBeVisible();
  await capture('watermark-error');
  await app.setFreeBytes(null);
  await getButton(page, 'Try again').tap();
  await expect(page.getByText('Watermark added')).toBeVisible();
  await capture('watermark-done');
});
