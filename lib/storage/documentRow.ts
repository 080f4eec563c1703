import type { Document, Operation } from '@/lib/model/document';
import { foldText } from '@/lib/text/foldText';

import type { LibraryPaths } from './libraryPaths';

export type DocumentRow = {
  id: string;
  title: string;
  folded_title: string;
  file_path: string;
  parent_id: string | null;
  operation: Operation;
  page_count: number;
  size_bytes: number;
  is_searchable: number;
  is_encrypted: number;
  is_signed: number;
  is_redacted: number;
  is_watermarked: number;
  created_at: string;
  updated_at: string;
  thumbnail_path: string | null;
  is_favourite: number;
  last_page_index: number;
};

export function parseDocumentRow(row: DocumentRow, paths: LibraryPaths): Document {
  return {
    id: row.id,
    title: row.title,
    filePath: paths.getAbsolutePath(row.file_path),
    parentId: row.parent_id,
    operation: row.operation,
    pageCount: row.page_count,
    sizeBytes: row.size_bytes,
    isSearchable: row.is_searchable === 1,
    isEncrypted: row.is_encrypted === 1,
    isSigned: row.is_signed === 1,
    isRedacted: row.is_redacted === 1,
    isWatermarked: row.is_watermarked === 1,
    createdAt: row.created_at,
    updatedAt: row.updated_at,
    thumbnailPath: row.thumbnail_path && paths.getAbsolutePath(row.thumbnail_path),
    isFavourite: row.is_favourite === 1,
    lastPageIndex: row.last_page_index,
  };
}

export function createDocumentRow(document: Document, paths: LibraryPaths): DocumentRow {
  return {
    id: document.id,
    title: document.title,
    folded_title: foldText(document.title),
    file_path: paths.getRelativePath(document.filePath),
    parent_id: document.parentId,
    operation: document.operation,
    page_count: document.pageCount,
    size_bytes: document.sizeBytes,
    is_searchable: Number(document.isSearchable),
    is_encrypted: Number(document.isEncrypted),
    is_signed: Number(document.isSigned),
    is_redacted: Number(document.isRedacted),
    is_watermarked: Number(document.isWatermarked),
    created_at: document.createdAt,
    updated_at: document.updatedAt,
    thumbnail_path: document.thumbnailPath && paths.getRelativePath(document.thumbnailPath),
    is_favourite: Number(document.isFavourite),
    last_page_index: document.lastPageIndex,
  };
}
