import { startPage, type JobControl } from '@/lib/model/job';
import { embedJpegFile } from '@/lib/pdf/images/embedJpeg';
import { appendImagePage } from '@/lib/pdf/images/imagePage';
import { createPdf } from '@/lib/pdf/pdfFile';
import { writePdf } from '@/lib/pdf/writer/writePdf';
import type { FileStore } from '@/lib/services/fileStore';

import type { ScanPage } from './scanPage';

/** Writes one page per image. The JPEG data is copied as it is. */
export async function writeScanPdf(
  pages: Pick<ScanPage, 'imagePath' | 'rotation'>[],
  fileStore: FileStore,
  outputPath: string,
  control: JobControl,
): Promise<void> {
  const pdf = createPdf();
  for (const [pageIndex, { imagePath, rotation }] of pages.entries()) {
    await startPage(control, pageIndex, pages.length);
    appendImagePage(pdf, embedJpegFile(pdf, fileStore, imagePath), rotation);
  }
  await writePdf(pdf, fileStore, outputPath, control);
}
