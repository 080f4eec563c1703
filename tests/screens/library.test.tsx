import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { basename } from 'node:path';
import { FlatList } from 'react-native';

import { createSolidImage } from '@/tests/support/imageFixtures';
import { createTextPdf } from '@/tests/support/pdfFixtures';
import { pressSystemBack, renderApp } from '@/tests/support/renderApp';
import { pressButton, pressControl } from '@/tests/support/screenControls';
import { createTestContext, importTextPdf } from '@/tests/support/testLibrary';
import { createExternalFile } from '@/tests/support/testServices';
import { loadSettings } from '@/lib/storage/settings';
import { AppError } from '@/lib/model/errors';

let context;

beforeEach(async () => {
  context = await createTestContext();
});

async function chooseMenuItem(title, label) {
  await pressButton(`More options for ${title}`);
  await pressButton(label);
}

async function listTitles() {
  return (await context.repo.documents.listDocuments()).map(({ title }) => title);
}

function listRowTitles() {
  return screen
    .queryAllByLabelText(/^More options for /)
    .map(({ props }) => props.accessibilityLabel.replace('More options for ', ''));
}

async function createPdfFile(name, options) {
  return {
    ...createExternalFile(context.services, await createTextPdf(options), name),
    mimeType: 'application/pdf',
  };
}

function createCorruptFile(name) {
  return {
    ...createExternalFile(context.services, new Uint8Array(64), name),
    mimeType: 'application/pdf',
  };
}

describe('start-up', () => {
  test('a failed migration can be retried', async () => {
    jest
      .spyOn(context.services, 'openDatabase')
      .mockRejectedValueOnce(new AppError('MigrationFailed', 'injected failure'));
    await renderApp(context);
    await screen.findByText("Your library couldn't be opened");

    await pressButton('Try again');

    expect(await screen.findByText('No documents yet')).toBeOnTheScreen();
  });

  test('a library from a newer version asks for an update', async () => {
    const database = await context.services.openDatabase();
    await database.execute('PRAGMA user_version = 999');
    await database.close();

    await renderApp(context);

    expect(screen.getByText('Your library needs a newer Sheaf')).toBeOnTheScreen();
  });

  test('the recovery screen returns to the library after an exception', async () => {
    const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
    jest.spyOn(context.services.adSlot, 'show').mockImplementationOnce(() => {
      throw new Error('injected failure');
    });
    await renderApp(context);
    await screen.findByText('Something went wrong');
    consoleError.mockRestore();

    await pressButton('Try again');

    expect(await screen.findByText('No documents yet')).toBeOnTheScreen();
  });

  test('an unknown address opens the library', async () => {
    await renderApp(context, '/unknown');

    expect(await screen.findByText('No documents yet')).toBeOnTheScreen();
  });
});

describe('library', () => {
  beforeEach(async () => {
    await importTextPdf(context, { title: 'Lease', pageCount: 2 });
    await importTextPdf(context, { title: 'Receipt' });
  });

  test('TalkBack reads the size, date and badges after the title', async () => {
    await renderApp(context);

    const row = await screen.findByRole('button', { name: 'Lease' });

    expect(row.props.accessibilityHint).toMatch(/^2 pages · \d+ KB · Today, Searchable$/);
  });

  test('system back closes the delete confirmation and keeps the document', async () => {
    await renderApp(context);
    await chooseMenuItem('Lease', 'Delete');
    await screen.findByText('Delete this document?');

    await pressSystemBack();

    expect(screen.queryByText('Delete this document?')).toBeNull();
    expect(await listTitles()).toEqual(['Receipt', 'Lease']);
  });

  test('system back ends the selection', async () => {
    await renderApp(context);
    await chooseMenuItem('Lease', 'Select');
    await screen.findByText('1 selected');

    await pressSystemBack();

    expect(screen.queryByText('1 selected')).toBeNull();
  });

  test('the selected documents are shared together', async () => {
    await renderApp(context);
    await chooseMenuItem('Lease', 'Select');
    await pressControl('checkbox', 'Receipt');

    await pressButton('Share');

    const { exports } = context.services.exportTarget;
    await waitFor(() => expect(exports).toHaveLength(1));
    expect(exports[0].paths.map((path) => basename(path))).toEqual(['Lease.pdf', 'Receipt.pdf']);
  });

  test('sorting by name reorders the rows', async () => {
    await renderApp(context);

    await pressButton('Sort: Newest first');
    await pressControl('radio', 'Name, A to Z');

    await waitFor(() => expect(listRowTitles()).toEqual(['Lease', 'Receipt']));
  });

  test('the list loads further documents at its end', async () => {
    const [document] = await context.repo.documents.listDocuments();
    for (let index = 0; index < 60; index++) {
      const copy = { ...document, id: `copy-${index}` };
      await context.repo.documents.insertDocument({
        document: copy,
        ancestorIds: [],
        annotations: [],
        ocrResults: [],
      });
    }
    await renderApp(context);
    const list = screen.UNSAFE_getByType(FlatList);
    await waitFor(() => expect(list.props.data).toHaveLength(50));

    fireEvent(list, 'endReached');

    await waitFor(() => expect(list.props.data).toHaveLength(62));
  });
});

