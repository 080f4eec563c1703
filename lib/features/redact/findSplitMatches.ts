import { LINE_END_HYPHENS } from '@/lib/text/characterClasses';
import { compactText, type TextRange } from '@/lib/text/findMatches';

/** Headers, footers and page numbers lie between the two parts of a term, in any order. */
const EDGE_LINE_COUNT = 8;
const LINE_PATTERN = new RegExp(`[^\\s${LINE_END_HYPHENS}][^\\r\\n${LINE_END_HYPHENS}]*`, 'g');
/** Such a term is split only at a hyphen. Elsewhere, its parts meet by chance: "the" and "than" hold "Ethan". */
const SHORT_WORD_PATTERN = /^[\p{Lu}\p{Ll}\d]{1,5}$/u;
const HYPHEN_PATTERN = new RegExp(`[-\\u2010${LINE_END_HYPHENS}]`);

export interface SplitMatch {
  /** The start of the term, in the text before the page break. */
  firstRange: TextRange;
  /** The rest of the term, in the text after the page break. */
  secondRange: TextRange;
}

/** A line's end or start, with the compacted text that leads up to it or follows it. */
interface LineEdge {
  index: number;
  compactedText: string;
}

function listLines(text: string): TextRange[] {
  return [...text.matchAll(LINE_PATTERN)].map((match) => ({
    start: match.index,
    end: match.index + match[0].length,
  }));
}

function listLastLineEnds(text: string): LineEdge[] {
  let compactedText = '';
  return listLines(text)
    .slice(-EDGE_LINE_COUNT)
    .map(({ start, end }) => {
      compactedText += compactText(text.slice(start, end));
      return { index: end, compactedText };
    });
}

function listFirstLineStarts(text: string): LineEdge[] {
  let compactedText = '';
  return listLines(text)
    .slice(0, EDGE_LINE_COUNT)
    .reverse()
    .map(({ start, end }) => {
      compactedText = compactText(text.slice(start, end)) + compactedText;
      return { index: start, compactedText };
    });
}

/** PDFium's own hyphen characters follow the line's end, and any other precedes it. */
function isHyphenated(text: string, lineEndIndex: number): boolean {
  return HYPHEN_PATTERN.test(text.slice(lineEndIndex - 1, lineEndIndex + 1));
}

function getRangeBefore(text: string, end: number, compactedLength: number): TextRange {
  let start = end;
  while (start > 0 && compactText(text.slice(start, end)).length < compactedLength) start--;
  return { start, end };
}

function getRangeAfter(text: string, start: number, compactedLength: number): TextRange {
  let end = start;
  while (end < text.length && compactText(text.slice(start, end)).length < compactedLength) end++;
  return { start, end };
}

/**
 * Finds `term` where it starts at the end of one of the last lines of `firstText`, and continues at
 * the start of one of the first lines of `secondText`.
 */
export function findSplitMatches(
  firstText: string,
  secondText: string,
  term: string,
): SplitMatch[] {
  const compactedTerm = compactText(term);
  const needsHyphen = SHORT_WORD_PATTERN.test(term.trim());
  const lineEnds = listLastLineEnds(firstText).filter(
    ({ index }) => !needsHyphen || isHyphenated(firstText, index),
  );
  // Most page breaks have no candidate, so the second text is read on demand.
  let lineStarts: LineEdge[] | undefined;
  const matches: SplitMatch[] = [];
  for (let splitIndex = 1; splitIndex < compactedTerm.length; splitIndex++) {
    const prefix = compactedTerm.slice(0, splitIndex);
    const suffix = compactedTerm.slice(splitIndex);
    for (const lineEnd of lineEnds) {
      if (!lineEnd.compactedText.endsWith(prefix)) continue;
      lineStarts ??= listFirstLineStarts(secondText);
      for (const lineStart of lineStarts) {
        if (!lineStart.compactedText.startsWith(suffix)) continue;
        matches.push({
          firstRange: getRangeBefore(firstText, lineEnd.index, prefix.length),
          secondRange: getRangeAfter(secondText, lineStart.index, suffix.length),
        });
      }
    }
  }
  return matches;
}
