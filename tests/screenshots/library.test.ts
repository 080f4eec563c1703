import { getButton } from '@/tests/support/browser/controls';
import {
  chooseRowMenuItem,
  createPdfFile,
  openDrawerScreen,
} from '@/tests/support/browser/libraryPage';
import { createTextPdf } from '@/tests/support/pdfFixtures';

import { expect, test } from './fixtures';

const LONG_TITLE =
  'Tenancy agreement for 14 Alder Row, Flat 2, with every schedule and amendment (signed)';

test('empty library', async ({ app, page, capture }) => {
  await app.open();
  await capture('library-empty');

  await app.setScanner('unavailable');
  await getButton(page, 'Scan').tap();
  await capture('library-scanner-unavailable');
  await getButton(page, 'Close').tap();

  await getButton(page, 'Open menu').tap();
  await capture('drawer');
  await getButton(page, 'Favourites').tap();
  await capture('favourites-empty');
});

test('library and its sheets', async ({ app, page, capture }) => {
  await app.open({ samples: true });
  await chooseRowMenuItem(page, 'Lease agreement', 'Add to favourites');
  await capture('library');

  await getButton(page, 'More options for Lease agreement').tap();
  await capture('library-menu');
  await getButton(page, 'Details').tap();
  await capture('library-details');
  await app.pressSystemBack();

  await chooseRowMenuItem(page, 'Lease agreement', 'Rename');
  await capture('library-rename');
  await page.getByLabel('Title', { exact: true }).fill('Lease 2027');
  await app.pressSystemBack();
  await capture('library-rename-discard');
  await getButton(page, 'Discard').tap();

  await getButton(page, 'Sort: Newest first').tap();
  await capture('library-sort');
  await app.pressSystemBack();

  await chooseRowMenuItem(page, 'Lease agreement', 'Select');
  await page.getByRole('checkbox', { name: 'Payslip March' }).tap();
  await capture('library-selection');
  await getButton(page, 'Delete').tap();
  await capture('library-delete');
});

test('search, favourites and tools', async ({ app, page, capture }) => {
  await app.open({ samples: true });
  await chooseRowMenuItem(page, 'Lease agreement', 'Add to favourites');
  await page.getByRole('textbox').fill('rent');
  await expect(page.getByText('2 results')).toBeVisible();
  await capture('library-search');
  await page.getByRole('textbox').fill('zebra');
  await capture('library-search-empty');

  await openDrawerScreen(page, 'Favourites');
  await capture('favourites');
  await openDrawerScreen(page, 'Tools');
  await capture('tools');
  await getButton(page, 'Sign').tap();
  await capture('tools-picker');
});

test('long title, every badge and large text', async ({ app, page, capture }) => {
  await app.open({
    samples: ['Bank statement March'],
    documents: [{ title: LONG_TITLE, bytes: await createTextPdf({ pageCount: 2000 }) }],
  });
  await page.evaluate(async (title) => {
    const database = await window.previewControl.services.openDatabase();
    await database.run(
      'UPDATE documents SET is_signed = 1, is_encrypted = 1, is_redacted = 1, is_watermarked = 1, thumbnail_path = NULL WHERE title = ?',
      [title],
    );
  }, LONG_TITLE);
  await chooseRowMenuItem(page, LONG_TITLE, 'Add to favourites');
  await capture('library-badges');
  await app.setFontScale(1.3);
  await capture('library-large-text');
  await openDrawerScreen(page, 'Settings');
  await capture('settings-large-text');
});

test('import', async ({ app, page, capture }) => {
  const importButton = getButton(page, 'Import PDF');
  await app.open({ samples: ['Lease agreement'] });

  await app.pickFiles(importButton, [createPdfFile('Invoice.pdf', new Uint8Array(64))]);
  await capture('import-error');
  await getButton(page, 'Close').tap();

  await app.pickFiles(importButton, [
    createPdfFile('Payslip.pdf', await createTextPdf({ password: 'ten letters' })),
  ]);
  await page.getByLabel('Password', { exact: true }).fill('incorrect');
  await getButton(page, 'Open').tap();
  await expect(page.getByText('Incorrect password')).toBeVisible();
  await capture('import-password');
  await getButton(page, 'Cancel').tap();
  await capture('import-cancelled');

  await page.evaluate(() => {
    window.previewControl.services.fileStore.copyExternalFile = () => new Promise(() => {});
  });
  await app.pickFiles(importButton, [createPdfFile('Report.pdf', await createTextPdf())]);
  await capture('import-progress');
});

test('loading the list, and its error', async ({ app, page, capture }) => {
  await app.open({
    prepare() {
      const { services } = window.previewControl;
      const { openDatabase } = services;
      const failure = new Promise((_resolve, reject) => (window.failListQuery = reject));
      services.openDatabase = async () => {
        const database = await openDatabase();
        const query = (sql, values) => (/OFFSET/.test(sql) ? failure : database.query(sql, values));
        return { ...database, query };
      };
    },
  });
  await capture('library-loading');
  await page.evaluate(() => window.failListQuery(new Error('injected failure')));
  await capture('library-error');
});

test('recovery after an exception', async ({ app, page, capture }) => {
  await app.open({
    prepare() {
      window.previewControl.services.adSlot.show = () => {
        throw new Error('injected failure');
      };
    },
  });
  await expect(page.getByText('Something went wrong')).toBeVisible();
  await capture('recovery');
});

test('start-up error', async ({ app, page, capture }) => {
  await app.open();
  await page.evaluate(async () => {
    const database = await window.previewControl.services.openDatabase();
    await database.run('PRAGMA user_version = 999', []);
  });
  await expect(async () => {
    await app.restart();
    await expect(page.getByText('Your library needs a newer Sheaf')).toBeVisible();
  }).toPass();
  await capture('startup-error');
});
