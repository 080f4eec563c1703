import { SAMPLE_PASSWORD } from '@/dev/samples/sampleDocuments';
import { getButton, selectOption } from '@/tests/support/browser/controls';
import { openTool } from '@/tests/support/browser/libraryPage';
import { fillPasswords, unlockDocument } from '@/tests/support/browser/passwordSteps';
import { annotateLease, openLease } from '@/tests/support/browser/viewer';
import { addCertificateSignature, createDamagedPagePdf } from '@/tests/support/exportFixtures';
import { createTextPdf } from '@/tests/support/pdfFixtures';

import { expect, test } from './fixtures';

/** Makes the next call of the engine's method wait forever. */
function blockNextCall(page, methodName) {
  return page.evaluate((name) => {
    const { pdfEngine } = window.previewControl.services;
    const method = pdfEngine[name];
    pdfEngine[name] = () => {
      pdfEngine[name] = method;
      return new Promise(() => {});
    };
  }, methodName);
}

test('Protect', async ({ app, page, capture }) => {
  await openTool(app, 'Bank statement March', 'protect');
  await expect(page.getByLabel('Confirm password')).toBeVisible();
  await capture('protect-empty');

  await fillPasswords(page, 'Tulip-harbour7', 'Tulip-harbor');
  await capture('protect-mismatch');

  await fillPasswords(page, 'ten\u00A0letters', 'ten');
  await getButton(page, 'Show characters').first().tap();
  await capture('protect-refused');

  await fillPasswords(page, 'Tulip-harbour7');
  await blockNextCall(page, 'encrypt');
  await getButton(page, 'Create protected copy').tap();
  await expect(page.getByText('Locking with the password')).toBeVisible();
  await capture('protect-progress');

  await getButton(page, 'Cancel').tap();
  await getButton(page, 'Create protected copy').tap();
  await expect(getButton(page, 'Delete unprotected version')).toBeVisible();
  await capture('protect-done');
});

test('Remove password', async ({ app, page, capture }) => {
  await openTool(app, 'Payslip March', 'remove-password');
  await unlockDocument(page, SAMPLE_PASSWORD);
  await expect(getButton(page, 'Create unprotected copy')).toBeVisible();
  await capture('remove-password');

  await getButton(page, 'Create unprotected copy').tap();
  await expect(page.getByText('Password removed')).toBeVisible();
  await capture('remove-password-done');
});

test('Export', async ({ app, page, touch, capture }) => {
  await openLease(app, page, 1);
  await annotateLease(page, touch);
  await getButton(page, 'Share').tap();
  await getButton(page, /^With annotations/).tap();
  await expect(page.getByText('1 PDF')).toBeVisible();
  await capture('export-pdf');

  await selectOption(page, 'JPG');
  await selectOption(page, 'Range');
  await page.getByLabel('From page').fill('4');
  await page.getByLabel('To page', { exact: true }).fill('3');
  await capture('export-invalid-range');

  await page.getByLabel('From page').fill('1');
  await expect(page.getByText(/Pages 1 to 3 · about/)).toBeVisible();
  await capture('export-jpg');

  await getButton(page, 'Save to device').tap();
  await expect(page.getByText('3 images saved')).toBeVisible();
  await capture('export-done');
});

test('Export of a locked document, with large text', async ({ app, page, capture }) => {
  await openTool(app, 'Payslip March', 'export');
  await app.setFontScale(1.3);
  await selectOption(page, 'PNG');
  await capture('export-protected');

  await getButton(page, 'Share').tap();
  await expect(getButton(page, 'Open')).toBeVisible();
  await capture('export-unlock');

  await app.setFreeBytes(100);
  await unlockDocument(page, SAMPLE_PASSWORD);
  await expect(page.getByText('Not enough storage')).toBeVisible();
  await capture('export-failed');
});

test('Export of a long, digitally signed document', async ({ app, page, capture }) => {
  const bytes = await createTextPdf({ pageCount: 600, customize: addCertificateSignature });
  await app.open({
    documents: [{ title: 'Annual report and consolidated financial statements, final', bytes }],
    route: ([{ id }]) => `/document/${id}/export`,
  });
  await selectOption(page, 'JPG');
  await expect(page.getByText(/Pages 1 to 600 · about/)).toBeVisible();
  await capture('export-too-many');

  await blockNextCall(page, 'renderPage');
  await getButton(page, 'Save to device').tap();
  await expect(page.getByText('Page 1 of 600')).toBeVisible();
  await capture('export-progress');

  await getButton(page, 'Cancel').tap();
  await selectOption(page, 'PDF');
  await selectOption(page, 'Range');
  await page.getByLabel('To page', { exact: true }).fill('3');
  await getButton(page, 'Share').tap();
  await expect(getButton(page, 'Export anyway')).toBeVisible();
  await capture('export-certificate');
});

test('Export of a document with a damaged page', async ({ app, page, capture }) => {
  await app.open({
    documents: [{ title: 'Receipts', bytes: await createDamagedPagePdf() }],
    route: ([{ id }]) => `/document/${id}/export`,
  });
  await selectOption(page, 'PNG');
  await getButton(page, 'Save to device').tap();
  await expect(getButton(page, 'Export the rest')).toBeVisible();
  await capture('export-damaged');

  await getButton(page, 'Export the rest').tap();
  await expect(page.getByText('2 images saved')).toBeVisible();
  await capture('export-damaged-done');

  await getButton(page, 'Export again').tap();
  await selectOption(page, 'Range');
  await page.getByLabel('From page').fill('2');
  await page.getByLabel('To page', { exact: true }).fill('2');
  await getButton(page, 'Share').tap();
  await expect(page.getByText(/Choose other pages/)).toBeVisible();
  await capture('export-damaged-only');
});
