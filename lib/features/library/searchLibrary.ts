import type { LibraryContext } from '@/lib/documents/context';
import type { Document } from '@/lib/model/document';
import type { DocumentListOptions } from '@/lib/storage/documentListOptions';

import { createSnippet, type Snippet } from './createSnippet';

const MAX_WORD_COUNT = 32;

export interface SearchResult {
  document: Document;
  /** Null when only the title matches. */
  hit: { pageIndex: number; snippet: Snippet } | null;
}

/** Searches titles and page text, ignoring case and diacritics. A blank query lists every document. */
export async function searchLibrary(
  { repo }: LibraryContext,
  query: string,
  options: DocumentListOptions = {},
): Promise<SearchResult[]> {
  const words = query.match(/[^\s\0]+/g)?.slice(0, MAX_WORD_COUNT);
  if (!words) {
    const documents = await repo.documents.listDocuments(options);
    return documents.map((document) => ({ document, hit: null }));
  }
  const matches = await repo.textIndex.searchDocuments(words, options);
  return matches.map(({ document, page }) => ({
    document,
    hit: page && { pageIndex: page.pageIndex, snippet: createSnippet(page.text, words.join(' ')) },
  }));
}
