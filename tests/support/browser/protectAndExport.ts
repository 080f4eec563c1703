import type { Page } from '@playwright/test';

import type { SampleTitle } from '@/dev/samples/sampleDocuments';

import { getButton } from './libraryPage';
import type { PreviewApp } from './previewApp';

export function openTool(app: PreviewApp, title: SampleTitle, toolId: string) {
  return app.open({ samples: [title], route: ([{ id }]) => `/document/${id}/${toolId}` });
}

export async function unlockDocument(page: Page, password: string) {
  await page.getByLabel('Password', { exact: true }).fill(password);
  await getButton(page, 'Open').tap();
}

export async function fillPasswords(page: Page, password: string, confirmation = password) {
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.getByLabel('Confirm password').fill(confirmation);
}

export function selectOption(page: Page, name: string) {
  return page.getByRole('radio', { name }).tap();
}
