import { useState } from 'react';

import type { JobContext } from '@/lib/documents/context';
import type { Document } from '@/lib/model/document';
import { hasErrorCode } from '@/lib/model/errors';
import type { ExternalFile } from '@/lib/services/fileStore';
import { formatCount } from '@/lib/text/format';
import { offerImportPassword } from '@/stores/importPassword';
import { showErrorToast, showToast } from '@/stores/toast';

import { playErrorHaptic, playSuccessHaptic } from './haptics';
import { useDocumentNavigation } from './useDocumentNavigation';
import { useJob, type Job } from './useJob';
import { usePasswordRequest, type PasswordRequest } from './usePasswordRequest';
import { useServices } from './useServices';
import { useSystemActivity } from './useSystemActivity';

interface ImportFailure {
  file: ExternalFile;
  error: unknown;
}

export interface PdfImport {
  job: Job;
  passwordRequest: PasswordRequest | null;
  /** The oldest failure that the user has not dismissed. */
  failure: ImportFailure | null;
  pickPdf(): void;
  importFiles(files: ExternalFile[]): void;
  dismissFailure(): void;
}

/** Imports PDFs one after another. A single one opens in the Viewer. */
export function usePdfImport(): PdfImport {
  const { filePicker } = useServices();
  const { pushDocument } = useDocumentNavigation();
  const job = useJob();
  const launchActivity = useSystemActivity();
  const { passwordRequest, requestPassword } = usePasswordRequest();
  const [failures, setFailures] = useState<ImportFailure[]>([]);

  async function importFile(
    context: JobContext,
    file: ExternalFile,
    willOpen: boolean,
  ): Promise<Document> {
    const { importPdf } = await import('@/lib/features/import/importPdf');
    let password: string | null = null;
    const document = await importPdf(context, file, async ({ wasIncorrect }) => {
      await context.yieldControl();
      password = await requestPassword(file.name, wasIncorrect);
      return password;
    });
    if (willOpen && password !== null) offerImportPassword(document.id, password);
    return document;
  }

  /** One file's failure does not stop the others. */
  async function importEachFile(context: JobContext, files: ExternalFile[]): Promise<Document[]> {
    const documents: Document[] = [];
    for (const file of files) {
      try {
        documents.push(await importFile(context, file, files.length === 1));
      } catch (error) {
        if (hasErrorCode(error, 'Cancelled')) {
          showErrorToast(error);
        } else {
          playErrorHaptic();
          setFailures((current) => [...current, { file, error }]);
        }
      }
    }
    return documents;
  }

  function importFiles(files: ExternalFile[]): void {
    job.start((context) => importEachFile(context, files), {
      isSilent: true,
      onSuccess(documents) {
        const [document] = documents;
        if (!document) return;
        playSuccessHaptic();
        if (files.length === 1) pushDocument(document.id);
        else showToast(`${formatCount(documents.length, 'document')} added to your library`);
      },
    });
  }

  async function pickPdf(): Promise<void> {
    const file = await filePicker.pickPdf();
    if (file) importFiles([file]);
  }

  return {
    job,
    passwordRequest,
    failure: failures[0] ?? null,
    pickPdf: () => launchActivity(pickPdf),
    importFiles,
    dismissFailure: () => setFailures((current) => current.slice(1)),
  };
}
