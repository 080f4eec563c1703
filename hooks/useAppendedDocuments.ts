import { useEffect, useState } from 'react';

import { closeDocument, openDocument, type OpenDocument } from '@/lib/documents/openDocument';
import { PageRenderer } from '@/lib/features/viewer/pageRenderer';
import { describeError } from '@/lib/model/describeError';
import type { Document } from '@/lib/model/document';
import { hasErrorCode } from '@/lib/model/errors';
import { showErrorToast, showToast } from '@/stores/toast';

import { useLibrary } from './useLibrary';
import { useMountedRef } from './useMountedRef';

interface PasswordRequest {
  documentId: string;
  title: string;
  errorMessage: string | null;
  /** Null skips the document. */
  answer(password: string | null): void;
}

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
  const [passwordRequest, setPasswordRequest] = useState<PasswordRequest | null>(null);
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

  async function unlockDocument(document: Document): Promise<OpenDocument | null> {
    let errorMessage: string | null = null;
    for (;;) {
      const password = await new Promise<string | null>((answer) =>
        setPasswordRequest({
          documentId: document.id,
          title: document.title,
          errorMessage,
          answer,
        }),
      );
      if (password === null) return null;
      try {
        return await openDocument(library, document, password);
      } catch (error) {
        if (!hasErrorCode(error, 'WrongPassword')) throw error;
        errorMessage = describeError(error).message;
      }
    }
  }

  async function appendDocument(documentId: string): Promise<void> {
    const document = await library.repo.documents.findDocument(documentId);
    if (!document) return showToast("A document is no longer in the library, and wasn't added");
    const source = document.isEncrypted
      ? await unlockDocument(document)
      : await openDocument(library, document, null);
    if (!source) return showToast(`${document.title} wasn't added`);
    if (!isMounted.current) return closeDocument(library, source);
    rendererBySource.set(source, new PageRenderer(library.services, source));
    onOpen(source);
  }

  async function openDocuments(documentIds: string[]): Promise<void> {
    setIsOpening(true);
    for (const documentId of documentIds) {
      await appendDocument(documentId).catch(showErrorToast);
      setPasswordRequest(null);
    }
    setIsOpening(false);
  }

  return { isOpening, passwordRequest, rendererBySource, openDocuments };
}
