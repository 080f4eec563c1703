import type { Annotation, AnnotationType } from '@/lib/model/annotation';

import type { Database } from './database';
import { saveRow } from './saveRow';

type AnnotationRow = {
  id: string;
  document_id: string;
  page_index: number;
  type: AnnotationType;
  rect_json: string;
  line_rects_json: string;
  color: string;
  text: string | null;
  created_at: string;
};

export function createAnnotationRow(annotation: Annotation): AnnotationRow {
  return {
    id: annotation.id,
    document_id: annotation.documentId,
    page_index: annotation.pageIndex,
    type: annotation.type,
    rect_json: JSON.stringify(annotation.rect),
    line_rects_json: JSON.stringify(annotation.lineRects),
    color: annotation.color,
    text: annotation.text,
    created_at: annotation.createdAt,
  };
}

function parseAnnotationRow(row: AnnotationRow): Annotation {
  return {
    id: row.id,
    documentId: row.document_id,
    pageIndex: row.page_index,
    type: row.type,
    rect: JSON.parse(row.rect_json),
    lineRects: JSON.parse(row.line_rects_json),
    color: row.color,
    text: row.text,
    createdAt: row.created_at,
  };
}

export class AnnotationRepo {
  constructor(private readonly database: Database) {}

  /** Returns them by page, oldest first within a page. */
  async listAnnotations(documentId: string): Promise<Annotation[]> {
    const rows = await this.database.query<AnnotationRow>(
      'SELECT * FROM annotations WHERE document_id = ? ORDER BY page_index, created_at, rowid',
      [documentId],
    );
    return rows.map(parseAnnotationRow);
  }

  /** Inserts the annotation, or replaces the one with the same id. */
  saveAnnotation(annotation: Annotation): Promise<void> {
    return saveRow(this.database, 'annotations', createAnnotationRow(annotation));
  }

  deleteAnnotation(annotationId: string): Promise<void> {
    return this.database.run('DELETE FROM annotations WHERE id = ?', [annotationId]);
  }
}
