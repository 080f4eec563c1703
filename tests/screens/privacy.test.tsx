import { readFileSync } from 'node:fs';
import { inspect } from 'node:util';

import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { storeAnnotation } from '@/tests/support/annotationFixtures';
import { registerCleanup } from '@/tests/support/cleanup';
import { listFiles } from '@/tests/support/listFiles';
import { renderApp } from '@/tests/support/renderApp';
import { pressButton, pressControl, typeText } from '@/tests/support/screenControls';
import { createTestContext, importTextPdf } from '@/tests/support/testLibrary';

const PASSWORD = 'Quartz-heron-58';
const SIGNATURE = 'Zephyrine Okonkwo';
const CONSOLE_METHODS = ['debug', 'log', 'info', 'warn', 'error'];

let context;
beforeEach(async () => {
  context = await createTestContext();
});

/** Returns a function that gives everything written to the console and the settings since. */
function recordOutput() {
  const spies = [
    ...CONSOLE_METHODS.map((method) => jest.spyOn(console, method)),
    jest.spyOn(context.services.settingsStore, 'setItem'),
  ];
  registerCleanup(() => spies.forEach((spy) => spy.mockRestore()));
  const getCalls = () => spies.map((spy) => spy.mock.calls);
  return () =>
    Buffer.from(inspect(getCalls(), { depth: 10, maxStringLength: null, maxArrayLength: null }));
}

function containsText(bytes, text) {
  const utf16Bytes = Buffer.from(text, 'utf16le');
  const encodings = [Buffer.from(text), utf16Bytes, Buffer.from(utf16Bytes).swap16()];
  return encodings.some(
    (encoded) =>
      bytes.includes(encoded) ||
      new RegExp(encoded.toString('hex'), 'i').test(bytes.toString('latin1')),
  );
}

/** Searches the library, the cache, and the database with its journal. */
function findFilesWithText(text) {
  return listFiles(context.services.rootDirectory).filter((path) =>
    containsText(readFileSync(path), text),
  );
}

test('a password and a signature reach no file, database row, setting or log', async () => {
  const { id } = await importTextPdf(context, { title: 'Tenancy' });
  const readOutput = recordOutput();
  await renderApp(context, `/document/${id}/sign`);

  await pressControl('radio', 'Type');
  await typeText('Your name', SIGNATURE);
  await pressButton('Place on page');
  await pressButton('Export signed copy');
  await pressButton('Open copy');
  await pressButton('Tools');
  await pressButton(/^Protect/);
  await typeText('Password', PASSWORD);
  await typeText('Confirm password', PASSWORD);
  await pressButton('Create protected copy');
  await pressButton('Open copy');
  await typeText('Password', `${PASSWORD} mistyped`);
  await pressButton('Open');
  await screen.findByText('Incorrect password');
  await typeText('Password', PASSWORD);
  await pressButton('Open');
  await screen.findByTestId('page-image-1');

  expect(findFilesWithText('Tenancy (protected)')).not.toEqual([]);
  expect([PASSWORD, SIGNATURE].flatMap(findFilesWithText)).toEqual([]);
  expect([PASSWORD, SIGNATURE].filter((text) => containsText(readOutput(), text))).toEqual([]);
});

test('a closed protected document leaves no plaintext page, thumbnail or copy', async () => {
  const { exportTarget, fileStore } = context.services;
  const pages = [{ text: 'Salary 3120', sizePt: [200, 360] }];
  const document = await importTextPdf(context, { title: 'Payslip', pages, password: PASSWORD });
  await storeAnnotation(context, document);
  await renderApp(context);
  await pressButton('Payslip');
  await typeText('Password', PASSWORD);
  await pressButton('Open');
  await screen.findByTestId('page-image-1');
  await pressButton('Tools');
  await pressButton(/^Export/);
  for (const [index, format] of ['PDF', 'PNG'].entries()) {
    await pressControl('radio', format);
    await pressButton('Share');
    await waitFor(() => expect(exportTarget.exports).toHaveLength(index + 1));
    await waitFor(() => expect(screen.queryByText('Exporting')).toBeNull());
  }
  const listPlaintextFiles = () =>
    [fileStore.libraryDirectory, fileStore.cacheDirectory]
      .flatMap(listFiles)
      .filter((path) => !readFileSync(path).includes('/Encrypt'));
  expect(listPlaintextFiles()).not.toEqual([]);

  await act(async () => router.dismissTo('/'));

  await waitFor(() => expect(listPlaintextFiles()).toEqual([]));
  expect(findFilesWithText('Salary')).toEqual([]);
});
