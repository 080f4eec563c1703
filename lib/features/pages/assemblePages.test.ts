import { readFileSync } from 'node:fs';

import { PDFDocument } from 'pdf-lib';

import { getArray, getDict, getDicts, getText } from '@/lib/pdf/objects';
import { storeAnnotation } from '@/tests/support/annotationFixtures';
import { readPageTexts, renderPagePixels } from '@/tests/support/inspectPdf';
import { findChangedRect, findInkRect } from '@/tests/support/pixels';
import { dumpPdfObjects, getQpdfProblems, runQpdf } from '@/tests/support/qpdf';
import { createRawPdf, formatStream, HELVETICA, readRawPdf, toBytes } from '@/tests/support/rawPdf';
import { createTestContext, openFixture, openTextPdf } from '@/tests/support/testLibrary';

import { assemblePages } from './assemblePages';

let context;
beforeEach(async () => {
  context = await createTestContext();
});

function listPages(source, pageIndexes = [...Array(source.pageCount).keys()], rotation = 0) {
  return pageIndexes.map((pageIndex) => ({ source, pageIndex, rotation }));
}

function openRawPdf(options) {
  return openFixture(context, toBytes(createRawPdf(options)));
}

function mergeSources(...sources) {
  return assemblePages(
    context,
    sources[0],
    sources.flatMap((source) => listPages(source)),
    'merge',
  );
}

async function expectSameRendering(copy, pageIndex, source) {
  const pixels = await renderPagePixels(copy.filePath, { pageIndex });
  expect(findChangedRect(await renderPagePixels(source.path), pixels)).toBeNull();
}

function saveHighlight(source, pageIndex, rect = { x: 0, y: 0, w: 1, h: 1 }) {
  const text = `Page ${pageIndex + 1} of ${source.document.title}`;
  return storeAnnotation(context, source.document, { pageIndex, rect, text });
}

describe('pages', () => {
  test('the copy has the listed pages of all documents, in order', async () => {
    const first = await openTextPdf(context, { pages: ['A1', 'A2', 'A3'] });
    const second = await openTextPdf(context, { pages: ['B1', 'B2'] });
    const pageList = [
      ...listPages(first, [2]),
      ...listPages(second, [1]),
      ...listPages(first, [0]),
    ];

    const copy = await assemblePages(context, first, pageList, 'merge');

    expect(await readPageTexts(copy.filePath)).toEqual(['A3', 'B2', 'A1']);
    expect(getQpdfProblems(copy.filePath)).toBe('');
  });

  test("a rotation adds to the page's own", async () => {
    const source = await openTextPdf(context, { pages: [{ text: 'Text', rotation: 270 }] });

    const copy = await assemblePages(context, source, listPages(source, [0], 90), 'edit_pages');

    await expectSameRendering(copy, 0, await openTextPdf(context, { pages: ['Text'] }));
  });

  test('more than 2000 pages are refused', async () => {
    const source = await openTextPdf(context);

    await expect(
      assemblePages(context, source, listPages(source, Array(2001).fill(0)), 'merge'),
    ).rejects.toMatchObject({ code: 'FileTooLarge' });
  });

  test('documents of more than 200 MB together are refused', async () => {
    const source = await openTextPdf(context);
    const createLargeSource = () => ({
      ...source,
      document: { ...source.document, sizeBytes: 110e6 },
    });

    await expect(mergeSources(createLargeSource(), createLargeSource())).rejects.toMatchObject({
      code: 'FileTooLarge',
    });
  });
});

