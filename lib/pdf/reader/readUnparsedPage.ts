import { PDFDict, PDFName, type PDFContext, type PDFRef } from 'pdf-lib';

import type { PdfPage } from '@/lib/pdf/pdfFile';
import { UnparsedSyntax } from '@/lib/pdf/syntax/unparsedSyntax';

import type { LazyObjects } from './enableLazyLookup';

const PAGE_TYPE_PATTERN = /\/Type\s*\/Page[\s/>]/;

/**
 * Returns a page that is parsed when its `node` is first read. Returns undefined unless the object
 * is plainly a page of `parentRef`, which leaves nothing to correct in it.
 */
export function readUnparsedPage(
  context: PDFContext,
  objects: LazyObjects,
  ref: PDFRef,
  parentRef: PDFRef,
): PdfPage | undefined {
  const object = objects.peekUnparsedObject(ref);
  const text = object instanceof UnparsedSyntax ? object.text : '';
  const parentEntry = `/Parent ${parentRef.toString()}`;
  const isPage = text.startsWith('<<') && PAGE_TYPE_PATTERN.test(text) && !text.includes('/Kids');
  if (!isPage || !text.includes(parentEntry)) return undefined;

  const entries = new UnparsedSyntax(
    text.slice('<<'.length, -'>>'.length).replace(parentEntry, ''),
  );
  let node: PDFDict | undefined;
  return {
    ref,
    get node() {
      if (!node) {
        node = context.lookup(ref, PDFDict);
        // The writer tells a removed page by its Type, and the pattern may have matched elsewhere.
        node.set(PDFName.Type, PDFName.Page);
      }
      return node;
    },
    getUnparsedEntries: () => (objects.isInMemory(ref) ? undefined : entries),
  };
}
