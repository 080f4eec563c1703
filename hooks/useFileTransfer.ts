import type { JobContext } from '@/lib/documents/context';
import type { Document } from '@/lib/model/document';
import { BYTES_PER_MEGABYTE } from '@/lib/model/limits';
import { hideToast, showErrorToast, showToast } from '@/stores/toast';

import { useJob } from './useJob';

/** Below this size the system's dialog opens before a message could be read. */
const SLOW_COPY_SIZE_BYTES = 20 * BYTES_PER_MEGABYTE;

type StartTransfer = <Result>(
  documents: Document[],
  task: (context: JobContext) => Promise<Result>,
  onSuccess?: (result: Result) => void,
) => void;

/** Runs a job that hands the files of `documents` to the system, and reports on it in toasts. */
export function useFileTransfer(): StartTransfer {
  const job = useJob();
  return (documents, task, onSuccess) => {
    const sizeBytes = documents.reduce((sum, document) => sum + document.sizeBytes, 0);
    if (sizeBytes > SLOW_COPY_SIZE_BYTES) {
      showToast('Getting ready', { label: 'Cancel', onPress: job.cancel });
    }
    job.start(task, {
      isSilent: true,
      onSuccess(result) {
        hideToast();
        onSuccess?.(result);
      },
      onError(error) {
        showErrorToast(error);
        return true;
      },
    });
  };
}
