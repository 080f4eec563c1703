import { AppError, hasErrorCode } from '@/lib/model/errors';
import { getPixelSizeAtLongSide } from '@/lib/model/pixelSize';
import type { PdfEngine } from '@/lib/services/pdfEngine';

import type { OpenPdfFile } from './openPdfFile';

const THUMBNAIL_LONG_SIDE_PX = 320;
const THUMBNAIL_JPG_QUALITY = 80;

/** Renders the first page that can be displayed, and returns the path. Rejects with `Corrupt` when none can. */
export async function renderThumbnail(pdfEngine: PdfEngine, file: OpenPdfFile): Promise<string> {
  const outputPath = `${file.path}.jpg`;
  for (let pageIndex = 0; pageIndex < file.pageCount; pageIndex++) {
    try {
      const pageSize = await pdfEngine.getPageSize(file.handle, pageIndex);
      // A CropBox outside the MediaBox leaves no area.
      if (pageSize.widthPt * pageSize.heightPt === 0) continue;
      const size = getPixelSizeAtLongSide(pageSize, THUMBNAIL_LONG_SIDE_PX);
      await pdfEngine.renderPage(file.handle, pageIndex, {
        outputPath,
        encoding: { format: 'jpg', quality: THUMBNAIL_JPG_QUALITY },
        pageWidthPx: size.widthPx,
        pageHeightPx: size.heightPx,
      });
      return outputPath;
    } catch (error) {
      if (!hasErrorCode(error, 'Corrupt')) throw error;
    }
  }
  throw new AppError('Corrupt', `None of ${file.pageCount} pages can be displayed`);
}
