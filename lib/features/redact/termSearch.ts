import { findMatches, type TextRange } from '@/lib/text/findMatches';

import type { RedactionMark } from './redaction';

export interface TermSearch {
  text: string;
  marks: RedactionMark[];
  /** How many of the app's own annotations contain the term. */
  noteCount: number;
  isInTitle: boolean;
}

/** Ignores case, diacritics, spaces, hyphens and line breaks. */
export function findTermMatches(text: string, term: string): TextRange[] {
  return findMatches(text, term, { ignoreSeparators: true });
}

export function containsAnyTerm(text: string, terms: string[]): boolean {
  return terms.some((term) => findTermMatches(text, term).length > 0);
}

export function isSameTerm(first: string, second: string): boolean {
  return containsAnyTerm(first, [second]) && containsAnyTerm(second, [first]);
}
