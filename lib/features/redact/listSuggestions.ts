import type { JobControl } from '@/lib/model/job';

import { detectSensitiveValues, type SensitiveValue } from './detectSensitiveValues';
import type { DocumentText } from './documentText';

export interface Suggestion extends SensitiveValue {
  pageIndexes: number[];
}

/** Returns each private-looking value once, however it is spaced; those on most pages first. */
export async function listSuggestions(
  { pages }: DocumentText,
  control: JobControl,
): Promise<Suggestion[]> {
  const suggestionByKey = new Map<string, Suggestion>();
  for (const [pageIndex, page] of pages.entries()) {
    await control.yieldControl();
    const texts = [
      page.text,
      page.recognizedCharacters?.text ?? '',
      ...page.annotations.map((annotation) => annotation.text),
    ];
    for (const value of texts.flatMap(detectSensitiveValues)) {
      const key = value.text.replace(/[ -]/g, '').toLowerCase();
      const suggestion = suggestionByKey.get(key) ?? { ...value, pageIndexes: [] };
      if (suggestion.pageIndexes.at(-1) !== pageIndex) suggestion.pageIndexes.push(pageIndex);
      suggestionByKey.set(key, suggestion);
    }
  }
  return [...suggestionByKey.values()].sort(
    (first, second) => second.pageIndexes.length - first.pageIndexes.length,
  );
}
