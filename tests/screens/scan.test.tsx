import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { getScanDirectory } from '@/lib/features/scan/scanPage';
import { useCreatedScanStore } from '@/stores/createdScan';
import { getScanStore } from '@/stores/scanSession';
import { readPageTexts } from '@/tests/support/inspectPdf';
import { listFiles } from '@/tests/support/listFiles';
import { pressSystemBack, renderApp } from '@/tests/support/renderApp';
import { addTestImages, createNumberedImages } from '@/tests/support/scanPages';
import { pressButton, pressControl, typeText } from '@/tests/support/screenControls';
import { createTestContext, importTextPdf } from '@/tests/support/testLibrary';

let context;
beforeEach(async () => {
  context = await createTestContext();
});

function getPageWidths() {
  return getScanStore(context.services)
    .getState()
    .session?.pages.map(({ width }) => width);
}

describe('Scan Review', () => {
  async function resumeScan() {
    await addTestImages(context, await createNumberedImages(3));
    await renderApp(context);
    await pressButton('Resume');
    await screen.findByText('Review scan');
  }

  test('system back asks before it discards the pages', async () => {
    await resumeScan();

    await pressSystemBack();
    await pressButton('Keep editing');

    expect(screen).toHavePathname('/scan-review');
    expect(getPageWidths()).toEqual([10, 20, 30]);
  });

  test('a confirmed discard deletes the page files', async () => {
    await resumeScan();

    await pressSystemBack();
    await pressButton('Discard');

    await waitFor(() => expect(screen).toHavePathname('/'));
    expect(listFiles(getScanDirectory(context.services))).toEqual([]);
  });

  test('a TalkBack action moves a page', async () => {
    await resumeScan();

    fireEvent(await screen.findByRole('button', { name: /^Page 3 of 3/ }), 'accessibilityAction', {
      nativeEvent: { actionName: 'moveFirst' },
    });

    expect(getPageWidths()).toEqual([30, 10, 20]);
  });

  test('Undo returns a deleted page to its position', async () => {
    await resumeScan();
    await pressButton('Delete page 2');
    expect(getPageWidths()).toEqual([10, 30]);

    await pressButton('Undo');

    expect(getPageWidths()).toEqual([10, 20, 30]);
  });

  test('scanning a page again replaces it', async () => {
    await resumeScan();
    context.services.scanner.setScript(await createNumberedImages(1));
    await pressButton(/^Page 2 of 3/);

    await pressButton('Scan this page again');

    await waitFor(() => expect(getPageWidths()).toEqual([10, 10, 30]));
  });

  test('a failed Create keeps every page', async () => {
    await resumeScan();
    context.services.fileStore.setFreeBytes(10);

    await pressButton('Create PDF');

    await screen.findByText('Not enough storage');
    expect(getPageWidths()).toEqual([10, 20, 30]);
  });

  test('a large scan whose pages OCR skipped can be made smaller', async () => {
    await resumeScan();
    await pressButton('Create PDF');
    await screen.findByText('Skipped pages');
    const { createdScan } = useCreatedScanStore.getState();
    const document = { ...createdScan.document, sizeBytes: 5_000_000 };
    act(() => useCreatedScanStore.setState({ createdScan: { ...createdScan, document } }));

    await pressButton('Make smaller');

    expect(screen).toHavePathname(`/document/${document.id}/compress`);
  });

  test('the route returns to the Library when there is no scan', async () => {
    await renderApp(context, '/scan-review');

    await waitFor(() => expect(screen).toHavePathname('/'));
  });
});

describe('Pages', () => {
  async function openPages(pageCount: number) {
    const { id } = await importTextPdf(context, { pageCount });
    await renderApp(context, `/document/${id}/pages`);
    await screen.findByText('Save copy');
  }

  test('a long document mounts one section of pages', async () => {
    await openPages(200);

    expect(screen.getAllByTestId(/^page-card-/)).toHaveLength(24);
  });

  test('Extract makes a copy of the selected pages, in document order', async () => {
    await openPages(3);
    await pressControl('checkbox', 'Page 3 of 3');
    await pressControl('checkbox', 'Page 1 of 3');

    await pressButton('Extract');

    await screen.findByText('Pages extracted');
    const [copy] = await context.repo.documents.listDocuments();
    expect(await readPageTexts(copy.filePath)).toEqual(['Page 1', 'Page 3']);
  });

  describe('with a protected document to merge', () => {
    async function appendProtectedDocument() {
      const { id } = await importTextPdf(context);
      const payslip = await importTextPdf(context, { title: 'Payslip', password: 'ten letters' });
      await renderApp(context, `/document/${id}/pages?append=${payslip.id}`);
    }

    test('a wrong password can be retried', async () => {
      await appendProtectedDocument();
      await typeText('Password', 'not correct');
      await pressButton('Open');
      await screen.findByText('Incorrect password');

      await typeText('Password', 'ten letters');
      await pressButton('Open');

      expect(await screen.findByLabelText('Page 2 of 2. From Payslip')).toBeOnTheScreen();
    });

    test('Cancel says that the document was not added', async () => {
      await appendProtectedDocument();

      await pressButton('Cancel');

      expect(await screen.findByText("Payslip wasn't added")).toBeOnTheScreen();
    });
  });

  test('system back asks before it discards an edit', async () => {
    await openPages(2);
    await pressButton('Rotate page 1');

    await pressSystemBack();

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});
