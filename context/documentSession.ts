import { createContext } from 'react';

import type { OpenDocument } from '@/lib/documents/openDocument';
import type { PageRenderer } from '@/lib/features/viewer/pageRenderer';
import type { Document } from '@/lib/model/document';
import { useRequiredContext } from './contexts';

/** The document of the `document/[id]` routes. */
export interface DocumentSession {
  document: Document;
  /** Null while a protected document is locked, as is `renderer`. */
  source: OpenDocument | null;
  renderer: PageRenderer | null;
  /** Rejects with `WrongPassword`. */
  unlockDocument(typedPassword: string): Promise<OpenDocument>;
  /** Asks for the password if the document is locked. Resolves with null when the user declines. */
  requestUnlock(): Promise<OpenDocument | null>;
}

export const DocumentSessionContext = createContext<DocumentSession | null>(null);

export function useDocumentSession(): DocumentSession {
  return useRequiredContext(DocumentSessionContext, 'DocumentSessionContext');
}

export function useOpenDocument(): OpenDocument {
  const { source } = useDocumentSession();
  if (!source) throw new Error('useOpenDocument requires an unlocked document');
  return source;
}

export function usePageRenderer(): PageRenderer {
  const { renderer } = useDocumentSession();
  if (!renderer) throw new Error('usePageRenderer requires an unlocked document');
  return renderer;
}
