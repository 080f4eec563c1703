import { formatCount, formatDate, formatFileSize, formatPageList } from './format';

test.each([
  [0, '0 KB'],
  [1, '1 KB'],
  [96_000, '96 KB'],
  [999_500, '1 MB'],
  [1_440_000, '1.4 MB'],
  [86_200_000, '86 MB'],
  [999_900_000, '1 GB'],
])('formatFileSize formats %i bytes as %s', (sizeBytes, expected) => {
  expect(formatFileSize(sizeBytes)).toBe(expected);
});

test.each([
  [0, '0 pages'],
  [1, '1 page'],
  [2000, '2000 pages'],
])('formatCount formats %i as %s', (count, expected) => {
  expect(formatCount(count, 'page')).toBe(expected);
});

test.each([
  ['Today', new Date(2027, 0, 10, 0, 1)],
  ['Yesterday', new Date(2027, 0, 9, 23, 59)],
  ['4 Jan', new Date(2027, 0, 4)],
  ['31 Dec 2026', new Date(2026, 11, 31)],
])('formatDate returns %s by the local calendar', (expected, date) => {
  expect(formatDate(date.toISOString(), new Date(2027, 0, 10, 9, 41))).toBe(expected);
});

test.each([
  [[2], 'page 3'],
  [[0, 1], 'pages 1 and 2'],
  [[0, 1, 2], 'pages 1 to 3'],
  [[0, 3, 4, 5, 6, 8], 'pages 1, 4 to 7 and 9'],
])('formatPageList formats %j as %j', (pageIndexes, expectedText) => {
  expect(formatPageList(pageIndexes)).toBe(expectedText);
});
