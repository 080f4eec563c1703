import { assertFreeStorage } from '@/lib/documents/assertFreeStorage';
import type { JobContext } from '@/lib/documents/context';
import { withTemporaryDirectory } from '@/lib/documents/temporaryFiles';
import { copyExternalFile } from '@/lib/features/import/copyExternalFile';
import { hasErrorCode } from '@/lib/model/errors';
import { startPage } from '@/lib/model/job';
import { MAX_SCAN_PAGE_COUNT } from '@/lib/model/limits';
import type { ExternalFile } from '@/lib/services/fileStore';

import { normalizeImage } from './normalizeImage';
import {
  createPageCapError,
  deleteScanPages,
  getPageImagePath,
  getScanDirectory,
  type ScanPage,
} from './scanPage';

export interface AddedScanPages {
  pages: ScanPage[];
  /** Why some images were left out, or null when none was. */
  failure: unknown;
}

/** Puts one image at `path`. */
type FetchImage = (path: string) => Promise<void>;

function createScanPage({ services }: JobContext, fetchImage: FetchImage): Promise<ScanPage> {
  const { fileStore } = services;
  return withTemporaryDirectory(services, async (directory) => {
    const sourcePath = `${directory}/source`;
    const normalizedPath = `${directory}/page.jpg`;
    await fetchImage(sourcePath);
    assertFreeStorage(fileStore, fileStore.getFileSize(sourcePath));
    const { widthPx, heightPx } = await normalizeImage(services, sourcePath, normalizedPath);

    // The timestamp makes the names sort in the order of scanning.
    const id = `${Date.now()}-${services.createUuid()}`;
    const imagePath = getPageImagePath(services, id);
    fileStore.createDirectory(getScanDirectory(services));
    await fileStore.moveFile(normalizedPath, imagePath);
    return { id, imagePath, width: widthPx, height: heightPx, rotation: 0 };
  });
}

/** One unreadable image does not cost the user the others. A cancel keeps none. */
async function createScanPages(
  context: JobContext,
  images: FetchImage[],
  currentPageCount: number,
): Promise<AddedScanPages> {
  const acceptedImages = images.slice(0, Math.max(0, MAX_SCAN_PAGE_COUNT - currentPageCount));
  const pages: ScanPage[] = [];
  let failure: unknown = null;
  if (acceptedImages.length < images.length) {
    failure = createPageCapError(currentPageCount + images.length);
  }
  for (const [index, fetchImage] of acceptedImages.entries()) {
    try {
      await startPage(context, index, acceptedImages.length);
      pages.push(await createScanPage(context, fetchImage));
      await context.yieldControl();
    } catch (error) {
      failure = error;
      if (!hasErrorCode(error, 'Cancelled')) continue;
      deleteScanPages(context.services, pages);
      throw error;
    }
  }
  return { pages, failure };
}

/** Turns the scanner's or the picker's files into pages, up to the cap, and deletes those files. */
export async function addScanPages(
  context: JobContext,
  imagePaths: string[],
  currentPageCount: number,
): Promise<AddedScanPages> {
  const { fileStore } = context.services;
  const images = imagePaths.map(
    (imagePath): FetchImage =>
      (path) =>
        fileStore.moveFile(imagePath, path),
  );
  try {
    return await createScanPages(context, images, currentPageCount);
  } finally {
    for (const imagePath of imagePaths) fileStore.deletePath(imagePath);
  }
}

/** Turns images that another app sent into pages, up to the cap. */
export function addIncomingScanPages(
  context: JobContext,
  files: ExternalFile[],
  currentPageCount: number,
): Promise<AddedScanPages> {
  const images = files.map(
    (file): FetchImage =>
      (path) =>
        copyExternalFile(context, file, path),
  );
  return createScanPages(context, images, currentPageCount);
}