describe("the app's annotations", () => {
  test('follow their pages, and go with a deleted page', async () => {
    const first = await openTextPdf(context, { title: 'A', pageCount: 2 });
    const second = await openTextPdf(context, { title: 'B' });
    await Promise.all([saveHighlight(first, 0), saveHighlight(first, 1), saveHighlight(second, 0)]);

    const copy = await assemblePages(
      context,
      first,
      [...listPages(second), ...listPages(first, [1])],
      'merge',
    );

    expect(await context.repo.annotations.listAnnotations(copy.id)).toMatchObject([
      { pageIndex: 0, text: 'Page 1 of B' },
      { pageIndex: 1, text: 'Page 2 of A' },
    ]);
  });

  test.each([90, 180, 270])('stay on their content at rotation %d', async (rotation) => {
    const source = await openRawPdf({
      pages: ['/Contents 3 0 R'],
      objects: { 3: formatStream('25 25 50 25 re f') },
    });
    await saveHighlight(source, 0, findInkRect(await renderPagePixels(source.path)));

    const copy = await assemblePages(
      context,
      source,
      listPages(source, [0], rotation),
      'edit_pages',
    );

    const rect = findInkRect(await renderPagePixels(copy.filePath));
    expect(await context.repo.annotations.listAnnotations(copy.id)).toMatchObject([
      { rect, lineRects: [rect] },
    ]);
  });
});

describe('a deleted page', () => {
  /** Everything named "secret" belongs to the second page, and is also reachable from elsewhere. */
  const CROSS_LINKED_PDF = {
    tree: '/MediaBox[0 0 200 100]/Resources<</XObject<</Form 4 0 R>>>>',
    pages: [
      '/Annots[<</Subtype/Link/Rect[0 0 9 9]/Dest(secret-name)>>]',
      '/Contents 3 0 R/Annots[5 0 R]',
    ],
    catalog: `/AcroForm<</Fields[5 0 R]>>/Outlines<</First 6 0 R>>/StructTreeRoot<</K 9 0 R>>
      /Names<</Dests<</Names[(kept-name)[101 0 R/Fit](secret-name)[102 0 R/Fit]]>>>>`,
    objects: {
      3: formatStream('(secret text) Tj /Form Do'),
      4: formatStream('(secret form) Tj', '/Subtype/Form/BBox[0 0 9 9]'),
      5: '<</Subtype/Widget/Rect[0 0 9 9]/FT/Tx/T(field)/V(secret value)/P 102 0 R>>',
      6: '<</Title(secret heading)/Dest[102 0 R/Fit]/First 7 0 R/Next 8 0 R>>',
      7: '<</Title(Kept heading)/Dest(kept-name)>>',
      8: '<</Title(secret section)/A<</S/GoTo/D(secret-name)>>>>',
      9: '<</S/P/Pg 102 0 R/ActualText(secret element)>>',
    },
  };

  test('of the source leaves no trace', async () => {
    const source = await openRawPdf(CROSS_LINKED_PDF);

    const copy = await assemblePages(context, source, listPages(source, [0]), 'extract_pages');

    expect(dumpPdfObjects(copy.filePath)).not.toContain('secret');
  });

  test('of a merged document leaves no trace', async () => {
    const source = await openTextPdf(context);
    const pageList = [...listPages(source), ...listPages(await openRawPdf(CROSS_LINKED_PDF), [0])];

    const copy = await assemblePages(context, source, pageList, 'merge');

    expect(dumpPdfObjects(copy.filePath)).not.toContain('secret');
  });

  test('leaves the outline items of the other pages', async () => {
    const source = await openRawPdf(CROSS_LINKED_PDF);

    const copy = await assemblePages(context, source, listPages(source, [0]), 'edit_pages');

    const { catalog } = await readRawPdf(readFileSync(copy.filePath));
    expect(getText(getDict(getDict(catalog, 'Outlines'), 'First'), 'Title')).toBe('Kept heading');
  });
});

