import type { PageSize } from '@/lib/model/geometry';
import type { JobControl } from '@/lib/model/job';

import { getNumber } from './objects';
import { getPageGeometry } from './pageGeometry';
import type { PdfPage } from './pdfFile';

const PAGES_PER_YIELD = 100;

/**
 * Returns the largest result of `getWidthPt` over `pages`, in points on paper: UserUnit scales a
 * page when it is printed.
 */
export async function getMaxPrintedWidth(
  pages: PdfPage[],
  control: JobControl,
  getWidthPt: (pageSize: PageSize) => number,
): Promise<number> {
  let maxWidthPt = 0;
  for (const [index, page] of pages.entries()) {
    if (index % PAGES_PER_YIELD === 0) await control.yieldControl();
    const userUnit = getNumber(page.node, 'UserUnit') ?? 1;
    maxWidthPt = Math.max(maxWidthPt, getWidthPt(getPageGeometry(page)) * userUnit);
  }
  return maxWidthPt;
}
