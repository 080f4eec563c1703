import { createDefaultRequest } from '@/lib/features/export/exportRequest';
import type { Document } from '@/lib/model/document';
import { showToast } from '@/stores/toast';

import { playSuccessHaptic } from './haptics';
import { useFileTransfer } from './useFileTransfer';

/** Offers a document's file, as stored, in the system's save dialog. */
export function useSaveDocument(): (document: Document) => void {
  const startTransfer = useFileTransfer();
  return (document) =>
    startTransfer(
      [document],
      async (context) => {
        const { exportDocument } = await import('@/lib/features/export/exportDocument');
        const request = { ...createDefaultRequest(document), includesAnnotations: false };
        return exportDocument(context, { document, source: null }, request, 'save');
      },
      (outcome) => {
        if (outcome !== 'saved') return;
        playSuccessHaptic();
        showToast('Saved to your device');
      },
    );
}
