import fc from 'fast-check';

import { createAnnotation } from '@/tests/support/annotationFixtures';

import { createExportRequestSchema, filterByPageRange, listPageIndexes } from './exportRequest';
import { createPageName } from './fileNames';

const PAGE_COUNT = 12;
const PAGE_INDEXES = [...Array(PAGE_COUNT).keys()];
const schema = createExportRequestSchema(PAGE_COUNT);

const parseRange = (range) => schema.safeParse({ ...range, jpgQuality: 85, fileName: 'Lease' });
const createRanges = (pageCount) =>
  fc
    .tuple(fc.integer({ min: 1, max: pageCount }), fc.integer({ min: 1, max: pageCount }))
    .map((numbers) => ({ pageFrom: Math.min(...numbers), pageTo: Math.max(...numbers) }));

test('the schema accepts exactly the ascending ranges of existing pages', () => {
  const numbers = fc.oneof({ weight: 4, arbitrary: fc.integer({ min: -1, max: 14 }) }, fc.double());
  fc.assert(
    fc.property(numbers, numbers, (pageFrom, pageTo) => {
      const hasPages = PAGE_INDEXES.includes(pageFrom - 1) && PAGE_INDEXES.includes(pageTo - 1);

      expect(parseRange({ pageFrom, pageTo }).success).toBe(hasPages && pageFrom <= pageTo);
    }),
    { seed: 1, numRuns: 500 },
  );
});

test.each([
  [{ pageFrom: 0, pageTo: 3 }, 'pageFrom', 'Enter 1 to 12'],
  [{ pageFrom: NaN, pageTo: 3 }, 'pageFrom', 'Enter 1 to 12'],
  [{ pageFrom: 13, pageTo: 3 }, 'pageFrom', 'Enter 1 to 12'],
  [{ pageFrom: 1, pageTo: 13 }, 'pageTo', 'Enter 1 to 12'],
  [{ pageFrom: 5, pageTo: 3 }, 'pageTo', 'Enter 5 to 12'],
])('the schema reports %p on %s only', (range, field, message) => {
  expect(parseRange(range).error.issues).toMatchObject([{ path: [field], message }]);
});

test('a range selects the same pages for rendering and for annotations', () => {
  const annotations = PAGE_INDEXES.map((pageIndex) => createAnnotation('id', { pageIndex }));
  fc.assert(
    fc.property(createRanges(PAGE_COUNT), (range) => {
      const expectedIndexes = PAGE_INDEXES.slice(range.pageFrom - 1, range.pageTo);

      expect(listPageIndexes(range)).toEqual(expectedIndexes);
      expect(filterByPageRange(annotations, range).map(({ pageIndex }) => pageIndex)).toEqual(
        expectedIndexes,
      );
    }),
    { seed: 1 },
  );
});

test('the image names of a range are distinct and sort in page order', () => {
  fc.assert(
    fc.property(createRanges(2000), (range) => {
      const names = listPageIndexes(range).map((index) => createPageName('Lease', index, 2000));

      expect([...new Set(names)].sort()).toEqual(names);
    }),
    { seed: 1, numRuns: 20 },
  );
});
