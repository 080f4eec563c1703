import type { Annotation } from '@/lib/model/annotation';
import type { Document } from '@/lib/model/document';
import type { OcrResult, PageOcrResult } from '@/lib/model/ocrResult';
import type { SqlValue } from '@/lib/services/sqlDatabase';
import { foldText } from '@/lib/text/foldText';

import { createAnnotationRow } from './annotationRepo';
import type { Database } from './database';
import {
  getFilterSql,
  getOrderSql,
  getPagingParameters,
  type DocumentListOptions,
} from './documentListOptions';
import { createDocumentRow, parseDocumentRow, type DocumentRow } from './documentRow';
import type { LibraryPaths } from './libraryPaths';
import { saveRow } from './saveRow';
import { deletePageTexts } from './textIndexRepo';

export interface DocumentRecord {
  document: Document;
  /** The ids of the documents that it was made from, and of their own ancestors. */
  ancestorIds: string[];
  annotations: Annotation[];
  ocrResults: PageOcrResult[];
}

export interface StorageUsage {
  documentCount: number;
  sizeBytes: number;
}

export class DocumentRepo {
  constructor(
    private readonly database: Database,
    private readonly paths: LibraryPaths,
  ) {}

  async findDocument(documentId: string): Promise<Document | null> {
    const [document] = await this.selectDocuments('WHERE id = ?', [documentId]);
    return document ?? null;
  }

  listDocuments(options: DocumentListOptions = {}): Promise<Document[]> {
    return this.selectDocuments(
      `WHERE ${getFilterSql(options)} ORDER BY ${getOrderSql(options)} LIMIT ? OFFSET ?`,
      getPagingParameters(options),
    );
  }

  /** Returns the ancestors that are still in the library, newest first. */
  listAncestors(documentId: string): Promise<Document[]> {
    return this.selectDocuments(
      `WHERE id IN (SELECT ancestor_id FROM document_ancestors WHERE document_id = ?)
       ORDER BY ${getOrderSql({ sortOrder: 'date' })}`,
      [documentId],
    );
  }

  listOcrResults(documentId: string): Promise<OcrResult[]> {
    return this.database.query<OcrResult>(
      `SELECT document_id AS documentId, page_index AS pageIndex, status, confidence,
              latin_ratio AS latinRatio
       FROM ocr_results WHERE document_id = ? ORDER BY page_index`,
      [documentId],
    );
  }

  async getStorageUsage(): Promise<StorageUsage> {
    const [usage] = await this.database.query<StorageUsage>(
      'SELECT count(*) AS documentCount, total(size_bytes) AS sizeBytes FROM documents',
    );
    return usage ?? { documentCount: 0, sizeBytes: 0 };
  }

  /** Inserts every row of the record, and takes its files off the orphan list, atomically. */
  insertDocument({
    document,
    ancestorIds,
    annotations,
    ocrResults,
  }: DocumentRecord): Promise<void> {
    const row = createDocumentRow(document, this.paths);
    return this.database.runTransaction(async (connection) => {
      await saveRow(connection, 'documents', row);
      await connection.run(
        'INSERT OR IGNORE INTO document_ancestors SELECT ?, value FROM json_each(?)',
        [document.id, JSON.stringify(ancestorIds)],
      );
      await connection.run(
        `INSERT INTO ocr_results
         SELECT ?, value ->> 'pageIndex', value ->> 'status', value ->> 'confidence',
                value ->> 'latinRatio'
         FROM json_each(?)`,
        [document.id, JSON.stringify(ocrResults)],
      );
      for (const annotation of annotations) {
        await saveRow(connection, 'annotations', createAnnotationRow(annotation));
      }
      await connection.run('DELETE FROM orphan_files WHERE file_path IN (?, ?)', [
        row.file_path,
        row.thumbnail_path,
      ]);
    });
  }

  /** Deletes every row of the document, and puts its files on the orphan list, atomically. */
  deleteDocument(documentId: string): Promise<void> {
    return this.database.runTransaction(async (connection) => {
      await connection.run(
        `INSERT INTO orphan_files
         SELECT file_path FROM documents WHERE id = ?
         UNION SELECT thumbnail_path FROM documents WHERE id = ? AND thumbnail_path NOT NULL`,
        [documentId, documentId],
      );
      await deletePageTexts(connection, documentId);
      await connection.run('DELETE FROM documents WHERE id = ?', [documentId]);
    });
  }

  setTitle(documentId: string, title: string, updatedAt: string): Promise<void> {
    return this.database.run(
      'UPDATE documents SET title = ?, folded_title = ?, updated_at = ? WHERE id = ?',
      [title, foldText(title), updatedAt, documentId],
    );
  }

  setFavourite(documentId: string, isFavourite: boolean): Promise<void> {
    return this.database.run('UPDATE documents SET is_favourite = ? WHERE id = ?', [
      Number(isFavourite),
      documentId,
    ]);
  }

  setLastPageIndex(documentId: string, pageIndex: number): Promise<void> {
    return this.database.run('UPDATE documents SET last_page_index = ? WHERE id = ?', [
      pageIndex,
      documentId,
    ]);
  }

  private async selectDocuments(clauses: string, parameters: SqlValue[]): Promise<Document[]> {
    const sql = `SELECT * FROM documents ${clauses}`;
    const rows = await this.database.query<DocumentRow>(sql, parameters);
    return rows.map((row) => parseDocumentRow(row, this.paths));
  }
}
