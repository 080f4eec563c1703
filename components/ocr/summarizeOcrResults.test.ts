import type { OcrStatus } from '@/lib/model/ocrResult';

import { describeOcrResults, describeRange, listSkippedRanges } from './summarizeOcrResults';

function createResults(statuses: OcrStatus[]) {
  return statuses.map((status, pageIndex) => ({ pageIndex, status, confidence: 0, latinRatio: 0 }));
}

test.each<[OcrStatus[], string]>([
  [['searchable'], 'This page is searchable'],
  [['skipped_script'], "This page isn't searchable"],
  [['searchable', 'skipped_existing_text'], 'Every page is searchable'],
  [['searchable', 'failed'], '1 of 2 pages is searchable'],
  [['searchable', 'searchable', 'skipped_quality'], '2 of 3 pages are searchable'],
  [['failed', 'skipped_quality'], 'No pages are searchable'],
])('%j is described as "%s"', (statuses, expected) => {
  expect(describeOcrResults(createResults(statuses))).toBe(expected);
});

test('only consecutive pages with one reason share a row', () => {
  const results = createResults(['failed', 'failed', 'searchable', 'failed', 'skipped_script']);

  expect(listSkippedRanges(results).map(describeRange)).toEqual([
    'Pages 1 to 2',
    'Page 4',
    'Page 5',
  ]);
});
