import { getPageRasterSize } from '@/lib/documents/getPageRasterSize';
import type { PdfEngine } from '@/lib/services/pdfEngine';

import type { ExportRequest } from './exportRequest';

export type ImageOptions = Pick<ExportRequest, 'format' | 'jpgQuality'>;

export async function renderExportImage(
  pdfEngine: PdfEngine,
  page: { handle: number; pageIndex: number },
  { format, jpgQuality }: ImageOptions,
  outputPath: string,
): Promise<void> {
  const size = getPageRasterSize(await pdfEngine.getPageSize(page.handle, page.pageIndex));
  await pdfEngine.renderPage(page.handle, page.pageIndex, {
    outputPath,
    encoding: format === 'jpg' ? { format, quality: jpgQuality } : { format: 'png' },
    pageWidthPx: size.widthPx,
    pageHeightPx: size.heightPx,
  });
}