describe('phone behaviour', () => {
  test('the header and the ad slot clear the system bars', async () => {
    await renderApp(context);
    const insets = { top: 40, bottom: 24, left: 0, right: 0 };

    for (const provider of screen.UNSAFE_getAllByType('RNCSafeAreaProvider')) {
      fireEvent(provider, 'insetsChange', { nativeEvent: { insets } });
    }

    expect(screen.getByTestId('header')).toHaveStyle({ paddingTop: 40 });
    expect(screen.getByTestId('ad-slot')).toHaveStyle({ paddingBottom: 24 });
  });

  test('a toast stays above the footer', async () => {
    await importTextPdf(context, { title: 'Lease' });
    context.services.exportTarget.setScript('failed');
    await renderApp(context);
    await chooseMenuItem('Lease', 'Select');
    fireEvent(await screen.findByTestId('footer'), 'layout', {
      nativeEvent: { layout: { height: 200 } },
    });

    await pressButton('Share');

    expect(await screen.findByTestId('toast')).toHaveStyle({ bottom: 212 });
  });

  test('system back closes the drawer', async () => {
    await renderApp(context);
    await pressButton('Open menu');
    // The drawer library reveals its content through animated props, which Jest does not update.
    const drawer = screen.getByTestId('drawer-menu', { includeHiddenElements: true });
    await waitFor(() => expect(drawer).toHaveProp('aria-hidden', false));

    await pressSystemBack();

    expect(drawer).toHaveProp('aria-hidden', true);
  });

  test('a picker that never answers leaves the library usable', async () => {
    await importTextPdf(context, { title: 'Lease' });
    jest.spyOn(context.services.filePicker, 'pickPdf').mockReturnValue(new Promise(() => {}));
    await renderApp(context);

    await pressButton('Import PDF');
    await pressButton('Lease');

    expect(await screen.findByTestId('page-1')).toBeOnTheScreen();
  });
});

describe('tools', () => {
  test('Remove password offers only protected documents', async () => {
    await importTextPdf(context, { title: 'Lease' });
    await importTextPdf(context, { title: 'Payslip', password: 'ten letters' });
    await renderApp(context, '/tools');

    await pressButton('Remove password');

    await screen.findByRole('button', { name: 'Payslip' });
    expect(screen.queryByRole('button', { name: 'Lease' })).toBeNull();
  });

  test('back from an opened copy returns to the screen that started the tool', async () => {
    await importTextPdf(context, { title: 'Lease' });
    await renderApp(context, '/tools');
    await pressButton('Watermark');
    await pressButton('Lease');
    await pressButton('Create copy');
    await pressButton('Open copy');
    await screen.findByRole('heading', { name: 'Lease (watermarked)' });

    await pressSystemBack();

    expect(screen).toHavePathname('/tools');
  });
});

