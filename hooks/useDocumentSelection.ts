import { useCallback, useState } from 'react';

import type { Document } from '@/lib/model/document';

import { playSelectionHaptic } from './haptics';

export interface DocumentSelection {
  /** In the order of selection, which is the order of a merge. */
  documents: Document[];
  toggle(document: Document): void;
  clear(): void;
}

export function useDocumentSelection(): DocumentSelection {
  const [documents, setDocuments] = useState<Document[]>([]);

  const toggle = useCallback((document: Document) => {
    playSelectionHaptic();
    setDocuments((current) => {
      const others = current.filter(({ id }) => id !== document.id);
      return others.length < current.length ? others : [...current, document];
    });
  }, []);

  return { documents, toggle, clear: () => setDocuments([]) };
}
