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

function joinLines(text: string): string {
  return removeHyphenation(text).replace(/\s+/g, ' ');
}

export function createSnippet(pageText: string, query: string): Snippet {
  const { start, end } = findBestMatch(pageText, query) ?? { start: 0, end: 0 };
  const before = joinLines(pageText.slice(Math.max(0, start - LEADING_LENGTH), start));
  return {
    before:
      start > LEADING_LENGTH ? `…${before.slice(before.indexOf(' ') + 1)}` : before.trimStart(),
    match: joinLines(pageText.slice(start, end)),
    after: joinLines(pageText.slice(end, end + TRAILING_LENGTH)).trimEnd(),
  };
}
