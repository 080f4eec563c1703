import { startPage } from '@/lib/model/job';
import type { OcrStatus, PageOcrResult } from '@/lib/model/ocrResult';
import { inspectPage } from '@/lib/pdf/inspectPage';
import { getPage, type PdfFile } from '@/lib/pdf/pdfFile';

import { omitExistingWords } from './omitExistingWords';
import type { OcrContext } from './recognizeImage';
import { TextLayerWriter } from './textLayer/textLayerWriter';
import { isJobError, type RecognizePage, withPageRecognizer } from './withPageRecognizer';

function createUnreadResult(pageIndex: number, status: OcrStatus): PageOcrResult {
  return { pageIndex, status, confidence: 0, latinRatio: 0 };
}

/**
 * Adds an invisible text layer to each page of `pdf` that lacks text and passes both gates.
 * `handle` is the engine's handle of a file with the same pages.
 */
export function addTextLayers(
  context: OcrContext,
  pdf: PdfFile,
  handle: number,
  temporaryDirectory: string,
): Promise<PageOcrResult[]> {
  const { pdfEngine } = context.services;
  const writer = new TextLayerWriter(context, pdf, temporaryDirectory);

  async function addTextLayer(
    pageIndex: number,
    recognizePage: RecognizePage,
  ): Promise<PageOcrResult> {
    const page = getPage(pdf, pageIndex);
    const hasText = (await pdfEngine.extractPageText(handle, pageIndex)).trim() !== '';
    if (hasText && !(await inspectPage(page, context)).isScanned) {
      return createUnreadResult(pageIndex, 'skipped_existing_text');
    }
    const { result, lines } = await recognizePage(pageIndex);
    if (result.status !== 'searchable') return result;
    const newLines = hasText
      ? omitExistingWords(lines, await pdfEngine.extractPageCharacters(handle, pageIndex))
      : lines;
    if (newLines.length === 0) return createUnreadResult(pageIndex, 'skipped_quality');
    await context.yieldControl();
    await writer.addLayer(pageIndex, newLines);
    return result;
  }

  return withPageRecognizer(context, pdf, handle, temporaryDirectory, async (recognizePage) => {
    const results: PageOcrResult[] = [];
    for (let pageIndex = 0; pageIndex < pdf.pages.length; pageIndex++) {
      await startPage(context, pageIndex, pdf.pages.length);
      try {
        results.push(await addTextLayer(pageIndex, recognizePage));
      } catch (error) {
        if (isJobError(error)) throw error;
        results.push(createUnreadResult(pageIndex, 'failed'));
      }
    }
    return results;
  });
}
