import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { createScannedPdf } from '@/dev/samples/samplePdf';
import { createPageImage } from '@/tests/support/imageFixtures';
import { pressSystemBack, renderApp } from '@/tests/support/renderApp';
import { pressButton } from '@/tests/support/screenControls';
import { createTestContext, importFixture, importTextPdf } from '@/tests/support/testLibrary';

async function renderRedactScreen(importDocument = importStatement) {
  const context = await createTestContext();
  const document = await importDocument(context);
  await renderApp(context, `/document/${document.id}`);
  await pressButton('Tools');
  await pressButton(/^Redact/);
  await screen.findByLabelText('Find and mark');
}

function importStatement(context) {
  const page = { text: 'Account 4410 2287', sizePt: [360, 100] };
  return importTextPdf(context, { pages: [page, page] });
}

async function markTerm(term) {
  await userEvent.paste(screen.getByLabelText('Find and mark'), term);
  await pressButton('Mark every match');
}

test('export is disabled until something is marked', async () => {
  await renderRedactScreen();

  expect(screen.getByRole('button', { name: 'Export redacted copy' })).toBeDisabled();
});

test('export is not offered while a typed term has not been searched', async () => {
  await renderRedactScreen();
  await pressButton('Add an area');

  await userEvent.paste(screen.getByLabelText('Find and mark'), '4410');

  expect(screen.queryByRole('button', { name: 'Export redacted copy' })).toBeNull();
});

test('TalkBack can add and delete a mark without dragging', async () => {
  await renderRedactScreen();
  await pressButton('Add an area');

  fireEvent(await screen.findByRole('button', { name: 'Marked area' }), 'accessibilityAction', {
    nativeEvent: { actionName: 'delete' },
  });

  expect(screen.getByText('Drag on the page to mark an area')).toBeOnTheScreen();
});

test('system back asks before it discards marks', async () => {
  await renderRedactScreen();
  await pressButton('Add an area');

  await pressSystemBack();

  expect(await screen.findByText('Discard your marks?')).toBeOnTheScreen();
});

test('system back closes the list before it asks', async () => {
  await renderRedactScreen();
  await pressButton('Add an area');
  await pressButton('Review list');

  await pressSystemBack();

  expect(screen.queryByText('Marked areas')).toBeNull();
  expect(screen.queryByText('Discard your marks?')).toBeNull();
});

test('the result names the page whose match the user unmarked', async () => {
  await renderRedactScreen();
  await markTerm('44102287');
  await pressButton('Review list');
  await pressButton('Delete 44102287 on page 2');
  await pressButton('Done');

  await pressButton('Export redacted copy');

  expect(await screen.findByText(/You unmarked a match on page 2/)).toBeOnTheScreen();
});

test('a page that could not be searched is named before export', async () => {
  const scan = await createScannedPdf([await createPageImage({ widthPx: 400 })]);
  await renderRedactScreen((context) => importFixture(context, scan));
  await pressButton('Add an area');
  await markTerm('4410');

  await pressButton('Export redacted copy');

  expect(await screen.findByText(/couldn't read the text on page 1/)).toBeOnTheScreen();
});
