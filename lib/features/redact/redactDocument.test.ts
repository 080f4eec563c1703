import { readFile } from 'node:fs/promises';

import { PDFDocument, PDFName, PDFString, rgb } from 'pdf-lib';

import { storeAnnotation } from '@/tests/support/annotationFixtures';
import { readPageTexts, renderPagePixels } from '@/tests/support/inspectPdf';
import { createLeakPdf, hasSecret, SECRET_RECT } from '@/tests/support/leakFixtures';
import { findInkRect, getMeanBrightness } from '@/tests/support/pixels';
import { dumpPdfObjects, getQpdfProblems } from '@/tests/support/qpdf';
import { createTestContext, openFixture, openTextPdf } from '@/tests/support/testLibrary';

import { redactDocument } from './redactDocument';

const RECT = { x: 0.55, y: 0.7, w: 0.35, h: 0.1 };
const FIRST_PAGE_REDACTION = { marks: [{ pageIndex: 0, rect: RECT }], terms: [] };

let context;

beforeEach(async () => {
  context = await createTestContext();
});

/** Narrow pages keep the rasters small. */
function openPages(texts, options = {}) {
  const pages = texts.map((text) => ({ text, sizePt: [360, 100] }));
  return openTextPdf(context, { pages, ...options });
}

function createTerm(text, exemptPageIndexes = []) {
  return { text, exemptPageIndexes };
}

function saveNote(source, text, rect) {
  return storeAnnotation(context, source.document, { type: 'note', rect, text });
}

async function listNoteTexts(document) {
  return (await context.repo.annotations.listAnnotations(document.id)).map((note) => note.text);
}

test('redactDocument leaves text only on unmarked pages', async () => {
  const source = await openPages(['Page 1', 'Page 2']);

  const { document } = await redactDocument(context, source, FIRST_PAGE_REDACTION);

  expect(await readPageTexts(document.filePath)).toEqual(['', 'Page 2']);
  expect(getQpdfProblems(document.filePath)).toBe('');
});

test('redactDocument leaves the source file unchanged', async () => {
  const source = await openPages(['Page 1']);
  const expectedBytes = await readFile(source.path);

  await redactDocument(context, source, FIRST_PAGE_REDACTION);

  expect(await readFile(source.path)).toEqual(expectedBytes);
});

test.each([0, 90, 180, 270])(
  'redactDocument paints the marked area of a cropped page with Rotate %i',
  async (rotation) => {
    const source = await openTextPdf(context, {
      pages: [{ rotation, cropBox: [50, 80, 100, 300] }],
    });

    const { document } = await redactDocument(context, source, FIRST_PAGE_REDACTION);

    const inkRect = findInkRect(await renderPagePixels(document.filePath));
    for (const key of ['x', 'y', 'w', 'h']) expect(inkRect[key]).toBeCloseTo(RECT[key], 1);
  },
);

test('redactDocument rasterises at 200 dpi of the size that UserUnit gives', async () => {
  const source = await openTextPdf(context, {
    pages: [{ sizePt: [8.5, 11] }],
    customize: (pdf) => pdf.getPage(0).node.set(PDFName.of('UserUnit'), pdf.context.obj(72)),
  });

  const { document } = await redactDocument(context, source, FIRST_PAGE_REDACTION);

  expect(dumpPdfObjects(document.filePath)).toMatch(/\/Height 2200\s[^>]*\/Width 1700\s/);
});

test('the page image does not depend on what a mark covers', async () => {
  const files = [];
  for (const text of ['4410 2287', '9999 0000']) {
    const source = await openTextPdf(context, { pages: [{ text, sizePt: [300, 200] }] });
    const marks = [{ pageIndex: 0, rect: { x: 0.239, y: 0.29, w: 0.29, h: 0.075 } }];
    const { document } = await redactDocument(context, source, { marks, terms: [] });
    files.push(await readFile(document.filePath));
  }

  expect(files[0].equals(files[1])).toBe(true);
});

test('redactDocument verifies thin marks on saturated stripes', async () => {
  const colors = [rgb(1, 0, 0), rgb(0, 1, 0), rgb(0, 0, 1), rgb(1, 1, 1), rgb(1, 0, 1)];
  const source = await openTextPdf(context, {
    pages: [{ sizePt: [301.3, 200.7] }],
    customize: (pdf) => {
      for (let x = 0; x < 300; x++) {
        pdf.getPage(0).drawRectangle({ x, y: 0, width: 1, height: 200, color: colors[x % 5] });
      }
    },
  });
  const marks = Array.from({ length: 40 }, (_, index) => ({
    pageIndex: 0,
    rect: { x: index / 41, y: index / 43, w: 0.0003 * (index + 1), h: 0.002 },
  }));

  const result = await redactDocument(context, source, { marks, terms: [] });

  expect(result.rasterizedPageCount).toBe(1);
});

test('redactDocument flattens a field of a marked page into its image', async () => {
  const bytes = await createLeakPdf((fixture) =>
    fixture.setAcroForm([fixture.addTextField(fixture.keptPage, 'WWWWWWWWWW')]),
  );
  const source = await openFixture(context, bytes);

  const { document } = await redactDocument(context, source, FIRST_PAGE_REDACTION);

  const fieldRect = { x: 0.12, y: 0.26, w: 0.2, h: 0.02 };
  expect(getMeanBrightness(await renderPagePixels(document.filePath), fieldRect)).toBeLessThan(230);
  expect(dumpPdfObjects(document.filePath)).not.toContain('/Widget');
});

