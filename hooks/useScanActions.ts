import { router, usePathname } from 'expo-router';
import { useState } from 'react';

import type { JobContext } from '@/lib/documents/context';
import {
  addIncomingScanPages,
  addScanPages,
  type AddedScanPages,
} from '@/lib/features/scan/addScanPages';
import { createPageCapError } from '@/lib/features/scan/scanPage';
import type { ScanOperation } from '@/lib/features/scan/scanSession';
import { MAX_SCAN_PAGE_COUNT } from '@/lib/model/limits';
import type { ExternalFile } from '@/lib/services/fileStore';
import { getScanStore } from '@/stores/scanSession';
import { hideToast, showErrorToast, showToast } from '@/stores/toast';

import { useJob, type Job } from './useJob';
import { useServices } from './useServices';
import { useSystemActivity } from './useSystemActivity';

const REVIEW_PATH = '/scan-review';

export interface ScanActions {
  job: Job;
  isScannerUnavailable: boolean;
  /** With `replacedPageId`, one new page replaces that page. */
  scanPages(replacedPageId?: string): void;
  importImages(replacedPageId?: string): void;
  addIncomingImages(files: ExternalFile[]): void;
  /** Repeats with the photo picker the request that the scanner could not serve. */
  importInsteadOfScanning(): void;
  dismissScannerUnavailable(): void;
}

/** Adds scanned, picked or received images to the scan session, then opens Scan Review. */
export function useScanActions(): ScanActions {
  const services = useServices();
  const store = getScanStore(services);
  const job = useJob();
  const launchActivity = useSystemActivity();
  const [failedRequest, setFailedRequest] = useState<{ replacedPageId?: string } | null>(null);
  const isReviewing = usePathname() === REVIEW_PATH;

  function countKeptPages(replacedPageId?: string): number {
    return store.getState().session?.pages.filter(({ id }) => id !== replacedPageId).length ?? 0;
  }

  function addPages(
    operation: ScanOperation,
    createPages: (context: JobContext, keptPageCount: number) => Promise<AddedScanPages>,
    replacedPageId?: string,
  ): void {
    const keptPageCount = countKeptPages(replacedPageId);
    // A pending Undo of a deletion could otherwise take the scan past the cap.
    hideToast();
    job.start(
      async (context) => {
        const added = await createPages(context, countKeptPages(replacedPageId));
        if (added.pages.length > 0) {
          store.getState().addPages(added.pages, operation, replacedPageId ?? null);
        }
        // The failure sheet's retry prepares the remaining images.
        if (added.hasPendingImages) throw added.failure;
        return added;
      },
      {
        isSilent: true,
        onSuccess({ failure }) {
          if (failure) showErrorToast(failure);
          else if (keptPageCount > 0 && !isReviewing) showToast('Added to your unfinished scan');
          if (store.getState().session) router.navigate(REVIEW_PATH);
        },
      },
    );
  }

  /** The scanner and the picker reject a count of 0, so a full scan is refused here. */
  function requestImages(
    operation: ScanOperation,
    getImagePaths: (maxCount: number) => Promise<string[]>,
    replacedPageId?: string,
  ): void {
    const maxCount = replacedPageId ? 1 : MAX_SCAN_PAGE_COUNT - countKeptPages();
    if (maxCount <= 0) {
      showErrorToast(createPageCapError(countKeptPages() + 1));
      return router.navigate(REVIEW_PATH);
    }
    launchActivity(async () => {
      const paths = await getImagePaths(maxCount);
      if (paths.length === 0) return;
      await job.waitUntilSettled();
      addPages(operation, (context, count) => addScanPages(context, paths, count), replacedPageId);
    });
  }

  function scanPages(replacedPageId?: string): void {
    async function runScanner(maxCount: number): Promise<string[]> {
      const result = await services.scanner.scan(maxCount);
      if (result === 'unavailable') setFailedRequest({ replacedPageId });
      return typeof result === 'string' ? [] : result.imagePaths;
    }
    requestImages('scan', runScanner, replacedPageId);
  }

  function importImages(replacedPageId?: string): void {
    requestImages('import_image', (count) => services.filePicker.pickImages(count), replacedPageId);
  }

  return {
    job,
    isScannerUnavailable: failedRequest !== null,
    scanPages,
    importImages,
    addIncomingImages: (files) =>
      addPages('import_image', (context, count) => addIncomingScanPages(context, files, count)),
    importInsteadOfScanning() {
      setFailedRequest(null);
      importImages(failedRequest?.replacedPageId);
    },
    dismissScannerUnavailable: () => setFailedRequest(null),
  };
}
