import { PDFName } from 'pdf-lib';

import type { JobControl } from '@/lib/model/job';
import { inlineDestinations } from '@/lib/pdf/navigation/inlineDestinations';
import { readOutline, writeOutline, type OutlineItem } from '@/lib/pdf/navigation/outline';
import { getDict } from '@/lib/pdf/objects';
import type { PdfFile, PdfPage } from '@/lib/pdf/pdfFile';

import { mergeForm } from './mergeForm';
import { mergeOptionalContent } from './mergeOptionalContent';
import { ObjectCopier } from './objectCopier';

/**
 * Appends copies of `source.pages` to `target`, with their links, form fields, layers and
 * outline, and returns them. `source` must stay open until `target` is written.
 */
export async function importPages(
  target: PdfFile,
  source: PdfFile,
  control: JobControl,
): Promise<PdfPage[]> {
  const outline = await readOutline(source.catalog, control);
  await inlineDestinations(source, outline, control);
  const copier = new ObjectCopier(source, target, control);
  const pages = await copier.copyPages();

  const form = getDict(source.catalog, 'AcroForm')?.clone() ?? source.context.obj({});
  form.delete(PDFName.of('XFA'));
  await mergeForm(target, await copier.copyDict(form), pages, control);

  const optionalContent = getDict(source.catalog, 'OCProperties');
  if (optionalContent) mergeOptionalContent(target, await copier.copyDict(optionalContent));

  if (outline.length > 0) {
    const existingItems = await readOutline(target.catalog, control);
    await writeOutline(
      target.catalog,
      [...existingItems, ...(await copyItems(copier, outline))],
      control,
    );
  }

  target.pages.push(...pages);
  return pages;
}

async function copyItems(copier: ObjectCopier, items: OutlineItem[]): Promise<OutlineItem[]> {
  const copies: OutlineItem[] = [];
  for (const { dict, isOpen, children } of items) {
    copies.push({
      dict: await copier.copyDict(dict),
      isOpen,
      children: await copyItems(copier, children),
    });
  }
  return copies;
}
