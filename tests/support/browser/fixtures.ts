import { test as baseTest, type CDPSession, expect } from '@playwright/test';

import { PreviewApp } from './previewApp';
import { Touch } from './touch';

/** A status bar and a gesture bar. */
const SAFE_AREA_INSETS = { top: 24, bottom: 16 };

export const test = baseTest.extend<{ session: CDPSession; app: PreviewApp; touch: Touch }>({
  session: async ({ page }, provide) => provide(await page.context().newCDPSession(page)),

  touch: ({ session }, provide) => provide(new Touch(session)),

  /** Fails the test when the page throws an uncaught error. */
  async app({ page, session }, provide, testInfo) {
    const pageErrors: string[] = [];
    page.on('pageerror', (error) => pageErrors.push(error.stack ?? error.message));
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });
    const app = new PreviewApp(page, testInfo.outputDir);
    await app.install();
    await provide(app);
    expect(pageErrors).toEqual([]);
  },
});

export { expect };
