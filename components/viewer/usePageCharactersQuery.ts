import { queryOptions, type UseQueryOptions } from '@tanstack/react-query';

import { useOpenDocument } from '@/context/documentSession';
import { useServices } from '@/hooks/useServices';
import type { PageCharacters } from '@/lib/services/pdfEngine';

type PageCharactersQuery = UseQueryOptions<
  PageCharacters,
  Error,
  PageCharacters,
  (string | number)[]
>;

/** Returns a function that describes the query for one page's character boxes. */
export function usePageCharactersQuery(): (pageIndex: number) => PageCharactersQuery {
  const { pdfEngine } = useServices();
  const { document, handle } = useOpenDocument();

  return (pageIndex) =>
    queryOptions({
      queryKey: ['page-characters', document.id, pageIndex],
      queryFn: () => pdfEngine.extractPageCharacters(handle, pageIndex),
    });
}
