import { shareDocuments } from '@/lib/features/export/shareDocuments';
import type { Document } from '@/lib/model/document';
import { BYTES_PER_MEGABYTE } from '@/lib/model/limits';
import { hideToast, showErrorToast, showToast } from '@/stores/toast';

import { useJob } from './useJob';

/** Below this size the share sheet opens before a message could be read. */
const SLOW_COPY_SIZE_BYTES = 20 * BYTES_PER_MEGABYTE;

export function useShareDocuments(): (documents: Document[]) => void {
  const job = useJob();
  return (documents) => {
    const sizeBytes = documents.reduce((sum, document) => sum + document.sizeBytes, 0);
    if (sizeBytes > SLOW_COPY_SIZE_BYTES) {
      showToast('Getting ready to share', { label: 'Cancel', onPress: job.cancel });
    }
    job.start((context) => shareDocuments(context, documents), {
      isSilent: true,
      onSuccess: hideToast,
      onError(error) {
        showErrorToast(error);
        return true;
      },
    });
  };
}
