import type { Rotation } from '@/lib/model/geometry';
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

export function deleteScanPages({ fileStore }: Services, pages: ScanPage[]): void {
  for (const page of pages) fileStore.deletePath(page.imagePath);
}
