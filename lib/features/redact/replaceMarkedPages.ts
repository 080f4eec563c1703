import { PDFName, PDFNumber } from 'pdf-lib';

import type { JobContext } from '@/lib/documents/context';
import { getPageRasterSize } from '@/lib/documents/getPageRasterSize';
import { hasArea } from '@/lib/model/geometry';
import { startPage } from '@/lib/model/job';
import { embedJpegFile } from '@/lib/pdf/images/embedJpeg';
import { createImagePage } from '@/lib/pdf/images/imagePage';
import { getNumber } from '@/lib/pdf/objects';
import { getPageGeometry } from '@/lib/pdf/pageGeometry';
import { getPage, type PdfFile } from '@/lib/pdf/pdfFile';

import { findPagesSharingContent } from './findPagesSharingContent';
import { rasterizePage, type PageRaster } from './rasterizePage';
import { groupRectsByPage, type RedactionMark } from './redaction';

/**
 * Replaces each marked page with an image of it, under the page's own reference, so that links
 * still lead to it and reach nothing of the old page. `handle` is the engine's handle of `pdf`.
 */
export async function replaceMarkedPages(
  context: JobContext,
  pdf: PdfFile,
  handle: number,
  marks: RedactionMark[],
  directory: string,
): Promise<PageRaster[]> {
  const rectsByPage = groupRectsByPage(marks);
  for (const pageIndex of await findPagesSharingContent(pdf, rectsByPage, context)) {
    rectsByPage.set(pageIndex, []);
  }

  const rasters: PageRaster[] = [];
  for (const [pageIndex, rects] of rectsByPage) {
    await startPage(context, rasters.length, rectsByPage.size);
    const page = getPage(pdf, pageIndex);
    const geometry = getPageGeometry(page);
    const userUnit = getNumber(page.node, 'UserUnit') ?? 1;
    const scale = Math.max(1, userUnit);
    const size = getPageRasterSize({
      widthPt: geometry.widthPt * scale,
      heightPt: geometry.heightPt * scale,
    });
    const raster = { pageIndex, size, rects: rects.filter(hasArea) };
    const imagePath = await rasterizePage(context, handle, raster, directory);
    const image = embedJpegFile(pdf, context.services.fileStore, imagePath);
    const { node } = createImagePage(pdf, image, geometry);
    if (userUnit !== 1) node.set(PDFName.of('UserUnit'), PDFNumber.of(userUnit));
    pdf.pages[pageIndex] = { ref: page.ref, node };
    rasters.push(raster);
  }
  return rasters;
}
