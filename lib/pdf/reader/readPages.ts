import { PDFArray, PDFDict, PDFName, PDFRef, type PDFObject } from 'pdf-lib';

import { AppError } from '@/lib/model/errors';
import type { JobControl } from '@/lib/model/job';
import { MAX_PAGE_COUNT } from '@/lib/model/limits';
import { assertWithinLimit } from '@/lib/pdf/limits';
import { getDict, getNumber } from '@/lib/pdf/objects';
import { US_LETTER_BOX } from '@/lib/pdf/pageGeometry';
import type { PdfPage } from '@/lib/pdf/pdfFile';

import type { LazyObjects } from './enableLazyLookup';
import { readUnparsedPage } from './readUnparsedPage';

const INHERITABLE_KEYS = [PDFName.Resources, PDFName.MediaBox, PDFName.CropBox, PDFName.Rotate];
const KIDS = PDFName.of('Kids');
const PAGES = PDFName.of('Pages');
const PAGES_PER_YIELD = 32;

/** Flattens the page tree, and copies each inherited attribute into the pages. */
export async function readPages(
  catalog: PDFDict,
  objects: LazyObjects,
  control: JobControl,
): Promise<PdfPage[]> {
  const { context } = catalog;
  const pages: PdfPage[] = [];
  /** The references, or direct dictionaries, that the tree has listed so far. */
  const visitedEntries = new Set<PDFObject | undefined>();

  function appendPage(page: PdfPage): void {
    if (pages.push(page) > MAX_PAGE_COUNT) {
      throw new AppError('FileTooLarge', `The page tree has over ${MAX_PAGE_COUNT} pages`);
    }
  }

  function addMissingPage(): void {
    const MediaBox = pages.at(-1)?.node.get(PDFName.MediaBox) ?? US_LETTER_BOX;
    const node = context.obj({ Type: 'Page', MediaBox, Resources: {} });
    appendPage({ ref: context.register(node), node, isMissing: true });
  }

  function addPage(entry: PDFObject | undefined, listedNode: PDFDict): void {
    // A page that is listed twice is displayed twice, and each occurrence is edited separately.
    const node = visitedEntries.has(entry) ? listedNode.clone() : listedNode;
    const ref = entry instanceof PDFRef && node === listedNode ? entry : context.register(node);
    node.set(PDFName.Type, PDFName.Page);
    visitedEntries.add(entry);
    appendPage({ ref, node });
  }

  /** Returns false when the entry has to be parsed now. */
  function addUnparsedPage(entry: PDFObject, parentEntry: PDFObject | undefined): boolean {
    const isNewRef = entry instanceof PDFRef && !visitedEntries.has(entry);
    if (!isNewRef || !(parentEntry instanceof PDFRef)) return false;
    const page = readUnparsedPage(context, objects, entry, parentEntry);
    if (!page) return false;
    visitedEntries.add(entry);
    appendPage(page);
    return true;
  }

  async function visitKids(
    parentEntry: PDFObject | undefined,
    parent: PDFDict,
    kids: PDFArray,
    depth: number,
  ): Promise<void> {
    assertWithinLimit('nestingDepth', depth);
    if (visitedEntries.has(parentEntry)) {
      throw new AppError('TooComplex', 'The page tree has a cycle');
    }
    visitedEntries.add(parentEntry);
    parent.set(PDFName.Type, PAGES);
    const attributes = getInheritableAttributes(parent);
    for (const entry of kids.asArray()) {
      if (visitedEntries.size % PAGES_PER_YIELD === 0) await control.yieldControl();
      if (attributes.length === 0 && addUnparsedPage(entry, parentEntry)) continue;
      const node = context.lookup(entry);
      if (!(node instanceof PDFDict)) {
        addMissingPage();
        continue;
      }
      for (const [key, value] of attributes) if (!node.has(key)) node.set(key, value);
      const nodeKids = context.lookup(node.get(KIDS));
      if (nodeKids instanceof PDFArray) await visitKids(entry, node, nodeKids, depth + 1);
      else addPage(entry, node);
    }
  }

  const root = getDict(catalog, 'Pages');
  if (!root) throw new SyntaxError('The catalog has no Pages dictionary');
  const rootKids = context.lookup(root.get(KIDS));
  if (rootKids instanceof PDFArray) await visitKids(catalog.get(PAGES), root, rootKids, 1);
  else addPage(catalog.get(PAGES), root);

  // PDFium trusts a positive Count, so that is how many pages the user has seen.
  const count = getNumber(root, 'Count') ?? 0;
  while (pages.length < count && count <= MAX_PAGE_COUNT) addMissingPage();
  return count > 0 ? pages.slice(0, count) : pages;
}

function getInheritableAttributes(node: PDFDict): [PDFName, PDFObject][] {
  return INHERITABLE_KEYS.flatMap((key) => {
    const value = node.get(key);
    if (!value) return [];
    // A direct dictionary would be written once for each page that inherits it.
    return [[key, value instanceof PDFDict ? node.context.register(value) : value]];
  });
}
