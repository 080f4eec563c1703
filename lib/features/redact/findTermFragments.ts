import type { JobControl } from '@/lib/model/job';
import type { TextRange } from '@/lib/text/findMatches';

import type { PageText } from './documentText';
import { findSplitMatches, type SplitMatch } from './findSplitMatches';
import { hasDigitRun, replaceLookalikes } from './findTermRects';

/** The part of a term that lies on one side of a page break. */
export interface TermFragment {
  pageIndex: number;
  /** True when `range` indexes the page's `recognizedCharacters`, and not its `text`. */
  isRecognized: boolean;
  range: TextRange;
}

interface TextSource extends Omit<TermFragment, 'range'> {
  text: string;
  isFromOcr: boolean;
}

function listTextSources(page: PageText, pageIndex: number): TextSource[] {
  const recognizedText = page.recognizedCharacters?.text ?? '';
  return [
    { pageIndex, isRecognized: false, text: page.text, isFromOcr: page.isTextLayer },
    { pageIndex, isRecognized: true, text: recognizedText, isFromOcr: true },
  ].filter(({ text }) => text.trim() !== '');
}

function findSourceMatches(first: TextSource, second: TextSource, term: string): SplitMatch[] {
  const matches = findSplitMatches(first.text, second.text, term);
  if (!hasDigitRun(term) || !(first.isFromOcr || second.isFromOcr)) return matches;
  const lookalikeMatches = findSplitMatches(
    replaceLookalikes(first.text),
    replaceLookalikes(second.text),
    replaceLookalikes(term),
  );
  return [...matches, ...lookalikeMatches];
}

/**
 * Returns both parts of each occurrence of `term` that continues on the next page. A page without
 * text, such as the back of a scanned sheet, does not count as the next page.
 */
export async function findTermFragments(
  pages: PageText[],
  term: string,
  control: JobControl,
): Promise<TermFragment[]> {
  const fragmentByKey = new Map<string, TermFragment>();
  function addFragment({ pageIndex, isRecognized }: TextSource, range: TextRange): void {
    const fragment = { pageIndex, isRecognized, range };
    fragmentByKey.set(JSON.stringify(fragment), fragment);
  }

  let previousSources: TextSource[] = [];
  for (const [pageIndex, page] of pages.entries()) {
    await control.yieldControl();
    const sources = listTextSources(page, pageIndex);
    for (const first of previousSources) {
      for (const second of sources) {
        for (const { firstRange, secondRange } of findSourceMatches(first, second, term)) {
          addFragment(first, firstRange);
          addFragment(second, secondRange);
        }
      }
    }
    if (sources.length > 0) previousSources = sources;
  }
  return [...fragmentByKey.values()];
}
