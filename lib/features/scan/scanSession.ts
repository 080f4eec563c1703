import { format } from 'date-fns/format';

import type { ScanPage } from './scanPage';

export type ScanOperation = 'scan' | 'import_image';

/** A scan that is not a document yet. */
export interface ScanSession {
  pages: ScanPage[];
  /** Deleted or replaced pages. Their files stay until the session ends, for undo. */
  removedPages: ScanPage[];
  title: string;
  ocrRequested: boolean;
  operation: ScanOperation;
}

export function createDefaultTitle(): string {
  return `Scan ${format(new Date(), 'yyyy-MM-dd HH:mm')}`;
}

/** OCR starts on for the scanner only, because a picked photo is often not a document. */
export function createScanSession(operation: ScanOperation): ScanSession {
  return {
    pages: [],
    removedPages: [],
    title: createDefaultTitle(),
    ocrRequested: operation === 'scan',
    operation,
  };
}

/** Removes the page `pageId` and inserts `replacements` at its index, or last when it is absent. */
export function replacePage(
  session: ScanSession,
  pageId: string | null,
  replacements: ScanPage[],
): ScanSession {
  const removedPage = session.pages.find(({ id }) => id === pageId);
  if (!removedPage) return { ...session, pages: [...session.pages, ...replacements] };
  return {
    ...session,
    pages: session.pages.flatMap((page) => (page === removedPage ? replacements : [page])),
    removedPages: [...session.removedPages, removedPage],
  };
}

/** Undoes the removal of the page `pageId`. */
export function restorePage(session: ScanSession, pageId: string, index: number): ScanSession {
  const { pages, removedPages } = session;
  const restoredPages = removedPages.filter(({ id }) => id === pageId);
  return {
    ...session,
    pages: [...pages.slice(0, index), ...restoredPages, ...pages.slice(index)],
    removedPages: removedPages.filter(({ id }) => id !== pageId),
  };
}
