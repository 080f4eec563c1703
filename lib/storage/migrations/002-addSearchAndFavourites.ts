import type { SqlDatabase } from '@/lib/services/sqlDatabase';
import { foldText } from '@/lib/text/foldText';

/** SQLite cannot alter a CHECK constraint or add a primary key, so `documents` is rebuilt. */
export async function addSearchAndFavourites(connection: SqlDatabase): Promise<void> {
  await connection.execute(`
    CREATE TABLE new_documents (
      row_id INTEGER PRIMARY KEY AUTOINCREMENT,
      id TEXT NOT NULL UNIQUE,
      title TEXT NOT NULL,
      file_path TEXT NOT NULL,
      parent_id TEXT,
      operation TEXT NOT NULL CHECK (operation IN (
        'import_pdf', 'import_image', 'scan', 'ocr', 'sign', 'encrypt', 'redact', 'watermark',
        'decrypt', 'compress', 'edit_pages', 'extract_pages', 'merge'
      )),
      page_count INTEGER NOT NULL,
      size_bytes INTEGER NOT NULL,
      is_searchable INTEGER NOT NULL,
      is_encrypted INTEGER NOT NULL,
      is_signed INTEGER NOT NULL,
      is_redacted INTEGER NOT NULL,
      is_watermarked INTEGER NOT NULL,
      created_at TEXT NOT NULL,
      updated_at TEXT NOT NULL,
      thumbnail_path TEXT,
      folded_title TEXT NOT NULL,
      is_favourite INTEGER NOT NULL DEFAULT 0,
      last_page_index INTEGER NOT NULL DEFAULT 0,
      indexed_page_count INTEGER NOT NULL DEFAULT 0
    );
    INSERT INTO new_documents SELECT rowid, *, title, 0, 0, 0 FROM documents;
    DROP TABLE documents;
    ALTER TABLE new_documents RENAME TO documents;
    CREATE INDEX documents_by_date ON documents (created_at);
    CREATE INDEX documents_by_name ON documents (folded_title);
    CREATE INDEX documents_by_size ON documents (size_bytes);

    CREATE VIRTUAL TABLE page_texts USING fts5 (
      folded_text,
      text UNINDEXED,
      tokenize = "unicode61 remove_diacritics 0 categories 'L* N* M*'",
      prefix = '1 2 3'
    );
    INSERT INTO page_texts (page_texts, rank) VALUES ('secure-delete', 1);
  `);
  const rows = await connection.query<{ id: string; title: string }>(
    'SELECT id, title FROM documents',
    [],
  );
  for (const { id, title } of rows) {
    await connection.run('UPDATE documents SET folded_title = ? WHERE id = ?', [
      foldText(title),
      id,
    ]);
  }
}
