import type { LibraryContext } from '@/lib/documents/context';
import { normalizeTitle } from '@/lib/documents/titles';

export function renameDocument(
  { repo }: LibraryContext,
  documentId: string,
  title: string,
): Promise<void> {
  return repo.documents.setTitle(documentId, normalizeTitle(title), new Date().toISOString());
}
