import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { AccessibilityInfo, Dimensions } from 'react-native';

import { AppError } from '@/lib/model/errors';
import { registerCleanup } from '@/tests/support/cleanup';
import { addCertificateSignature } from '@/tests/support/exportFixtures';
import { pressSystemBack, renderApp } from '@/tests/support/renderApp';
import { findButton, pressButton, typeText } from '@/tests/support/screenControls';
import { createTestContext, importTextPdf } from '@/tests/support/testLibrary';

const PASSWORD = 'ten letters';
const PAGES = ['The rent is due\non the first day', 'The deposit is returned', 'Signatures'];

let context;
beforeEach(async () => {
  context = await createTestContext();
});

async function openViewer(pdfOptions = {}, routeSuffix = '') {
  const document = await importTextPdf(context, { pages: PAGES, ...pdfOptions });
  await renderApp(context, `/document/${document.id}${routeSuffix}`);
  return document;
}

const listAnnotations = (document) => context.repo.annotations.listAnnotations(document.id);

async function runPageAction(pageLabel, actionName) {
  const page = await screen.findByLabelText(pageLabel);
  fireEvent(page, 'accessibilityAction', { nativeEvent: { actionName } });
}

async function highlightFirstLine() {
  await pressButton('Highlight');
  await pressButton('Choose a line');
  await pressButton('The rent is due');
  await screen.findByTestId('highlight-line');
}

async function typeNewNote(text) {
  await pressButton('Note');
  await pressButton('Add a note to this page');
  await typeText('Note text', text);
}

describe('the document session', () => {
  test('leaving a protected document closes it and deletes its rendered pages', async () => {
    const { fileStore, pdfEngine } = context.services;
    const renderPage = jest.spyOn(pdfEngine, 'renderPage');
    await openViewer({ password: PASSWORD });
    await typeText('Password', PASSWORD);
    await pressButton('Open');
    await screen.findByTestId('page-image-1');
    const { outputPath } = renderPage.mock.lastCall[2];

    await pressSystemBack();

    await waitFor(() => expect(fileStore.hasFile(outputPath)).toBe(false));
    expect(pdfEngine.getOpenHandles()).toEqual([]);
  });

  test('a tool that is entered directly asks for the password', async () => {
    await openViewer({ password: PASSWORD }, '/watermark');

    expect(await screen.findByText('Enter the password')).toBeOnTheScreen();
  });

  test('a missing file is named as the cause', async () => {
    const document = await importTextPdf(context, { pages: PAGES });
    context.services.fileStore.deletePath(document.filePath);

    await renderApp(context, `/document/${document.id}`);

    expect(await screen.findByText("This document's file is missing")).toBeOnTheScreen();
  });

  test('a document whose file is missing can be deleted from its error', async () => {
    const document = await importTextPdf(context);
    context.services.fileStore.deletePath(document.filePath);
    await renderApp(context, `/document/${document.id}`);

    await pressButton('Delete from library');
    await pressButton('Delete');

    expect(await screen.findByText('No documents yet')).toBeOnTheScreen();
  });

  test('a document that failed to open for lack of memory opens on Try again', async () => {
    const document = await importTextPdf(context);
    const open = jest.spyOn(context.services.pdfEngine, 'open');
    open.mockRejectedValue(new AppError('OutOfMemory', 'The allocation failed'));
    await renderApp(context, `/document/${document.id}`);
    await screen.findByText('Not enough memory');
    open.mockRestore();

    await pressButton('Try again');

    expect(await screen.findByTestId('page-image-1')).toBeOnTheScreen();
  });

  test('the route of a deleted document leads back to the library', async () => {
    await renderApp(context, '/document/deleted');

    await pressButton('Back to library');

    expect(screen).toHavePathname('/');
  });

  test('a tool warns before it rewrites a certificate-signed PDF', async () => {
    await openViewer({ customize: addCertificateSignature }, '/watermark');

    expect(await screen.findByText('This PDF has a certificate signature')).toBeOnTheScreen();
  });

  test('a tool cannot start while the check for a certificate signature runs', async () => {
    const document = await importTextPdf(context, { password: '' });
    const decryptFile = jest
      .spyOn(context.services.pdfEngine, 'decryptFile')
      .mockReturnValue(new Promise(() => undefined));

    await renderApp(context, `/document/${document.id}/watermark`);
    await waitFor(() => expect(decryptFile).toHaveBeenCalled());

    expect(screen.queryByRole('button', { name: 'Create copy' })).toBeNull();
  });
});

