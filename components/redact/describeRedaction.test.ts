import { describePages } from './describeRedaction';

test.each([
  [[2], 'page 3'],
  [[0, 1], 'pages 1 and 2'],
  [[0, 1, 2], 'pages 1 to 3'],
  [[0, 3, 4, 5, 6, 8], 'pages 1, 4 to 7 and 9'],
])('describePages describes %j as %j', (pageIndexes, expectedText) => {
  expect(describePages(pageIndexes)).toBe(expectedText);
});
