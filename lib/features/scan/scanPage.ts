import { AppError } from '@/lib/model/errors';
import type { Rotation } from '@/lib/model/geometry';
import { MAX_SCAN_PAGE_COUNT } from '@/lib/model/limits';
import type { Services } from '@/lib/services/services';

export interface ScanPage {
  id: string;
  /** An upright, opaque JPEG without metadata, in the scan directory. */
  imagePath: string;
  /** In pixels, before `rotation`. */
  width: number;
  height: number;
  rotation: Rotation;
}

/** Outside the cache, which the system may empty: a scanned page may be the user's only copy. */
export function getScanDirectory({ fileStore }: Services): string {
  return `${fileStore.libraryDirectory}/scan-pages`;
}

export function getPageImagePath(services: Services, pageId: string): string {
  return `${getScanDirectory(services)}/${pageId}.jpg`;
}

export function deleteScanPages({ fileStore }: Services, pages: ScanPage[]): void {
  for (const page of pages) fileStore.deletePath(page.imagePath);
}

export function deleteAllScanFiles(services: Services): void {
  const directory = getScanDirectory(services);
  for (const name of services.fileStore.listDirectory(directory)) {
    services.fileStore.deletePath(`${directory}/${name}`);
  }
}

export function createPageCapError(pageCount: number): AppError {
  return new AppError('TooManyScanPages', `pageCount ${pageCount} is above ${MAX_SCAN_PAGE_COUNT}`);
}