test('a named link to a marked page still leads to it', async () => {
  const bytes = await createLeakPdf((fixture) => {
    const name = PDFString.of('chapter');
    const Kids = [fixture.addDict({ Names: [name, { D: [fixture.secretPage.ref, 'Fit'] }] })];
    fixture.setCatalogEntries({ Names: { Dests: { Kids } } });
    fixture.addAnnotation(fixture.keptPage, { Subtype: 'Link', A: { S: 'GoTo', D: name } });
  });
  const marks = [{ pageIndex: 1, rect: RECT }];

  const result = await redactDocument(context, await openFixture(context, bytes), {
    marks,
    terms: [],
  });

  const copy = await PDFDocument.load(new Uint8Array(await readFile(result.document.filePath)));
  const action = copy.getPage(0).node.Annots().lookup(0).lookup(PDFName.of('A'));
  expect(action.lookup(PDFName.of('D')).get(0)).toBe(copy.getPage(1).ref);
});

test('the copy of a protected document keeps the password and loses the secret', async () => {
  const password = 'ten letters';
  const source = await openFixture(context, await createLeakPdf(() => {}, password), { password });
  const marks = [{ pageIndex: 1, rect: SECRET_RECT }];

  const { document } = await redactDocument(context, source, { marks, terms: [] });

  expect(document.isEncrypted).toBe(true);
  expect(hasSecret(document.filePath, password)).toBe(false);
});

test('redactDocument drops the annotations that touch a mark', async () => {
  const source = await openPages(['Page 1']);
  await saveNote(source, 'inside', { x: 0.5, y: 0.65, w: 0.1, h: 0.1 });
  await saveNote(source, 'outside', { x: 0.1, y: 0.1, w: 0.1, h: 0.1 });

  const { document } = await redactDocument(context, source, FIRST_PAGE_REDACTION);

  expect(await listNoteTexts(document)).toEqual(['outside']);
});

test('redactDocument drops the notes that contain a term', async () => {
  const source = await openPages(['Page 1']);
  await saveNote(source, 'Pay into 4410-2287', RECT);
  await saveNote(source, 'Ask the bank', RECT);

  const result = await redactDocument(context, source, {
    marks: [],
    terms: [createTerm('4410 2287')],
  });

  expect(await listNoteTexts(result.document)).toEqual(['Ask the bank']);
});

test('the title of the copy omits a term', async () => {
  const source = await openTextPdf(context, { title: 'Statement 4410-2287' });

  const result = await redactDocument(context, source, {
    marks: [],
    terms: [createTerm('44102287')],
  });

  expect(result.document.title).toBe('Statement (redacted)');
});

test('redactDocument discards a copy in which a term remains', async () => {
  const source = await openPages(['4410', '4410']);
  const redaction = { ...FIRST_PAGE_REDACTION, terms: [createTerm('4410')] };

  await expect(redactDocument(context, source, redaction)).rejects.toMatchObject({
    code: 'RedactionUnverified',
  });

  const documents = await context.repo.documents.listDocuments({ sortOrder: 'date' });
  expect(documents).toEqual([source.document]);
});

test('redactDocument accepts a term on a page that the user unmarked', async () => {
  const source = await openPages(['4410', '4410']);
  const redaction = { ...FIRST_PAGE_REDACTION, terms: [createTerm('4410', [1])] };

  const { document } = await redactDocument(context, source, redaction);

  expect(await readPageTexts(document.filePath)).toEqual(['', '4410']);
});

test('redactDocument renders only the marked page of 2000', async () => {
  const source = await openPages(Array(2000).fill(''));
  const renderPage = jest.spyOn(context.services.pdfEngine, 'renderPage');

  await redactDocument(context, source, { marks: [{ pageIndex: 1234, rect: RECT }], terms: [] });

  const renders = renderPage.mock.calls.map(([handle, pageIndex]) => ({
    file: handle === source.handle ? 'source' : 'copy',
    pageIndex,
  }));
  expect(renders).toEqual([
    { file: 'source', pageIndex: 1234 },
    // Verification, then the library's thumbnail.
    { file: 'copy', pageIndex: 1234 },
    { file: 'copy', pageIndex: 0 },
  ]);
});

test('redactDocument renders every pixel of the marks that it verifies', async () => {
  const source = await openPages(['Page 1']);
  const marks = [0.18, 0.64].map((x) => ({ pageIndex: 0, rect: { x, y: 0.1, w: 0.05, h: 0.2 } }));
  const renderPage = jest.spyOn(context.services.pdfEngine, 'renderPage');

  await redactDocument(context, source, { marks, terms: [] });

  const { region, pageWidthPx } = renderPage.mock.calls
    .map((call) => call[2])
    .find((request) => request.region);
  expect(region.leftPx + region.widthPx).toBeGreaterThanOrEqual((0.64 + 0.05) * pageWidthPx);
});
