import type { Page } from '@playwright/test';
import type { SampleTitle } from '@/dev/samples/sampleDocuments';
import { getButton } from './controls';
import type { PreviewApp } from './previewApp';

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

export function openTool(app: PreviewApp, title: SampleTitle, toolId: string) {
  return app.open({ samples: [title], route: ([{ id }]) => `/document/${id}/${toolId}` });
}
