import { expect, test } from '@/tests/support/browser/fixtures';

test.use({ viewport: { width: 1280, height: 1000 }, isMobile: false });

test('on a desktop, the controls load samples into a phone-sized frame, where the wheel scrolls', async ({
  page,
}) => {
  await page.goto('/');
  const phone = page.frameLocator('#phone-frame');
  await expect(phone.getByText('No documents yet')).toBeVisible();

  await page.getByRole('button', { name: 'Load sample documents' }).click();

  await expect(phone.getByText('Lease agreement')).toBeVisible({ timeout: 60_000 });
  expect(await phone.locator('#root').boundingBox()).toMatchObject({ width: 412, height: 915 });

  await phone.getByText('Lease agreement').click();
  await phone.getByTestId('page-1').hover();
  await page.mouse.wheel(0, 600);

  await expect(phone.getByText('2 / 12')).toBeVisible();
});
