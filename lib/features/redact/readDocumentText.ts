import type { JobContext } from '@/lib/documents/context';
import type { OpenDocument } from '@/lib/documents/openDocument';
import { readPageText } from '@/lib/documents/readPageText';
import { withSourcePdf } from '@/lib/documents/withSourcePdf';
import { hasErrorCode } from '@/lib/model/errors';
import { startPage } from '@/lib/model/job';
import { getPageCharacters } from '@/lib/ocr/getPageCharacters';
import { withPageRecognizer } from '@/lib/ocr/withPageRecognizer';
import { getContentStreams, readContent } from '@/lib/pdf/content/readContent';
import { inspectPage, type PageInspection } from '@/lib/pdf/inspectPage';
import type { PdfPage } from '@/lib/pdf/pdfFile';
import type { PageCharacters } from '@/lib/services/pdfEngine';

import type { DocumentText } from './documentText';
import { readAnnotationTexts } from './readAnnotationTexts';

/** Control, private-use and replacement characters: what a font without a Unicode map yields. */
const UNMAPPED_CHARACTER_PATTERN = /[\0-\x08\x0E-\x1F\x7F-\x9F\uE000-\uF8FF\uFFFD]/g;
const MAX_UNMAPPED_RATIO = 0.1;
/** Of the page's area: about an ID card on A4, and more than a logo. */
const MIN_READ_IMAGE_COVERAGE = 0.07;
/** The operators that fill or stroke a path, or paint an XObject, an image or text. */
const PAINTING_OPERATOR_PATTERN = /\b(f|F|B|b|S|s|Do|BI|Tj|TJ)\b|['"]/;

function hasUnreadImage({ isScanned, hasTextLayer, largestImage }: PageInspection): boolean {
  return isScanned || (!hasTextLayer && (largestImage?.coverage ?? 0) >= MIN_READ_IMAGE_COVERAGE);
}

function isLegible(text: string): boolean {
  const unmappedCount = text.match(UNMAPPED_CHARACTER_PATTERN)?.length ?? 0;
  return text.trim() !== '' && unmappedCount <= text.length * MAX_UNMAPPED_RATIO;
}

async function isBlank(page: PdfPage, context: JobContext): Promise<boolean> {
  return !PAINTING_OPERATOR_PATTERN.test(await readContent(getContentStreams(page), context));
}

/**
 * Reads the text of every page. OCR reads the pages that are scanned or have a large picture, whose
 * letters are drawn as outlines, or whose fonts do not map to Unicode.
 */
export function readDocumentText(context: JobContext, source: OpenDocument): Promise<DocumentText> {
  return withSourcePdf(context, source, (pdf, directory) =>
    withPageRecognizer(context, pdf, source.handle, directory, async (recognizePage) => {
      async function recognizeCharacters(pageIndex: number): Promise<PageCharacters | null> {
        try {
          const { result, lines } = await recognizePage(pageIndex);
          return result.status === 'searchable' ? getPageCharacters(lines) : null;
        } catch (error) {
          if (hasErrorCode(error, 'OcrUnavailable')) return null;
          throw error;
        }
      }

      const documentText: DocumentText = { pages: [], unsearchablePageIndexes: [] };
      for (const [pageIndex, page] of pdf.pages.entries()) {
        await startPage(context, pageIndex, pdf.pages.length);
        const text = await readPageText(context.services.pdfEngine, source.handle, pageIndex);
        const inspection = await inspectPage(page, context);
        const needsOcr =
          hasUnreadImage(inspection) || (!isLegible(text) && !(await isBlank(page, context)));
        const recognizedCharacters = needsOcr ? await recognizeCharacters(pageIndex) : null;
        if (needsOcr && !recognizedCharacters) documentText.unsearchablePageIndexes.push(pageIndex);
        const annotations = await readAnnotationTexts(page, context);
        documentText.pages.push({
          text,
          isTextLayer: inspection.hasTextLayer,
          recognizedCharacters,
          annotations,
        });
      }
      return documentText;
    }),
  );
}
