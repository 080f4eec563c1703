import { PDFDict, PDFName } from 'pdf-lib';

import type { JobControl } from '@/lib/model/job';
import { getArray, getDict, getDicts } from '@/lib/pdf/objects';
import type { PdfFile, PdfPage } from '@/lib/pdf/pdfFile';

import { deleteKeys } from './dictEntries';
import { isWidget } from './formFields';

const ANNOTS = PDFName.of('Annots');

/** Returns the annotation that a pop-up belongs to, or that a reply answers. */
function getOwner(annotation: PDFDict): PDFDict | undefined {
  if (isWidget(annotation)) return undefined;
  return getDict(annotation, 'IRT') ?? getDict(annotation, 'Parent');
}

function hasRemovedOwner(annotation: PDFDict, candidates: Set<PDFDict>): boolean {
  const thread = new Set([annotation]);
  // The loop also visits the owners that are added while it runs.
  for (const member of thread) thread.add(getOwner(member) ?? member);
  return [...thread].some((member) => !candidates.has(member));
}

/**
 * Keeps the annotations of `pdf.pages` that `isKept` accepts, and returns them. Pop-ups and replies
 * go with their owner, and no annotation that stays refers to one that does not.
 */
export async function filterAnnotations(
  { context, pages }: PdfFile,
  control: JobControl,
  isKept: (annotation: PDFDict, page: PdfPage) => boolean = () => true,
): Promise<Set<PDFDict>> {
  const annotatedPages: PdfPage[] = [];
  const candidates = new Set<PDFDict>();
  for (const page of pages) {
    await control.yieldControl();
    if (page.node.has(ANNOTS)) annotatedPages.push(page);
    for (const annotation of getDicts(page.node, 'Annots')) {
      if (isKept(annotation, page)) candidates.add(annotation);
    }
  }

  const keptAnnotations = new Set<PDFDict>();
  for (const { node } of annotatedPages) {
    await control.yieldControl();
    const keptEntries = context.obj([]);
    for (const entry of getArray(node, 'Annots')?.asArray() ?? []) {
      const annotation = context.lookup(entry);
      if (!(annotation instanceof PDFDict) || hasRemovedOwner(annotation, candidates)) continue;
      keptAnnotations.add(annotation);
      keptEntries.push(entry);
    }
    node.set(ANNOTS, keptEntries);
  }

  for (const annotation of keptAnnotations) {
    const popup = getDict(annotation, 'Popup');
    if (!popup || !keptAnnotations.has(popup)) deleteKeys(annotation, ['Popup']);
  }
  return keptAnnotations;
}
