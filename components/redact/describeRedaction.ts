import type { RedactionMark } from '@/lib/features/redact/redaction';
import type { TermSearch } from '@/lib/features/redact/termSearch';
import { formatCount } from '@/lib/text/format';

/** Returns "page 3", or "pages 1, 4 to 7 and 9". `pageIndexes` is ascending and not empty. */
export function describePages(pageIndexes: number[]): string {
  const runs: number[][] = [];
  for (const pageIndex of pageIndexes) {
    const run = runs.at(-1);
    if (run?.at(-1) === pageIndex) run.push(pageIndex + 1);
    else runs.push([pageIndex + 1]);
  }
  const parts = runs.flatMap<string | number>((run) =>
    run.length > 2 ? `${run[0]} to ${run.at(-1)}` : run,
  );
  const list = [parts.slice(0, -1).join(', '), parts.at(-1)].filter(Boolean).join(' and ');
  return `${pageIndexes.length === 1 ? 'page' : 'pages'} ${list}`;
}

export function describeMarks(marks: RedactionMark[]): string {
  const pageCount = new Set(marks.map((mark) => mark.pageIndex)).size;
  return `${formatCount(marks.length, 'area')} on ${formatCount(pageCount, 'page')}`;
}

/** Says where a term occurs outside the pages, or returns null when it does not. */
export function describeOtherMatches({ noteCount, isInTitle }: TermSearch): string | null {
  const locations = [noteCount > 0 && formatCount(noteCount, 'note'), isInTitle && 'the title'];
  return locations.some(Boolean) ? `Found in ${locations.filter(Boolean).join(' and ')}` : null;
}
