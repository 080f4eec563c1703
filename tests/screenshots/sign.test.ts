import { getButton, selectOption } from '@/tests/support/browser/controls';
import { drawSignature, typeSignature } from '@/tests/support/browser/signSteps';
import { getPointIn } from '@/tests/support/browser/touch';
import { jumpToPage } from '@/tests/support/browser/viewer';
import { createSignaturePhoto } from '@/tests/support/signatureFixtures';

import { expect, test } from './fixtures';

test.beforeEach(async ({ app }) => {
  await app.open({ samples: ['Lease agreement'], route: ([{ id }]) => `/document/${id}/sign` });
});

test('sign: draw', async ({ page, touch, capture }) => {
  await page.getByTestId('signature-pad').waitFor();
  await capture('sign-draw-empty');
  await drawSignature(page, touch);
  await capture('sign-draw');
  await getButton(page, 'Back').tap();
  await capture('sign-discard');
  await getButton(page, 'Keep editing').tap();
  await page.setViewportSize({ width: 800, height: 360 });
  await page.waitForTimeout(1000);
  await page.screenshot({ path: 'screenshots/sign-draw-landscape.png' });
});

test('sign: type and image', async ({ app, page, capture }) => {
  await typeSignature(page, 'Your name', 'Alex Sample');
  await capture('sign-type');
  await selectOption(page, 'Image');
  await capture('sign-image-empty');
  const chooseButton = getButton(page, /^Choose/);
  const file = { name: 'signature.jpg', mimeType: 'image/jpeg' };
  await app.pickFiles(chooseButton, [{ ...file, bytes: Uint8Array.of(1, 2, 3) }]);
  await expect(page.getByText("This file can't be opened")).toBeVisible();
  await capture('sign-image-error');
  await app.pickFiles(chooseButton, [{ ...file, bytes: await createSignaturePhoto() }]);
  await page.getByRole('switch').waitFor();
  await capture('sign-image');
});

test('sign: place and export', async ({ app, page, touch, capture }) => {
  await typeSignature(page, 'Your name', 'Alex Sample');
  await getButton(page, 'Place on page').tap();
  await jumpToPage(page, 12);
  const lastPage = page.getByTestId('page-12');
  const getMark = (name: string) => lastPage.getByRole('button', { name, exact: true });
  await touch.drag(getMark('Signature'), await getPointIn(lastPage, { x: 0.28, y: 0.25 }));
  await capture('sign-place');

  const toolbar = page.getByRole('toolbar');
  await toolbar.getByRole('button', { name: 'Tick' }).tap();
  await toolbar.getByRole('button', { name: 'Initials' }).tap();
  await typeSignature(page, 'Your initials', 'AS');
  await capture('sign-initials');
  await getButton(page, 'Place on page').tap();
  await getButton(page, 'All pages').tap();
  await toolbar.getByRole('button', { name: 'Date' }).tap();
  await touch.drag(getMark('Date'), await getPointIn(lastPage, { x: 0.8, y: 0.27 }));
  await capture('sign-place-several');
  await app.setFontScale(1.3);
  await capture('sign-place-large-text');
  await app.setFontScale(1);

  await toolbar.getByRole('button', { name: 'Text' }).tap();
  await page.getByRole('textbox').fill('14 Alder Row');
  await capture('sign-text');
  await getButton(page, 'Add').tap();
  await toolbar.getByRole('button', { name: 'Signature' }).tap();
  await capture('sign-reuse');
  await app.pressSystemBack();

  await app.setFreeBytes(0);
  await getButton(page, 'Export signed copy').tap();
  await expect(page.getByText('Not enough storage')).toBeVisible();
  await capture('sign-error');
  await app.setFreeBytes(null);
  await getButton(page, 'Try again').tap();
  await expect(page.getByText('Signed copy ready')).toBeVisible();
  await capture('sign-done');
});
