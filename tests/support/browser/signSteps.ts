import type { Locator, Page } from '@playwright/test';

import { getPointIn, type Touch } from './touch';

/** In 0-1 of the pad. */
const SCRIBBLE = [
  [0.15, 0.65],
  [0.3, 0.25],
  [0.35, 0.7],
  [0.55, 0.45],
  [0.85, 0.6],
];

export function tapButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true }).tap();
}

export async function drawSignature(page: Page, touch: Touch) {
  const pad = page.getByTestId('signature-pad');
  await pad.waitFor();
  await touch.drawStroke(await Promise.all(SCRIBBLE.map(([x, y]) => getPointIn(pad, { x, y }))));
}

export async function typeSignature(page: Page, fieldLabel: string, text: string) {
  await page.getByRole('radio', { name: 'Type' }).tap();
  await page.getByRole('textbox', { name: fieldLabel }).fill(text);
}

export async function goToPage(page: Page, pageNumber: number) {
  await page.getByRole('button', { name: /Go to page$/ }).tap();
  await page.getByRole('textbox', { name: 'Page number' }).fill(String(pageNumber));
  await tapButton(page, 'Go');
  await page.getByRole('textbox', { name: 'Page number' }).waitFor({ state: 'hidden' });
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
