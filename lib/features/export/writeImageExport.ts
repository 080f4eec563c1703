import type { JobContext } from '@/lib/documents/context';
import type { OpenDocument } from '@/lib/documents/openDocument';
import { withVerifiedOutput } from '@/lib/documents/outputFile';
import { writeEditedCopy } from '@/lib/documents/writeEditedCopy';
import type { Annotation } from '@/lib/model/annotation';
import { hasErrorCode } from '@/lib/model/errors';
import { startPage } from '@/lib/model/job';
import { getPage, type PdfFile } from '@/lib/pdf/pdfFile';

import { addAnnotations } from './addAnnotations';
import { DamagedPagesError } from './damagedPagesError';
import { withPlaintextDirectory } from './exportDirectories';
import { type ExportRequest, listImagePageIndexes } from './exportRequest';
import { createExportName, createPageName } from './fileNames';
import { renderExportImage } from './renderExportImage';

/** Checks the source itself: in an edited copy, such a page is blank. */
async function assertPagesLoad(
  context: JobContext,
  handle: number,
  pageIndexes: number[],
): Promise<void> {
  const damagedPageIndexes: number[] = [];
  for (const [index, pageIndex] of pageIndexes.entries()) {
    await startPage(context, index, pageIndexes.length, 'preparing');
    try {
      await context.services.pdfEngine.getPageSize(handle, pageIndex);
    } catch (error) {
      if (!hasErrorCode(error, 'Corrupt')) throw error;
      damagedPageIndexes.push(pageIndex);
    }
  }
  if (damagedPageIndexes.length > 0) throw new DamagedPagesError(damagedPageIndexes);
}

/**
 * Writes one image for each requested page into `outputDirectory`, and returns their paths. The
 * engine flattens `annotations` from a temporary PDF, so they look as they do in a PDF export.
 */
export async function writeImageExport(
  context: JobContext,
  source: OpenDocument,
  request: ExportRequest,
  annotations: Annotation[],
  outputDirectory: string,
): Promise<string[]> {
  const pageIndexes = listImagePageIndexes(request);
  const baseName = createExportName(request.fileName);

  /** `isExtract` is true when the file of `handle` has only the requested pages. */
  async function renderPages(handle: number, isExtract: boolean): Promise<string[]> {
    const paths: string[] = [];
    for (const [index, pageIndex] of pageIndexes.entries()) {
      await startPage(context, index, pageIndexes.length);
      const name = createPageName(baseName, pageIndex, source.pageCount);
      const path = `${outputDirectory}/${name}.${request.format}`;
      const page = { handle, pageIndex: isExtract ? index : pageIndex };
      await renderExportImage(context.services.pdfEngine, page, request, path);
      paths.push(path);
    }
    return paths;
  }

  async function editPdf(pdf: PdfFile): Promise<void> {
    await addAnnotations(pdf, annotations, context);
    pdf.pages = pageIndexes.map((pageIndex) => getPage(pdf, pageIndex));
  }

  await assertPagesLoad(context, source.handle, pageIndexes);
  if (annotations.length === 0) return renderPages(source.handle, false);
  return withPlaintextDirectory(context.services, source, async (directory) => {
    const copy = await writeEditedCopy(context, source, editPdf, `${directory}/annotated.pdf`);
    return withVerifiedOutput(context, copy, ({ handle }) => renderPages(handle, true));
  });
}
