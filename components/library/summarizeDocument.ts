import type { Document } from '@/lib/model/document';
import { formatCount, formatDate, formatFileSize } from '@/lib/text/format';

/** Returns, for example, "12 pages · 1.4 MB · Today". */
export function summarizeDocument({ pageCount, sizeBytes, createdAt }: Document): string {
  return `${formatCount(pageCount, 'page')} · ${formatFileSize(sizeBytes)} · ${formatDate(createdAt)}`;
}
