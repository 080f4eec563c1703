import type { SqlDatabase } from '@/lib/services/sqlDatabase';

export function createLibrary(connection: SqlDatabase): Promise<void> {
  return connection.execute(`
    CREATE TABLE documents (
      id TEXT PRIMARY KEY,
      title TEXT NOT NULL,
      file_path TEXT NOT NULL,
      parent_id TEXT,
      operation TEXT NOT NULL CHECK (operation IN (
        'import_pdf', 'import_image', 'scan', 'ocr', 'sign', 'encrypt', 'redact', 'watermark'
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
      thumbnail_path TEXT
    );

    -- Every document that a copy descends from. Unlike parent_id, it spans deleted documents.
    CREATE TABLE document_ancestors (
      document_id TEXT NOT NULL REFERENCES documents (id) ON DELETE CASCADE,
      ancestor_id TEXT NOT NULL,
      PRIMARY KEY (document_id, ancestor_id)
    ) WITHOUT ROWID;

    CREATE TABLE annotations (
      id TEXT PRIMARY KEY,
      document_id TEXT NOT NULL REFERENCES documents (id) ON DELETE CASCADE,
      page_index INTEGER NOT NULL,
      type TEXT NOT NULL CHECK (type IN ('highlight', 'underline', 'note')),
      rect_json TEXT NOT NULL,
      line_rects_json TEXT NOT NULL,
      color TEXT NOT NULL,
      text TEXT,
      created_at TEXT NOT NULL
    );
    CREATE INDEX annotations_by_document ON annotations (document_id, page_index);

    CREATE TABLE ocr_results (
      document_id TEXT NOT NULL REFERENCES documents (id) ON DELETE CASCADE,
      page_index INTEGER NOT NULL,
      status TEXT NOT NULL,
      confidence REAL NOT NULL,
      latin_ratio REAL NOT NULL,
      PRIMARY KEY (document_id, page_index)
    ) WITHOUT ROWID;

    -- Library files that no document owns, because it is being added or deleted.
    CREATE TABLE orphan_files (file_path TEXT PRIMARY KEY) WITHOUT ROWID;
  `);
}
