import type { PDFDict, PDFStream } from 'pdf-lib';

import type { JobControl } from '@/lib/model/job';
import { getDict, getDicts, getText } from '@/lib/pdf/objects';
import type { PdfFile } from '@/lib/pdf/pdfFile';

import { listFieldChain } from './formFields';
import { getAppearanceStreams } from './getAppearanceStreams';
import { ResourcePruner } from './resourcePruner';

/** Viewers draw a check box that has no appearance with this font of the form's resources. */
const CHECK_MARK_OPERATIONS = '/ZaDb 0 Tf';

/**
 * Deletes each resource, at every depth, that no page or annotation of `pdf` uses. Returns the
 * resources and appearances that stay.
 */
export async function pruneResources(
  pdf: PdfFile,
  control: JobControl,
): Promise<Set<PDFStream | PDFDict>> {
  const pruner = new ResourcePruner(control);
  const acroForm = getDict(pdf.catalog, 'AcroForm');
  const formResources = getDict(acroForm, 'DR');

  async function markAnnotation(annotation: PDFDict, pageResources?: PDFDict): Promise<void> {
    const chain = listFieldChain(annotation);
    const scope = [...chain.map((field) => getDict(field, 'DR')), formResources, pageResources];
    const defaultAppearances = chain.map((field) => getText(field, 'DA') ?? '');
    await pruner.markOperations(defaultAppearances.join(' '), scope);
    for (const stream of getAppearanceStreams(annotation)) await pruner.markStream(stream, scope);
  }

  const formOperations = `${getText(acroForm, 'DA') ?? ''} ${CHECK_MARK_OPERATIONS}`;
  await pruner.markOperations(formOperations, [formResources]);
  for (const page of pdf.pages) {
    await control.yieldControl();
    await pruner.markPage(page);
    for (const annotation of getDicts(page.node, 'Annots')) {
      await control.yieldControl();
      await markAnnotation(annotation, getDict(page.node, 'Resources'));
    }
  }
  await pruner.deleteUnusedEntries();
  return pruner.usedResources;
}
