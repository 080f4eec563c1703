import { getButton } from '@/tests/support/browser/controls';
import { test } from './fixtures';

test('settings', async ({ app, page, capture }) => {
  await app.open({ samples: true, route: '/settings' });
  await capture('settings');

  await page.getByRole('button', { name: 'Default JPG quality' }).tap();
  await capture('settings-jpg-quality');
  await getButton(page, 'Done').tap();

  await page.getByRole('button', { name: 'Ads' }).tap();
  await capture('settings-ads');
  await app.pressSystemBack();

  await getButton(page, 'Privacy').tap();
  await capture('privacy');
  await getButton(page, 'Back').tap();

  await getButton(page, 'Open-source licences').tap();
  await capture('licences');
  await page.getByRole('button', { name: 'PDFium BSD' }).tap();
  await capture('licence-text');
});
