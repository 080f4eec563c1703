import { useState, type ReactNode } from 'react';

import { DocumentPickerSheet } from '@/components/library/DocumentPickerSheet';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Footer } from '@/components/ui/Footer';
import { Notice } from '@/components/ui/Notice';
import { useOpenDocument } from '@/context/documentSession';
import {
  useHasCertificateSignature,
  useIsCheckingCertificateSignature,
} from '@/hooks/useHasCertificateSignature';
import type { PageList } from '@/hooks/usePageList';
import type { OpenDocument } from '@/lib/documents/openDocument';

function CertificateSignatureNotice({ source }: { source: OpenDocument }): ReactNode {
  if (!useHasCertificateSignature(source)) return null;
  return (
    <Notice kind="warning">
      {`The digital signature of ${source.document.title} won't be valid in the copy.`}
    </Notice>
  );
}

interface PagesFooterProps {
  list: PageList;
  /** True while documents are being opened. */
  isBusy: boolean;
  onAppend(documentIds: string[]): void;
  onSave(): void;
}

export function PagesFooter({ list, isBusy, onAppend, onSave }: PagesFooterProps): ReactNode {
  const source = useOpenDocument();
  const [isPicking, setIsPicking] = useState(false);
  const isChecking = useIsCheckingCertificateSignature();
  const sources = [...new Set([source, ...list.pages.map((page) => page.source)])];
  const documents = sources.map(({ document }) => document);
  const protectedDocument = documents.find(({ isEncrypted }) => isEncrypted);
  return (
    <Footer>
      {protectedDocument && documents.length > 1 && (
        <Notice>The copy will open with the password of {protectedDocument.title}.</Notice>
      )}
      {sources.slice(1).map((appended) => (
        <CertificateSignatureNotice key={appended.handle} source={appended} />
      ))}
      <ButtonRow>
        <Button
          label="Add PDF"
          icon="plus"
          variant="secondary"
          isDisabled={isBusy}
          onPress={() => setIsPicking(true)}
        />
        <Button
          label="Save copy"
          icon="check"
          isDisabled={isBusy || isChecking || !list.hasChanges || list.pages.length === 0}
          onPress={onSave}
        />
      </ButtonRow>
      <DocumentPickerSheet
        isVisible={isPicking}
        isMultiple
        title="Add documents"
        subtitle="Their pages go at the end"
        excludedIds={documents.map(({ id }) => id)}
        onClose={() => setIsPicking(false)}
        onPick={(pickedDocuments) => {
          setIsPicking(false);
          onAppend(pickedDocuments.map(({ id }) => id));
        }}
      />
    </Footer>
  );
}
