import { screen } from '@testing-library/react-native';

import { AppError } from '@/lib/model/errors';
import { renderApp } from '@/tests/support/renderApp';
import { pressButton } from '@/tests/support/screenControls';
import { createTestContext } from '@/tests/support/testLibrary';

let context;

beforeEach(async () => {
  context = await createTestContext();
});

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
