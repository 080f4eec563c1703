import { useState } from 'react';

import { useDocumentSession } from '@/context/documentSession';
import { playSuccessHaptic } from '@/hooks/haptics';
import { type Job, useJob } from '@/hooks/useJob';
import { CertificateSignatureError } from '@/lib/features/export/certificateSignatureError';
import { DamagedPagesError } from '@/lib/features/export/damagedPagesError';
import {
  type ExportDestination,
  type ExportJob,
  type ExportRequest,
  isExactCopy,
} from '@/lib/features/export/exportRequest';
import type { Annotation } from '@/lib/model/annotation';
import { showToast } from '@/stores/toast';

export type ExportRefusal = CertificateSignatureError | DamagedPagesError;

interface ExportJobControl {
  job: Job;
  /** The latest export. It is `queued` while it waits for a password or a confirmation. */
  exportJob: ExportJob | null;
  /** Why the queued export needs a confirmation. */
  refusal: ExportRefusal | null;
  startExport(request: ExportRequest, destination: ExportDestination): Promise<void>;
  clearExport(): void;
}

export function useExportJob(annotations: Annotation[]): ExportJobControl {
  const { document, requestUnlock } = useDocumentSession();
  const job = useJob();
  const [exportJob, setExportJob] = useState<ExportJob | null>(null);
  const [refusal, setRefusal] = useState<ExportRefusal | null>(null);

  async function startExport(
    request: ExportRequest,
    destination: ExportDestination,
  ): Promise<void> {
    const setState = (state: ExportJob['state']): void =>
      setExportJob({ ...request, documentId: document.id, destination, state });

    setState('queued');
    setRefusal(null);
    const needsSource = !isExactCopy(document, request, annotations);
    const source = needsSource ? await requestUnlock() : null;
    if (needsSource && !source) return setState('cancelled');

    job.start(
      async (context) => {
        setState('rendering');
        context.signal.addEventListener('abort', () => setState('cancelled'));
        const { exportDocument } = await import('@/lib/features/export/exportDocument');
        return exportDocument(context, { document, source }, request, destination);
      },
      {
        isSilent: true,
        onSuccess(outcome) {
          setState(outcome === 'cancelled' ? 'cancelled' : 'done');
          if (outcome === 'saved') playSuccessHaptic();
          if (outcome === 'cancelled') showToast('Cancelled. Nothing was saved.');
        },
        onError(error) {
          const isRefused =
            error instanceof CertificateSignatureError || error instanceof DamagedPagesError;
          setState(isRefused ? 'queued' : 'failed');
          setRefusal(isRefused ? error : null);
          return isRefused;
        },
      },
    );
  }

  function clearExport(): void {
    setExportJob(null);
    setRefusal(null);
  }

  return { job, exportJob, refusal, startExport, clearExport };
}
