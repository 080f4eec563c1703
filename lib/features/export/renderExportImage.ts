import { getRedactionRasterSize } from '@/lib/features/redact/rasterGeometry';
import type { PdfEngine } from '@/lib/services/pdfEngine';

import type { ExportRequest } from './exportRequest';

export type ImageOptions = Pick<ExportRequest, 'format' | 'jpgQuality'>;

/** Renders a page at the resolution of a redacted page: 200 dpi, within the engine's limits. */
export async function renderExportImage(
  pdfEngine: PdfEngine,
  page: { handle: number; pageIndex: number },
  { format, jpgQuality }: ImageOptions,
  outputPath: string,
): Promise<void> {
  const size = getRedactionRasterSize(await pdfEngine.getPageSize(page.handle, page.pageIndex));
  await pdfEngine.renderPage(page.handle, page.pageIndex, {
    outputPath,
    encoding: format === 'jpg' ? { format, quality: jpgQuality } : { format: 'png' },
    pageWidthPx: size.widthPx,
    pageHeightPx: size.heightPx,
  });
}
