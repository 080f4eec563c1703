import { PDFName } from 'pdf-lib';

import { getButton } from '@/tests/support/browser/controls';
import {
  annotateLease,
  jumpToPage,
  openLease,
  submitPageNumber,
} from '@/tests/support/browser/viewer';
import { createTextPdf } from '@/tests/support/pdfFixtures';

import { expect, test } from './fixtures';

const getViewerRoute = ([{ id }]) => `/document/${id}`;

test('reading', async ({ app, page, touch, capture }) => {
  await openLease(app, page, 1);
  await annotateLease(page, touch);
  await capture('viewer');

  await getButton(page, 'Tools').tap();
  await capture('viewer-tools');
  await app.pressSystemBack();

  await getButton(page, 'Share').tap();
  await capture('viewer-share');
  await app.pressSystemBack();

  await touch.doubleTap({ x: 200, y: 200 });
  await capture('viewer-zoomed');

  await submitPageNumber(page, 99);
  await capture('viewer-jump-error');
});

test('annotating', async ({ app, page, touch, capture }) => {
  await openLease(app, page, 1);
  await getButton(page, 'List').tap();
  await capture('annotations-empty');
  await app.pressSystemBack();

  await annotateLease(page, touch);
  await getButton(page, 'Highlight').tap();
  await capture('annotations-highlight');

  await getButton(page, 'Choose a line').tap();
  await capture('annotations-line-picker');
  await app.pressSystemBack();

  await getButton(page, 'List').tap();
  await capture('annotations-list');

  await getButton(page, 'Edit note on page 2').tap();
  await capture('annotations-note');

  await page.evaluate(async () => {
    const { repo } = await window.previewControl.openLibrary();
    Object.getPrototypeOf(repo.annotations).saveAnnotation = () => Promise.reject(new Error());
  });
  await getButton(page, 'Save').tap();
  await capture('annotations-save-failed');
});

test('landscape and large text', async ({ app, page, touch }) => {
  await openLease(app, page, 1);
  await annotateLease(page, touch);
  await getButton(page, 'Underline').tap();
  for (const [name, viewport, fontScale] of [
    ['landscape', { width: 640, height: 360 }, 1],
    ['large-text', { width: 360, height: 640 }, 1.3],
  ]) {
    await page.setViewportSize(viewport);
    await app.setFontScale(fontScale);
    await page.waitForTimeout(1000);
    await page.screenshot({ path: `screenshots/viewer-${name}.png` });
    await getButton(page, 'Tools').tap();
    await page.waitForTimeout(1000);
    await page.screenshot({ path: `screenshots/viewer-tools-${name}.png` });
    await app.pressSystemBack();
  }
});

test('searching', async ({ app, page, capture }) => {
  await openLease(app, page, 1);
  await getButton(page, 'Search').tap();
  await page.getByLabel('Find in document').fill('deposit');
  await expect(page.getByText(/of 8$/)).toBeVisible();
  await capture('viewer-search');
});

test('searching a scan', async ({ app, page, capture }) => {
  await app.open({ samples: ['Renewal letter'], route: getViewerRoute });
  await getButton(page, 'Search').tap();
  await page.getByLabel('Find in document').fill('deposit');
  await expect(page.getByText('No matches')).toBeVisible();
  await capture('viewer-search-ocr-hint');
});

test('2000 pages', async ({ app, page, capture }) => {
  const title = 'Service manual for the complete range of boilers, with all amendments';
  const documents = [{ title, bytes: await createTextPdf({ pageCount: 2000 }) }];
  await app.open({ documents, route: getViewerRoute });
  await jumpToPage(page, 2000);
  await capture('viewer-2000-pages');

  await page.evaluate(() => {
    window.previewControl.services.pdfEngine.renderPage = (_handle, pageIndex) =>
      pageIndex === 999 ? Promise.reject(new Error()) : new Promise(() => {});
  });
  await jumpToPage(page, 1000);
  await capture('viewer-page-failed-and-loading');
});

test('unlocking', async ({ app, page, capture }) => {
  await app.open({ samples: ['Payslip March'], route: getViewerRoute });
  await page.getByLabel('Password', { exact: true }).fill('not correct');
  await getButton(page, 'Open').tap();
  await capture('unlock');
});

test('documents that do not open', async ({ app, page, capture }) => {
  const [lease] = await app.open({ samples: ['Lease agreement'], route: '/document/deleted' });
  await capture('document-deleted');
  await getButton(page, 'Back to library').tap();

  await page.evaluate((path) => {
    window.previewControl.services.fileStore.writeFile(path, new Uint8Array(9));
  }, lease.filePath);
  await getButton(page, lease.title).tap();
  await capture('document-corrupt');
  await getButton(page, 'Back to library').tap();

  await page.evaluate((path) => {
    window.previewControl.services.fileStore.deletePath(path);
  }, lease.filePath);
  await getButton(page, lease.title).tap();
  await capture('document-missing');
});

test('a certificate signature', async ({ app, page, capture }) => {
  const bytes = await createTextPdf({
    pageCount: 1,
    customize: ({ catalog, context }) =>
      catalog.set(PDFName.of('Perms'), context.obj({ DocMDP: {} })),
  });
  const documents = [{ title: 'Tax assessment', bytes }];
  await app.open({ documents, route: ([{ id }]) => `/document/${id}/watermark` });
  await expect(page.getByText('This PDF has a certificate signature')).toBeVisible();
  await capture('certificate-signature');
});
