import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { basename } from 'node:path';
import { FlatList } from 'react-native';

import { storeAnnotation } from '@/tests/support/annotationFixtures';
import { pressSystemBack, renderApp } from '@/tests/support/renderApp';
import { chooseMenuItem, pressButton, pressControl } from '@/tests/support/screenControls';
import { createTestContext, importTextPdf, listTitles } from '@/tests/support/testLibrary';

let context;

beforeEach(async () => {
  context = await createTestContext();
});

function listRowTitles() {
  return screen
    .queryAllByLabelText(/^More options for /)
    .map(({ props }) => props.accessibilityLabel.replace('More options for ', ''));
}

describe('a library with documents', () => {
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
    expect(await listTitles(context)).toEqual(['Receipt', 'Lease']);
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

test('sharing a selection with annotations waits for a confirmation', async () => {
  const { exports } = context.services.exportTarget;
  await storeAnnotation(context, await importTextPdf(context, { title: 'Lease' }));
  await importTextPdf(context, { title: 'Receipt' });
  await renderApp(context);
  await chooseMenuItem('Lease', 'Select');
  await pressControl('checkbox', 'Receipt');

  await pressButton('Share');
  await pressButton('Share anyway');

  await waitFor(() => expect(exports.map(({ paths }) => paths.length)).toEqual([2]));
});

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
