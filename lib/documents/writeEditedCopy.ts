import type { PageOcrResult } from '@/lib/model/ocrResult';
import type { PdfFile } from '@/lib/pdf/pdfFile';
import { writePdf } from '@/lib/pdf/writer/writePdf';

import type { JobContext } from './context';
import type { OpenPdfFile } from './openPdfFile';
import type { OutputFile } from './outputFile';
import { withSourcePdf } from './withSourcePdf';

export interface EditResult {
  ocrResults?: PageOcrResult[];
}

/** Changes `pdf` in memory. It may run twice: see `withSourcePdf`. */
export type EditPdf = (pdf: PdfFile, temporaryDirectory: string) => Promise<EditResult | void>;

/** Writes an unencrypted copy of `source`, with the edit applied, to `outputPath`. */
export function writeEditedCopy(
  context: JobContext,
  source: OpenPdfFile,
  editPdf: EditPdf,
  outputPath: string,
): Promise<OutputFile & EditResult> {
  return withSourcePdf(context, source, async (pdf, directory) => {
    const editResult = await editPdf(pdf, directory);
    await writePdf(pdf, context.services.fileStore, outputPath, context);
    return { ...editResult, path: outputPath, password: null, pageCount: pdf.pages.length };
  });
}
