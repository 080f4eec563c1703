import type { JobControl } from '@/lib/model/job';
import { Lexer } from '@/lib/pdf/syntax/lexer';

import { findInlineImageEnd } from './findInlineImageEnd';

/** `operands` are tokens as written, such as `/F1`, `12`, `(text)` or `[`. */
type OperationVisitor = (operator: string, operands: string[]) => void | Promise<void>;

const TOKENS_PER_YIELD = 4096;
const OPERAND_START_CHARACTERS = '0123456789.-+/([]<>';
const OPERAND_KEYWORDS = new Set(['true', 'false', 'null']);

/**
 * Calls `visit` for each operation of a decoded content stream. An inline image is one `BI`
 * operation, whose operands are the tokens of its dictionary.
 *
 * `skippedSyntax` is a sticky pattern for whole tokens that `visit` does not need. What it matches
 * after an operator is passed over in one step, which is several times faster than tokenizing it.
 */
export async function visitOperations(
  content: string,
  control: JobControl,
  visit: OperationVisitor,
  skippedSyntax?: RegExp,
): Promise<void> {
  const lexer = new Lexer(content);
  let operands: string[] = [];
  let tokenCount = 0;
  for (let token = lexer.readToken(); token; token = lexer.readToken()) {
    if (++tokenCount % TOKENS_PER_YIELD === 0) await control.yieldControl();
    if (OPERAND_START_CHARACTERS.includes(token.charAt(0)) || OPERAND_KEYWORDS.has(token)) {
      operands.push(token);
      continue;
    }
    if (token === 'ID') lexer.position = findInlineImageEnd(content, lexer.position + 1, operands);
    if (token !== 'BI') {
      const result = visit(token === 'ID' ? 'BI' : token, operands);
      // Awaiting every operation would cost more than tokenizing it.
      if (result) await result;
      if (skippedSyntax) lexer.skipMatch(skippedSyntax);
    }
    operands = [];
  }
}
