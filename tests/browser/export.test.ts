import { basename } from 'node:path';

import { SAMPLE_PASSWORD } from '@/dev/samples/sampleDocuments';
import { getButton, selectOption } from '@/tests/support/browser/controls';
import { expect, test } from '@/tests/support/browser/fixtures';
import { openTool } from '@/tests/support/browser/libraryPage';
import { fillPasswords, unlockDocument } from '@/tests/support/browser/passwordSteps';
import { getPointIn } from '@/tests/support/browser/touch';
import { readPageTexts } from '@/tests/support/inspectPdf';
import { readImagePixels } from '@/tests/support/pixels';
import { dumpPdfObjects } from '@/tests/support/qpdf';

const PASSWORD = 'tencharspw';

test('acceptance check 7: Protect needs matching passwords, and its copy asks for one', async ({
  app,
  page,
}) => {
  await openTool(app, 'Bank statement March', 'protect');
  await fillPasswords(page, PASSWORD, 'tencharspx');
  await expect(page.getByText("Passwords don't match", { exact: true })).toBeVisible();
  await expect(getButton(page, 'Create protected copy')).toBeDisabled();

  await fillPasswords(page, PASSWORD);
  await getButton(page, 'Create protected copy').tap();
  await expect(getButton(page, 'Delete unprotected version')).toBeVisible();
  await getButton(page, 'Open copy').tap();

  await unlockDocument(page, 'wrong password');
  await expect(page.getByText('Incorrect password')).toBeVisible();
  await unlockDocument(page, PASSWORD);
  await expect(page.getByTestId('page-image-1')).toBeVisible();
});

test('leaving Protect clears its fields', async ({ app, page }) => {
  await app.open({ samples: ['Bank statement March'], route: ([{ id }]) => `/document/${id}` });
  async function openProtect() {
    await getButton(page, 'Tools').tap();
    await getButton(page, /^Protect/).tap();
  }
  await openProtect();
  await fillPasswords(page, PASSWORD);

  await app.pressSystemBack();
  await openProtect();

  await expect(page.getByLabel('Password', { exact: true })).toBeEmpty();
  await expect(page.getByLabel('Confirm password')).toBeEmpty();
});

test('acceptance check 11: three pages are saved and shared as JPG images', async ({
  app,
  page,
}) => {
  await openTool(app, 'Lease agreement', 'export');
  await selectOption(page, 'JPG');
  await selectOption(page, 'Range');
  await page.getByLabel('To page', { exact: true }).fill('3');

  await getButton(page, 'Save to device').tap();

  const { destination, paths } = await app.takeExport();
  expect(destination).toBe('save');
  expect(paths.map((path) => basename(path))).toEqual(
    ['01', '02', '03'].map((pageNumber) => `Lease agreement - page ${pageNumber}.jpg`),
  );
  expect((await readImagePixels(paths[0])).widthPx).toBeGreaterThan(1600);

  await getButton(page, 'Export again').tap();
  await getButton(page, 'Share').tap();

  const shareSheet = page.getByRole('dialog', { name: 'System share sheet' });
  await expect(shareSheet.getByRole('link')).toHaveCount(3);
});

test('a protected payslip is opened, marked and forwarded with one password entry', async ({
  app,
  page,
  touch,
}) => {
  await app.open({ samples: ['Payslip March'] });
  await getButton(page, 'Payslip March').tap();
  await unlockDocument(page, SAMPLE_PASSWORD);
  await expect(page.getByTestId('page-image-1')).toBeVisible();
  const getPoint = (x, y) => getPointIn(page.getByTestId('page-1'), { x, y });
  await getButton(page, 'Highlight').tap();
  await touch.drag(await getPoint(0.15, 0.2), await getPoint(0.8, 0.25));
  await expect(page.getByTestId('highlight-line').first()).toBeVisible();
  await getButton(page, 'Done').tap();

  await getButton(page, 'Share').tap();
  await getButton(page, /^With annotations/).tap();
  await expect(page.getByText('1 highlight')).toBeVisible();
  await getButton(page, 'Share').tap();

  const { destination, paths } = await app.takeExport();
  expect(destination).toBe('share');
  await expect(readPageTexts(paths[0])).rejects.toMatchObject({ code: 'WrongPassword' });
  expect(dumpPdfObjects(paths[0], SAMPLE_PASSWORD)).toContain('/Subtype /Highlight');
});
