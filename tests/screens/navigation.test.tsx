import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { pressSystemBack, renderApp, renderTool } from '@/tests/support/renderApp';
import { chooseMenuItem, pressButton } from '@/tests/support/screenControls';
import { createTestContext, importTextPdf } from '@/tests/support/testLibrary';

let context;
let lease;

beforeEach(async () => {
  context = await createTestContext();
  lease = await importTextPdf(context, { title: 'Lease', pageCount: 2 });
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

describe('unsaved work', () => {
  test("the header's back button asks, and Keep editing keeps the text", async () => {
    await renderTool(context, lease, 'watermark');
    await userEvent.paste(await screen.findByLabelText('Watermark text'), 'For the bank');

    await pressButton('Back');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Watermark text')).toHaveDisplayValue('For the bank');
  });

  test('Discard completes the navigation', async () => {
    await renderTool(context, lease, 'watermark');
    await userEvent.paste(await screen.findByLabelText('Watermark text'), 'For the bank');

    await pressSystemBack();
    await pressButton('Discard');

    await waitFor(() => expect(screen).toHavePathname('/'));
  });

  test('system back asks before it drops an edited title', async () => {
    await renderApp(context);
    await chooseMenuItem('Lease', 'Rename');
    await userEvent.paste(screen.getByLabelText('Title'), 'Lease 2027');

    await pressSystemBack();
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Lease 2027');
  });
});

describe('a route restored without its in-memory state', () => {
  test('leads back to the library', async () => {
    await renderTool(context, lease, 'redact');
    await screen.findByText('Export redacted copy');

    await pressSystemBack();

    expect(await screen.findByText('Documents')).toBeOnTheScreen();
  });

  test('opens a page index outside the document at its last page', async () => {
    await renderApp(context, `/document/${lease.id}?page=99`);

    expect(await screen.findByLabelText('Page 2 of 2. Go to page')).toBeOnTheScreen();
  });
});
