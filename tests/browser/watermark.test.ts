import { getButton, selectOption } from '@/tests/support/browser/controls';
import { expect, test } from '@/tests/support/browser/fixtures';
import { getRectOnPage } from '@/tests/support/browser/viewer';
import { renderPagePixels } from '@/tests/support/inspectPdf';
import { getRectDistance } from '@/tests/support/pageChanges';
import { createTextPdf } from '@/tests/support/pdfFixtures';
import { findInkRect } from '@/tests/support/pixels';

const PAGES = [{}, { rotation: 90 }, { sizePt: [300, 300] as [number, number] }];

test.beforeEach(async ({ app }) => {
  await app.open({
    documents: [{ title: 'Blank', bytes: await createTextPdf({ pages: PAGES }) }],
    route: ([{ id }]) => `/document/${id}/watermark`,
  });
});

async function createCopy(app, page) {
  await getButton(page, 'Create copy').tap();
  await expect(page.getByText('Watermark added')).toBeVisible();
  const documents = await app.listDocuments();
  return app.copyDocumentFile(documents.find(({ isWatermarked }) => isWatermarked));
}

test('acceptance check 9: DRAFT at 30% is on every page of the copy', async ({ app, page }) => {
  await page.getByRole('textbox', { name: 'Watermark text' }).fill('DRAFT');
  await expect(page.getByText('30%')).toBeVisible();

  const copyPath = await createCopy(app, page);

  for (const pageIndex of PAGES.keys()) {
    const { data } = await renderPagePixels(copyPath, { pageIndex });
    const darkestLevel = data.reduce((minimum, level) => Math.min(minimum, level));
    expect(Math.abs(darkestLevel - (255 - 0.3 * 127))).toBeLessThan(2);
  }
});

test('the copy has the watermark where the preview showed it', async ({ app, page }) => {
  await page.getByRole('textbox', { name: 'Watermark text' }).fill('ЧЕРНОВИК');
  await selectOption(page, 'Large');
  await selectOption(page, 'Horizontal');
  const preview = page.getByTestId('page-1').getByRole('img', { name: 'Watermark: ЧЕРНОВИК' });
  const expectedRect = await getRectOnPage(page, 1, preview);

  const copyPath = await createCopy(app, page);

  const inkRect = findInkRect(await renderPagePixels(copyPath));
  expect(getRectDistance(inkRect, expectedRect)).toBeLessThan(0.01);
});
