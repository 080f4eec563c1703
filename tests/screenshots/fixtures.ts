import { join } from 'node:path';

import { expect, test as browserTest } from '@/tests/support/browser/fixtures';

const OUTPUT_DIRECTORY = join(__dirname, '../../screenshots');
/** The last size and scheme are the default ones, so a capture leaves the page as it found it. */
const VIEWPORTS = [
  { width: 360, height: 640 },
  { width: 412, height: 915 },
];
const COLOR_SCHEMES = ['dark', 'light'] as const;
/** Covers a transition, and the render of a page at a new width. */
const SETTLE_DURATION_MS = 500;

export const test = browserTest.extend<{ capture: (name: string) => Promise<void> }>({
  /** Writes `screenshots/<name>-<scheme>-<width>.png` for each colour scheme and phone size. */
  capture: ({ page }, provide) =>
    provide(async (name) => {
      for (const viewport of VIEWPORTS) {
        await page.setViewportSize(viewport);
        for (const colorScheme of COLOR_SCHEMES) {
          await page.emulateMedia({ colorScheme });
          await page.waitForTimeout(SETTLE_DURATION_MS);
          const path = join(OUTPUT_DIRECTORY, `${name}-${colorScheme}-${viewport.width}.png`);
          await page.screenshot({ path });
        }
      }
    }),
});

export { expect };
