import { readFileSync } from 'node:fs';

import { PDFDocument } from 'pdf-lib';

import { getNoteRect } from '@/lib/features/annotations/annotationAppearance';
import { createMarkGeometry } from '@/lib/features/annotations/snapMark';
import { getDicts, getName, getNumbers, getText } from '@/lib/pdf/objects';
import { MARK_RECT, storeAnnotation } from '@/tests/support/annotationFixtures';
import { exportFiles } from '@/tests/support/exportFixtures';
import { renderPagePixels } from '@/tests/support/inspectPdf';
import { appendPageContent, matchRect } from '@/tests/support/pageChanges';
import { findInkRect, getPixelColor, readImagePixels } from '@/tests/support/pixels';
import { getQpdfProblems } from '@/tests/support/qpdf';
import { createTestContext, openTextPdf } from '@/tests/support/testLibrary';

const BLANK_PAGE = { sizePt: [300, 500], cropBox: [40, 70, 120, 360] };
const SQUARE_PAGE = { sizePt: [100, 100] };

const FIELDS_BY_TYPE = {
  highlight: () => ({ type: 'highlight', rect: MARK_RECT }),
  underline: (pageSize) => createMarkGeometry('underline', [MARK_RECT], 0, pageSize),
  note: (pageSize) => ({ type: 'note', rect: getNoteRect({ x: 0.8, y: 0.2 }, pageSize) }),
};

let context;
beforeEach(async () => {
  context = await createTestContext();
});

async function readAnnotationDicts(path) {
  const pdf = await PDFDocument.load(new Uint8Array(readFileSync(path)));
  return getDicts(pdf.getPage(0).node, 'Annots');
}

describe.each([0, 90, 180, 270])('on a page with Rotate %d and an offset CropBox', (rotation) => {
  test.each(Object.keys(FIELDS_BY_TYPE))('a %s is exported where it was placed', async (type) => {
    const source = await openTextPdf(context, { pages: [{ ...BLANK_PAGE, rotation }] });
    const pageSize = await context.services.pdfEngine.getPageSize(source.handle, 0);
    const fields = FIELDS_BY_TYPE[type](pageSize);
    await storeAnnotation(context, source.document, fields);
    const { x, y, w, h } = fields.rect;
    const expectedRect = matchRect(type === 'underline' ? { x, y: y + h, w, h: 0 } : fields.rect);

    const [pdfPath] = await exportFiles(context, source);
    const [imagePath] = await exportFiles(context, source, { format: 'png' });

    expect(findInkRect(await renderPagePixels(pdfPath, { dpi: 144 }))).toEqual(expectedRect);
    expect(findInkRect(await readImagePixels(imagePath))).toEqual(expectedRect);
  });
});

test('a highlight tints the paper and leaves the ink black', async () => {
  const source = await openTextPdf(context, {
    pages: [SQUARE_PAGE],
    customize: appendPageContent('0 0 30 100 re f'),
  });
  await storeAnnotation(context, source.document, { color: '#FFFF00' });

  const [path] = await exportFiles(context, source);

  const pixels = await renderPagePixels(path);
  expect(getPixelColor(pixels, { x: 0.2, y: 0.65 })).toEqual([0, 0, 0, 255]);
  expect(getPixelColor(pixels, { x: 0.5, y: 0.65 })).toEqual([
    255,
    255,
    expect.closeTo(128, -1),
    255,
  ]);
});

test('each annotation has its standard subtype and an appearance stream', async () => {
  const source = await openTextPdf(context);
  for (const type of Object.keys(FIELDS_BY_TYPE)) {
    await storeAnnotation(context, source.document, { type });
  }

  const [path] = await exportFiles(context, source);

  const dicts = await readAnnotationDicts(path);
  const dictsWithAppearance = dicts.filter((dict) => getDicts(dict, 'AP').length > 0);
  expect(dictsWithAppearance.map((dict) => getName(dict, 'Subtype')).sort()).toEqual([
    'Highlight',
    'Text',
    'Underline',
  ]);
  expect(getQpdfProblems(path)).toBe('');
});

test('QuadPoints follow the text, not the rotation of its page', async () => {
  const source = await openTextPdf(context, { pages: [{ ...SQUARE_PAGE, rotation: 90 }] });
  const line = { x: 0.5, y: 0.1, w: 0.1, h: 0.6 };
  const rect = { ...line, x: 0.49, w: 0.11 };
  await storeAnnotation(context, source.document, { type: 'underline', rect, lineRects: [line] });

  const [dict] = await readAnnotationDicts((await exportFiles(context, source))[0]);

  expect(getNumbers(dict, 'QuadPoints').map(Math.round)).toEqual([10, 60, 70, 60, 10, 50, 70, 50]);
});

test('a note keeps its text in any script', async () => {
  const text = 'Залог (₹5) \\ وديعة 押金 🔑\nsecond line';
  const source = await openTextPdf(context);
  await storeAnnotation(context, source.document, { type: 'note', text });

  const [dict] = await readAnnotationDicts((await exportFiles(context, source))[0]);

  expect(getText(dict, 'Contents')).toBe(text);
});

test("the file's own annotations stay", async () => {
  const source = await openTextPdf(context, {
    customize: (pdf) => pdf.getForm().createTextField('name').addToPage(pdf.getPage(0)),
  });
  await storeAnnotation(context, source.document);

  const dicts = await readAnnotationDicts((await exportFiles(context, source))[0]);

  expect(dicts.map((dict) => getName(dict, 'Subtype'))).toEqual(['Widget', 'Highlight']);
});
