import { Image } from 'expo-image';
import { useCallback, useEffect, useState } from 'react';

import { useLibrary } from '@/hooks/useLibrary';
import { useMountedRef } from '@/hooks/useMountedRef';
import type { LibraryContext } from '@/lib/documents/context';
import {
  assertFileExists,
  closeDocument,
  openDocument,
  type OpenDocument,
} from '@/lib/documents/openDocument';
import type { Document } from '@/lib/model/document';
import { takeImportPassword } from '@/stores/importPassword';

export type OpeningState =
  | { status: 'loading' | 'deleted'; document?: never }
  | { status: 'failed'; document?: Document; error: unknown; retry(): void }
  /** `source` is null while the document is locked. */
  | { status: 'ready'; document: Document; source: OpenDocument | null };

async function loadDocument(
  library: LibraryContext,
  documentId: string,
  retry: () => void,
): Promise<OpeningState> {
  let document: Document | undefined;
  try {
    document = (await library.repo.documents.findDocument(documentId)) ?? undefined;
    if (!document) return { status: 'deleted' };
    assertFileExists(library.services.fileStore, document);
    const password = takeImportPassword(documentId);
    const isLocked = document.isEncrypted && password === null;
    const source = isLocked ? null : await openDocument(library, document, password);
    return { status: 'ready', document, source };
  } catch (error) {
    return { status: 'failed', document, error, retry };
  }
}

async function releaseDocument(library: LibraryContext, source: OpenDocument): Promise<void> {
  // Nothing can be shown at this point, and start-up deletes any file that a failure leaves.
  await Promise.allSettled([closeDocument(library, source), Image.clearMemoryCache()]);
}

/**
 * Opens the document while the caller is mounted. It reads the record once and outside the query
 * cache: a tool's result stays on screen after the user deletes its source from there.
 */
export function useDocumentOpening(documentId: string): {
  state: OpeningState;
  unlockDocument(document: Document, typedPassword: string): Promise<OpenDocument>;
} {
  const library = useLibrary();
  const [state, setState] = useState<OpeningState>({ status: 'loading' });
  const isMounted = useMountedRef();
  const source = state.status === 'ready' ? state.source : null;

  const adoptState = useCallback(
    (next: OpeningState) => {
      if (isMounted.current) setState(next);
      else if (next.status === 'ready' && next.source) void releaseDocument(library, next.source);
    },
    [isMounted, library],
  );

  useEffect(() => {
    function startLoading(): void {
      void loadDocument(library, documentId, retry).then(adoptState);
    }
    function retry(): void {
      setState({ status: 'loading' });
      startLoading();
    }
    startLoading();
  }, [library, documentId, adoptState]);

  useEffect(() => {
    if (source) return () => void releaseDocument(library, source);
  }, [library, source]);

  const unlockDocument = useCallback(
    async (document: Document, typedPassword: string) => {
      const unlockedSource = await openDocument(library, document, typedPassword);
      adoptState({ status: 'ready', document, source: unlockedSource });
      return unlockedSource;
    },
    [library, adoptState],
  );

  return { state, unlockDocument };
}
