import type { Page } from '@playwright/test';

import { getButton, selectOption } from '@/tests/support/browser/controls';
import { expect, test } from '@/tests/support/browser/fixtures';
import { createPdfFile } from '@/tests/support/browser/libraryPage';
import { fillPasswords, unlockDocument } from '@/tests/support/browser/passwordSteps';
import { typeSignature } from '@/tests/support/browser/signSteps';
import { createTextPdf } from '@/tests/support/pdfFixtures';
import { createNoteImage } from '@/tests/support/scanFixtures';

const PASSWORD = 'ten letters';
/** The preview runs inference on one WebAssembly thread. */
const JOB_TIMEOUT_MS = 90_000;

/** Returns a list that gains each later network request and console error. */
function recordProblems(page: Page) {
  const problems: string[] = [];
  page.on('request', (request) => {
    if (request.url().startsWith('http')) problems.push(`request: ${request.url()}`);
  });
  page.on('console', (message) => {
    if (message.type() === 'error') problems.push(`error: ${message.text()}`);
  });
  return problems;
}

async function chooseTool(page: Page, title: string) {
  await getButton(page, 'Tools').tap();
  await getButton(page, title).tap();
}

async function openCopy(page: Page, resultTitle: string | RegExp) {
  await expect(page.getByText(resultTitle)).toBeVisible({ timeout: JOB_TIMEOUT_MS });
  await getButton(page, 'Open copy').tap();
}

test('acceptance check 12: every tool works with the network off, without a request or an error', async ({
  app,
  page,
}) => {
  test.slow();
  await app.open();
  await app.setScanner([await createNoteImage()]);
  await app.goOffline();
  const problems = recordProblems(page);

  await test.step('import', async () => {
    const file = createPdfFile('Letter.pdf', await createTextPdf());
    await app.pickFiles(getButton(page, 'Import PDF'), [file]);
    await expect(page.getByTestId('page-image-1')).toBeVisible();
    await app.pressSystemBack();
  });
  await test.step('scan', async () => {
    await getButton(page, 'Scan').tap();
    await page.getByRole('switch', { name: 'Add searchable text (OCR)' }).tap();
    await getButton(page, 'Create PDF').tap();
  });
  await test.step('OCR', async () => {
    await chooseTool(page, 'OCR');
    await openCopy(page, /page is searchable/);
  });
  await test.step('sign', async () => {
    await chooseTool(page, 'Sign');
    await typeSignature(page, 'Your name', 'Alex Sample');
    await getButton(page, 'Place on page').tap();
    await getButton(page, 'Export signed copy').tap();
    await openCopy(page, 'Signed copy ready');
  });
  await test.step('protect', async () => {
    await chooseTool(page, 'Protect');
    await fillPasswords(page, PASSWORD);
    await getButton(page, 'Create protected copy').tap();
    await openCopy(page, 'Password added');
    await unlockDocument(page, PASSWORD);
  });
  await test.step('remove password', async () => {
    await chooseTool(page, 'Remove password');
    await getButton(page, 'Create unprotected copy').tap();
    await openCopy(page, 'Password removed');
  });
  await test.step('redact', async () => {
    await chooseTool(page, 'Redact');
    await page.getByRole('textbox', { name: 'Find and mark' }).fill('deposit');
    await getButton(page, 'Mark every match').tap();
    await getButton(page, 'Export redacted copy').tap({ timeout: JOB_TIMEOUT_MS });
    await openCopy(page, 'Redacted and checked');
  });
  await test.step('watermark', async () => {
    await chooseTool(page, 'Watermark');
    await getButton(page, 'Create copy').tap();
    await openCopy(page, 'Watermark added');
  });
  await test.step('pages', async () => {
    await chooseTool(page, 'Pages');
    await getButton(page, /^Rotate/).tap();
    await getButton(page, 'Save copy').tap();
    await getButton(page, 'Open copy').tap();
  });
  await test.step('compress', async () => {
    const [{ sizeBytes }] = await app.listDocuments();
    await chooseTool(page, 'Compress');
    await selectOption(page, 'Other');
    await page.getByLabel('Limit in MB').fill(((0.9 * sizeBytes) / 1e6).toFixed(3));
    await getButton(page, /^Compress to/).tap();
    await openCopy(page, /^Now under/);
  });
  await test.step('export', async () => {
    await chooseTool(page, 'Export');
    await selectOption(page, 'JPG');
    await getButton(page, 'Save to device').tap();
    await expect(page.getByText('1 image saved')).toBeVisible();
  });

  expect(await app.listDocuments()).toHaveLength(10);
  expect(problems).toEqual([]);
});
