import { LINE_END_HYPHENS } from './characterClasses';

const HYPHENATION = new RegExp(`[${LINE_END_HYPHENS}]\\s*`, 'g');

/** Joins the words of page text that are hyphenated across lines. */
export function removeHyphenation(pageText: string): string {
  return pageText.replace(HYPHENATION, '');
}