describe('import', () => {
  test('Cancel stops an import and adds nothing', async () => {
    const { fileStore, filePicker } = context.services;
    let finishCopy;
    jest.spyOn(fileStore, 'copyExternalFile').mockImplementation(async (_source, path) => {
      await new Promise((resolve) => (finishCopy = resolve));
      fileStore.writeFile(path, await createTextPdf());
    });
    filePicker.setPdf(await createPdfFile('Lease.pdf'));
    await renderApp(context);
    await pressButton('Import PDF');
    await waitFor(() => expect(finishCopy).toBeDefined());

    await pressButton('Cancel');
    finishCopy();

    expect(await screen.findByText('Cancelled. Nothing was changed.')).toBeOnTheScreen();
    expect(await listTitles()).toEqual([]);
  });

  test('an import refused for low storage can be retried', async () => {
    context.services.filePicker.setPdf(await createPdfFile('Lease.pdf'));
    context.services.fileStore.setFreeBytes(1);
    await renderApp(context);
    await pressButton('Import PDF');
    await screen.findByText('Not enough storage');
    context.services.fileStore.setFreeBytes(null);

    await pressButton('Try again');

    expect(await screen.findByRole('heading', { name: 'Lease' })).toBeOnTheScreen();
  });

  test('a damaged file is refused and adds nothing', async () => {
    context.services.filePicker.setPdf(createCorruptFile('Invoice.pdf'));
    await renderApp(context);

    await pressButton('Import PDF');

    expect(await screen.findByText("This file can't be opened")).toBeOnTheScreen();
    expect(await listTitles()).toEqual([]);
  });

  test('a protected file opens once its password is right', async () => {
    context.services.filePicker.setPdf(
      await createPdfFile('Payslip.pdf', { password: 'ten letters' }),
    );
    await renderApp(context);
    await pressButton('Import PDF');
    await userEvent.paste(await screen.findByLabelText('Password'), 'incorrect');
    await pressButton('Open');
    await screen.findByText('Incorrect password');

    await userEvent.paste(screen.getByLabelText('Password'), 'ten letters');
    await pressButton('Open');

    expect(await screen.findByTestId('page-1')).toBeOnTheScreen();
  });

  test('a double tap imports the file once', async () => {
    context.services.filePicker.setPdf(await createPdfFile('Lease.pdf'));
    await renderApp(context);
    const button = screen.getByRole('button', { name: 'Import PDF' });

    fireEvent.press(button);
    fireEvent.press(button);

    await screen.findByTestId('page-1');
    expect(await listTitles()).toEqual(['Lease']);
  });

  test('one damaged incoming file does not stop the others', async () => {
    await renderApp(context);

    context.services.incomingFiles.sendFiles([
      await createPdfFile('First.pdf'),
      createCorruptFile('Damaged.pdf'),
      await createPdfFile('Last.pdf'),
    ]);

    expect(await screen.findByText('Damaged.pdf')).toBeOnTheScreen();
    expect(await listTitles()).toEqual(['Last', 'First']);
  });

  test('an incoming image opens Scan Review', async () => {
    const bytes = await createSolidImage({ widthPx: 60, heightPx: 80 });
    const file = createExternalFile(context.services, bytes, 'Photo.jpg');
    await renderApp(context);

    context.services.incomingFiles.sendFiles([{ ...file, mimeType: 'image/jpeg' }]);

    expect(await screen.findByRole('heading', { name: 'Review scan' })).toBeOnTheScreen();
  });

  test('an intent that arrives during an import waits for its turn', async () => {
    context.services.incomingFiles.sendFiles([await createPdfFile('First.pdf')]);
    context.services.incomingFiles.sendFiles([await createPdfFile('Second.pdf')]);

    await renderApp(context);

    await screen.findByRole('heading', { name: 'Second' });
    expect(await listTitles()).toEqual(['Second', 'First']);
  });
});

describe('settings', () => {
  test('the ad consent is stored', async () => {
    await renderApp(context, '/settings');

    await pressButton(/^Ads/);
    await pressControl('radio', 'Not personalised');

    expect(await loadSettings(context.services.settingsStore)).toMatchObject({
      adConsent: 'non_personalised',
    });
  });

  test("a font's licence shows its text", async () => {
    await renderApp(context, '/licences');

    fireEvent.press(await screen.findByText('Inter'));

    expect(screen.getByText(/SIL OPEN FONT LICENSE Version 1\.1/)).toBeOnTheScreen();
  });
});
