import { assertFreeStorage } from '@/lib/documents/assertFreeStorage';
import type { JobContext } from '@/lib/documents/context';
import { withTemporaryDirectory } from '@/lib/documents/temporaryFiles';
import { copyExternalFile } from '@/lib/features/import/copyExternalFile';
import { hasErrorCode } from '@/lib/model/errors';
import { startPage } from '@/lib/model/job';
import { MAX_SCAN_PAGE_COUNT } from '@/lib/model/limits';
import type { ExternalFile } from '@/lib/services/fileStore';
import type { Services } from '@/lib/services/services';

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
  /** True when images wait for a repeat of the call, or else for the next start. */
  hasPendingImages?: boolean;
}

/** Holds the scanner's and the picker's files until each has become a page. */
function getPendingDirectory(services: Services): string {
  return `${getScanDirectory(services)}/pending`;
}

/**
 * Start-up empties the cache, so every file leaves it before the slow work begins. Returns the paths
 * of the files that are pending, including those that an earlier call moved.
 */
async function moveToPendingDirectory(services: Services, imagePaths: string[]): Promise<string[]> {
  const { fileStore } = services;
  const basePath = `${getPendingDirectory(services)}/${imagePaths[0]?.split('/').at(-1)}`;
  const pendingPaths: string[] = [];
  fileStore.createDirectory(getPendingDirectory(services));
  for (const [index, imagePath] of imagePaths.entries()) {
    const pendingPath = `${basePath}-${String(index).padStart(2, '0')}`;
    if (fileStore.hasFile(imagePath)) await fileStore.moveFile(imagePath, pendingPath);
    if (fileStore.hasFile(pendingPath)) pendingPaths.push(pendingPath);
  }
  return pendingPaths;
}

/** `fetchImage` puts the image at `path`. */
function createScanPage(
  services: Services,
  fetchImage: (path: string) => Promise<void>,
): Promise<ScanPage> {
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
async function createScanPages<Image>(
  context: JobContext,
  images: Image[],
  currentPageCount: number,
  createPage: (image: Image) => Promise<ScanPage>,
): Promise<AddedScanPages> {
  const acceptedImages = images.slice(0, Math.max(0, MAX_SCAN_PAGE_COUNT - currentPageCount));
  const pages: ScanPage[] = [];
  let failure: unknown = null;
  if (acceptedImages.length < images.length) {
    failure = createPageCapError(currentPageCount + images.length);
  }
  for (const [index, image] of acceptedImages.entries()) {
    try {
      await startPage(context, index, acceptedImages.length);
      pages.push(await createPage(image));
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

/**
 * Turns the scanner's or the picker's files into pages, up to the cap. A file may be the user's only
 * copy, so it stays pending after a failure that need not recur, such as a full disk. A repeat of
 * the call prepares the files that are still pending.
 */
export async function addScanPages(
  context: JobContext,
  imagePaths: string[],
  currentPageCount: number,
): Promise<AddedScanPages> {
  const { services } = context;
  const { fileStore } = services;
  const pendingPaths = await moveToPendingDirectory(services, imagePaths);
  const failedPaths = new Set<string>();

  async function createPage(pendingPath: string): Promise<ScanPage> {
    try {
      const page = await createScanPage(services, (path) => fileStore.copyFile(pendingPath, path));
      fileStore.deletePath(pendingPath);
      return page;
    } catch (error) {
      if (!hasErrorCode(error, 'Corrupt')) failedPaths.add(pendingPath);
      throw error;
    }
  }

  let keptPaths = new Set<string>();
  try {
    const added = await createScanPages(context, pendingPaths, currentPageCount, createPage);
    keptPaths = failedPaths;
    return { ...added, hasPendingImages: keptPaths.size > 0 };
  } finally {
    for (const path of pendingPaths) if (!keptPaths.has(path)) fileStore.deletePath(path);
  }
}

/** Turns images that another app sent into pages, up to the cap. */
export function addIncomingScanPages(
  context: JobContext,
  files: ExternalFile[],
  currentPageCount: number,
): Promise<AddedScanPages> {
  return createScanPages(context, files, currentPageCount, (file) =>
    createScanPage(context.services, (path) => copyExternalFile(context, file, path)),
  );
}

/** Prepares the images that an earlier process left pending. Call it before `addScanPages`. */
export async function recoverPendingPages(services: Services): Promise<AddedScanPages> {
  const { fileStore } = services;
  const directory = getPendingDirectory(services);
  const result: AddedScanPages = { pages: [], failure: null };
  // An image waits here while it decodes, so that one which crashes the decoder does so only once.
  const attemptPath = `${getScanDirectory(services)}/attempt`;
  fileStore.deletePath(attemptPath);
  for (const name of fileStore.listDirectory(directory).sort()) {
    const pendingPath = `${directory}/${name}`;
    try {
      await fileStore.moveFile(pendingPath, attemptPath);
      result.pages.push(
        await createScanPage(services, (path) => fileStore.copyFile(attemptPath, path)),
      );
    } catch (error) {
      result.failure = error;
      const isRetriable = hasErrorCode(error, 'LowStorage') && fileStore.hasFile(attemptPath);
      if (isRetriable) await fileStore.moveFile(attemptPath, pendingPath);
    }
    fileStore.deletePath(attemptPath);
  }
  return result;
}
