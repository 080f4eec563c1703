import type { JobContext } from '@/lib/documents/context';
import type { OpenDocument } from '@/lib/documents/openDocument';
import { withVerifiedOutput } from '@/lib/documents/outputFile';
import { writeEditedCopy } from '@/lib/documents/writeEditedCopy';
import type { Annotation } from '@/lib/model/annotation';
import { startPage } from '@/lib/model/job';
import { getPage, type PdfFile } from '@/lib/pdf/pdfFile';

import { addAnnotations } from './addAnnotations';
import { withPlaintextDirectory } from './exportDirectories';
import { type ExportRequest, listPageIndexes } from './exportRequest';
import { createExportName, createPageName } from './fileNames';
import { renderExportImage } from './renderExportImage';

/**
 * Writes one image for each requested page into `outputDirectory`, and returns their paths. The
 * engine flattens `annotations` from a temporary PDF, so they look as they do in a PDF export.
 */
export function writeImageExport(
  context: JobContext,
  source: OpenDocument,
  request: ExportRequest,
  annotations: Annotation[],
  outputDirectory: string,
): Promise<string[]> {
  const pageIndexes = listPageIndexes(request);
  const baseName = createExportName(request.fileName);

  /** In the file of `handle`, the first requested page has the index `firstPageIndex`. */
  async function renderPages(handle: number, firstPageIndex: number): Promise<string[]> {
    const paths: string[] = [];
    for (const [index, pageIndex] of pageIndexes.entries()) {
      await startPage(context, index, pageIndexes.length);
      const name = createPageName(baseName, pageIndex, source.pageCount);
      const path = `${outputDirectory}/${name}.${request.format}`;
      const page = { handle, pageIndex: firstPageIndex + index };
      await renderExportImage(context.services.pdfEngine, page, request, path);
      paths.push(path);
    }
    return paths;
  }

  async function editPdf(pdf: PdfFile): Promise<void> {
    await addAnnotations(pdf, annotations, context);
    pdf.pages = pageIndexes.map((pageIndex) => getPage(pdf, pageIndex));
  }

  if (annotations.length === 0) return renderPages(source.handle, request.pageFrom - 1);
  return withPlaintextDirectory(context.services, source, async (directory) => {
    const copy = await writeEditedCopy(context, source, editPdf, `${directory}/annotated.pdf`);
    return withVerifiedOutput(context, copy, ({ handle }) => renderPages(handle, 0));
  });
}
