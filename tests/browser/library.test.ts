import { getButton } from '@/tests/support/browser/controls';
import { expect, test } from '@/tests/support/browser/fixtures';
import {
  chooseRowMenuItem,
  createPdfFile,
  openDrawerScreen,
} from '@/tests/support/browser/libraryPage';
import { createTextPdf } from '@/tests/support/pdfFixtures';

async function createDocuments(...titles) {
  const bytes = await createTextPdf();
  return titles.map((title) => ({ title, bytes }));
}

test('acceptance check 1: a fresh install shows the empty library and asks for nothing', async ({
  app,
  page,
}) => {
  await app.open();

  await expect(page.getByText('No documents yet')).toBeVisible();
  for (const label of ['Scan', 'Import PDF', 'Import image']) {
    await expect(getButton(page, label)).toBeVisible();
  }
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('a word inside an imported receipt finds it and opens its page', async ({ app, page }) => {
  const receipt = await createTextPdf({
    pages: ['Order', 'Delivery', 'Terms', 'Paid for one Dishwasher'],
  });
  await app.open({ documents: await createDocuments('Lease') });
  await app.pickFiles(getButton(page, 'Import PDF'), [createPdfFile('Receipt.pdf', receipt)]);
  await getButton(page, 'Back').tap();

  await page.getByRole('textbox', { name: 'Search titles and text' }).fill('dishw');
  await expect(page.getByTestId('document-row')).toHaveText([/Page 4\s+Paid for one Dishwasher/]);
  await getButton(page, 'Receipt').tap();

  await expect(page.getByTestId('page-4')).toBeInViewport({ ratio: 0.5 });
});

test('a PDF from another app opens on a cold start', async ({ app, page }) => {
  const bytes = [...(await createTextPdf())];
  await page.addInitScript((content) => {
    const prepare = window.beforeAppStart;
    window.beforeAppStart = () => {
      window.previewControl.sendFiles([
        new File([new Uint8Array(content)], 'Ticket.pdf', { type: 'application/pdf' }),
      ]);
      return prepare();
    };
  }, bytes);

  await app.open();

  await expect(page.getByRole('heading', { name: 'Ticket' })).toBeVisible();
});

test('a PDF from another app opens over the document being read', async ({ app, page }) => {
  await app.open({ documents: await createDocuments('Lease') });
  await getButton(page, 'Lease').tap();
  await expect(page.getByTestId('page-1')).toBeVisible();

  await app.sendFiles([createPdfFile('Ticket.pdf', await createTextPdf())]);
  await expect(page.getByRole('heading', { name: 'Ticket' })).toBeVisible();
  await app.pressSystemBack();

  await expect(page.getByRole('heading', { name: 'Lease' })).toBeVisible();
});

test('a long press renames a document', async ({ app, page, touch }) => {
  await app.open({ documents: await createDocuments('Lease') });

  await touch.longPress(getButton(page, 'Lease'));
  await getButton(page, 'Rename').tap();
  await page.getByRole('textbox', { name: 'Title', exact: true }).fill('Flat 2');
  await getButton(page, 'Save').tap();

  await expect(page.getByTestId('document-row')).toHaveText([/Flat 2/]);
});

test('several selected documents are deleted after one confirmation', async ({ app, page }) => {
  await app.open({ documents: await createDocuments('Lease', 'Receipt', 'Ticket') });

  await chooseRowMenuItem(page, 'Lease', 'Select');
  await page.getByRole('checkbox', { name: 'Ticket' }).tap();
  await getButton(page, 'Delete').tap();
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).tap();

  await expect(page.getByTestId('document-row')).toHaveText([/Receipt/]);
});

test('Favourites lists only the starred documents', async ({ app, page }) => {
  await app.open({ documents: await createDocuments('Lease', 'Receipt') });
  await chooseRowMenuItem(page, 'Lease', 'Add to favourites');

  await openDrawerScreen(page, 'Favourites');

  await expect(getButton(page, 'Receipt')).toBeHidden();
  await expect(getButton(page, 'Lease')).toBeVisible();
});
