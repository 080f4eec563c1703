import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Document } from '@/lib/model/document';

import { useLibrary } from './useLibrary';

/** `data` is null when the library has no such document. A null `documentId` reads nothing. */
export function useDocument(documentId: string | null): UseQueryResult<Document | null> {
  const { repo } = useLibrary();
  return useQuery({
    queryKey: ['library', 'document', documentId],
    queryFn: documentId === null ? skipToken : () => repo.documents.findDocument(documentId),
  });
}
