import type { Document } from '@/lib/model/document';
import { formatCount } from '@/lib/text/format';

/** For example "12 pages · Searchable". */
export function getDocumentSubtitle({ pageCount, isEncrypted, isSearchable }: Document): string {
  const pages = formatCount(pageCount, 'page');
  if (isEncrypted) return `${pages} · Encrypted`;
  return isSearchable ? `${pages} · Searchable` : pages;
}
