import type { Annotation } from '@/lib/model/annotation';
import type { Repo } from '@/lib/storage/repo';

export function createAnnotationsQuery(
  repo: Repo,
  documentId: string,
): { queryKey: string[]; queryFn(): Promise<Annotation[]> } {
  return {
    queryKey: ['library', 'annotations', documentId],
    queryFn: () => repo.annotations.listAnnotations(documentId),
  };
}
