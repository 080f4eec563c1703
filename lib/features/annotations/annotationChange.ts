import type { Annotation } from '@/lib/model/annotation';
import type { Repo } from '@/lib/storage/repo';

/** An addition, an edit or a deletion. */
export interface AnnotationChange {
  before: Annotation | null;
  after: Annotation | null;
}

export function invertChange({ before, after }: AnnotationChange): AnnotationChange {
  return { before: after, after: before };
}

export async function saveChange(repo: Repo, { before, after }: AnnotationChange): Promise<void> {
  if (after) await repo.annotations.saveAnnotation(after);
  else if (before) await repo.annotations.deleteAnnotation(before.id);
}
