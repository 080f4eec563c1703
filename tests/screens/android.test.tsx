import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { TextInput } from 'react-native';

import { SliderRow } from '@/components/ui/SliderRow';
import { TextField } from '@/components/ui/TextField';
import { createDocumentCacheDirectory } from '@/lib/documents/temporaryFiles';
import { renderApp } from '@/tests/support/renderApp';
import { createTestContext, importTextPdf } from '@/tests/support/testLibrary';

describe('a recreated activity', () => {
  test('keeps a shared copy that its recipient may still read', async () => {
    const context = await createTestContext();
    const { fileStore } = context.services;
    const { recreateActivity } = await renderApp(context);
    const sharedPath = `${createDocumentCacheDirectory(context.services, 'lease')}/Lease.pdf`;
    fileStore.writeFile(sharedPath, Uint8Array.of(1));

    await recreateActivity();

    expect(fileStore.hasFile(sharedPath)).toBe(true);
  });

  test('lists the library through the connection that is already open', async () => {
    const context = await createTestContext();
    await importTextPdf(context, { title: 'Lease' });
    const { recreateActivity } = await renderApp(context);
    const openDatabase = jest.spyOn(context.services, 'openDatabase');

    await recreateActivity();

    await screen.findByRole('button', { name: 'Lease' });
    expect(openDatabase).not.toHaveBeenCalled();
  });
});

test("a sheet's field takes the focus only after the sheet has opened", async () => {
  const context = await createTestContext();
  await importTextPdf(context, { title: 'Lease' });
  await renderApp(context);
  fireEvent.press(await screen.findByRole('button', { name: 'More options for Lease' }));

  fireEvent.press(await screen.findByRole('button', { name: 'Rename' }));

  expect((await screen.findByLabelText('Title')).props.autoFocus).toBeUndefined();
  await waitFor(() => expect(TextInput.prototype.focus).toHaveBeenCalled());
});

describe('the properties that reach TalkBack', () => {
  test("a field's error is a live region", () => {
    render(<TextField label="Title" error="Enter a title" />);

    expect(screen.getByText('Enter a title').props.accessibilityLiveRegion).toBe('polite');
  });

  test('a slider has its label and its value', () => {
    const range = { minimum: 0, maximum: 100, onChange: jest.fn() };
    render(<SliderRow label="Opacity" value={30} valueText="30%" {...range} />);

    expect(screen.getByLabelText('Opacity').props).toMatchObject({
      accessibilityLabel: 'Opacity',
      accessibilityValue: { text: '30%' },
    });
  });
});
