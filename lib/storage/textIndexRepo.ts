import type { Document } from '@/lib/model/document';
import type { SqlDatabase } from '@/lib/services/sqlDatabase';
import { foldText } from '@/lib/text/foldText';

import type { Database } from './database';
import {
  getFilterSql,
  getOrderSql,
  getPagingParameters,
  type DocumentListOptions,
} from './documentListOptions';
import { parseDocumentRow, type DocumentRow } from './documentRow';
import { createIndexedText, createMatchExpression } from './ftsText';
import type { LibraryPaths } from './libraryPaths';

/**
 * A page's rowid is `documents.row_id * ROWIDS_PER_DOCUMENT + pageIndex`, so a search groups its
 * matches by document without reading their rows. Stored libraries depend on this value.
 */
const ROWIDS_PER_DOCUMENT = 4096;

export interface IndexingTask {
  document: Document;
  indexedPageCount: number;
}

export interface DocumentMatch {
  document: Document;
  /** The first page that has every word, or null when only the title matches. */
  page: { pageIndex: number; text: string } | null;
}

export function deletePageTexts(connection: SqlDatabase, documentId: string): Promise<void> {
  const firstRowid = `(SELECT row_id * ${ROWIDS_PER_DOCUMENT} FROM documents WHERE id = ?)`;
  return connection.run(
    `DELETE FROM page_texts
     WHERE rowid >= ${firstRowid} AND rowid < ${firstRowid} + ${ROWIDS_PER_DOCUMENT}`,
    [documentId, documentId],
  );
}

export class TextIndexRepo {
  constructor(
    private readonly database: Database,
    private readonly paths: LibraryPaths,
  ) {}

  /** Returns the unprotected documents that have pages left to index, newest first. */
  async listIndexingTasks(): Promise<IndexingTask[]> {
    const rows = await this.database.query<DocumentRow & { indexed_page_count: number }>(
      `SELECT * FROM documents WHERE NOT is_encrypted AND indexed_page_count < page_count
       ORDER BY row_id DESC`,
    );
    return rows.map((row) => ({
      document: parseDocumentRow(row, this.paths),
      indexedPageCount: row.indexed_page_count,
    }));
  }

  /** Indexes consecutive pages. It stores nothing for a deleted or protected document. */
  addPageTexts(documentId: string, firstPageIndex: number, texts: string[]): Promise<void> {
    return this.database.runTransaction(async (connection) => {
      for (const [offset, text] of texts.entries()) {
        if (text.trim() === '') continue;
        await connection.run(
          `INSERT OR REPLACE INTO page_texts (rowid, folded_text, text)
           SELECT row_id * ${ROWIDS_PER_DOCUMENT} + ?, ?, ?
           FROM documents WHERE id = ? AND NOT is_encrypted`,
          [firstPageIndex + offset, createIndexedText(text), text, documentId],
        );
      }
      await connection.run('UPDATE documents SET indexed_page_count = ? WHERE id = ?', [
        firstPageIndex + texts.length,
        documentId,
      ]);
    });
  }

  /** Finds the documents that have all `words` in their title or on one page, title matches first. */
  async searchDocuments(words: string[], options: DocumentListOptions): Promise<DocumentMatch[]> {
    const isTitleMatchSql = words.map(() => 'instr(folded_title, ?)').join(' AND ');
    const orderBySql = `is_title_match DESC, ${getOrderSql(options)}`;
    const rows = await this.database.query<
      DocumentRow & { page_rowid: number | null; page_text: string | null }
    >(
      `WITH matches AS (
         SELECT row_id, min(page_rowid) AS page_rowid, max(is_title_match) AS is_title_match
         FROM (
           SELECT rowid / ${ROWIDS_PER_DOCUMENT} AS row_id, min(rowid) AS page_rowid,
                  0 AS is_title_match
           FROM page_texts WHERE page_texts MATCH ? GROUP BY 1
           UNION ALL
           SELECT row_id, NULL, 1 FROM documents WHERE ${isTitleMatchSql}
         )
         GROUP BY row_id
       ), results AS (
         SELECT matches.* FROM matches JOIN documents USING (row_id)
         WHERE ${getFilterSql(options)} ORDER BY ${orderBySql} LIMIT ? OFFSET ?
       )
       SELECT *, (SELECT text FROM page_texts WHERE rowid = page_rowid) AS page_text
       FROM results JOIN documents USING (row_id) ORDER BY ${orderBySql}`,
      [createMatchExpression(words), ...words.map(foldText), ...getPagingParameters(options)],
    );
    return rows.map((row) => ({
      document: parseDocumentRow(row, this.paths),
      page:
        row.page_rowid === null || row.page_text === null
          ? null
          : { pageIndex: row.page_rowid % ROWIDS_PER_DOCUMENT, text: row.page_text },
    }));
  }
}
