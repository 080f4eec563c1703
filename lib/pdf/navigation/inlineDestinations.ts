import { PDFName, type PDFDict } from 'pdf-lib';

import type { JobControl } from '@/lib/model/job';
import { getDicts, getName } from '@/lib/pdf/objects';
import type { PdfFile } from '@/lib/pdf/pdfFile';

import { getDestination, readNamedDestinations } from './namedDestinations';
import type { OutlineItem } from './outline';

/**
 * Replaces the destination names in the pages' links and in `outline` with the destinations
 * themselves. In another file, the same name would be undefined or lead to another page.
 */
export async function inlineDestinations(
  pdf: PdfFile,
  outline: OutlineItem[],
  control: JobControl,
): Promise<void> {
  const destinations = await readNamedDestinations(pdf.catalog, control);
  if (destinations.size === 0) return;

  function inlineDestination(owner: PDFDict): void {
    const destination = getDestination(owner, destinations);
    if (!destination) return;
    owner.delete(PDFName.of('A'));
    owner.set(PDFName.of('Dest'), destination);
  }

  for (const page of pdf.pages) {
    await control.yieldControl();
    for (const annotation of getDicts(page.node, 'Annots')) {
      if (getName(annotation, 'Subtype') === 'Link') inlineDestination(annotation);
    }
  }
  // The loop also visits the items that are added while it runs.
  const items = new Set(outline);
  for (const { dict, children } of items) {
    await control.yieldControl();
    inlineDestination(dict);
    for (const child of children) items.add(child);
  }
}
