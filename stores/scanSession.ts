import { createStore, type StoreApi } from 'zustand';

import { recoverPendingPages } from '@/lib/features/scan/addScanPages';
import { deleteAllScanFiles, deleteScanPages, type ScanPage } from '@/lib/features/scan/scanPage';
import {
  createScanSession,
  replacePage,
  type ScanOperation,
  type ScanSession,
} from '@/lib/features/scan/scanSession';
import { restoreScanSession, saveScanSession } from '@/lib/features/scan/scanSessionFile';
import type { Services } from '@/lib/services/services';

import { showErrorToast } from './toast';

export interface ScanState {
  session: ScanSession | null;
  updateSession(getChanges: (session: ScanSession) => Partial<ScanSession>): void;
  /** Starts a session if there is none. */
  addPages(pages: ScanPage[], operation: ScanOperation, replacedPageId: string | null): void;
  /** Deletes `finishedPages` and the removed pages. A page that arrived meanwhile stays. */
  endSession(finishedPages: ScanPage[]): void;
  /** Deletes every page, and the images that are still pending. */
  discardSession(): void;
  /** Ends the session if the user has deleted all its pages. */
  endEmptySession(): void;
}

function createScanStore(services: Services): StoreApi<ScanState> {
  return createStore((set, get) => {
    function setSession(session: ScanSession | null): void {
      set({ session });
      try {
        saveScanSession(services, session);
      } catch (error) {
        showErrorToast(error);
      }
    }

    void recoverPendingPages(services).then(({ pages, failure }) => {
      if (failure) showErrorToast(failure);
      if (pages.length > 0) get().addPages(pages, 'scan', null);
    }, showErrorToast);

    return {
      session: restoreScanSession(services),
      updateSession(getChanges) {
        const { session } = get();
        if (session) setSession({ ...session, ...getChanges(session) });
      },
      addPages(pages, operation, replacedPageId) {
        const session = get().session ?? createScanSession(operation);
        setSession(replacePage(session, replacedPageId, pages));
      },
      endSession(finishedPages) {
        const { session } = get();
        if (!session) return;
        deleteScanPages(services, [...finishedPages, ...session.removedPages]);
        const finishedIds = finishedPages.map(({ id }) => id);
        const pages = session.pages.filter(({ id }) => !finishedIds.includes(id));
        setSession(pages.length > 0 ? { ...createScanSession(session.operation), pages } : null);
      },
      discardSession() {
        setSession(null);
        deleteAllScanFiles(services);
      },
      endEmptySession() {
        if (get().session?.pages.length === 0) get().endSession([]);
      },
    };
  });
}

const storeByServices = new WeakMap<Services, StoreApi<ScanState>>();

/** The first call restores an unfinished scan, so no caller can start a session over it. */
export function getScanStore(services: Services): StoreApi<ScanState> {
  const store = storeByServices.get(services) ?? createScanStore(services);
  storeByServices.set(services, store);
  return store;
}
