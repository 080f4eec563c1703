import { screen } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';

import { renderTool } from '@/tests/support/renderApp';
import { pressButton, pressControl } from '@/tests/support/screenControls';
import { createTestContext, importTextPdf } from '@/tests/support/testLibrary';

jest.mock('expo-haptics');

let context;
let lease;

beforeEach(async () => {
  jest.clearAllMocks();
  context = await createTestContext();
  lease = await importTextPdf(context, { title: 'Lease', pageCount: 2 });
});

test('a choice gives the selection haptic', async () => {
  await renderTool(context, lease, 'export');

  await pressControl('radio', 'PNG');

  expect(Haptics.selectionAsync).toHaveBeenCalledTimes(1);
});

test.each([
  ['success', null, 'Watermark added'],
  ['error', 1, 'Not enough storage'],
])('the end of a job gives the %s haptic', async (expectedType, freeBytes, expectedText) => {
  await renderTool(context, lease, 'watermark');
  context.services.fileStore.setFreeBytes(freeBytes);

  await pressButton('Create copy');

  await screen.findByText(expectedText);
  expect(Haptics.notificationAsync.mock.calls).toEqual([[expectedType]]);
});
