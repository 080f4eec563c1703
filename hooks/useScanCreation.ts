import { DEFAULT_LIMIT_BYTES } from '@/lib/features/compress/sizeLimit';
import type { CreatedScan } from '@/lib/features/scan/createScanDocument';
import { createDefaultTitle, type ScanSession } from '@/lib/features/scan/scanSession';
import { formatFileSize } from '@/lib/text/format';
import { useCreatedScanStore } from '@/stores/createdScan';
import { hideToast, showToast } from '@/stores/toast';

import { useDocumentNavigation } from './useDocumentNavigation';
import { useJob, type Job } from './useJob';
import { useScanSession } from './useScanSession';
import type { UnsavedWorkGuard } from './useUnsavedWorkGuard';

/** Makes the session's PDF, then opens it in the Viewer. */
export function useScanCreation(guard: UnsavedWorkGuard): {
  job: Job;
  createPdf(session: ScanSession): void;
} {
  const job = useJob();
  const { endSession } = useScanSession();
  const { openDocument, openTool, returnToLibrary } = useDocumentNavigation();

  function showCreatedScan(createdScan: CreatedScan): void {
    const { document, ocrResults, isOcrUnavailable } = createdScan;
    guard.leave(() => openDocument(document.id));
    if (isOcrUnavailable || ocrResults.some(({ status }) => status !== 'searchable')) {
      useCreatedScanStore.setState({ createdScan });
    } else if (document.sizeBytes > DEFAULT_LIMIT_BYTES) {
      showToast(`PDF created, ${formatFileSize(document.sizeBytes)}`, {
        label: 'Make smaller',
        onPress() {
          // Another document may be open by now.
          returnToLibrary();
          openTool(document.id, 'compress');
        },
      });
    }
  }

  function createPdf(session: ScanSession): void {
    hideToast();
    job.start(
      async (context) => {
        const { createScanDocument } = await import('@/lib/features/scan/createScanDocument');
        const title = session.title.trim() || createDefaultTitle();
        const createdScan = await createScanDocument(context, { ...session, title });
        endSession(session.pages);
        return createdScan;
      },
      { onSuccess: showCreatedScan },
    );
  }

  return { job, createPdf };
}
