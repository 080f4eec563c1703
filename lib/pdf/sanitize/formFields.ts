import { PDFDict, PDFName, PDFRef } from 'pdf-lib';

import type { JobControl } from '@/lib/model/job';
import { assertWithinLimit } from '@/lib/pdf/limits';
import { getArray, getDict, getName } from '@/lib/pdf/objects';
import type { PdfFile } from '@/lib/pdf/pdfFile';

export function isWidget(annotation: PDFDict): boolean {
  return getName(annotation, 'Subtype') === 'Widget';
}

/** Returns `annotation` and, for a widget, the fields that it inherits from, nearest first. */
export function listFieldChain(annotation: PDFDict): PDFDict[] {
  if (!isWidget(annotation)) return [annotation];
  const chain = new Set([annotation]);
  // The loop also visits the fields that are added while it runs.
  for (const field of chain) chain.add(getDict(field, 'Parent') ?? field);
  assertWithinLimit('nestingDepth', chain.size);
  return [...chain];
}

/**
 * Deletes, under its reference, each form field that has no widget among `annotations`. Returns
 * the fields and widgets that stay.
 */
export async function pruneFormFields(
  { context, catalog }: PdfFile,
  annotations: Set<PDFDict>,
  control: JobControl,
): Promise<Set<PDFDict>> {
  const keptFields = new Set([...annotations].filter(isWidget).flatMap(listFieldChain));
  const visitedFields = new Set<PDFDict>();

  async function visitField(field: PDFDict, depth: number): Promise<void> {
    if (visitedFields.has(field)) return;
    visitedFields.add(field);
    await control.yieldControl();
    // A widget may lack Parent, so a field also stays when one of its Kids does.
    if (await filterChildren(field, 'Kids', depth + 1)) keptFields.add(field);
  }

  /** Returns whether a child stays. */
  async function filterChildren(parent: PDFDict, key: string, depth: number): Promise<boolean> {
    assertWithinLimit('nestingDepth', depth);
    const children = getArray(parent, key);
    if (!children) return false;
    const keptChildren = context.obj([]);
    for (const entry of children.asArray()) {
      const child = context.lookup(entry);
      if (!(child instanceof PDFDict)) continue;
      await visitField(child, depth);
      if (keptFields.has(child)) keptChildren.push(entry);
      else if (entry instanceof PDFRef && !annotations.has(child)) context.delete(entry);
    }
    parent.set(PDFName.of(key), keptChildren);
    return keptChildren.size() > 0;
  }

  const acroForm = getDict(catalog, 'AcroForm');
  if (acroForm) await filterChildren(acroForm, 'Fields', 0);
  // Widgets also lead to fields that Fields does not list.
  for (const field of keptFields) await visitField(field, 0);
  return keptFields;
}
