import { randomUUID } from 'node:crypto';

import type { LibraryContext } from '@/lib/documents/context';
import type { Annotation } from '@/lib/model/annotation';
import type { Document } from '@/lib/model/document';

export const MARK_RECT = { x: 0.1, y: 0.6, w: 0.5, h: 0.1 };

/** Defaults to a yellow highlight over `MARK_RECT` on the first page. */
export function createAnnotation(documentId: string, fields: Partial<Annotation> = {}): Annotation {
  const { type = 'highlight', rect = MARK_RECT } = fields;
  return {
    id: randomUUID(),
    documentId,
    pageIndex: 0,
    type,
    rect,
    lineRects: type === 'note' ? [] : [rect],
    color: '#FACC15',
    text: null,
    createdAt: '2027-01-10T09:41:00.000Z',
    ...fields,
  };
}

export function storeAnnotation(
  { repo }: LibraryContext,
  document: Document,
  fields?: Partial<Annotation>,
) {
  return repo.annotations.saveAnnotation(createAnnotation(document.id, fields));
}
