import type { JobControl } from '@/lib/model/job';
import { visitOperations } from '@/lib/pdf/content/visitOperations';
import { REGULAR_CHARACTER } from '@/lib/pdf/syntax/lexer';

const END_MARKER = 'EndOfContent';

/** Tokens that cannot open or close anything. The lexer reads whatever these do not match. */
const NEUTRAL_TOKENS = [
  String.raw`[-+.\d \r\n[\]]+`, // numbers, spaces and arrays
  `[/a-pr-zCDF-HJ-PR-Z'"]${REGULAR_CHARACTER}*`, // names, and operators but q, Q, B..., E... and ID
  String.raw`\([^()\\]*\)|<[^<>]*>|<<|>>`, // simple strings and dictionaries
];
const NEUTRAL_SYNTAX_PATTERN = new RegExp(`(?:${NEUTRAL_TOKENS.join('|')}){1,1000}`, 'y');

/**
 * Returns the operators that close whatever `content` leaves open. Returns null when no suffix can
 * isolate it: it restores a state that it did not save, or ends inside a string or inline image.
 */
export async function getClosingOperators(
  content: string,
  control: JobControl,
): Promise<string | null> {
  let stateDepth = 0;
  let markedContentDepth = 0;
  let isInText = false;
  let hasExcessRestore = false;
  let lastOperator = '';

  function visitOperator(operator: string): void {
    lastOperator = operator;
    if (operator === 'q') stateDepth += 1;
    else if (operator === 'Q') hasExcessRestore = --stateDepth < 0 || hasExcessRestore;
    else if (operator === 'BT' || operator === 'ET') isInText = operator === 'BT';
    else if (operator === 'BMC' || operator === 'BDC') markedContentDepth += 1;
    else if (operator === 'EMC') markedContentDepth = Math.max(0, markedContentDepth - 1);
  }

  await visitOperations(
    `${content}\n${END_MARKER}`,
    control,
    visitOperator,
    NEUTRAL_SYNTAX_PATTERN,
  );
  if (hasExcessRestore || lastOperator !== END_MARKER) return null;
  return (isInText ? 'ET\n' : '') + 'EMC\n'.repeat(markedContentDepth) + 'Q\n'.repeat(stateDepth);
}
