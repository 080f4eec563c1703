import { createCopyTitle, normalizeTitle } from './titles';

test('createCopyTitle replaces the suffix of an earlier tool', () => {
  expect(createCopyTitle('Lease (signed)', 'redact')).toBe('Lease (redacted)');
});

test("createCopyTitle keeps the user's own parentheses", () => {
  expect(createCopyTitle('Lease (2026)', 'sign')).toBe('Lease (2026) (signed)');
});

test('createCopyTitle shortens a long title to fit the suffix, between code points', () => {
  expect(createCopyTitle('😀'.repeat(60), 'sign')).toBe(`${'😀'.repeat(55)} (signed)`);
});

test('normalizeTitle puts the title on one line', () => {
  expect(normalizeTitle(' Lease\n\0draft ')).toBe('Lease draft');
});

test('normalizeTitle names a blank title', () => {
  expect(normalizeTitle('  ')).toBe('Untitled');
});
