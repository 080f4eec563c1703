import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { searchLibrary, type SearchResult } from '@/lib/features/library/searchLibrary';

import { useLibrary } from './useLibrary';
import { useSettings } from './useSettings';

const BATCH_SIZE = 50;

interface DocumentFilter {
  isFavouritesOnly?: boolean;
  isEncryptedOnly?: boolean;
}

export interface DocumentList {
  /** Null until the first batch has loaded. */
  results: SearchResult[] | null;
  /** The query that `results` belong to. It lags behind while a newer one runs. */
  query: string;
  error: unknown;
  hasMore: boolean;
  loadMore(): void;
  retry(): void;
}

/** Lists or searches the library in the user's sort order, one batch at a time. */
export function useDocumentList(typedQuery: string, filter: DocumentFilter): DocumentList {
  const library = useLibrary();
  const { sortOrder } = useSettings().settings;
  const query = typedQuery.trim();
  const { data, error, hasNextPage, fetchNextPage, refetch } = useInfiniteQuery({
    queryKey: ['library', query === '' ? 'list' : 'search', { ...filter, query, sortOrder }],
    queryFn: async ({ pageParam: offset }) => {
      const options = { ...filter, sortOrder, limit: BATCH_SIZE, offset };
      return { query, results: await searchLibrary(library, query, options) };
    },
    initialPageParam: 0,
    getNextPageParam: (batch, batches) =>
      batch.results.length === BATCH_SIZE ? batches.length * BATCH_SIZE : undefined,
    placeholderData: keepPreviousData,
  });

  return {
    results: useMemo(() => data?.pages.flatMap((batch) => batch.results) ?? null, [data]),
    query: data?.pages[0]?.query ?? '',
    error,
    hasMore: hasNextPage,
    loadMore() {
      if (hasNextPage) void fetchNextPage({ cancelRefetch: false });
    },
    retry: refetch,
  };
}
