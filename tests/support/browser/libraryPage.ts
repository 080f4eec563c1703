import type { Page } from '@playwright/test';

export function getButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true });
}

export async function chooseRowMenuItem(page: Page, title: string, itemLabel: string) {
  await getButton(page, `More options for ${title}`).tap();
  await getButton(page, itemLabel).tap();
}

export async function openDrawerScreen(page: Page, label: string) {
  await getButton(page, 'Open menu').tap();
  await getButton(page, label).tap();
}

export function createPdfFile(name: string, bytes: Uint8Array) {
  return { name, mimeType: 'application/pdf', bytes };
}
