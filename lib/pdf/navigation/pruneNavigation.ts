import { PDFName, PDFRef, type PDFArray, type PDFDict, type PDFObject } from 'pdf-lib';

import type { JobControl } from '@/lib/model/job';
import { assertWithinLimit } from '@/lib/pdf/limits';
import { getDict, getDicts, getNumber } from '@/lib/pdf/objects';
import type { PdfFile } from '@/lib/pdf/pdfFile';

import { getDestination, readNamedDestinations, writeNamedDestinations } from './namedDestinations';

interface OutlineItem {
  dict: PDFDict;
  children: OutlineItem[];
}

const ITEM_KEYS = ['Title', 'Dest', 'A', 'C', 'F'].map((key) => PDFName.of(key));

/**
 * Removes the outline items, links and named destinations that lead to a page which is not in
 * `pdf.pages`. Their titles and names quote that page's headings.
 */
export async function pruneNavigation(pdf: PdfFile, control: JobControl): Promise<void> {
  const { catalog, context } = pdf;
  const pageRefs = new Set<PDFObject>(pdf.pages.map((page) => page.ref));
  const destinations = await readNamedDestinations(catalog, control);
  const visitedItems = new Set<PDFDict>();

  function isDropped(destination: PDFArray | undefined): boolean {
    const page = destination?.get(0);
    return page instanceof PDFRef && !pageRefs.has(page);
  }

  /** The children of a removed item take its position. */
  async function readKeptItems(parent: PDFDict, depth: number): Promise<OutlineItem[]> {
    assertWithinLimit('nestingDepth', depth);
    const items: OutlineItem[] = [];
    let dict = getDict(parent, 'First');
    for (; dict && !visitedItems.has(dict); dict = getDict(dict, 'Next')) {
      visitedItems.add(dict);
      await control.yieldControl();
      const children = await readKeptItems(dict, depth + 1);
      const destination = getDestination(dict, destinations);
      const isEmptiedGroup = !destination && children.length === 0 && getDict(dict, 'First');
      if (isDropped(destination) || isEmptiedGroup) items.push(...children);
      else items.push({ dict, children });
    }
    return items;
  }

  const outline = getDict(catalog, 'Outlines');
  if (outline) {
    const root = context.obj({ Type: 'Outlines' });
    const rootRef = context.register(root);
    const count = await linkItems(root, rootRef, await readKeptItems(outline, 1), control);
    root.set(PDFName.of('Count'), context.obj(count));
    catalog.set(PDFName.of('Outlines'), rootRef);
  }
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

/** Makes copies of `items` the children of `parent`. Returns how many show when it is open. */
async function linkItems(
  parent: PDFDict,
  parentRef: PDFRef,
  items: OutlineItem[],
  control: JobControl,
): Promise<number> {
  const { context } = parent;
  const entries = items.map((item) => ({ ...item, ref: context.nextRef() }));
  let visibleCount = items.length;
  for (const [index, { dict, children, ref }] of entries.entries()) {
    await control.yieldControl();
    const [Prev, Next] = [entries[index - 1]?.ref, entries[index + 1]?.ref];
    const copy = context.obj({ Parent: parentRef, Prev, Next });
    context.assign(ref, copy);
    for (const [key, value] of dict.entries()) if (ITEM_KEYS.includes(key)) copy.set(key, value);
    if (!Prev) parent.set(PDFName.of('First'), ref);
    if (!Next) parent.set(PDFName.of('Last'), ref);

    const childCount = await linkItems(copy, ref, children, control);
    const isOpen = (getNumber(dict, 'Count') ?? 0) > 0;
    if (childCount > 0)
      copy.set(PDFName.of('Count'), context.obj(isOpen ? childCount : -childCount));
    if (isOpen) visibleCount += childCount;
  }
  return visibleCount;
}
