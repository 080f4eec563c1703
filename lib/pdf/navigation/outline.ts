import { PDFName, type PDFDict, type PDFRef } from 'pdf-lib';

import type { JobControl } from '@/lib/model/job';
import { assertWithinLimit } from '@/lib/pdf/limits';
import { getDict, getNumber } from '@/lib/pdf/objects';

export interface OutlineItem {
  /** A copy of the item's own entries, without its links to other items. */
  dict: PDFDict;
  isOpen: boolean;
  children: OutlineItem[];
}

const ITEM_KEYS = ['Title', 'Dest', 'A', 'C', 'F'].map((key) => PDFName.of(key));

/** Returns the top-level items of the file's outline. */
export function readOutline(catalog: PDFDict, control: JobControl): Promise<OutlineItem[]> {
  const visitedNodes = new Set<PDFDict>();

  async function readChildren(parent: PDFDict | undefined, depth: number): Promise<OutlineItem[]> {
    assertWithinLimit('nestingDepth', depth);
    const items: OutlineItem[] = [];
    let node = getDict(parent, 'First');
    for (; node && !visitedNodes.has(node); node = getDict(node, 'Next')) {
      visitedNodes.add(node);
      await control.yieldControl();
      const dict = catalog.context.obj({});
      for (const [key, value] of node.entries()) if (ITEM_KEYS.includes(key)) dict.set(key, value);
      const isOpen = (getNumber(node, 'Count') ?? 0) > 0;
      items.push({ dict, isOpen, children: await readChildren(node, depth + 1) });
    }
    return items;
  }

  return readChildren(getDict(catalog, 'Outlines'), 1);
}

/** Replaces the file's outline. */
export async function writeOutline(
  catalog: PDFDict,
  items: OutlineItem[],
  control: JobControl,
): Promise<void> {
  const { context } = catalog;
  catalog.delete(PDFName.of('Outlines'));
  if (items.length === 0) return;
  const root = context.obj({ Type: 'Outlines' });
  const rootRef = context.register(root);
  root.set(PDFName.of('Count'), context.obj(await linkItems(root, rootRef, items, control)));
  catalog.set(PDFName.of('Outlines'), rootRef);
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
  for (const [index, { dict, isOpen, children, ref }] of entries.entries()) {
    await control.yieldControl();
    const [Prev, Next] = [entries[index - 1]?.ref, entries[index + 1]?.ref];
    const copy = context.obj({ Parent: parentRef, Prev, Next });
    context.assign(ref, copy);
    for (const [key, value] of dict.entries()) copy.set(key, value);
    if (!Prev) parent.set(PDFName.of('First'), ref);
    if (!Next) parent.set(PDFName.of('Last'), ref);

    const childCount = await linkItems(copy, ref, children, control);
    if (childCount > 0)
      copy.set(PDFName.of('Count'), context.obj(isOpen ? childCount : -childCount));
    if (isOpen) visibleCount += childCount;
  }
  return visibleCount;
}
