import { PDFName } from 'pdf-lib';

import type { JobControl } from '@/lib/model/job';
import { getDicts, getName } from '@/lib/pdf/objects';
import type { PdfFile } from '@/lib/pdf/pdfFile';

import { getDestination, readNamedDestinations } from './namedDestinations';

/**
 * Replaces the destination names in the pages' links with the destinations themselves. In another
 * file, the same name would be undefined or lead to another page.
 */
export async function inlineDestinations(pdf: PdfFile, control: JobControl): Promise<void> {
  const destinations = await readNamedDestinations(pdf.catalog, control);
  if (destinations.size === 0) return;
  for (const page of pdf.pages) {
    await control.yieldControl();
    for (const annotation of getDicts(page.node, 'Annots')) {
      const destination = getDestination(annotation, destinations);
      if (!destination || getName(annotation, 'Subtype') !== 'Link') continue;
      annotation.delete(PDFName.of('A'));
      annotation.set(PDFName.of('Dest'), destination);
    }
  }
}
