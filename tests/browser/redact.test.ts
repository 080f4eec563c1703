import { getButton } from '@/tests/support/browser/controls';
import { expect, test } from '@/tests/support/browser/fixtures';
import { getPointIn } from '@/tests/support/browser/touch';
import { readPageTexts, renderPagePixels } from '@/tests/support/inspectPdf';
import { createTextPdf } from '@/tests/support/pdfFixtures';
import { findInkRect, getMeanBrightness } from '@/tests/support/pixels';

const ACCOUNT_LINE = 'Account number 4410 2287 9035';
/** Of a `createTextPdf` page: lies inside the first line of text. */
const LINE_RECT = { x: 0.13, y: 0.07, w: 0.4, h: 0.02 };

async function openRedactScreen(app, pages) {
  const [source] = await app.open({
    documents: [{ title: 'Statement', bytes: await createTextPdf({ pages }) }],
    route: ([{ id }]) => `/document/${id}/redact`,
  });
  return source;
}

async function markFirstLine(page, touch) {
  await expect(page.getByTestId('page-image-1')).toBeVisible();
  const firstPage = page.getByTestId('page-1');
  await touch.drag(
    await getPointIn(firstPage, { x: 0.1, y: 0.05 }),
    await getPointIn(firstPage, { x: 0.7, y: 0.11 }),
  );
}

async function exportCopy(app, page) {
  await page.getByRole('button', { name: 'Export redacted copy' }).tap();
  await expect(page.getByText('Redacted and checked')).toBeVisible({ timeout: 60_000 });
  return app.copyDocumentFile((await app.listDocuments()).find((document) => document.isRedacted));
}

test('acceptance check 8: a redacted line is black and cannot be found, and the original keeps it', async ({
  app,
  page,
  touch,
}) => {
  const source = await openRedactScreen(app, [ACCOUNT_LINE, 'Closing balance']);
  await markFirstLine(page, touch);

  const copyPath = await exportCopy(app, page);

  expect(getMeanBrightness(await renderPagePixels(copyPath), LINE_RECT)).toBe(0);
  expect(await readPageTexts(copyPath)).toEqual(['', 'Closing balance']);
  expect(await readPageTexts(await app.copyDocumentFile(source))).toContain(ACCOUNT_LINE);
  await page.getByRole('button', { name: 'Open copy' }).tap();
  await page.getByRole('button', { name: 'Search' }).tap();
  await page.getByRole('textbox').fill('4410');
  await expect(page.getByText('No matches')).toBeVisible();
});

test('three taps hide an account number on all 12 pages of a statement', async ({ app, page }) => {
  await openRedactScreen(app, Array(12).fill({ text: ACCOUNT_LINE, sizePt: [360, 100] }));

  await page.getByRole('button', { name: 'Suggest details to hide' }).tap();
  await page.getByRole('button', { name: 'Mark all' }).tap();
  await expect(page.getByText('12 areas on 12 pages')).toBeVisible();
  const copyPath = await exportCopy(app, page);

  expect(await readPageTexts(copyPath)).toEqual(Array(12).fill(''));
  const lastPage = await renderPagePixels(copyPath, { pageIndex: 11 });
  expect(getMeanBrightness(lastPage, { x: 0.58, y: 0.6, w: 0.33, h: 0.12 })).toBe(0);
});

test('a drawn mark repeats on all pages, and undo takes the copies back', async ({
  app,
  page,
  touch,
}) => {
  await openRedactScreen(app, ['One', 'Two', 'Three']);
  await markFirstLine(page, touch);

  await page.getByRole('button', { name: 'Repeat on all pages' }).tap();
  await expect(page.getByText('3 areas on 3 pages')).toBeVisible();
  await page.getByRole('button', { name: 'Undo' }).tap();

  await expect(page.getByText('1 area on 1 page')).toBeVisible();
});

test('dragging the selected mark moves it and draws no other', async ({ app, page, touch }) => {
  await openRedactScreen(app, [ACCOUNT_LINE]);
  await markFirstLine(page, touch);
  const mark = page.getByRole('button', { name: 'Marked area', exact: true });
  const { x, y, width, height } = await mark.boundingBox();

  await touch.drag(mark, { x: x + width / 2, y: y + height / 2 + 150 });

  await expect.poll(async () => (await mark.boundingBox()).y).toBeGreaterThan(y + 120);
  await expect(page.getByText('1 area on 1 page')).toBeVisible();
});

test('a mark drawn while zoomed in covers the text under the finger', async ({
  app,
  page,
  touch,
}) => {
  await openRedactScreen(app, [{ text: 'PIN', sizePt: [360, 100] }]);
  const firstPage = page.getByTestId('page-1');
  await expect(page.getByTestId('page-image-1')).toBeVisible();
  await touch.pinch(await getPointIn(firstPage, { x: 0.25, y: 0.6 }), 2);
  await expect
    .poll(async () => (await firstPage.boundingBox()).width)
    .toBeGreaterThan(page.viewportSize().width);

  await touch.drag(
    await getPointIn(firstPage, { x: 0.18, y: 0.5 }),
    await getPointIn(firstPage, { x: 0.32, y: 0.8 }),
  );

  const inkRect = findInkRect(await renderPagePixels(await exportCopy(app, page)));
  const expectedRect = { x: 0.18, y: 0.5, w: 0.14, h: 0.3 };
  for (const key of ['x', 'y', 'w', 'h']) expect(inkRect[key]).toBeCloseTo(expectedRect[key], 1);
});

test('a row of the list jumps to its mark', async ({ app, page }) => {
  await openRedactScreen(app, [ACCOUNT_LINE, 'Two', 'Three', 'Four', ACCOUNT_LINE]);
  await page.getByLabel('Find and mark').fill('441022879035');
  await page.keyboard.press('Enter');

  await page.getByRole('button', { name: 'Review list' }).tap();
  await getButton(page, /^Page 5/).tap();

  await expect(page.getByTestId('page-5').getByLabel(/^Marked area/)).toBeInViewport();
});
