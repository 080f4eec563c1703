import { getButton } from '@/tests/support/browser/controls';
import { expect, test } from '@/tests/support/browser/fixtures';
import { createPageImage } from '@/tests/support/imageFixtures';

/** The preview runs inference on one WebAssembly thread. */
const RECOGNITION_TIMEOUT_MS = 90_000;

function getSearchableBadges(page) {
  return page.getByTestId('document-row').getByText('Searchable', { exact: true });
}

test('acceptance check 4: a sharp English scan with OCR on is searchable', async ({
  app,
  page,
}) => {
  await app.open();
  await app.setScanner({ pageCount: 1, kind: 'english' });
  await getButton(page, 'Scan').tap();
  await expect(page.getByRole('switch', { name: 'Add searchable text (OCR)' })).toBeChecked();

  await getButton(page, 'Create PDF').tap();
  await getButton(page, 'Search').tap({ timeout: RECOGNITION_TIMEOUT_MS });
  await page.getByLabel('Find in document').fill('deposit');

  await expect(page.getByTestId('current-search-hit')).toBeInViewport();
  await app.restart('/');
  await expect(getSearchableBadges(page)).toHaveCount(1);
});

test('acceptance check 5: OCR skips a Cyrillic page, and adds no badge', async ({ app, page }) => {
  const bytes = await createPageImage({ language: 'cyrillic' });
  await app.open();
  await app.pickFiles(getButton(page, 'Import image'), [
    { name: 'letter.jpg', mimeType: 'image/jpeg', bytes },
  ]);
  await getButton(page, 'Create PDF').tap();

  await getButton(page, 'Tools').tap();
  await getButton(page, 'OCR').tap();

  await expect(page.getByText('Not Latin script. Kept as an image.')).toBeVisible({
    timeout: RECOGNITION_TIMEOUT_MS,
  });
  await app.restart('/');
  await expect(page.getByTestId('document-row')).toHaveCount(2);
  await expect(getSearchableBadges(page)).toHaveCount(0);
});
