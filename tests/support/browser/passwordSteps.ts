import type { Page } from '@playwright/test';

import { getButton } from './controls';

export async function unlockDocument(page: Page, password: string) {
  await page.getByLabel('Password', { exact: true }).fill(password);
  await getButton(page, 'Open').tap();
}

export async function fillPasswords(page: Page, password: string, confirmation = password) {
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.getByLabel('Confirm password').fill(confirmation);
}
