import type { Page } from '@playwright/test';

import { selectOption } from './controls';
import { getPointIn, type Touch } from './touch';

/** In 0-1 of the pad. */
const STROKE_POINTS = [
  [0.15, 0.65],
  [0.3, 0.25],
  [0.35, 0.7],
  [0.55, 0.45],
  [0.85, 0.6],
];

export async function drawSignature(page: Page, touch: Touch) {
  const pad = page.getByTestId('signature-pad');
  await pad.waitFor();
  await touch.drawStroke(
    await Promise.all(STROKE_POINTS.map(([x, y]) => getPointIn(pad, { x, y }))),
  );
}

export async function typeSignature(page: Page, fieldLabel: string, text: string) {
  await selectOption(page, 'Type');
  await page.getByRole('textbox', { name: fieldLabel }).fill(text);
}
