import { PDFBool, type PDFDict, PDFName, type PDFRef, PDFStream } from 'pdf-lib';

import { hasIntersection, type PageRect } from '@/lib/model/geometry';
import { createFormXObject } from '@/lib/pdf/formXObject';
import {
  type Box,
  formatNumbers,
  IDENTITY_MATRIX,
  type Matrix,
  transformBox,
} from '@/lib/pdf/matrix';
import { getDict, getDicts, getName, getNumber, getNumbers, getValue } from '@/lib/pdf/objects';
import { getPageGeometry, getRectMatrix, toPageRect } from '@/lib/pdf/pageGeometry';
import type { PdfFile, PdfPage } from '@/lib/pdf/pdfFile';
import { isWidget, listFieldChain } from '@/lib/pdf/sanitize/formFields';

import type { PageOverlay } from './pageOverlay';

type BlendMode = 'Multiply' | 'Darken';

const HIDDEN_FLAG = 2;
const NO_VIEW_FLAG = 32;
const FILL_OPERATOR_BY_COMPONENT_COUNT: Record<number, string> = { 1: 'g', 3: 'rg', 4: 'k' };

/** Replaces the appearance stream at `key` with one that blends it with what lies below. */
function blendAppearance(pdf: PdfFile, parent: PDFDict, key: PDFName, blendMode: BlendMode): void {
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
  const formRef = createFormXObject(pdf, '/Blend gs /Appearance Do', bounds, {
    XObject: { Appearance: parent.get(key) },
    ExtGState: { Blend: { BM: blendMode } },
  });
  parent.set(key, formRef);
}

/** Other widgets may share these dictionaries, so each is copied before it changes. */
function replaceWithClone(parent: PDFDict, key: string): PDFDict | undefined {
  const clone = getDict(parent, key)?.clone();
  if (clone) parent.set(PDFName.of(key), clone);
  return clone;
}

function blendAppearances(pdf: PdfFile, widget: PDFDict, blendMode: BlendMode): void {
  const appearances = replaceWithClone(widget, 'AP');
  if (!appearances) return;
  const states = replaceWithClone(appearances, 'N');
  if (!states) return blendAppearance(pdf, appearances, PDFName.of('N'), blendMode);
  for (const state of states.keys()) blendAppearance(pdf, states, state, blendMode);
}

function getFieldType(widget: PDFDict): string | undefined {
  return listFieldChain(widget)
    .map((field) => getName(field, 'FT'))
    .find(Boolean);
}

/** True when viewers draw the widget from its `MK` entry, and not from a stored appearance. */
function hasGeneratedAppearance(pdf: PdfFile, widget: PDFDict): boolean {
  if (!getValue(getDict(widget, 'AP'), 'N')) return true;
  const needsAppearances = getValue(getDict(pdf.catalog, 'AcroForm'), 'NeedAppearances');
  return needsAppearances === PDFBool.True && getFieldType(widget) !== 'Sig';
}

/** Returns a unit square in the widget's background colour, or null when it shows none. */
function createBackground(pdf: PdfFile, widget: PDFDict): PDFRef | null {
  const color = getNumbers(getDict(widget, 'MK'), 'BG');
  const operator = FILL_OPERATOR_BY_COMPONENT_COUNT[color.length];
  if (!operator || (getNumber(widget, 'F') ?? 0) & (HIDDEN_FLAG | NO_VIEW_FLAG)) return null;
  return createFormXObject(pdf, `${formatNumbers(color)} ${operator} 0 0 1 1 re f`, [0, 0, 1, 1]);
}

/**
 * Viewers paint form fields over the page, so a field's background would hide a mark. This lets
 * the marks at `rects` show through, and leaves the fields editable. Call it before the marks are
 * drawn: a background that viewers generate moves into the page, below them.
 */
export async function revealUnderFields(
  pdf: PdfFile,
  overlay: PageOverlay,
  page: PdfPage,
  rects: PageRect[],
): Promise<void> {
  const geometry = getPageGeometry(page);
  for (const widget of getDicts(page.node, 'Annots').filter(isWidget)) {
    const box = getNumbers(widget, 'Rect');
    if (box.length !== 4) continue;
    const widgetRect = toPageRect(geometry, box as Box);
    if (!rects.some((rect) => hasIntersection(rect, widgetRect))) continue;

    const isGenerated = hasGeneratedAppearance(pdf, widget);
    // A generated button keeps its background, which is small and may be round.
    const keepsBackground = isGenerated && getFieldType(widget) === 'Btn';
    const background = isGenerated && !keepsBackground ? createBackground(pdf, widget) : null;
    if (background) await overlay.draw(page, background, getRectMatrix(geometry, widgetRect));
    if (!keepsBackground) replaceWithClone(widget, 'MK')?.delete(PDFName.of('BG'));
    // Multiply would apply the colour twice in a viewer that still shows the stored appearance.
    blendAppearances(pdf, widget, background ? 'Darken' : 'Multiply');
  }
}
