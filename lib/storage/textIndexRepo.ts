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

/** A search for the first 40 results tries the first 40 times this many documents before all. */
const CANDIDATES_PER_RESULT = 5;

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
    // A common word has enough results among the first documents in the sort order. Ignoring the
    // other documents' pages halves the time of its search.
    const { limit = Infinity, offset = 0 } = options;
    const candidateCount = (offset + limit) * CANDIDATES_PER_RESULT;
    if (candidateCount < (await this.countDocuments(options))) {
      const matches = await this.queryMatches(words, options, candidateCount);
      if (matches.length === limit) return matches;
    }
    return this.queryMatches(words, options, null);
  }

  private async countDocuments(options: DocumentListOptions): Promise<number> {
    const [row] = await this.database.query<{ document_count: number }>(
      `SELECT count(*) AS document_count FROM documents WHERE ${getFilterSql(options)}`,
    );
    return row?.document_count ?? 0;
  }

  /** Searches the first `candidateCount` title matches and documents in the sort order, or all. */
  private async queryMatches(
    words: string[],
    options: DocumentListOptions,
    candidateCount: number | null,
  ): Promise<DocumentMatch[]> {
    const isTitleMatchSql = words.map(() => 'instr(folded_title, ?)').join(' AND ');
    const isCandidateSql =
      candidateCount === null ? 'TRUE' : `rowid / ${ROWIDS_PER_DOCUMENT} IN candidates`;
    // A negative LIMIT means none.
    const candidateLimit = candidateCount ?? -1;
    const filterSql = getFilterSql(options);
    const orderSql = getOrderSql(options);
    const rows = await this.database.query<
      DocumentRow & { page_rowid: number | null; page_text: string | null }
    >(
      `WITH title_matches AS (
         SELECT row_id FROM documents WHERE ${filterSql} AND ${isTitleMatchSql}
         ORDER BY ${orderSql} LIMIT ?
       ), first_documents AS (
         SELECT row_id FROM documents WHERE ${filterSql} ORDER BY ${orderSql} LIMIT ?
       ), candidates AS (
         SELECT row_id FROM title_matches UNION ALL SELECT row_id FROM first_documents
       ), matches AS (
         SELECT row_id, min(page_rowid) AS page_rowid, max(is_title_match) AS is_title_match
         FROM (
           SELECT rowid / ${ROWIDS_PER_DOCUMENT} AS row_id, min(rowid) AS page_rowid,
                  0 AS is_title_match
           FROM page_texts WHERE page_texts MATCH ? AND ${isCandidateSql} GROUP BY 1
           UNION ALL
           SELECT row_id, NULL, 1 FROM title_matches
         )
         GROUP BY row_id
       ), results AS (
         SELECT matches.* FROM matches JOIN documents USING (row_id)
         WHERE ${filterSql} ORDER BY is_title_match DESC, ${orderSql} LIMIT ? OFFSET ?
       )
       SELECT *, (SELECT text FROM page_texts WHERE rowid = page_rowid) AS page_text
       FROM results JOIN documents USING (row_id) ORDER BY is_title_match DESC, ${orderSql}`,
      [
        ...words.map(foldText),
        candidateLimit,
        candidateLimit,
        createMatchExpression(words),
        ...getPagingParameters(options),
      ],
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
