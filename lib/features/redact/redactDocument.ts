import type { JobContext } from '@/lib/documents/context';
import { createDerivedDocument } from '@/lib/documents/createDerivedDocument';
import type { OpenDocument } from '@/lib/documents/openDocument';
import type { Annotation } from '@/lib/model/annotation';
import { hasIntersection } from '@/lib/model/geometry';
import { startStage } from '@/lib/model/job';
import { sanitizePdf } from '@/lib/pdf/sanitize/sanitizePdf';

import type { PageRaster } from './rasterizePage';
import { groupRectsByPage, type Redaction, type RedactionResult } from './redaction';
import { removeTermsFromTitle } from './removeTermsFromTitle';
import { replaceMarkedPages } from './replaceMarkedPages';
import { containsAnyTerm } from './termSearch';
import { verifyRedaction } from './verifyRedaction';

function listKeptAnnotations(annotations: Annotation[], { marks, terms }: Redaction): Annotation[] {
  const rectsByPage = groupRectsByPage(marks);
  const termTexts = terms.map((term) => term.text);
  return annotations.filter(
    ({ pageIndex, rect, text }) =>
      !rectsByPage.get(pageIndex)?.some((markRect) => hasIntersection(markRect, rect)) &&
      !containsAnyTerm(text ?? '', termTexts),
  );
}

export async function redactDocument(
  context: JobContext,
  source: OpenDocument,
  redaction: Redaction,
): Promise<RedactionResult> {
  const termTexts = redaction.terms.map((term) => term.text);
  const sourceAnnotations = await context.repo.annotations.listAnnotations(source.document.id);
  const annotations = listKeptAnnotations(sourceAnnotations, redaction);
  const title = removeTermsFromTitle(source.document.title, termTexts);
  let rasters: PageRaster[] = [];

  const document = await createDerivedDocument(
    context,
    source,
    'redact',
    async (pdf, directory) => {
      rasters = await replaceMarkedPages(context, pdf, source.handle, redaction.marks, directory);
      await startStage(context, 'writing');
      await sanitizePdf(pdf, context, (text) => containsAnyTerm(text, termTexts));
    },
    {
      title,
      annotations,
      verifyOutput: (output) => verifyRedaction(context, output, rasters, redaction.terms),
    },
  );
  return {
    document,
    rasterizedPageCount: rasters.length,
    removedAnnotationCount: sourceAnnotations.length - annotations.length,
    isTitleChanged: title !== source.document.title,
  };
}
