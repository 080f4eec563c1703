import { parseSizeLimit } from './sizeLimit';

test.each([
  ['2', 2_000_000],
  ['0,5', 500_000],
  [' .25 ', 250_000],
  ['', null],
  ['.', null],
  ['0', null],
  ['-1', null],
  ['1e3', null],
  ['1.2.3', null],
])('parseSizeLimit(%p) is %p', (text, expectedBytes) => {
  expect(parseSizeLimit(text)).toBe(expectedBytes);
});
