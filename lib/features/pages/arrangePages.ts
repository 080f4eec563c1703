import { PDFName, PDFNumber } from 'pdf-lib';

import type { OpenDocument } from '@/lib/documents/openDocument';
import type { Rotation } from '@/lib/model/geometry';
import { startPage, type JobControl } from '@/lib/model/job';
import { importPages } from '@/lib/pdf/merge/importPages';
import { pruneNavigation } from '@/lib/pdf/navigation/pruneNavigation';
import { getPageRotation } from '@/lib/pdf/pageGeometry';
import type { PdfFile, PdfPage } from '@/lib/pdf/pdfFile';
import { removeDroppedPages } from '@/lib/pdf/sanitize/removeDroppedPages';

import { getUsedPageIndexes, type PageListItem } from './pageList';

/** An open file that has only the pages that a page list uses. */
export interface PageSelection {
  source: OpenDocument;
  pdf: PdfFile;
  /** For each of `pdf.pages`, its index in `source`. */
  pageIndexes: number[];
}

/** Removes from `pdf` the pages that `pageList` does not use, and all that belongs only to them. */
export async function selectPages(
  source: OpenDocument,
  pdf: PdfFile,
  pageList: PageListItem[],
  control: JobControl,
): Promise<PageSelection> {
  const usedIndexes = getUsedPageIndexes(pageList, source);
  const droppedPages = pdf.pages.filter((_page, index) => !usedIndexes.has(index));
  pdf.pages = pdf.pages.filter((_page, index) => usedIndexes.has(index));
  if (droppedPages.length > 0) await pruneNavigation(pdf, control);
  await removeDroppedPages(pdf, droppedPages, control);
  return { source, pdf, pageIndexes: [...usedIndexes].sort((first, second) => first - second) };
}

/** Gives `target.pdf` the pages of `pageList`, from itself and from `mergedSelections`. */
export async function arrangePages(
  target: PageSelection,
  mergedSelections: PageSelection[],
  pageList: PageListItem[],
  control: JobControl,
): Promise<void> {
  const { pdf } = target;
  const pagesBySource = new Map([[target.source, indexPages(target, pdf.pages)]]);
  for (const selection of mergedSelections) {
    const importedPages = await importPages(pdf, selection.pdf, control);
    pagesBySource.set(selection.source, indexPages(selection, importedPages));
  }

  pdf.pages = [];
  for (const [index, { source, pageIndex, rotation }] of pageList.entries()) {
    await startPage(control, index, pageList.length);
    const page = pagesBySource.get(source)?.get(pageIndex);
    if (!page) throw new RangeError(`pageIndex ${pageIndex} is outside 0..${source.pageCount - 1}`);
    pdf.pages.push(rotatePage(page, rotation));
  }

  // Labels such as "iv" are assigned by index, so they would pass to other pages.
  if (pageList.some((item, index) => item.source !== target.source || item.pageIndex !== index)) {
    pdf.catalog.delete(PDFName.of('PageLabels'));
  }
}

function indexPages(selection: PageSelection, pages: PdfPage[]): Map<number, PdfPage | undefined> {
  return new Map(selection.pageIndexes.map((pageIndex, index) => [pageIndex, pages[index]]));
}

/** Leaves `page` as it is, because the list may hold it again with another rotation. */
function rotatePage(page: PdfPage, rotation: Rotation): PdfPage {
  if (rotation === 0) return page;
  const node = page.node.clone();
  node.set(PDFName.Rotate, PDFNumber.of((getPageRotation(page) + rotation) % 360));
  return { ref: page.ref, node };
}
