export type Operation =
  | 'import_pdf'
  | 'import_image'
  | 'scan'
  | 'ocr'
  | 'sign'
  | 'encrypt'
  | 'redact'
  | 'watermark'
  | 'decrypt'
  | 'compress'
  | 'edit_pages'
  | 'extract_pages'
  | 'merge';

export interface Document {
  id: string;
  title: string;
  /** Absolute path. The database stores it relative to the library directory. */
  filePath: string;
  /** The source document's id. It is kept when the source is deleted. */
  parentId: string | null;
  operation: Operation;
  pageCount: number;
  sizeBytes: number;
  isSearchable: boolean;
  /** True when the file needs a non-empty password to open. */
  isEncrypted: boolean;
  isSigned: boolean;
  isRedacted: boolean;
  isWatermarked: boolean;
  /** ISO 8601, UTC. */
  createdAt: string;
  /** ISO 8601, UTC. */
  updatedAt: string;
  /** Absolute path, or null for an encrypted document, whose pages are never stored in plaintext. */
  thumbnailPath: string | null;
  isFavourite: boolean;
  lastPageIndex: number;
}

export type DocumentSortOrder = 'date' | 'name' | 'size';
