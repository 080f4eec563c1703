import { router } from 'expo-router';
import { useState } from 'react';

import type { JobContext } from '@/lib/documents/context';
import {
  addIncomingScanPages,
  addScanPages,
  type AddedScanPages,
} from '@/lib/features/scan/addScanPages';
import { MAX_SCAN_PAGE_COUNT } from '@/lib/model/limits';
import type { ExternalFile } from '@/lib/services/fileStore';
import { appendScanPages, useScanSession, type ScanSession } from '@/stores/scanSession';
import { showErrorToast } from '@/stores/toast';

import { useJob, type Job } from './useJob';
import { useServices } from './useServices';
import { useSystemActivity } from './useSystemActivity';

export interface ScanActions {
  job: Job;
  isScannerUnavailable: boolean;
  scanPages(): void;
  importImages(): void;
  addIncomingImages(files: ExternalFile[]): void;
  dismissScannerUnavailable(): void;
}

function getPageCount(): number {
  return useScanSession.getState().pages.length;
}

/** Adds scanned, picked or received images to the scan session, then opens Scan Review. */
export function useScanActions(): ScanActions {
  const { scanner, filePicker } = useServices();
  const job = useJob();
  const launchActivity = useSystemActivity();
  const [isScannerUnavailable, setIsScannerUnavailable] = useState(false);

  function addPages(
    operation: ScanSession['operation'],
    createPages: (context: JobContext) => Promise<AddedScanPages>,
  ): void {
    job.start(createPages, {
      isSilent: true,
      onSuccess({ pages, failure }) {
        if (failure) showErrorToast(failure);
        if (pages.length === 0) return;
        appendScanPages(pages, operation);
        router.navigate('/scan-review');
      },
    });
  }

  async function scanPages(): Promise<void> {
    const result = await scanner.scan(MAX_SCAN_PAGE_COUNT - getPageCount());
    if (result === 'cancelled') return;
    if (result === 'unavailable') setIsScannerUnavailable(true);
    else addPages('scan', (context) => addScanPages(context, result.imagePaths, getPageCount()));
  }

  async function importImages(): Promise<void> {
    const imagePaths = await filePicker.pickImages(MAX_SCAN_PAGE_COUNT - getPageCount());
    if (imagePaths.length === 0) return;
    addPages('import_image', (context) => addScanPages(context, imagePaths, getPageCount()));
  }

  return {
    job,
    isScannerUnavailable,
    scanPages: () => launchActivity(scanPages),
    importImages: () => launchActivity(importImages),
    addIncomingImages: (files) =>
      addPages('import_image', (context) => addIncomingScanPages(context, files, getPageCount())),
    dismissScannerUnavailable: () => setIsScannerUnavailable(false),
  };
}
