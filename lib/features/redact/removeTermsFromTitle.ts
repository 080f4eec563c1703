import { findTermMatches } from './termSearch';

const FALLBACK_TITLE = 'Document';
const EDGE_PUNCTUATION_PATTERN = /^[\s,.:;_#–-]+|[\s,:;_#–-]+$/g;

/** Repeats until none is left: removing one occurrence can join its neighbours into another. */
function removeTerms(text: string, terms: string[]): string {
  const [match] = terms.flatMap((term) => findTermMatches(text, term));
  if (!match) return text;
  return removeTerms(`${text.slice(0, match.start).trimEnd()} ${text.slice(match.end)}`, terms);
}

export function removeTermsFromTitle(title: string, terms: string[]): string {
  const longestTermsFirst = [...terms].sort((first, second) => second.length - first.length);
  const remainder = removeTerms(title, longestTermsFirst);
  if (remainder === title) return title;
  const cleanTitle = remainder
    .replace(/\(\s*\)|\[\s*\]/g, '')
    .replace(/\s+/g, ' ')
    .replace(EDGE_PUNCTUATION_PATTERN, '');
  return removeTermsFromTitle(cleanTitle, terms) || FALLBACK_TITLE;
}
