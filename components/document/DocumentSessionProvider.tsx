import { createContext, type ReactNode, useMemo, useState } from 'react';

import { type DocumentSession, DocumentSessionContext } from '@/context/documentSession';
import { useServices } from '@/hooks/useServices';
import type { OpenDocument } from '@/lib/documents/openDocument';
import { PageRenderer } from '@/lib/features/viewer/pageRenderer';

import { UnlockSheet } from './UnlockSheet';
import { type OpeningState, useDocumentOpening } from './useDocumentOpening';

export const OpeningStateContext = createContext<OpeningState>({ status: 'loading' });

interface UnlockRequest {
  resolve(source: OpenDocument | null): void;
}

interface DocumentSessionProviderProps {
  documentId: string;
  children: ReactNode;
}

/** Holds the open document, and with it the password, for as long as one of its routes is shown. */
export function DocumentSessionProvider({
  documentId,
  children,
}: DocumentSessionProviderProps): ReactNode {
  const services = useServices();
  const { state, unlockDocument } = useDocumentOpening(documentId);
  const [unlockRequest, setUnlockRequest] = useState<UnlockRequest | null>(null);

  const session = useMemo((): DocumentSession | null => {
    if (state.status !== 'ready') return null;
    const { document, source } = state;
    return {
      document,
      source,
      renderer: source && new PageRenderer(services, source),
      unlockDocument: (typedPassword) => unlockDocument(document, typedPassword),
      requestUnlock: async () => source ?? new Promise((resolve) => setUnlockRequest({ resolve })),
    };
  }, [services, state, unlockDocument]);

  function finishUnlockRequest(source: OpenDocument | null): void {
    unlockRequest?.resolve(source);
    setUnlockRequest(null);
  }

  return (
    <OpeningStateContext value={state}>
      <DocumentSessionContext value={session}>
        {children}
        {unlockRequest && <UnlockSheet onFinish={finishUnlockRequest} />}
      </DocumentSessionContext>
    </OpeningStateContext>
  );
}
