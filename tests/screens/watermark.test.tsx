import { screen, userEvent } from '@testing-library/react-native';

import { DEFAULT_WATERMARK_SPEC } from '@/lib/features/watermark/watermarkSpec';
import { lastWatermarkStore } from '@/stores/lastWatermark';
import { pressSystemBack, renderApp } from '@/tests/support/renderApp';
import { pressButton } from '@/tests/support/screenControls';
import { createTestContext, importTextPdf } from '@/tests/support/testLibrary';

beforeEach(() => lastWatermarkStore.setState(DEFAULT_WATERMARK_SPEC));

async function renderWatermarkScreen(text?: string) {
  const context = await createTestContext();
  const document = await importTextPdf(context);
  await renderApp(context, `/document/${document.id}/watermark`);
  const field = await screen.findByLabelText('Watermark text');
  if (text !== undefined) await userEvent.paste(field, text);
}

test.each([
  ['  ', 'Enter the text to stamp'],
  ['\u200B', 'Enter at least one visible character'],
])('the text %j blocks Create copy with "%s"', async (text, expectedMessage) => {
  await renderWatermarkScreen(text);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Create copy' })).toBeDisabled();
});

test('TalkBack reads the default size and direction by name', async () => {
  await renderWatermarkScreen();

  expect(screen.getByRole('radio', { name: 'Medium' })).toBeChecked();
  expect(screen.getByRole('radio', { name: 'Diagonal' })).toBeChecked();
});

test('system back asks before it discards typed text', async () => {
  await renderWatermarkScreen('For the bank only');

  await pressSystemBack();

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('the next watermark starts as the last one that was added', async () => {
  await renderWatermarkScreen('For the bank only');

  await pressButton('Create copy');

  await screen.findByText('Watermark added');
  expect(lastWatermarkStore.getState().text).toBe('For the bank only');
});
