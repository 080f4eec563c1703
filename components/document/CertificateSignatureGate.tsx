import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { IconTile } from '@/components/ui/IconTile';
import { LoadingView } from '@/components/ui/LoadingView';
import { ToolFrame } from '@/components/ui/ToolFrame';
import { useHasCertificateSignature } from '@/hooks/useHasCertificateSignature';
import type { OpenDocument } from '@/lib/documents/openDocument';

interface CertificateSignatureGateProps {
  source: OpenDocument;
  children: ReactNode;
}

/**
 * Warns, on entering a tool, that its copy invalidates the source's certificate signature. The tool
 * mounts only after the check, so that no job can start before the warning.
 */
export function CertificateSignatureGate({
  source,
  children,
}: CertificateSignatureGateProps): ReactNode {
  const hasCertificateSignature = useHasCertificateSignature(source);
  const [isAnswered, setIsAnswered] = useState(false);

  if (hasCertificateSignature === null) {
    return (
      <ToolFrame title={source.document.title}>
        <LoadingView label="Opening" />
      </ToolFrame>
    );
  }
  return (
    <>
      {children}
      <ConfirmSheet
        isVisible={hasCertificateSignature && !isAnswered}
        leading={<IconTile icon="certificate-outline" tone="amber" />}
        title="This PDF has a certificate signature"
        message="The copy will not keep that signature valid. Your original is unchanged, and its signature stays as it is."
        confirmLabel="Continue"
        cancelLabel="Go back"
        onConfirm={() => setIsAnswered(true)}
        onClose={() => {
          setIsAnswered(true);
          router.back();
        }}
      />
    </>
  );
}
