import { useRef, useState } from 'react';

import { useOpenDocument } from '@/context/documentSession';
import { playSelectionHaptic } from '@/hooks/haptics';
import { useJob, type Job } from '@/hooks/useJob';
import type { JobContext } from '@/lib/documents/context';
import type { DocumentText } from '@/lib/features/redact/documentText';
import { listSuggestions, type Suggestion } from '@/lib/features/redact/listSuggestions';
import { searchTerms } from '@/lib/features/redact/searchTerms';
import { isSameTerm, type TermSearch } from '@/lib/features/redact/termSearch';

export interface TermSearcher {
  job: Job;
  query: string;
  setQuery(query: string): void;
  /** The search whose term is in the field. */
  currentSearch: TermSearch | undefined;
  /** True when the field holds a term that was searched and not found. */
  isUnmatched: boolean;
  /** True when the field holds a term that was not searched yet. */
  isPending: boolean;
  /** Known after the first search. */
  unsearchablePageIndexes: number[];
  /** Not null while the user reviews them. */
  suggestions: Suggestion[] | null;
  markTerms(terms: string[]): void;
  openSuggestions(): void;
  closeSuggestions(): void;
}

function hasMatch({ marks, noteCount, isInTitle }: TermSearch): boolean {
  return marks.length > 0 || noteCount > 0 || isInTitle;
}

/** `searches` are those in the draft. `onFound` receives the new ones that found their term. */
export function useTermSearch(
  searches: TermSearch[],
  onFound: (searches: TermSearch[]) => void,
): TermSearcher {
  const source = useOpenDocument();
  const job = useJob();
  const cachedText = useRef<DocumentText | null>(null);
  const [query, setQuery] = useState('');
  const [unmatchedTerm, setUnmatchedTerm] = useState<string | null>(null);
  const [unsearchablePageIndexes, setUnsearchablePageIndexes] = useState<number[]>([]);
  const [suggestions, setSuggestions] = useState<Suggestion[] | null>(null);

  async function loadText(context: JobContext): Promise<DocumentText> {
    if (cachedText.current) return cachedText.current;
    const { readDocumentText } = await import('@/lib/features/redact/readDocumentText');
    const text = await readDocumentText(context, source);
    cachedText.current = text;
    setUnsearchablePageIndexes(text.unsearchablePageIndexes);
    return text;
  }

  function handleSearches(results: TermSearch[]): void {
    const foundSearches = results.filter(hasMatch);
    if (foundSearches.length === 0) return setUnmatchedTerm(results[0]?.text ?? null);
    playSelectionHaptic();
    onFound(foundSearches);
  }

  const term = query.trim();
  const currentSearch = searches.find((search) => isSameTerm(search.text, term));
  const isUnmatched = !currentSearch && term === unmatchedTerm;
  return {
    job,
    query,
    setQuery,
    currentSearch,
    isUnmatched,
    isPending: term !== '' && !currentSearch && !isUnmatched,
    unsearchablePageIndexes,
    suggestions,
    markTerms(terms) {
      setSuggestions(null);
      job.start(async (context) => searchTerms(context, source, await loadText(context), terms), {
        onSuccess: handleSearches,
        isSilent: true,
      });
    },
    openSuggestions() {
      job.start(async (context) => listSuggestions(await loadText(context), context), {
        onSuccess: setSuggestions,
        isSilent: true,
      });
    },
    closeSuggestions: () => setSuggestions(null),
  };
}
