import { readFileSync } from 'node:fs';

import { act, fireEvent, screen, userEvent, within } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { listFiles } from '@/tests/support/listFiles';
import { pressSystemBack, renderApp } from '@/tests/support/renderApp';
import { pressButton, pressControl } from '@/tests/support/screenControls';
import { createTestContext, importTextPdf } from '@/tests/support/testLibrary';

const NAME = 'Quirin Xylander';

async function renderSignScreen() {
  const context = await createTestContext();
  const document = await importTextPdf(context, { pageCount: 2 });
  await renderApp(context, `/document/${document.id}/sign`);
  await screen.findByLabelText('Signature pad, empty');
  return { ...context, document };
}

async function drawStroke() {
  await act(async () =>
    fireGestureHandler(getByGestureTestId('signature-stroke'), [
      { x: 0, y: 0 },
      { x: 1, y: 1 },
    ]),
  );
  await screen.findByLabelText('Signature pad, signed');
}

async function typeMark(fieldLabel: string, text: string) {
  await pressControl('radio', 'Type');
  await userEvent.paste(screen.getByLabelText(fieldLabel), text);
}

async function placeTypedSignature() {
  await typeMark('Your name', NAME);
  await pressButton('Place on page');
  await screen.findByText('Place signature');
}

async function findMarks(name: string) {
  return within(await screen.findByTestId('page-1')).findAllByRole('button', { name });
}

test('Undo of the only stroke empties the pad and disables Place on page', async () => {
  await renderSignScreen();
  await drawStroke();

  await pressButton('Undo');

  expect(screen.getByLabelText('Signature pad, empty')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Place on page' })).toBeDisabled();
});

test('system back asks before it discards a drawn signature', async () => {
  await renderSignScreen();
  await drawStroke();

  await pressSystemBack();

  expect(await screen.findByText('Discard your signature?')).toBeOnTheScreen();
});

test('going back to change the signature replaces the placed one', async () => {
  await renderSignScreen();
  await placeTypedSignature();

  await pressSystemBack();
  await userEvent.paste(await screen.findByDisplayValue(NAME), 'Q. Xylander');
  await pressButton('Place on page');

  expect(await findMarks('Signature')).toHaveLength(1);
});

test('discarding new initials keeps the placed signature', async () => {
  await renderSignScreen();
  await placeTypedSignature();
  await pressButton('Initials');
  await typeMark('Your initials', 'QX');

  await pressSystemBack();
  await pressButton('Discard');

  expect(await findMarks('Signature')).toHaveLength(1);
});

test('the signature starts on the page that the user was reading', async () => {
  const { repo, document } = await renderSignScreen();
  await repo.documents.setLastPageIndex(document.id, 1);

  await placeTypedSignature();

  expect(screen.getByText('On page 2')).toBeOnTheScreen();
});

test('deleting the last mark with TalkBack disables the export', async () => {
  await renderSignScreen();
  await placeTypedSignature();
  const [mark] = await findMarks('Signature');

  fireEvent(mark, 'accessibilityAction', { nativeEvent: { actionName: 'delete' } });

  expect(screen.getByRole('button', { name: 'Export signed copy' })).toBeDisabled();
});

test('after export, the result has the visual-mark note and no file holds the typed name', async () => {
  const { services } = await renderSignScreen();
  await placeTypedSignature();

  await pressButton('Export signed copy');

  await screen.findByText('Signed copy ready');
  expect(screen.getByText(/visual mark only/)).toBeOnTheScreen();
  const paths = listFiles(services.rootDirectory);
  expect(paths).toContain(services.databasePath);
  expect(paths.filter((path) => readFileSync(path).includes(NAME))).toEqual([]);
});
