import { getButton, selectOption } from '@/tests/support/browser/controls';
import { expect, test } from './fixtures';

test('Compress', async ({ app, page, capture }) => {
  await app.open({ samples: ['Renewal letter'], route: ([{ id }]) => `/document/${id}/compress` });
  await expect(page.getByText(/^Already under 2 MB/)).toBeVisible();
  await capture('compress-already-under');

  await selectOption(page, 'Other');
  await page.getByLabel('Limit in MB').fill('0.01');
  await capture('compress');

  await getButton(page, 'Compress to 10 KB').tap();
  await expect(page.getByText(/The smallest it can get/)).toBeVisible();
  await capture('compress-unreachable');

  await app.setFreeBytes(1000);
  await getButton(page, /^Compress to/).tap();
  await capture('compress-failed');
  await app.setFreeBytes(null);
  await getButton(page, 'Try again').tap();
  await expect(page.getByText(/^Now under/)).toBeVisible();
  await capture('compress-done');
});

test('Compress, on a document without pictures', async ({ app, page, capture }) => {
  await app.open({ samples: ['Lease agreement'], route: ([{ id }]) => `/document/${id}/compress` });
  await selectOption(page, 'Other');
  await page.getByLabel('Limit in MB').fill('0.01');
  await getButton(page, 'Compress to 10 KB').tap();
  await expect(page.getByText(/can't get any smaller/)).toBeVisible();
  await capture('compress-incompressible');
});
