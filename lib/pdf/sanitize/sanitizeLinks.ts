import { PDFDict, PDFName, PDFRef } from 'pdf-lib';

import type { JobControl } from '@/lib/model/job';
import { getDestination, readNamedDestinations } from '@/lib/pdf/navigation/namedDestinations';
import { getDict, getName, getText, getValue } from '@/lib/pdf/objects';
import type { PdfFile } from '@/lib/pdf/pdfFile';

import { deleteKeys } from './dictEntries';

/**
 * Reduces the actions of `annotations` to web links and explicit destinations in `pdf.pages`. The
 * names of destinations often quote headings, so none is kept.
 */
export async function sanitizeLinks(
  pdf: PdfFile,
  annotations: Set<PDFDict>,
  control: JobControl,
  isSensitive: (text: string) => boolean,
): Promise<void> {
  if (annotations.size === 0) return;
  const { context } = pdf;
  const pageRefs = new Set(pdf.pages.map((page) => page.ref));
  const destinations = await readNamedDestinations(pdf.catalog, control);

  function createAction(annotation: PDFDict): PDFDict | null {
    const action = getDict(annotation, 'A');
    if (getName(action, 'S') === 'URI') {
      const isKept = !isSensitive(decodePercentEscapes(getText(action, 'URI') ?? ''));
      return isKept ? context.obj({ S: 'URI', URI: getValue(action, 'URI') }) : null;
    }
    const destination = getDestination(annotation, destinations);
    const page = destination?.get(0);
    if (!destination || (page instanceof PDFRef && !pageRefs.has(page))) return null;
    return context.obj({ S: 'GoTo', D: destination });
  }

  for (const annotation of annotations) {
    await control.yieldControl();
    const action = createAction(annotation);
    deleteKeys(annotation, ['A', 'Dest']);
    if (action) annotation.set(PDFName.of('A'), action);
  }
}

/** Decodes ASCII escapes only: `decodeURIComponent` throws on a malformed sequence. */
function decodePercentEscapes(uri: string): string {
  return uri.replace(/%([0-7][\da-f])/gi, (_escape, code: string) =>
    String.fromCharCode(parseInt(code, 16)),
  );
}
