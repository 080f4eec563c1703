import type { LibraryContext } from '@/lib/documents/context';
import type { Document } from '@/lib/model/document';

/** Returns the library's documents that still show what the protected or redacted `copy` hides. */
export async function listExposedAncestors(
  { repo }: LibraryContext,
  copy: Document,
): Promise<Document[]> {
  const ancestors = await repo.documents.listAncestors(copy.id);
  if (copy.operation === 'redact') return ancestors;
  return copy.operation === 'encrypt' ? ancestors.filter((ancestor) => !ancestor.isEncrypted) : [];
}
