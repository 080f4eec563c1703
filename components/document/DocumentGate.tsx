import { type ReactNode, use } from 'react';

import { Button } from '@/components/ui/Button';
import { LoadingView } from '@/components/ui/LoadingView';
import { StateView } from '@/components/ui/StateView';
import { ToolFrame } from '@/components/ui/ToolFrame';
import { useDocumentNavigation } from '@/hooks/useDocumentNavigation';

import { CertificateSignatureGate } from './CertificateSignatureGate';
import { OpeningStateContext } from './DocumentSessionProvider';
import { OpeningFailure } from './OpeningFailure';
import { UnlockScreen } from './UnlockScreen';

interface DocumentGateProps {
  routeName: string;
  children: ReactNode;
}

/** Mounts a document route once its document is open, and shows the loading, error or unlock state until then. */
export function DocumentGate({ routeName, children }: DocumentGateProps): ReactNode {
  const state = use(OpeningStateContext);
  const { returnToLibrary } = useDocumentNavigation();

  if (state.status !== 'ready') {
    return (
      <ToolFrame title={state.document?.title ?? 'Document'}>
        {state.status === 'loading' && <LoadingView label="Opening" />}
        {state.status === 'failed' && (
          <OpeningFailure error={state.error} document={state.document} onRetry={state.retry} />
        )}
        {state.status === 'deleted' && (
          <StateView
            icon="file-remove-outline"
            tone="slate"
            title="This document was deleted"
            message="Any copies made from it are still in your library."
          >
            <Button label="Back to library" onPress={returnToLibrary} />
          </StateView>
        )}
      </ToolFrame>
    );
  }

  // Export can hand over the file as it is, and asks for the password when it needs pages.
  if (routeName === 'export') return children;
  if (!state.source) return <UnlockScreen document={state.document} />;
  if (routeName === 'index') return children;
  return <CertificateSignatureGate source={state.source}>{children}</CertificateSignatureGate>;
}
