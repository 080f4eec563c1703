import {
  PDFHexString,
  PDFName,
  PDFString,
  type PDFDocument,
  type PDFPage,
  type PDFRef,
} from 'pdf-lib';

import { createTextPdf } from './pdfFixtures';
import { dumpPdfObjects } from './qpdf';

export const SECRET = 'SECRET4410';
/** Covers the text of a `createTextPdf` page, and `SECRET_BOX`. */
export const SECRET_RECT = { x: 0.15, y: 0.6, w: 0.65, h: 0.4 };
const SECRET_BOX = [72, 764, 272, 790];
const VISIBLE_BOX = [72, 600, 272, 630];

/** Builds a two-page file, in which page 0 stays and page 1 is redacted or deleted. */
export class LeakFixture {
  readonly keptPage: PDFPage;
  readonly secretPage: PDFPage;
  readonly secret = PDFString.of(SECRET);
  readonly font: PDFRef;

  constructor(readonly pdf: PDFDocument) {
    [this.keptPage, this.secretPage] = pdf.getPages();
    this.font = this.addDict({ Type: 'Font', Subtype: 'Type1', BaseFont: 'Helvetica' });
  }

  addDict(entries) {
    return this.pdf.context.register(this.pdf.context.obj(entries));
  }

  addStream(content: string, entries = {}) {
    return this.pdf.context.register(this.pdf.context.flateStream(content, entries));
  }

  addForm(content: string, entries = {}) {
    return this.addStream(content, { Subtype: 'Form', BBox: [0, 0, 595, 842], ...entries });
  }

  addTextForm(text = SECRET) {
    const entries = { BBox: [0, 0, 200, 30], Resources: { Font: { F: this.font } } };
    return this.addForm(`BT /F 14 Tf 2 8 Td (${text}) Tj ET`, entries);
  }

  /** An image whose samples spell the secret. */
  addSecretImage() {
    const format = { ColorSpace: 'DeviceGray', BitsPerComponent: 8 };
    return this.addStream(SECRET, { Subtype: 'Image', Width: SECRET.length, Height: 1, ...format });
  }

  /** Resources that list a form of the secret page, which their own content never paints. */
  createLeakingResources() {
    const form = this.addTextForm();
    this.addResource(this.secretPage, 'XObject', 'Leak', form, '/Leak Do');
    return { XObject: { Leak: form }, Font: { F: this.font } };
  }

  setEntries(target: PDFRef, entries) {
    const object = this.pdf.context.lookup(target);
    for (const [key, value] of this.pdf.context.obj(entries).entries()) {
      (object.dict instanceof Map ? object : object.dict).set(key, value);
    }
  }

  setCatalogEntries(entries) {
    this.setEntries(this.pdf.context.trailerInfo.Root, entries);
  }

  addResource(page: PDFPage, category: string, name: string, value, content = '') {
    const resources = page.node.normalizedEntries().Resources;
    const categoryDict = resources.lookup(PDFName.of(category)) ?? this.pdf.context.obj({});
    categoryDict.set(PDFName.of(name), value);
    resources.set(PDFName.of(category), categoryDict);
    page.node.addContentStream(this.addStream(`q ${content} Q`));
  }

  addAnnotation(page: PDFPage, entries) {
    const Rect = page === this.secretPage ? SECRET_BOX : VISIBLE_BOX;
    const annotation = this.addDict({ Type: 'Annot', Rect, F: 4, P: page.ref, ...entries });
    page.node.addAnnot(annotation);
    return annotation;
  }

  addTextField(page: PDFPage, value: string, entries = {}) {
    return this.addAnnotation(page, {
      Subtype: 'Widget',
      FT: 'Tx',
      T: PDFString.of(`field ${this.pdf.context.largestObjectNumber}`),
      V: PDFHexString.fromText(value),
      AP: { N: this.addTextForm(value) },
      ...entries,
    });
  }

  /** Makes `kids` the children of a new field. */
  addParentField(kids: PDFRef[], entries = {}) {
    const parent = this.addDict({ T: PDFString.of('parent'), Kids: kids, ...entries });
    for (const kid of kids) this.setEntries(kid, { Parent: parent });
    return parent;
  }

  setAcroForm(fields: PDFRef[], entries = {}) {
    this.setCatalogEntries({ AcroForm: { Fields: fields, ...entries } });
  }

  addOutline(itemEntries) {
    const outline = this.addDict({ Type: 'Outlines', Count: 1 });
    const item = this.addDict({ Title: PDFString.of('Item'), Parent: outline, ...itemEntries });
    this.setEntries(outline, { First: item, Last: item });
    this.setCatalogEntries({ Outlines: outline });
  }
}

export function createLeakPdf(addLeak: (fixture: LeakFixture) => unknown, password?: string) {
  return createTextPdf({
    // A narrow page keeps its raster small.
    pages: ['Public page', { text: SECRET, cropBox: [0, 762, 360, 80] }],
    password,
    customize: (pdf) => addLeak(new LeakFixture(pdf)),
  });
}

/** Decodes every object, reachable or not, and looks for each encoding of the secret. */
export function hasSecret(path: string, password?: string) {
  const objects = dumpPdfObjects(path, password).toLowerCase();
  const encodings = [Buffer.from(SECRET), Buffer.from(SECRET, 'utf16le').swap16()];
  return encodings
    .flatMap((bytes) => [bytes.toString('latin1').toLowerCase(), bytes.toString('hex')])
    .some((pattern) => objects.includes(pattern));
}
