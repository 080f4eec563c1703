import type { LibraryContext } from '@/lib/documents/context';
import type { Annotation } from '@/lib/model/annotation';
import { rotateRect } from '@/lib/model/geometry';

import type { PageListItem } from './pageList';

/** Returns the annotations of the listed pages, at their new page indexes and rotations. */
export async function moveAnnotations(
  { repo }: LibraryContext,
  pageList: PageListItem[],
): Promise<Annotation[]> {
  const annotationsByPage = new Map<string, Annotation[]>();
  for (const documentId of new Set(pageList.map(({ source }) => source.document.id))) {
    for (const annotation of await repo.annotations.listAnnotations(documentId)) {
      const key = getPageKey(documentId, annotation.pageIndex);
      annotationsByPage.set(key, [...(annotationsByPage.get(key) ?? []), annotation]);
    }
  }
  return pageList.flatMap(({ source, pageIndex, rotation }, newPageIndex) =>
    (annotationsByPage.get(getPageKey(source.document.id, pageIndex)) ?? []).map((annotation) => ({
      ...annotation,
      pageIndex: newPageIndex,
      rect: rotateRect(annotation.rect, rotation),
      lineRects: annotation.lineRects.map((rect) => rotateRect(rect, rotation)),
    })),
  );
}

function getPageKey(documentId: string, pageIndex: number): string {
  return `${documentId}/${pageIndex}`;
}
