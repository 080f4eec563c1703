import { PDFHexString, PDFName, PDFString } from 'pdf-lib';

import type { Annotation } from '@/lib/model/annotation';
import type { JobControl } from '@/lib/model/job';
import { getArray } from '@/lib/pdf/objects';
import { getPageGeometry } from '@/lib/pdf/pageGeometry';
import { getPage, type PdfFile } from '@/lib/pdf/pdfFile';

import { createMarkEntries, createNoteEntries } from './annotationEntries';

/** Adds each annotation to its page as a standard annotation with an appearance stream. */
export async function addAnnotations(
  pdf: PdfFile,
  annotations: Annotation[],
  control: JobControl,
): Promise<void> {
  const { context } = pdf;
  for (const annotation of annotations) {
    await control.yieldControl();
    const page = getPage(pdf, annotation.pageIndex);
    const createEntries = annotation.type === 'note' ? createNoteEntries : createMarkEntries;
    const dict = context.obj({
      Type: 'Annot',
      P: page.ref,
      M: PDFString.fromDate(new Date(annotation.createdAt)),
      Contents: annotation.text ? PDFHexString.fromText(annotation.text) : undefined,
      ...createEntries(pdf, getPageGeometry(page), annotation),
    });
    // A new array, because several pages may share the existing one.
    const entries = getArray(page.node, 'Annots')?.asArray() ?? [];
    page.node.set(PDFName.of('Annots'), context.obj([...entries, context.register(dict)]));
  }
}
