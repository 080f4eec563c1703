import type { ReactNode } from 'react';

import { FailureSheet } from '@/components/job/FailureSheet';
import { JobSheet } from '@/components/job/JobSheet';
import { PasswordSheet } from '@/components/ui/PasswordSheet';
import type { PdfImport } from '@/hooks/usePdfImport';
import { hasErrorCode } from '@/lib/model/errors';

export function PdfImportSheets({ pdfImport }: { pdfImport: PdfImport }): ReactNode {
  const { job, passwordRequest, failure, dismissFailure } = pdfImport;

  if (passwordRequest) return <PasswordSheet key={passwordRequest.id} {...passwordRequest} />;
  if (job.isRunning || !failure) {
    return <JobSheet job={job} title="Importing" icon="file-pdf-box" tone="red" />;
  }

  const { file, error } = failure;
  const isFileRefused = hasErrorCode(error, 'Corrupt') || hasErrorCode(error, 'FileTooLarge');
  return (
    <FailureSheet
      error={error}
      subtitle={file.name}
      retryLabel={isFileRefused ? 'Choose another' : undefined}
      onClose={dismissFailure}
      onRetry={() => {
        dismissFailure();
        if (isFileRefused) pdfImport.pickPdf();
        else pdfImport.importFiles([file]);
      }}
    />
  );
}
