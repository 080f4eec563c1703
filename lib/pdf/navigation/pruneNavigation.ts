import { PDFName, PDFRef, type PDFArray, type PDFObject } from 'pdf-lib';

import type { JobControl } from '@/lib/model/job';
import { getDicts } from '@/lib/pdf/objects';
import type { PdfFile } from '@/lib/pdf/pdfFile';

import { getDestination, readNamedDestinations, writeNamedDestinations } from './namedDestinations';
import { readOutline, writeOutline, type OutlineItem } from './outline';

/**
 * Removes the outline items, links and named destinations that lead to a page which is not in
 * `pdf.pages`. Their titles and names quote that page's headings.
 */
export async function pruneNavigation(pdf: PdfFile, control: JobControl): Promise<void> {
  const { catalog } = pdf;
  const pageRefs = new Set<PDFObject>(pdf.pages.map((page) => page.ref));
  const destinations = await readNamedDestinations(catalog, control);

  function isDropped(destination: PDFArray | undefined): boolean {
    const page = destination?.get(0);
    return page instanceof PDFRef && !pageRefs.has(page);
  }

  /** The children of a removed item take its position. */
  function pruneItems(items: OutlineItem[]): OutlineItem[] {
    return items.flatMap((item) => {
      const children = pruneItems(item.children);
      const destination = getDestination(item.dict, destinations);
      const isEmptiedGroup = !destination && children.length === 0 && item.children.length > 0;
      return isDropped(destination) || isEmptiedGroup ? children : [{ ...item, children }];
    });
  }

  await writeOutline(catalog, pruneItems(await readOutline(catalog, control)), control);
  for (const page of pdf.pages) {
    for (const link of getDicts(page.node, 'Annots')) {
      if (!isDropped(getDestination(link, destinations))) continue;
      link.delete(PDFName.of('Dest'));
      link.delete(PDFName.of('A'));
    }
    await control.yieldControl();
  }
  const keptEntries = [...destinations].filter(([, entry]) => !isDropped(entry.destination));
  writeNamedDestinations(catalog, new Map(keptEntries));
}
