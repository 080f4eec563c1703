import type { ReactElement } from 'react';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { IconTile } from '@/components/ui/IconTile';
import { MessageSheet } from '@/components/ui/MessageSheet';
import { CertificateSignatureError } from '@/lib/features/export/certificateSignatureError';
import { countFiles, type ExportRequest } from '@/lib/features/export/exportRequest';
import { formatCount } from '@/lib/text/format';

import { describeDamagedPages } from './describeExport';
import type { ExportRefusal } from './useExportJob';

interface ExportQuestionSheetProps {
  refusal: ExportRefusal;
  request: ExportRequest;
  /** Receives `request` with the user's consent added. */
  onConfirm(request: ExportRequest): void;
  onClose(): void;
}

/** Asks whether to go on with an export that would lose something. */
export function ExportQuestionSheet({
  refusal,
  request,
  onConfirm,
  onClose,
}: ExportQuestionSheetProps): ReactElement {
  if (refusal instanceof CertificateSignatureError) {
    return (
      <ConfirmSheet
        isVisible
        leading={<IconTile icon="certificate-outline" tone="amber" />}
        title="This PDF has a certificate signature"
        message="This export will not keep that signature valid. To keep it, export all pages without annotations."
        confirmLabel="Export anyway"
        cancelLabel="Go back"
        onConfirm={() => onConfirm({ ...request, mayInvalidateSignature: true })}
        onClose={onClose}
      />
    );
  }

  const { pageIndexes } = refusal;
  const reducedRequest = { ...request, omittedPageIndexes: pageIndexes };
  const remainingCount = countFiles(reducedRequest);
  const sheetProps = {
    isVisible: true,
    leading: <IconTile icon="file-alert-outline" tone="amber" />,
    title: `${formatCount(pageIndexes.length, 'page')} can't be exported`,
    onClose,
  };
  if (remainingCount === 0) {
    return (
      <MessageSheet
        {...sheetProps}
        message={`${describeDamagedPages(pageIndexes)} Choose other pages, or get the file again from its source.`}
        closeLabel="Go back"
      />
    );
  }
  return (
    <ConfirmSheet
      {...sheetProps}
      message={`${describeDamagedPages(pageIndexes)} You can still export the other ${remainingCount === 1 ? 'page' : `${remainingCount} pages`}.`}
      confirmLabel="Export the rest"
      cancelLabel="Go back"
      onConfirm={() => onConfirm(reducedRequest)}
    />
  );
}
