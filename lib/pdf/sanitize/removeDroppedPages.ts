import { PDFArray, PDFDict, PDFName, PDFRef, type PDFObject } from 'pdf-lib';

import type { JobControl } from '@/lib/model/job';
import { getArray, getDict } from '@/lib/pdf/objects';
import type { PdfFile, PdfPage } from '@/lib/pdf/pdfFile';

import { deleteKeys } from './dictEntries';
import { filterAnnotations } from './filterAnnotations';
import { pruneFormFields } from './formFields';
import { pruneResources } from './pruneResources';

/** Outline items can refer to structure elements, so each is deleted under its reference. */
async function deleteStructureTree(pdf: PdfFile, control: JobControl): Promise<void> {
  const entries: (PDFObject | undefined)[] = [pdf.catalog.get(PDFName.of('StructTreeRoot'))];
  // The loop also visits the entries that are added while it runs.
  for (const entry of entries) {
    const node = pdf.context.lookup(entry);
    if (entry instanceof PDFRef) pdf.context.delete(entry);
    if (node instanceof PDFArray) for (const child of node.asArray()) entries.push(child);
    if (!(node instanceof PDFDict)) continue;
    entries.push(node.get(PDFName.of('K')));
    await control.yieldControl();
  }
  deleteKeys(pdf.catalog, ['StructTreeRoot', 'MarkInfo']);
}

/**
 * Removes everything that belonged to `droppedPages`, which are no longer in `pdf.pages`. The
 * outline, the metadata and the attachments stay.
 */
export async function removeDroppedPages(
  pdf: PdfFile,
  droppedPages: PdfPage[],
  control: JobControl,
): Promise<void> {
  if (droppedPages.length === 0) return;
  const keptAnnotations = await filterAnnotations(pdf, control);
  await pruneFormFields(pdf, keptAnnotations, control);
  for (const { node } of droppedPages) {
    await control.yieldControl();
    for (const entry of getArray(node, 'Annots')?.asArray() ?? []) {
      const annotation = pdf.context.lookup(entry);
      const isKept = annotation instanceof PDFDict && keptAnnotations.has(annotation);
      if (entry instanceof PDFRef && !isKept) pdf.context.delete(entry);
    }
  }
  // XFA repeats the value of every field, and structure elements repeat the text of every page.
  deleteKeys(getDict(pdf.catalog, 'AcroForm'), ['XFA']);
  await deleteStructureTree(pdf, control);
  await pruneResources(pdf, control);
}
