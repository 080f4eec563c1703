import { PDFObject, type PDFRef } from 'pdf-lib';

import { REFERENCE, SPACE, type Lexer } from './lexer';
import { parseReference } from './parseObject';

const MAX_DEPTH = 4;
/** Bounds the backtracking stack of the pattern. */
const MAX_REPEAT_COUNT = 100_000;
/** Names, numbers, references and keywords. Without `#` and `%`, a name has only one spelling. */
const SIMPLE_VALUES = String.raw`[^()<>[\]{}#%]*`;
const UNNESTED_STRING = String.raw`\([^()\\]*(?:\\[^][^()\\]*){0,${MAX_REPEAT_COUNT}}\)`;
const HEX_STRING = String.raw`<[\dA-Fa-f\s]*>`;

function createContainerPattern(maxDepth: number): string {
  const containers = maxDepth > 1 ? [createContainerPattern(maxDepth - 1)] : [];
  const child = [...containers, UNNESTED_STRING, HEX_STRING].join('|');
  const content = `${SIMPLE_VALUES}(?:(?:${child})${SIMPLE_VALUES}){0,${MAX_REPEAT_COUNT}}`;
  return String.raw`<<${content}>>|\[${content}\]`;
}

/** A dictionary or an array, unless it may be the start of a stream. */
const CONTAINER_PATTERN = new RegExp(
  String.raw`\s*(?:${createContainerPattern(MAX_DEPTH)})(?!${SPACE}*(?:stream|%))`,
  'y',
);
/** A word that is not a value, as in `/Times New Roman`. A string may match too, which is harmless. */
const BARE_WORD_PATTERN = /[\s[\]>)](?!R\b|true|false|null)[A-Za-z]/;
/** Matches strings too, so that what looks like a reference inside one is passed over. */
const REFERENCE_PATTERN = new RegExp(String.raw`${UNNESTED_STRING}|(?<!\d)${REFERENCE}`, 'g');
/** Up to 500 pieces that each end with a string or an `R`, so that no reference is divided. */
const PART_PATTERN = new RegExp(`(?:[^(R]*(?:${UNNESTED_STRING}|R)){1,500}|[^]+`, 'g');

/**
 * Objects as the file spells them. Most objects are only copied, and that takes a fraction of the
 * time of parsing and serialising them.
 */
export class UnparsedSyntax extends PDFObject {
  constructor(readonly text: string) {
    super();
  }

  /** Returns consecutive parts, in each of which references take a few milliseconds to replace. */
  splitIntoParts(): UnparsedSyntax[] {
    return (this.text.match(PART_PATTERN) ?? []).map((text) => new UnparsedSyntax(text));
  }

  /** Returns the text with each reference replaced by the result of `serializeRef`. */
  replaceReferences(serializeRef: (ref: PDFRef) => string): string {
    return this.text.replace(REFERENCE_PATTERN, (token) =>
      token[0] === '(' ? token : serializeRef(parseReference(token)),
    );
  }
}

/** Reads a dictionary or an array. For anything that needs the parser, it reads nothing. */
export function readUnparsedSyntax(lexer: Lexer): UnparsedSyntax | undefined {
  const start = lexer.position;
  lexer.skipMatch(CONTAINER_PATTERN);
  const text = lexer.text.slice(start, lexer.position).trimStart();
  if (text && !BARE_WORD_PATTERN.test(text)) return new UnparsedSyntax(text);
  lexer.position = start;
  return undefined;
}
