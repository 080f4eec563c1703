import type { DocumentSortOrder } from '@/lib/model/document';

export interface DocumentListOptions {
  sortOrder?: DocumentSortOrder;
  isFavouritesOnly?: boolean;
  isEncryptedOnly?: boolean;
  /** Defaults to no limit. */
  limit?: number;
  offset?: number;
}

const ORDER_BY_SQL: Record<DocumentSortOrder, string> = {
  date: 'created_at DESC, row_id DESC',
  name: 'folded_title, row_id',
  size: 'size_bytes DESC, row_id DESC',
};

export function getFilterSql({ isFavouritesOnly, isEncryptedOnly }: DocumentListOptions): string {
  return `${isFavouritesOnly ? 'is_favourite' : 'TRUE'} AND ${isEncryptedOnly ? 'is_encrypted' : 'TRUE'}`;
}

export function getOrderSql({ sortOrder = 'date' }: DocumentListOptions): string {
  return ORDER_BY_SQL[sortOrder];
}

/** Returns the values for `LIMIT ? OFFSET ?`. */
export function getPagingParameters({ limit = -1, offset = 0 }: DocumentListOptions): number[] {
  return [limit, offset];
}
