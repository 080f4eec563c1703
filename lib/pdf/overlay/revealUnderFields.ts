import { type PDFDict, PDFName, PDFStream } from 'pdf-lib';

import { hasIntersection, type PageRect } from '@/lib/model/geometry';
import { createFormXObject } from '@/lib/pdf/formXObject';
import { type Box, IDENTITY_MATRIX, type Matrix, transformBox } from '@/lib/pdf/matrix';
import { getDict, getDicts, getName, getNumbers } from '@/lib/pdf/objects';
import { getPageGeometry, toPageRect } from '@/lib/pdf/pageGeometry';
import type { PdfFile, PdfPage } from '@/lib/pdf/pdfFile';

/** Replaces the appearance stream at `key` with one that multiplies it with what lies below. */
function multiplyAppearance(pdf: PdfFile, parent: PDFDict, key: PDFName): void {
  const appearance = parent.lookup(key);
  if (!(appearance instanceof PDFStream)) return;
  const box = getNumbers(appearance.dict, 'BBox');
  const matrix = getNumbers(appearance.dict, 'Matrix');
  if (box.length !== 4) return;
  // An appearance may omit its subtype, but `Do` needs it.
  appearance.dict.set(PDFName.of('Subtype'), PDFName.of('Form'));
  const bounds = transformBox(
    matrix.length === 6 ? (matrix as Matrix) : IDENTITY_MATRIX,
    box as Box,
  );
  const formRef = createFormXObject(pdf, '/Multiply gs /Appearance Do', bounds, {
    XObject: { Appearance: parent.get(key) },
    ExtGState: { Multiply: { BM: 'Multiply' } },
  });
  parent.set(key, formRef);
}

/** Other widgets may share these dictionaries, so each is copied before it changes. */
function replaceWithClone(parent: PDFDict, key: string): PDFDict | undefined {
  const clone = getDict(parent, key)?.clone();
  if (clone) parent.set(PDFName.of(key), clone);
  return clone;
}

function makeWidgetTranslucent(pdf: PdfFile, widget: PDFDict): void {
  // A viewer that generates the appearance itself fills it with this colour.
  replaceWithClone(widget, 'MK')?.delete(PDFName.of('BG'));
  const appearances = replaceWithClone(widget, 'AP');
  if (!appearances) return;
  const states = replaceWithClone(appearances, 'N');
  if (!states) return multiplyAppearance(pdf, appearances, PDFName.of('N'));
  for (const state of states.keys()) multiplyAppearance(pdf, states, state);
}

/**
 * Viewers paint form fields over the page, so a field's background would hide a mark. This lets
 * the marks at `rects` show through, and leaves the fields editable.
 */
export function revealUnderFields(pdf: PdfFile, page: PdfPage, rects: PageRect[]): void {
  const geometry = getPageGeometry(page);
  for (const annotation of getDicts(page.node, 'Annots')) {
    const box = getNumbers(annotation, 'Rect');
    if (getName(annotation, 'Subtype') !== 'Widget' || box.length !== 4) continue;
    const widgetRect = toPageRect(geometry, box as Box);
    if (rects.some((rect) => hasIntersection(rect, widgetRect))) {
      makeWidgetTranslucent(pdf, annotation);
    }
  }
}
