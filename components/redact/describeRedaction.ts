import type { RedactionMark } from '@/lib/features/redact/redaction';
import type { TermSearch } from '@/lib/features/redact/termSearch';
import { formatCount } from '@/lib/text/format';

export function describeMarks(marks: RedactionMark[]): string {
  const pageCount = new Set(marks.map((mark) => mark.pageIndex)).size;
  return `${formatCount(marks.length, 'area')} on ${formatCount(pageCount, 'page')}`;
}

/** Says where a term occurs outside the pages, or returns null when it does not. */
export function describeOtherMatches({ noteCount, isInTitle }: TermSearch): string | null {
  const locations = [noteCount > 0 && formatCount(noteCount, 'note'), isInTitle && 'the title'];
  return locations.some(Boolean) ? `Found in ${locations.filter(Boolean).join(' and ')}` : null;
}
