import type { Locator, Page } from '@playwright/test';

import { getButton } from './controls';
import { expect } from './fixtures';
import type { PreviewApp } from './previewApp';
import { getPointIn, type Touch } from './touch';

/** Opens the sample lease in the Viewer, and waits for the image of its page `pageIndex`. */
export async function openLease(app: PreviewApp, page: Page, pageIndex = 0) {
  const [lease] = await app.open({
    samples: ['Lease agreement'],
    route: ([{ id }]) => `/document/${id}?page=${pageIndex}`,
  });
  await expect(page.getByTestId(`page-image-${pageIndex + 1}`)).toBeVisible();
  return lease;
}

export async function submitPageNumber(page: Page, pageNumber: number) {
  await getButton(page, /Go to page$/).tap();
  await page.getByLabel('Page number').fill(String(pageNumber));
  await getButton(page, 'Go').tap();
}

export async function jumpToPage(page: Page, pageNumber: number) {
  await submitPageNumber(page, pageNumber);
  await page.getByLabel('Page number').waitFor({ state: 'hidden' });
}

/** Adds a highlight, an underline and a note to the lease's second page. */
export async function annotateLease(page: Page, touch: Touch) {
  const getPoint = (x: number, y: number) => getPointIn(page.getByTestId('page-2'), { x, y });

  await getButton(page, 'Highlight').tap();
  await touch.drag(await getPoint(0.5, 0.15), await getPoint(0.4, 0.175));
  await expect(page.getByTestId('highlight-line').first()).toBeVisible();

  await getButton(page, 'Underline').tap();
  await touch.drag(await getPoint(0.2, 0.285), await getPoint(0.7, 0.285));
  await expect(page.getByTestId('underline-line').first()).toBeVisible();

  await getButton(page, 'Note').tap();
  const { x, y } = await getPoint(0.93, 0.23);
  await page.touchscreen.tap(x, y);
  await page.getByLabel('Note text').fill('Ask which scheme holds the deposit');
  await getButton(page, 'Save').tap();
  await expect(getButton(page, /^Note: /)).toBeVisible();
  await getButton(page, 'Done').tap();
}

/** Returns the bounds of `locator` in 0-1 of the page on screen. */
export async function getRectOnPage(page: Page, pageNumber: number, locator: Locator) {
  const pageBox = await page.getByTestId(`page-${pageNumber}`).boundingBox();
  const box = await locator.boundingBox();
  return {
    x: (box.x - pageBox.x) / pageBox.width,
    y: (box.y - pageBox.y) / pageBox.height,
    w: box.width / pageBox.width,
    h: box.height / pageBox.height,
  };
}
