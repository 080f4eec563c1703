import fc from 'fast-check';

import { createBaseName, createUniqueName } from './fileNames';

test.each([
  ['Scan 2027-01-10 09:41', 'Scan 2027-01-10 09-41'],
  ['../../secret', '-..-secret'],
  ['Счёт «март»?', 'Счёт «март»'],
  ['NUL', 'NUL_'],
  ['...', 'Document'],
])('createBaseName turns %p into %p', (title, expectedName) => {
  expect(createBaseName(title)).toBe(expectedName);
});

test('createBaseName returns a valid file name for any title', () => {
  const titles = fc.oneof(fc.string(), fc.string({ unit: 'binary', maxLength: 120, size: 'max' }));
  fc.assert(
    fc.property(titles, (title) => {
      const name = createBaseName(title);

      expect(name).not.toMatch(/^$|^[. ]|[. ]$|[\\/:*?"<>|\p{Cc}]/u);
      expect(Buffer.byteLength(`${name} - page 2000.pdf`)).toBeLessThanOrEqual(255);
    }),
    { seed: 1 },
  );
});

test('createUniqueName numbers a name that is used in another case', () => {
  expect(createUniqueName('Lease', ['lease', 'Lease (2)'])).toBe('Lease (3)');
});
