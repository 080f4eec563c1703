import type { JobControl } from '@/lib/model/job';
import { visitOperations } from '@/lib/pdf/content/visitOperations';

const END_MARKER = 'EndOfContent';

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
  await visitOperations(`${content}\n${END_MARKER}`, control, (operator) => {
    lastOperator = operator;
    if (operator === 'q') stateDepth += 1;
    else if (operator === 'Q') hasExcessRestore = --stateDepth < 0 || hasExcessRestore;
    else if (operator === 'BT' || operator === 'ET') isInText = operator === 'BT';
    else if (operator === 'BMC' || operator === 'BDC') markedContentDepth += 1;
    else if (operator === 'EMC') markedContentDepth = Math.max(0, markedContentDepth - 1);
  });
  if (hasExcessRestore || lastOperator !== END_MARKER) return null;
  return (isInText ? 'ET\n' : '') + 'EMC\n'.repeat(markedContentDepth) + 'Q\n'.repeat(stateDepth);
}
