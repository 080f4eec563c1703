import { SAMPLE_PASSWORD } from '@/dev/samples/sampleDocuments';
import { getButton } from '@/tests/support/browser/controls';
import { expect, test } from '@/tests/support/browser/fixtures';
import { getPointIn } from '@/tests/support/browser/touch';
import {
  annotateLease,
  getRectOnPage,
  jumpToPage,
  openLease,
} from '@/tests/support/browser/viewer';
import { createTextPdf } from '@/tests/support/pdfFixtures';

const getPagePill = (page) => getButton(page, /Go to page$/);

test('acceptance check 10: a highlight, an underline and a note remain after a restart', async ({
  app,
  page,
  touch,
}) => {
  await openLease(app, page, 1);
  await annotateLease(page, touch);

  await app.restart();
  await getButton(page, 'Lease agreement').tap();

  await expect(page.getByTestId('highlight-line').first()).toBeInViewport();
  await expect(page.getByTestId('underline-line').first()).toBeInViewport();
  await expect(getButton(page, 'Note: Ask which scheme holds the deposit')).toBeInViewport();
});

test('a pinch keeps its focal point, stops at 400% and ends sharp', async ({
  app,
  page,
  touch,
}) => {
  await openLease(app, page, 1);
  const getFocalPoint = () => getPointIn(page.getByTestId('page-2'), { x: 0.45, y: 0.3 });
  const expectedPoint = await getFocalPoint();

  await touch.pinch(expectedPoint, 4);
  await touch.pinch(expectedPoint, 4);

  await expect(getButton(page, '400% · Fit width')).toBeVisible();
  const { x, y } = await getFocalPoint();
  expect(Math.hypot(x - expectedPoint.x, y - expectedPoint.y)).toBeLessThan(8);
  const getPixelsPerScreenPixel = (image) =>
    image.naturalWidth / (image.getBoundingClientRect().width * devicePixelRatio);
  await expect
    .poll(() => page.getByTestId('page-detail-2').locator('img').evaluate(getPixelsPerScreenPixel))
    .toBeCloseTo(1, 1);
});

test('Fit width undoes a double tap', async ({ app, page, touch }) => {
  await openLease(app, page);
  const getPageWidth = async () => (await page.getByTestId('page-1').boundingBox()).width;
  const expectedWidth = await getPageWidth();
  await touch.doubleTap(page.getByTestId('page-1'));

  await getButton(page, '250% · Fit width').tap();

  await expect.poll(getPageWidth).toBeCloseTo(expectedWidth, 0);
});

test('a swipe moves to the next page', async ({ app, page, touch }) => {
  await openLease(app, page);

  await touch.drag({ x: 200, y: 720 }, { x: 200, y: 160 });

  await expect(getPagePill(page)).toHaveText('2 / 12');
});

test('two fingers scroll while highlighting, and mark nothing', async ({ app, page, touch }) => {
  await openLease(app, page);
  await getButton(page, 'Highlight').tap();

  await touch.panWithTwoFingers({ x: 200, y: 680 }, { x: 200, y: 140 });

  await expect(getPagePill(page)).toHaveText('2 / 12');
  await expect(getButton(page, 'Undo')).toBeDisabled();
});

test('a highlight stays on its words at another zoom', async ({ app, page, touch }) => {
  await openLease(app, page, 1);
  const secondPage = page.getByTestId('page-2');
  await getButton(page, 'Highlight').tap();
  const start = await getPointIn(secondPage, { x: 0.3, y: 0.15 });
  await touch.drag(start, { x: start.x + 120, y: start.y });
  const highlight = page.getByTestId('highlight-line');
  await expect(getButton(page, 'Undo')).toBeEnabled();
  const expectedRect = await getRectOnPage(page, 2, highlight);

  await touch.pinch({ x: 206, y: 250 }, 3);

  await expect(getButton(page, /Fit width/)).toBeVisible();
  const rect = await getRectOnPage(page, 2, highlight);
  for (const key of ['x', 'y', 'w', 'h']) expect(rect[key]).toBeCloseTo(expectedRect[key], 3);
});

test('a jump in 2000 pages renders only the visible pages and their neighbours', async ({
  app,
  page,
}) => {
  const documents = [{ title: 'Manual', bytes: await createTextPdf({ pageCount: 2000 }) }];
  await app.open({ documents, route: ([{ id }]) => `/document/${id}` });
  await expect(page.getByTestId('page-image-3')).toBeAttached();
  await page.evaluate(() => {
    const { pdfEngine } = window.previewControl.services;
    const renderPage = pdfEngine.renderPage.bind(pdfEngine);
    window.renderedPageNumbers = [];
    pdfEngine.renderPage = (handle, pageIndex, request) => {
      window.renderedPageNumbers.push(pageIndex + 1);
      return renderPage(handle, pageIndex, request);
    };
  });

  await jumpToPage(page, 1500);

  await expect(page.getByTestId('page-image-1500')).toBeInViewport();
  await expect(page.getByTestId('page-image-1502')).toBeAttached();
  expect(await page.evaluate(() => window.renderedPageNumbers)).toEqual([1500, 1501, 1499, 1502]);
});

test('Previous match wraps around to the last hit, and shows it', async ({ app, page }) => {
  await openLease(app, page);
  await getButton(page, 'Search').tap();
  await page.getByLabel('Find in document').fill('DEPOSIT');
  await expect(page.getByText('1 of 8')).toBeVisible();

  await getButton(page, 'Previous match').tap();

  await expect(page.getByText('8 of 8')).toBeVisible();
  await expect(page.getByTestId('page-10').getByTestId('current-search-hit')).toBeInViewport();
});

test('a protected document opens after a wrong password', async ({ app, page }) => {
  await app.open({ samples: ['Payslip March'], route: ([{ id }]) => `/document/${id}` });
  const passwordField = page.getByLabel('Password', { exact: true });
  await passwordField.fill('not the password');
  await getButton(page, 'Open').tap();
  await expect(page.getByText('Incorrect password')).toBeVisible();

  await passwordField.fill(SAMPLE_PASSWORD);
  await getButton(page, 'Open').tap();

  await expect(page.getByTestId('page-image-1')).toBeVisible();
});
