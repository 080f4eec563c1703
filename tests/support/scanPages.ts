import { addScanPages } from '@/lib/features/scan/addScanPages';

import { createSolidImage } from './imageFixtures';
import type { TestContext } from './testLibrary';
import { writeTestFile } from './testServices';

/** Adds `images` to the scan directory, as if the scanner had returned them. */
export function addTestImages(context: TestContext, images: Uint8Array[], currentPageCount = 0) {
  const paths = images.map((bytes) => writeTestFile(context.services, bytes, 'page.jpeg'));
  return addScanPages(context, paths, currentPageCount);
}

/** Creates images whose widths are 10, 20, 30 px and so on, so that a width identifies its page. */
export function createNumberedImages(count: number) {
  return Promise.all(
    Array.from({ length: count }, (_, index) => createSolidImage({ widthPx: 10 * (index + 1) })),
  );
}
