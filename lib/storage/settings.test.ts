import { DEFAULT_SETTINGS } from '@/lib/model/settings';

import { loadSettings, saveSettings } from './settings';

function createStore(initialValue = null) {
  let value = initialValue;
  return {
    getItem: async () => value,
    setItem: async (_key, newValue) => {
      value = newValue;
    },
  };
}

test('loadSettings returns the defaults on a fresh install', async () => {
  expect(await loadSettings(createStore())).toEqual(DEFAULT_SETTINGS);
});

test('loadSettings returns what saveSettings stored', async () => {
  const store = createStore();
  const settings = {
    defaultJpgQuality: 70,
    adConsent: 'personalised',
    theme: 'dark',
    sortOrder: 'name',
  };

  await saveSettings(store, settings);

  expect(await loadSettings(store)).toEqual(settings);
});

test('loadSettings replaces only the value that is out of range', async () => {
  const store = createStore('{"defaultJpgQuality":5,"theme":"dark"}');

  expect(await loadSettings(store)).toEqual({ ...DEFAULT_SETTINGS, theme: 'dark' });
});
