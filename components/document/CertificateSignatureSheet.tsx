import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { IconTile } from '@/components/ui/IconTile';
import { useHasCertificateSignature } from '@/hooks/useHasCertificateSignature';
import type { OpenDocument } from '@/lib/documents/openDocument';

/** Warns, on entering a tool, that its copy invalidates the source's certificate signature. */
export function CertificateSignatureSheet({ source }: { source: OpenDocument }): ReactNode {
  const hasCertificateSignature = useHasCertificateSignature(source);
  const [isAnswered, setIsAnswered] = useState(false);

  return (
    <ConfirmSheet
      isVisible={hasCertificateSignature === true && !isAnswered}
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
  );
}
