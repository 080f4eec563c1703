import { UNSPACED_LETTERS } from '@/lib/text/characterClasses';
import { foldText } from '@/lib/text/foldText';
import { removeHyphenation } from '@/lib/text/removeHyphenation';

const UNSPACED_LETTER = new RegExp(`[${UNSPACED_LETTERS}]`, 'g');

/** Folds `text` for the FTS5 tokenizer. Each letter of an unspaced script becomes its own token. */
export function createIndexedText(text: string): string {
  return foldText(removeHyphenation(text)).replace(UNSPACED_LETTER, ' $& ');
}

/** Returns an FTS5 query that needs each word as a prefix. Quoting keeps operators plain text. */
export function createMatchExpression(words: string[]): string {
  return words.map((word) => `"${createIndexedText(word).replaceAll('"', '""')}"*`).join(' ');
}
