import { readFileSync } from 'node:fs';

import { screen, waitFor } from '@testing-library/react-native';

import { DEFAULT_SETTINGS } from '@/lib/model/settings';
import { saveSettings } from '@/lib/storage/settings';
import { storeAnnotation } from '@/tests/support/annotationFixtures';
import { addCertificateSignature, createDamagedPagePdf } from '@/tests/support/exportFixtures';
import { pressSystemBack, renderApp } from '@/tests/support/renderApp';
import { findButton, pressButton, pressControl, typeText } from '@/tests/support/screenControls';
import { createTestContext, importFixture, importTextPdf } from '@/tests/support/testLibrary';

const PASSWORD = 'ten letters';
/** A narrow page keeps the rasters small. */
const PAGE = { sizePt: [100, 360] };

let context;
beforeEach(async () => {
  context = await createTestContext();
});

async function openTool(toolId, pdfOptions = {}, annotations = []) {
  const document = await importTextPdf(context, { pages: [PAGE, PAGE, PAGE], ...pdfOptions });
  for (const fields of annotations) await storeAnnotation(context, document, fields);
  await renderApp(context, `/document/${document.id}/${toolId}`);
  return document;
}

const getExports = () => context.services.exportTarget.exports;

async function submitPassword() {
  await typeText('Password', PASSWORD);
  await pressButton('Open');
}

describe('Protect', () => {
  test('a refused password shows its cause and blocks the button', async () => {
    await openTool('protect');

    await typeText('Password', 'ten letters 🔑');
    await typeText('Confirm password', 'ten letters 🔑');

    expect(await screen.findByText(/Remove emoji/)).toBeOnTheScreen();
    expect(await findButton('Create protected copy')).toBeDisabled();
  });

  test('a protected document gets a new password after it is unlocked', async () => {
    await openTool('protect', { password: PASSWORD });
    await submitPassword();

    await typeText('New password', 'another password');
    await typeText('Confirm password', 'another password');
    await pressButton('Create protected copy');

    expect(await screen.findByText('Password changed')).toBeOnTheScreen();
  });
});

test('Remove password says that its copy is unprotected', async () => {
  await openTool('remove-password', { password: PASSWORD });
  await submitPassword();

  await pressButton('Create unprotected copy');

  expect(await screen.findByText(/The new copy is unprotected/)).toBeOnTheScreen();
});

describe('Export', () => {
  test('a locked document is saved as it is, without a password', async () => {
    const document = await openTool('export', { password: PASSWORD });

    await pressButton('Save to device');

    await screen.findByText('1 PDF saved');
    expect(readFileSync(getExports()[0].paths[0])).toEqual(readFileSync(document.filePath));
  });

  test('images of a locked document are exported once the password is given', async () => {
    await openTool('export', { password: PASSWORD });
    await pressControl('radio', 'PNG');

    await pressButton('Save to device');
    await submitPassword();

    expect(await screen.findByText('3 images saved')).toBeOnTheScreen();
  });

  test('a damaged page is named, and the other pages are exported', async () => {
    const { id } = await importFixture(context, await createDamagedPagePdf());
    await renderApp(context, `/document/${id}/export`);
    await pressControl('radio', 'PNG');
    await pressButton('Save to device');
    await screen.findByText(/can't read page 2/);

    await pressButton('Export the rest');

    await screen.findByText('2 images saved');
    expect(screen.getByText(/Left out page 2/)).toBeOnTheScreen();
  });

  test('JPG quality starts from the setting', async () => {
    await saveSettings(context.services.settingsStore, {
      ...DEFAULT_SETTINGS,
      defaultJpgQuality: 70,
    });
    await openTool('export');

    await pressControl('radio', 'JPG');

    expect(await screen.findByText('70')).toBeOnTheScreen();
  });

  test('a page outside the document shows an error and blocks the export', async () => {
    await openTool('export');
    await pressControl('radio', 'Range');

    await typeText('To page', '4');

    expect(await screen.findByText('Enter 1 to 3')).toBeOnTheScreen();
    expect(await findButton('Share')).toBeDisabled();
  });

  test('system back frees the screen from a save dialog that never answers', async () => {
    const saveFile = jest.spyOn(context.services.exportTarget, 'saveFile');
    saveFile.mockReturnValueOnce(new Promise(() => {}));
    await openTool('export');
    await pressButton('Save to device');
    await waitFor(() => expect(saveFile).toHaveBeenCalled());

    await pressSystemBack();
    await pressButton('Save to device');

    expect(await screen.findByText('1 PDF saved')).toBeOnTheScreen();
  });

  test('a failed save can be retried', async () => {
    context.services.exportTarget.setScript('failed');
    await openTool('export');
    await pressButton('Save to device');
    await screen.findByText("The file couldn't be saved or shared");

    context.services.exportTarget.setScript('saved');
    await pressButton('Try again');

    expect(await screen.findByText('1 PDF saved')).toBeOnTheScreen();
  });

  test('a certificate signature is invalidated only after a confirmation', async () => {
    await openTool('export', { customize: addCertificateSignature }, [{ type: 'highlight' }]);
    await pressButton('Save to device');
    await screen.findByText('This PDF has a certificate signature');
    expect(getExports()).toEqual([]);

    await pressButton('Export anyway');

    expect(await screen.findByText('1 PDF saved')).toBeOnTheScreen();
  });
});
