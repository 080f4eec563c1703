import { createTestServices } from '@/tests/support/testServices';

test('a key that was never set reads as null', async () => {
  const { settingsStore } = await createTestServices();

  expect(await settingsStore.getItem('theme')).toBeNull();
});

test('a key reads as its last value', async () => {
  const { settingsStore } = await createTestServices();

  await settingsStore.setItem('theme', 'light');
  await settingsStore.setItem('theme', 'dark');

  expect(await settingsStore.getItem('theme')).toBe('dark');
});
