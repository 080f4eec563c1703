import { redirectSystemPath } from '@/app/+native-intent';

const CONTENT_URI = 'content://com.example.mail/attachments/7';

test('a file that starts the app opens the Library', () => {
  expect(redirectSystemPath({ path: CONTENT_URI, initial: true })).toBe('/');
});

test('a file that reaches the running app does not navigate', () => {
  expect(redirectSystemPath({ path: CONTENT_URI, initial: false })).toBeNull();
});

test("the app's own links are unchanged", () => {
  expect(redirectSystemPath({ path: 'sheaf://settings', initial: true })).toBe('sheaf://settings');
});
