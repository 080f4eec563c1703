import { findMatches, type TextRange } from '@/lib/text/findMatches';
import { removeHyphenation } from '@/lib/text/removeHyphenation';

const LEADING_LENGTH = 24;
const TRAILING_LENGTH = 90;

export interface Snippet {
  before: string;
  /** The page's own spelling of the match, which is also the query that finds it in the Viewer. */
  match: string;
  after: string;
}

function isWordStart(text: string, index: number): boolean {
  return !/[\p{L}\p{N}]/u.test(text.charAt(index - 1));
}

/** Finds the whole query, or else one of its words. The index matched at the start of a word. */
function findBestMatch(text: string, query: string): TextRange | undefined {
  for (const candidate of [query, ...query.split(/[^\p{L}\p{N}\p{M}]+/u)]) {
    const matches = findMatches(text, candidate);
    if (matches.length > 0)
      return matches.find(({ start }) => isWordStart(text, start)) ?? matches[0];
  }
  return undefined;
}

export function createSnippet(pageText: string, query: string): Snippet {
  const text = removeHyphenation(pageText).replace(/\s+/g, ' ').trim();
  const { start, end } = findBestMatch(text, query) ?? { start: 0, end: 0 };
  const before = text.slice(Math.max(0, start - LEADING_LENGTH), start);
  return {
    before: start > LEADING_LENGTH ? `…${before.slice(before.indexOf(' ') + 1)}` : before,
    match: text.slice(start, end),
    after: text.slice(end, end + TRAILING_LENGTH),
  };
}
