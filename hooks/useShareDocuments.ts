import { shareDocuments } from '@/lib/features/export/shareDocuments';
import type { Document } from '@/lib/model/document';

import { useFileTransfer } from './useFileTransfer';

export function useShareDocuments(): (documents: Document[]) => void {
  const startTransfer = useFileTransfer();
  return (documents) => startTransfer(documents, (context) => shareDocuments(context, documents));
}
