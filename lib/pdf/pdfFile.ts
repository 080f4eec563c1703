import { PDFContext, PDFDict, PDFName, type PDFObject, type PDFRef } from 'pdf-lib';

import type { DictLiteral } from './objects';
import type { UnparsedSyntax } from './syntax/unparsedSyntax';

const PAGE_TREE_TYPES: (PDFObject | undefined)[] = [PDFName.Page, PDFName.of('Pages')];

export interface PdfPage {
  readonly ref: PDFRef;
  /**
   * The page's dictionary, with the attributes that it inherits from the page tree. The first read
   * may parse it, so a loop over all pages yields.
   */
  readonly node: PDFDict;
  /** True for the blank page that stands for one which the page tree lists or counts, but lacks. */
  readonly isMissing?: boolean;
  /** Returns the entries of `node` apart from Parent, as long as nothing has had them parsed. */
  getUnparsedEntries?(): UnparsedSyntax | undefined;
}

export interface PdfFile {
  readonly context: PDFContext;
  catalog: PDFDict;
  /** The page tree. Changing this array reorders, adds or deletes pages. */
  pages: PdfPage[];
  /** Like `context.lookup`, but an object that is not in memory yet is not kept there. */
  peekObject(ref: PDFRef): PDFObject | undefined;
  /** Like `peekObject`, but a dictionary or an array from the file may be an `UnparsedSyntax`. */
  peekUnparsedObject(ref: PDFRef): PDFObject | undefined;
  close(): void;
}

export function createPdf(): PdfFile {
  const context = PDFContext.create();
  return {
    context,
    catalog: context.obj({ Type: 'Catalog' }),
    pages: [],
    peekObject: (ref) => context.lookup(ref),
    peekUnparsedObject: (ref) => context.lookup(ref),
    close: () => undefined,
  };
}

/** Creates a page that is not in `pdf.pages` yet. */
export function createPage({ context }: PdfFile, entries: DictLiteral): PdfPage {
  const node = context.obj({ Type: 'Page', ...entries });
  return { ref: context.register(node), node };
}

export function getPage({ pages }: PdfFile, pageIndex: number): PdfPage {
  const page = pages[pageIndex];
  if (!page) throw new RangeError(`pageIndex ${pageIndex} is outside 0..${pages.length - 1}`);
  return page;
}

export function isPageTreeNode(object: PDFObject): boolean {
  return object instanceof PDFDict && PAGE_TREE_TYPES.includes(object.get(PDFName.Type));
}
