import { useEffect, useEffectEvent } from 'react';

import { useLibrary } from '@/hooks/useLibrary';
import type { Document } from '@/lib/model/document';

const SAVE_DELAY_MS = 500;

/** Stores `pageIndex` as the page to reopen at, once scrolling pauses and on leaving. */
export function useSavedPageIndex(document: Document, pageIndex: number): void {
  const { repo } = useLibrary();
  const savePageIndex = useEffectEvent(() => {
    // A lost reading position, for example on a full disk, is not reported: no document data is lost.
    repo.documents.setLastPageIndex(document.id, pageIndex).catch(() => undefined);
  });

  useEffect(() => {
    const timer = setTimeout(savePageIndex, SAVE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [pageIndex]);

  useEffect(() => () => savePageIndex(), []);
}
