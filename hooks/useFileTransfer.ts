import { useState } from 'react';

import type { JobContext } from '@/lib/documents/context';
import { createDefaultRequest, type ExportDestination } from '@/lib/features/export/exportRequest';
import { shareDocuments } from '@/lib/features/export/shareDocuments';
import type { Document } from '@/lib/model/document';
import { BYTES_PER_MEGABYTE } from '@/lib/model/limits';
import { hideToast, showErrorToast, showToast } from '@/stores/toast';

import { playSuccessHaptic } from './haptics';
import { useJob } from './useJob';
import { useLibrary } from './useLibrary';

/** Below this size the system's dialog opens before a message could be read. */
const SLOW_COPY_SIZE_BYTES = 20 * BYTES_PER_MEGABYTE;

interface TransferRequest {
  destination: ExportDestination;
  documents: Document[];
  /** Resolves to `'saved'` when the file has been written outside the app. */
  task(context: JobContext): Promise<unknown>;
}

export interface FileTransfer {
  shareFiles(documents: Document[]): void;
  saveFile(document: Document): void;
  /** A request that would leave annotations out. `TransferSheet` asks about it. */
  pendingRequest: TransferRequest | null;
  startTransfer(request: TransferRequest): void;
  dismissRequest(): void;
}

async function saveDocument(context: JobContext, document: Document): Promise<unknown> {
  const { exportDocument } = await import('@/lib/features/export/exportDocument');
  const request = { ...createDefaultRequest(document), includesAnnotations: false };
  return exportDocument(context, { document, source: null }, request, 'save');
}

/** Hands documents' files, as stored, to the share sheet or the save dialog. */
export function useFileTransfer(): FileTransfer {
  const { repo } = useLibrary();
  const job = useJob();
  const [pendingRequest, setPendingRequest] = useState<TransferRequest | null>(null);

  function startTransfer({ documents, task }: TransferRequest): void {
    setPendingRequest(null);
    const sizeBytes = documents.reduce((sum, document) => sum + document.sizeBytes, 0);
    if (sizeBytes > SLOW_COPY_SIZE_BYTES) {
      showToast('Getting ready', { label: 'Cancel', onPress: job.cancel });
    }
    job.start(task, {
      isSilent: true,
      onSuccess(outcome) {
        if (outcome !== 'saved') return hideToast();
        playSuccessHaptic();
        showToast('Saved to your device');
      },
      onError(error) {
        showErrorToast(error);
        return true;
      },
    });
  }

  function requestTransfer(request: TransferRequest): void {
    Promise.all(request.documents.map(({ id }) => repo.annotations.listAnnotations(id))).then(
      (annotationLists) => {
        if (annotationLists.some((list) => list.length > 0)) setPendingRequest(request);
        else startTransfer(request);
      },
      showErrorToast,
    );
  }

  return {
    shareFiles: (documents) =>
      requestTransfer({
        destination: 'share',
        documents,
        task: (context) => shareDocuments(context, documents),
      }),
    saveFile: (document) =>
      requestTransfer({
        destination: 'save',
        documents: [document],
        task: (context) => saveDocument(context, document),
      }),
    pendingRequest,
    startTransfer,
    dismissRequest: () => setPendingRequest(null),
  };
}
