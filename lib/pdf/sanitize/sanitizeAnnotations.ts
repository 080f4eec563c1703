import { PDFName, PDFString, type PDFDict } from 'pdf-lib';

import { FULL_PAGE_RECT, hasIntersection, type PageRect } from '@/lib/model/geometry';
import type { JobControl } from '@/lib/model/job';
import {
  getDict,
  getDicts,
  getName,
  getNumber,
  getNumbers,
  getText,
  getValue,
} from '@/lib/pdf/objects';
import { getPageGeometry, toPageRect } from '@/lib/pdf/pageGeometry';
import type { PdfFile, PdfPage } from '@/lib/pdf/pdfFile';

import { createAllowlist, deleteKeys, retainKeys } from './dictEntries';
import { filterAnnotations } from './filterAnnotations';
import { isWidget, pruneFormFields } from './formFields';
import { sanitizeLinks } from './sanitizeLinks';

const HIDDEN_FLAG = 2;
const MEDIA_SUBTYPES = new Set(['Sound', 'Movie', 'Screen', 'RichMedia', '3D']);

/** What an annotation or a field needs to look and read the same. A dictionary can be both. */
const ANNOTATION_KEYS = createAllowlist(
  `Type Subtype Rect Contents F AP AS Border BS BE C IC CA ca BM OC Name Open State StateModel
   T Subj Popup Parent IRT RT IT QuadPoints InkList Vertices L LE LL LLE LLO Cap CP CO CL RD Sy
   Rotate FixedPrint DA DS Q H MK A FT Ff Kids TU V DV DR MaxLen Opt TI I`,
);
/** Text that no viewer paints, so removing it leaves the page as it was. */
const LABEL_KEYS = ['T', 'TU', 'Subj', 'DV', 'Name'];
const FORM_KEYS = createAllowlist('Fields NeedAppearances DA DR Q');

export function getAnnotationRect(annotation: PDFDict, page: PdfPage): PageRect {
  const [x1 = 0, y1 = 0, x2 = 0, y2 = 0] = getNumbers(annotation, 'Rect');
  return toPageRect(getPageGeometry(page), [x1, y1, x2, y2]);
}

/** Redaction removes the other annotations: the user cannot see what they hold. */
export function isAnnotationDisplayed(annotation: PDFDict, page: PdfPage): boolean {
  if ((getNumber(annotation, 'F') ?? 0) & HIDDEN_FLAG) return false;
  if (isMedia(annotation)) return getDict(annotation, 'AP') !== undefined;
  if (!isWidget(annotation)) return true;
  const rect = getAnnotationRect(annotation, page);
  return rect.w > 0 && rect.h > 0 && hasIntersection(rect, FULL_PAGE_RECT);
}

function isMedia(annotation: PDFDict): boolean {
  return MEDIA_SUBTYPES.has(getName(annotation, 'Subtype') ?? '');
}

function sanitizeEntries(dict: PDFDict, isSensitive: (text: string) => boolean): void {
  retainKeys(dict, ANNOTATION_KEYS);
  const sensitiveKeys = LABEL_KEYS.filter((key) => {
    const label = getText(dict, key);
    return label !== undefined && isSensitive(label);
  });
  deleteKeys(dict, sensitiveKeys);
  // A dictionary value is a certificate signature, which names its signer and is no longer valid.
  if (getDict(dict, 'V')) deleteKeys(dict, ['V', 'DV']);
  if (isMedia(dict)) dict.set(PDFName.of('Subtype'), PDFName.of('Stamp'));
  if (getName(dict, 'Subtype') === 'FileAttachment') {
    // Viewers paint the icon only when there is a file specification.
    dict.set(PDFName.of('FS'), PDFString.of('Attachment removed'));
    deleteKeys(dict, ['Contents']);
  }
}

/** A button group that spans pages must not tell which of its removed buttons was on. */
function deleteRemovedButtonState(field: PDFDict): void {
  const state = getName(field, 'V');
  const buttons = getDicts(field, 'Kids');
  if (state === undefined || buttons.length === 0) return;
  const hasState = (button: PDFDict): boolean =>
    getValue(getDict(getDict(button, 'AP'), 'N'), state) !== undefined ||
    getName(button, 'AS') === state;
  if (!buttons.some(hasState)) deleteKeys(field, ['V', 'DV']);
}

/** Keeps the displayed annotations of `pdf.pages` and their fields, with allowlisted entries only. */
export async function sanitizeAnnotations(
  pdf: PdfFile,
  control: JobControl,
  isSensitive: (text: string) => boolean,
): Promise<void> {
  const annotations = await filterAnnotations(pdf, control, isAnnotationDisplayed);
  const fields = await pruneFormFields(pdf, annotations, control);
  await sanitizeLinks(pdf, annotations, control, isSensitive);
  for (const dict of new Set([...annotations, ...fields])) {
    await control.yieldControl();
    sanitizeEntries(dict, isSensitive);
    if (annotations.has(dict)) continue;
    deleteKeys(dict, ['A', 'AP', 'Contents', 'Popup', 'IRT']);
    deleteRemovedButtonState(dict);
  }
  retainKeys(getDict(pdf.catalog, 'AcroForm'), FORM_KEYS);
  if (fields.size === 0 && annotations.size === 0) deleteKeys(pdf.catalog, ['AcroForm']);
}
