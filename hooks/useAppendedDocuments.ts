import { useEffect, useState } from 'react';

import { closeDocument, openDocument, type OpenDocument } from '@/lib/documents/openDocument';
import { openWithPassword } from '@/lib/features/import/openWithPassword';
import { PageRenderer } from '@/lib/features/viewer/pageRenderer';
import type { Document } from '@/lib/model/document';
import { hasErrorCode } from '@/lib/model/errors';
import { showErrorToast, showToast } from '@/stores/toast';

import { useLibrary } from './useLibrary';
import { useMountedRef } from './useMountedRef';
import { usePasswordRequest, type PasswordRequest } from './usePasswordRequest';

interface AppendedDocuments {
  isOpening: boolean;
  passwordRequest: PasswordRequest | null;
  rendererBySource: ReadonlyMap<OpenDocument, PageRenderer>;
  openDocuments(documentIds: string[]): Promise<void>;
}

/** Opens documents for a merge, in order, and keeps them open until the caller unmounts. */
export function useAppendedDocuments(onOpen: (source: OpenDocument) => void): AppendedDocuments {
  const library = useLibrary();
  const [rendererBySource] = useState(() => new Map<OpenDocument, PageRenderer>());
  const { passwordRequest, requestPassword } = usePasswordRequest();
  const [isOpening, setIsOpening] = useState(false);
  const isMounted = useMountedRef();

  useEffect(() => {
    return () => {
      // Nothing can be shown at this point, and start-up deletes any file that a failure leaves.
      void Promise.allSettled(
        [...rendererBySource.keys()].map((source) => closeDocument(library, source)),
      );
    };
  }, [library, rendererBySource]);

  /** Resolves with null when the user gives no password. */
  async function unlockDocument(document: Document): Promise<OpenDocument | null> {
    try {
      return await openWithPassword(
        (password) => openDocument(library, document, password),
        ({ wasIncorrect }) => requestPassword(document.title, wasIncorrect),
      );
    } catch (error) {
      if (hasErrorCode(error, 'Cancelled')) return null;
      throw error;
    }
  }

  async function appendDocument(documentId: string): Promise<void> {
    const document = await library.repo.documents.findDocument(documentId);
    if (!document) return showToast("A document is no longer in the library, and wasn't added");
    const source = await unlockDocument(document);
    if (!source) return showToast(`${document.title} wasn't added`);
    if (!isMounted.current) return closeDocument(library, source);
    rendererBySource.set(source, new PageRenderer(library.services, source));
    onOpen(source);
  }

  async function openDocuments(documentIds: string[]): Promise<void> {
    setIsOpening(true);
    for (const documentId of documentIds) {
      await appendDocument(documentId).catch(showErrorToast);
    }
    setIsOpening(false);
  }

  return { isOpening, passwordRequest, rendererBySource, openDocuments };
}
