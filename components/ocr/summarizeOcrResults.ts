import type { OcrStatus, PageOcrResult } from '@/lib/model/ocrResult';
import { formatPageRange } from '@/lib/text/format';

/** Consecutive pages that were skipped for one reason. */
export interface SkippedRange {
  firstPageIndex: number;
  lastPageIndex: number;
  reason: string;
}

const REASON_BY_STATUS: Record<Exclude<OcrStatus, 'searchable'>, string> = {
  skipped_quality: 'Quality too low. Scan it again in better light.',
  skipped_script: 'Not Latin script. Kept as an image.',
  skipped_existing_text: 'Already searchable. Left as it is.',
  failed: "Couldn't be read. Left as it is.",
};

export function countSearchablePages(results: PageOcrResult[]): number {
  return results.filter(
    ({ status }) => status === 'searchable' || status === 'skipped_existing_text',
  ).length;
}

export function describeOcrResults(results: PageOcrResult[]): string {
  const searchableCount = countSearchablePages(results);
  if (results.length === 1) {
    return searchableCount === 1 ? 'This page is searchable' : "This page isn't searchable";
  }
  if (searchableCount === 0) return 'No pages are searchable';
  if (searchableCount === results.length) return 'Every page is searchable';
  const verb = searchableCount === 1 ? 'is' : 'are';
  return `${searchableCount} of ${results.length} pages ${verb} searchable`;
}

export function listSkippedRanges(results: PageOcrResult[]): SkippedRange[] {
  const ranges: SkippedRange[] = [];
  for (const { pageIndex, status } of results) {
    if (status === 'searchable') continue;
    const reason = REASON_BY_STATUS[status];
    const lastRange = ranges[ranges.length - 1];
    if (lastRange?.reason === reason && lastRange.lastPageIndex === pageIndex - 1) {
      lastRange.lastPageIndex = pageIndex;
    } else {
      ranges.push({ firstPageIndex: pageIndex, lastPageIndex: pageIndex, reason });
    }
  }
  return ranges;
}

export function describeRange({ firstPageIndex, lastPageIndex }: SkippedRange): string {
  return formatPageRange(firstPageIndex + 1, lastPageIndex + 1);
}
