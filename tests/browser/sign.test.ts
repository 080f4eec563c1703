import { readFile } from 'node:fs/promises';

import { getButton } from '@/tests/support/browser/controls';
import { expect, test } from '@/tests/support/browser/fixtures';
import { drawSignature, typeSignature } from '@/tests/support/browser/signSteps';
import { getPointIn } from '@/tests/support/browser/touch';
import { getRectOnPage, jumpToPage } from '@/tests/support/browser/viewer';
import { findPageChange, getRectDistance } from '@/tests/support/pageChanges';
import { uniteRects } from '@/lib/model/geometry';

let source;
let sourceFile;

test.beforeEach(async ({ app }) => {
  [source] = await app.open({
    samples: ['Lease agreement'],
    route: ([{ id }]) => `/document/${id}/sign`,
  });
  sourceFile = { filePath: await app.copyDocumentFile(source) };
});

function getMark(page, pageNumber: number, name: string) {
  return page.getByTestId(`page-${pageNumber}`).getByRole('button', { name, exact: true });
}

function getMarkRect(page, pageNumber: number, name: string) {
  return getRectOnPage(page, pageNumber, getMark(page, pageNumber, name).locator('img'));
}

async function exportCopy(app, page) {
  await getButton(page, 'Export signed copy').tap();
  await expect(page.getByText('Signed copy ready')).toBeVisible();
  const copy = (await app.listDocuments()).find(({ isSigned }) => isSigned);
  return { filePath: await app.copyDocumentFile(copy) };
}

test('acceptance check 6: a drawn signature on page 2 gives a Signed copy, and is not kept', async ({
  app,
  page,
  touch,
}) => {
  const expectedSourceBytes = await readFile(sourceFile.filePath);
  await drawSignature(page, touch);
  await getButton(page, 'Place on page').tap();
  await getButton(page, 'Next page').tap();
  await touch.drag(
    page.getByRole('slider', { name: 'Resize Signature' }),
    await getPointIn(page.getByTestId('page-2'), { x: 0.9, y: 0.9 }),
  );
  const expectedRect = await getMarkRect(page, 2, 'Signature');

  const copyFile = await exportCopy(app, page);

  expect(expectedRect.w).toBeGreaterThan(0.35);
  expect(await findPageChange(sourceFile, copyFile, 0)).toBeNull();
  expect(getRectDistance(await findPageChange(sourceFile, copyFile, 1), expectedRect)).toBeLessThan(
    0.02,
  );
  expect(await readFile(await app.copyDocumentFile(source))).toEqual(expectedSourceBytes);

  await getButton(page, 'Open copy').tap();
  await getButton(page, 'Tools').tap();
  await getButton(page, /^Sign/).tap();
  await expect(page.getByLabel('Signature pad, empty')).toBeVisible();
});

test('a lease gets initials on every page, a signature and a date in one pass', async ({
  app,
  page,
  touch,
}) => {
  const lastPage = page.getByTestId('page-12');
  const toolbar = page.getByRole('toolbar');
  await typeSignature(page, 'Your name', 'Alex Sample');
  await getButton(page, 'Place on page').tap();
  await jumpToPage(page, 12);
  await lastPage.tap({ position: { x: 100, y: 130 } });
  // A tap takes effect once it can no longer become a double tap.
  await expect.poll(async () => (await getMarkRect(page, 12, 'Signature')).y).toBeLessThan(0.3);
  await toolbar.getByRole('button', { name: 'Date' }).tap();
  await touch.drag(getMark(page, 12, 'Date'), await getPointIn(lastPage, { x: 0.8, y: 0.1 }));
  await toolbar.getByRole('button', { name: 'Initials' }).tap();
  await typeSignature(page, 'Your initials', 'AS');
  await getButton(page, 'Place on page').tap();
  await getButton(page, 'All pages').tap();
  const [signatureRect, dateRect, initialsRect] = await Promise.all(
    ['Signature', 'Date', 'Initials'].map((name) => getMarkRect(page, 12, name)),
  );

  const copyFile = await exportCopy(app, page);

  expect(dateRect.y).toBeCloseTo(0.1, 1);
  // The signature is the leftmost mark and the date the topmost, so the bounds depend on each.
  const lastPageRect = [signatureRect, dateRect, initialsRect].reduce((a, b) => uniteRects(a, b));
  for (let pageIndex = 0; pageIndex < 12; pageIndex++) {
    const changedRect = await findPageChange(sourceFile, copyFile, pageIndex);
    const expectedRect = pageIndex === 11 ? lastPageRect : initialsRect;
    expect(getRectDistance(changedRect, expectedRect)).toBeLessThan(0.01);
  }
});
