import type { ReactElement } from 'react';

import { DocumentCard } from '@/components/library/DocumentCard';
import { useDocumentSession } from '@/context/documentSession';
import { type ExportRequest, isExactCopy } from '@/lib/features/export/exportRequest';
import type { Annotation } from '@/lib/model/annotation';
import { formatFileSize } from '@/lib/text/format';

import { describeFiles, describePageRange } from './describeExport';
import { useSizeEstimate } from './useSizeEstimate';

interface ExportSummaryProps {
  request: ExportRequest;
  annotations: Annotation[];
}

export function ExportSummary({ request, annotations }: ExportSummaryProps): ReactElement {
  const { document } = useDocumentSession();
  const sizeBytes = useSizeEstimate(request);
  const sizePrefix = isExactCopy(document, request, annotations) ? '' : 'about ';
  const sizeSuffix = sizeBytes === null ? '' : ` · ${sizePrefix}${formatFileSize(sizeBytes)}`;

  return (
    <DocumentCard
      document={document}
      title={describeFiles(request)}
      subtitle={describePageRange(request) + sizeSuffix}
    />
  );
}
