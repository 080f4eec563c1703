import { fireEvent, screen } from '@testing-library/react-native';

import { loadSettings } from '@/lib/storage/settings';
import { renderApp } from '@/tests/support/renderApp';
import { pressButton, pressControl } from '@/tests/support/screenControls';
import { createTestContext } from '@/tests/support/testLibrary';

let context;

beforeEach(async () => {
  context = await createTestContext();
});

test('the ad consent is stored', async () => {
  await renderApp(context, '/settings');

  await pressButton(/^Ads/);
  await pressControl('radio', 'Not personalised');

  expect(await loadSettings(context.services.settingsStore)).toMatchObject({
    adConsent: 'non_personalised',
  });
});

test("a font's licence shows its text", async () => {
  await renderApp(context, '/licences');

  fireEvent.press(await screen.findByText('Inter'));

  expect(screen.getByText(/SIL OPEN FONT LICENSE Version 1\.1/)).toBeOnTheScreen();
});
