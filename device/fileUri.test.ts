import { fileURLToPath } from 'node:url';

import { convertPathToUri, convertUriToPath } from './fileUri';

const UNUSUAL_PATH = '/data/cache/100% [final] #2? Счёт.pdf';

test('convertPathToUri escapes every character that java.net.URI rejects', () => {
  expect(convertPathToUri(UNUSUAL_PATH)).toMatch(/^file:\/\/\/[\w%./]+$/);
});

test('convertPathToUri names the same file', () => {
  expect(fileURLToPath(convertPathToUri(UNUSUAL_PATH))).toBe(UNUSUAL_PATH);
});

test.each(['file:///data/a%20b', 'file:/data/a%20b', 'file:///data/a%20b/'])(
  'convertUriToPath reads %s',
  (uri) => {
    expect(convertUriToPath(uri)).toBe('/data/a b');
  },
);

test('convertUriToPath rejects a content URI', () => {
  expect(() => convertUriToPath('content://media/1')).toThrow(TypeError);
});