describe('a merge', () => {
  /** The field has no appearance stream, so the viewer draws it from its value and font. */
  function openForm(value, font) {
    return openRawPdf({
      pages: ['/Annots[3 0 R]'],
      catalog: `/AcroForm<</Fields[3 0 R]/NeedAppearances true/DA(/F 14 Tf 0 g)/DR<</Font<</F 4 0 R>>>>>>`,
      objects: {
        3: `<</Subtype/Widget/F 4/Rect[10 10 190 40]/FT/Tx/T(name)/V(${value})>>`,
        4: font,
      },
    });
  }

  test('keeps the outline of each document', async () => {
    const openWithOutline = (title) =>
      openRawPdf({
        catalog: '/Outlines<</First 3 0 R>>/Names<</Dests<</Names[(start)[101 0 R/Fit]]>>>>',
        objects: { 3: `<</Title(${title})/Dest(start)>>` },
      });

    const copy = await mergeSources(await openWithOutline('Lease'), await openWithOutline('Annex'));

    const { outlines } = JSON.parse(
      runQpdf(['--json', '--json-key=outlines', copy.filePath]).toString(),
    );
    expect(outlines).toMatchObject([
      { title: 'Lease', destpageposfrom1: 1 },
      { title: 'Annex', destpageposfrom1: 2 },
    ]);
  });

  test('keeps the appearance of fields whose names and font names clash', async () => {
    const first = await openForm('Ada', HELVETICA);
    const second = await openForm('Grace', HELVETICA.replace('Helvetica', 'Courier'));

    const copy = await mergeSources(first, second);

    await expectSameRendering(copy, 0, first);
    await expectSameRendering(copy, 1, second);
  });

  test('keeps fields of the same name separate', async () => {
    const sources = await Promise.all(['A', 'B', 'C'].map((value) => openForm(value, HELVETICA)));

    const copy = await mergeSources(...sources);

    const fields = (await PDFDocument.load(new Uint8Array(readFileSync(copy.filePath))))
      .getForm()
      .getFields();
    expect(fields.map((field) => [field.getName(), field.getText()])).toEqual([
      ['name', 'A'],
      ['name_2', 'B'],
      ['name_3', 'C'],
    ]);
  });

  test('keeps a hidden layer hidden', async () => {
    const layered = await openRawPdf({
      pages: ['/Contents 3 0 R/Resources<</Properties<</Layer 4 0 R>>>>'],
      catalog: '/OCProperties<</OCGs[4 0 R]/D<</BaseState/OFF>>>>',
      objects: {
        3: formatStream('/OC /Layer BDC 0 0 50 50 re f EMC'),
        4: '<</Type/OCG/Name(Layer)>>',
      },
    });

    const copy = await mergeSources(await openTextPdf(context), layered);

    expect(findInkRect(await renderPagePixels(copy.filePath, { pageIndex: 1 }))).toBeNull();
  });

  test('keeps a named link pointing into its own document', async () => {
    const linkedPdf = {
      pages: ['/Annots[<</Subtype/Link/Rect[0 0 9 9]/Dest/End>>]', ''],
      catalog: '/Dests<</End[102 0 R/Fit]>>',
    };

    const copy = await mergeSources(await openRawPdf(linkedPdf), await openRawPdf(linkedPdf));

    const { pages } = await readRawPdf(readFileSync(copy.filePath));
    expect(getArray(getDicts(pages[2].node, 'Annots')[0], 'Dest').get(0)).toBe(pages[3].ref);
  });

  test('with a protected document is protected', async () => {
    const protectedSource = await openTextPdf(context, {
      pages: ['Payslip'],
      password: 'ten letters',
    });

    const copy = await mergeSources(await openTextPdf(context), protectedSource);

    expect(copy.isEncrypted).toBe(true);
    expect(await readPageTexts(copy.filePath, 'ten letters')).toEqual(['Page 1', 'Payslip']);
  });

  test('repairs a damaged document', async () => {
    const damaged = await openRawPdf({
      pages: [`/Contents 3 0 R/Resources<</Font<</F ${HELVETICA}>>>>`],
      objects: { 3: '<</Length 5>>\nstream\nBT /F 9 Tf (Damaged) Tj ET\nendstream' },
    });

    const copy = await mergeSources(await openTextPdf(context), damaged);

    expect(await readPageTexts(copy.filePath)).toEqual(['Page 1', 'Damaged']);
  });
});
