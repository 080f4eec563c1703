import { LINE_END_HYPHENS, UNSPACED_LETTERS } from './characterClasses';
import { foldText } from './foldText';

/** UTF-16 indexes into the searched text. `end` is exclusive. */
export interface TextRange {
  start: number;
  end: number;
}

export interface MatchOptions {
  /** Also ignore spaces and hyphens, so that `4410 2287` matches `4410-2287` and `44102287`. */
  ignoreSeparators?: boolean;
}

const SEPARATOR = `[-\\s${LINE_END_HYPHENS}]`;
const SEPARATORS = new RegExp(SEPARATOR, 'g');
const HYPHENATION = `(?:[${LINE_END_HYPHENS}]\\s*|-[\\r\\n]+)?`;
const UNSPACED_LETTER = new RegExp(`[${UNSPACED_LETTERS}]`);

function escapeRegExp(text: string): string {
  return text.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&');
}

function getCharacterPattern(character: string): string {
  return character === '-' ? `[-${LINE_END_HYPHENS}]` : escapeRegExp(character);
}

/** Returns the pattern for the line break that may separate two characters of a word. */
function getLineBreakPattern(character: string, nextCharacter: string | undefined): string {
  if (nextCharacter === undefined) return '';
  return character === '-' || UNSPACED_LETTER.test(character + nextCharacter)
    ? '\\s*'
    : HYPHENATION;
}

function getWordPattern(word: string): string {
  return [...word]
    .map(
      (character, index, characters) =>
        getCharacterPattern(character) + getLineBreakPattern(character, characters[index + 1]),
    )
    .join('');
}

/** Returns the characters that `ignoreSeparators` compares: folded, without spaces and hyphens. */
export function compactText(text: string): string {
  return foldText(text).replace(SEPARATORS, '');
}

function getQueryPattern(query: string, options: MatchOptions): string {
  return options.ignoreSeparators
    ? [...compactText(query)].map(escapeRegExp).join(`${SEPARATOR}*`)
    : foldText(query).trim().split(/\s+/).map(getWordPattern).join('\\s+');
}

/** Returns the range of `text` that each code unit of `foldText(text)` comes from. */
function listSourceRanges(text: string): TextRange[] {
  const ranges: TextRange[] = [];
  let start = 0;
  for (const character of text) {
    const end = start + character.length;
    const foldedLength = character < '\u0080' ? 1 : foldText(character).length;
    const previousRange = ranges[ranges.length - 1];
    // A dropped combining mark belongs to the letter before it.
    if (foldedLength === 0 && previousRange) previousRange.end = end;
    for (let count = 0; count < foldedLength; count++) ranges.push({ start, end });
    start = end;
  }
  return ranges;
}

/** Finds each occurrence of `query`, ignoring case, diacritics, line breaks and hyphenation. */
export function findMatches(text: string, query: string, options: MatchOptions = {}): TextRange[] {
  const pattern = getQueryPattern(query, options);
  if (pattern === '') return [];
  const matches = [...foldText(text).matchAll(new RegExp(pattern, 'g'))].map((match) => ({
    start: match.index,
    end: match.index + match[0].length,
  }));
  const isAscii = !/[^\0-\x7f]/.test(text);
  if (matches.length === 0 || isAscii) return matches;

  const sourceRanges = listSourceRanges(text);
  return matches.map(({ start, end }) => ({
    start: sourceRanges[start]?.start ?? 0,
    end: sourceRanges[end - 1]?.end ?? text.length,
  }));
}
