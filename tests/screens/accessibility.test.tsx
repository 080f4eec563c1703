import { screen } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { createSolidImage } from '@/tests/support/imageFixtures';
import { renderApp } from '@/tests/support/renderApp';
import {
  listElementsUnderKeyboard,
  listSmallControls,
  listUnlabelledControls,
  listUnscalableTexts,
} from '@/tests/support/screenAudit';
import { chooseMenuItem, pressButton } from '@/tests/support/screenControls';
import { createTestContext, importTextPdf } from '@/tests/support/testLibrary';

jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: jest.fn(),
}));

let context;
let lease;

beforeEach(async () => {
  useReducedMotion.mockReturnValue(false);
  context = await createTestContext();
  lease = await importTextPdf(context, { title: 'Lease', pageCount: 2 });
});

describe('every screen has labels, 48 dp targets, scalable text and room for the keyboard', () => {
  function listViolations() {
    return [
      ...listUnlabelledControls().map((name) => `unlabelled: ${name}`),
      ...listSmallControls().map((name) => `under 48 dp: ${name}`),
      ...listUnscalableTexts().map((name) => `unscalable: ${name}`),
      ...listElementsUnderKeyboard().map((name) => `under the keyboard: ${name}`),
    ];
  }

  test.each([
    ['/', 'Lease'],
    ['/favourites', 'No favourites yet'],
    ['/tools', 'Watermark'],
    ['/settings', 'Theme'],
    ['/privacy', 'Privacy'],
    ['/licences', 'Inter'],
    ['/document/[id]', 'Highlight'],
    ['/document/[id]/ocr', 'Make searchable'],
    ['/document/[id]/sign', 'Place on page'],
    ['/document/[id]/protect', 'Create protected copy'],
    ['/document/[id]/remove-password', 'No password to remove'],
    ['/document/[id]/redact', 'Export redacted copy'],
    ['/document/[id]/watermark', 'Create copy'],
    ['/document/[id]/export', 'Save to device'],
    ['/document/[id]/pages', 'Save copy'],
    ['/document/[id]/compress', 'Size limit'],
  ])('%s', async (route, expectedText) => {
    await renderApp(context, route.replace('[id]', lease.id));

    await screen.findByText(expectedText);

    expect(listViolations()).toEqual([]);
  });

  test('/scan-review', async () => {
    context.services.scanner.setScript([await createSolidImage()]);
    await renderApp(context);

    await pressButton('Scan');

    await screen.findByText('Create PDF');
    expect(listViolations()).toEqual([]);
  });

  test('a sheet with a field', async () => {
    await renderApp(context);

    await chooseMenuItem('Lease', 'Rename');

    expect(listViolations()).toEqual([]);
  });
});

test('reduced motion turns off the transitions of screens and sheets', async () => {
  useReducedMotion.mockReturnValue(true);
  await renderApp(context, `/document/${lease.id}`);

  await pressButton('Tools');

  const screens = screen.UNSAFE_getAllByType('RNSScreen');
  const stackAnimations = screens.flatMap(({ props }) => props.stackAnimation ?? []);
  expect(new Set(stackAnimations)).toEqual(new Set(['none']));
  expect(screen.UNSAFE_getByType(Modal).props.animationType).toBe('none');
});