describe('the Viewer', () => {
  test('it reopens at the last page', async () => {
    const document = await openViewer();
    await runPageAction('Page 1 of 3', 'nextPage');
    await findButton('Page 2 of 3. Go to page');
    await pressSystemBack();

    act(() => router.push(`/document/${document.id}`));

    expect(await findButton('Page 2 of 3. Go to page')).toBeOnTheScreen();
  });

  test('the page and query parameters select the first hit on that page', async () => {
    await openViewer({}, '?page=1&query=the');

    expect(await screen.findByText('3 of 3')).toBeOnTheScreen();
  });

  test('system back closes the search before it leaves', async () => {
    await openViewer({}, '?query=rent');
    await screen.findByText('1 of 1');

    await pressSystemBack();

    expect(await findButton('Search')).toBeOnTheScreen();
  });

  test('a hit that is located after the search has closed is not jumped to', async () => {
    const document = await importTextPdf(context, { pages: [...'abcde', 'zebra', 'g'] });
    let resolveCharacters;
    jest
      .spyOn(context.services.pdfEngine, 'extractPageCharacters')
      .mockReturnValue(new Promise((resolve) => (resolveCharacters = resolve)));
    await renderApp(context, `/document/${document.id}?query=zebra`);
    await screen.findByText('1 of 1');
    await pressSystemBack();

    await act(async () => {
      resolveCharacters({ text: 'zebra', boxes: [] });
      await new Promise((resolve) => setTimeout(resolve, 300));
    });

    expect(await findButton('Page 1 of 7. Go to page')).toBeOnTheScreen();
  });

  test('a page that fails to render says so', async () => {
    const document = await importTextPdf(context, { pages: PAGES });
    jest
      .spyOn(context.services.pdfEngine, 'renderPage')
      .mockRejectedValue(new AppError('Corrupt', 'Cannot load the page'));

    await renderApp(context, `/document/${document.id}`);

    expect(await screen.findByText("Page 1 can't be shown")).toBeOnTheScreen();
  });

  test('Copy page text copies the current page', async () => {
    await openViewer({}, '?page=1');
    await pressButton('Tools');

    await pressButton('Copy page text');

    await waitFor(() => expect(context.services.getClipboardText()).toBe(PAGES[1]));
  });

  test('TalkBack can read the text of a page', async () => {
    jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockResolvedValue(true);
    registerCleanup(() => AccessibilityInfo.isScreenReaderEnabled.mockResolvedValue(false));

    await openViewer({}, '?page=1');

    const page = await screen.findByLabelText('Page 2 of 3');
    await waitFor(() => expect(page).toHaveAccessibilityValue({ text: PAGES[1] }));
  });

  test('the toolbar moves beside the pages in landscape', async () => {
    const portrait = Dimensions.get('window');
    registerCleanup(() => Dimensions.set({ window: portrait }));
    await openViewer();
    await findButton('Tools');

    act(() => Dimensions.set({ window: { ...portrait, width: 915, height: 412 } }));

    expect(screen.getByTestId('toolbar-rail')).toContainElement(await findButton('Tools'));
  });

  test('each tool takes a whole row at a large font scale on a small phone', async () => {
    const initialWindow = Dimensions.get('window');
    registerCleanup(() => Dimensions.set({ window: initialWindow }));
    Dimensions.set({ window: { ...initialWindow, width: 360, height: 640, fontScale: 1.3 } });
    await openViewer();

    await pressButton('Tools');

    expect(await findButton('Watermark')).toHaveStyle({ width: '100%' });
  });
});

describe('annotations', () => {
  test('Undo removes a highlight from storage', async () => {
    const document = await openViewer();
    await highlightFirstLine();

    await pressButton('Undo');

    await waitFor(async () => expect(await listAnnotations(document)).toEqual([]));
  });

  test('a deletion from the list can be undone', async () => {
    await openViewer();
    await highlightFirstLine();
    await pressButton('List');
    await pressButton('Delete highlight on page 1');
    await screen.findByText('No annotations yet');

    await pressButton('Undo last change');

    expect(await screen.findByText('“The rent is due”')).toBeOnTheScreen();
  });

  test('a note takes at most 500 characters', async () => {
    await openViewer();
    await typeNewNote('a'.repeat(499));

    await userEvent.type(screen.getByLabelText('Note text'), 'bc');

    expect(screen.getByText('500 / 500')).toBeOnTheScreen();
  });

  test('system back asks before it discards a typed note', async () => {
    await openViewer();
    await typeNewNote('Call the agent');

    await pressSystemBack();

    expect(await screen.findByText('Discard this note?')).toBeOnTheScreen();
  });

  test('a note whose save fails is stored by Try again', async () => {
    const document = await openViewer();
    await typeNewNote('Call the agent');
    jest
      .spyOn(Object.getPrototypeOf(context.repo.annotations), 'saveAnnotation')
      .mockRejectedValueOnce(new AppError('LowStorage', 'The disk is full'));
    await pressButton('Save');
    await screen.findByText('Not enough storage');

    await pressButton('Try again');

    await findButton('Note: Call the agent');
    expect(await listAnnotations(document)).toMatchObject([{ text: 'Call the agent' }]);
  });
});
