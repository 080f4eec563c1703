import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

import { defineConfig } from '@playwright/test';

/** In order of preference. The headless shell does not build a browser window for each test. */
const CHROMIUM_COMMANDS = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
];
const EXPORT_PORT = process.env.PORT ?? '8090';
/** Set it to test a running `npm run dev`. By default the tests build and serve a static export. */
const previewUrl = process.env.PREVIEW_URL;

function findChromium(): string {
  const directories = (process.env.PATH ?? '').split(delimiter);
  const path = CHROMIUM_COMMANDS.flatMap((command) =>
    directories.map((directory) => join(directory, command)),
  ).find(existsSync);
  if (!path) throw new Error(`Put one of ${CHROMIUM_COMMANDS} on PATH, or set CHROMIUM_PATH`);
  return path;
}

export default defineConfig({
  testDir: 'tests/browser',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  // Gestures depend on timing. The report lists a test that needed its retry as flaky.
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: previewUrl ?? `http://localhost:${EXPORT_PORT}`,
    launchOptions: { executablePath: process.env.CHROMIUM_PATH ?? findChromium() },
    viewport: { width: 412, height: 915 },
    hasTouch: true,
    isMobile: true,
    locale: 'en-GB',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
  webServer: previewUrl
    ? undefined
    : {
        command: 'npm run build && npm run serve',
        cwd: join(__dirname, 'dev'),
        env: { PORT: EXPORT_PORT },
        url: `http://localhost:${EXPORT_PORT}`,
        timeout: 600_000,
      },
});
