import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { createSolidImage } from '@/tests/support/imageFixtures';
import { createTextPdf } from '@/tests/support/pdfFixtures';
import { renderApp } from '@/tests/support/renderApp';
import { pressButton } from '@/tests/support/screenControls';
import { createTestContext, importTextPdf, listTitles } from '@/tests/support/testLibrary';
import { createExternalFile } from '@/tests/support/testServices';

let context;

beforeEach(async () => {
  context = await createTestContext();
});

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
  expect(await listTitles(context)).toEqual([]);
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
  expect(await listTitles(context)).toEqual([]);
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
  expect(await listTitles(context)).toEqual(['Lease']);
});

test('one damaged incoming file does not stop the others', async () => {
  await renderApp(context);

  context.services.incomingFiles.sendFiles([
    await createPdfFile('First.pdf'),
    createCorruptFile('Damaged.pdf'),
    await createPdfFile('Last.pdf'),
  ]);

  expect(await screen.findByText('Damaged.pdf')).toBeOnTheScreen();
  expect(await listTitles(context)).toEqual(['Last', 'First']);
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
  expect(await listTitles(context)).toEqual(['Second', 'First']);
});

test('a picker that never answers leaves the library usable', async () => {
  await importTextPdf(context, { title: 'Lease' });
  jest.spyOn(context.services.filePicker, 'pickPdf').mockReturnValue(new Promise(() => {}));
  await renderApp(context);

  await pressButton('Import PDF');
  await pressButton('Lease');

  expect(await screen.findByTestId('page-1')).toBeOnTheScreen();
});
