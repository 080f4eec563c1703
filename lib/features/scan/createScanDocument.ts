import { assertFreeStorage } from '@/lib/documents/assertFreeStorage';
import type { JobContext } from '@/lib/documents/context';
import type { OpenPdfFile } from '@/lib/documents/openPdfFile';
import { withVerifiedOutput, type OutputFile } from '@/lib/documents/outputFile';
import { storeDocument } from '@/lib/documents/storeDocument';
import { withTemporaryDirectory } from '@/lib/documents/temporaryFiles';
import { writeEditedCopy, type EditPdf, type EditResult } from '@/lib/documents/writeEditedCopy';
import type { Document } from '@/lib/model/document';
import { hasErrorCode } from '@/lib/model/errors';
import { MAX_SCAN_PAGE_COUNT } from '@/lib/model/limits';
import type { PageOcrResult } from '@/lib/model/ocrResult';
import { addTextLayers } from '@/lib/ocr/addTextLayers';

import { createPageCapError, deleteScanPages, type ScanPage } from './scanPage';
import type { ScanSession } from './scanSession';
import { writeScanPdf } from './writeScanPdf';

export type ScanRequest = Omit<ScanSession, 'removedPages'>;

export interface CreatedScan {
  document: Document;
  ocrResults: PageOcrResult[];
  /** True when OCR was requested but its runtime did not load, so the pages are images only. */
  isOcrUnavailable: boolean;
}

function assertValidPages({ services: { fileStore } }: JobContext, pages: ScanPage[]): void {
  if (pages.length === 0) throw new RangeError('pages is empty');
  if (pages.length > MAX_SCAN_PAGE_COUNT) throw createPageCapError(pages.length);
  const sizeBytes = pages.reduce((sum, page) => sum + fileStore.getFileSize(page.imagePath), 0);
  assertFreeStorage(fileStore, sizeBytes);
}

/** Resolves with `imageFile` itself, without `ocrResults`, when the OCR runtime does not load. */
async function writeRecognizedCopy(
  context: JobContext,
  imageFile: OpenPdfFile,
  outputPath: string,
): Promise<OutputFile & EditResult> {
  const editPdf: EditPdf = async (pdf, directory) => ({
    ocrResults: await addTextLayers(context, pdf, imageFile.handle, directory),
  });
  try {
    return await writeEditedCopy(context, imageFile, editPdf, outputPath);
  } catch (error) {
    if (hasErrorCode(error, 'OcrUnavailable')) return imageFile;
    throw error;
  }
}

/** Makes one document of the pages. Their files are deleted only once it is stored. */
export async function createScanDocument(
  context: JobContext,
  request: ScanRequest,
): Promise<CreatedScan> {
  const { pages, title, ocrRequested, operation } = request;
  assertValidPages(context, pages);
  return withTemporaryDirectory(context.services, async (directory) => {
    const imageOutput = {
      path: `${directory}/images.pdf`,
      password: null,
      pageCount: pages.length,
    };
    await writeScanPdf(pages, context.services.fileStore, imageOutput.path, context);
    const output: OutputFile & EditResult = ocrRequested
      ? await withVerifiedOutput(context, imageOutput, (file) =>
          writeRecognizedCopy(context, file, `${directory}/recognized.pdf`),
        )
      : imageOutput;

    const { ocrResults = [] } = output;
    const isSearchable = ocrResults.some(({ status }) => status === 'searchable');
    const document = await withVerifiedOutput(context, output, (file) =>
      storeDocument(context, { file, title, operation, isSearchable, ocrResults }),
    );
    deleteScanPages(context.services, pages);
    return { document, ocrResults, isOcrUnavailable: ocrRequested && !output.ocrResults };
  });
}
