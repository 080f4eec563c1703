import { readFileSync } from 'node:fs';

import fc from 'fast-check';
import { PDFArray, PDFDict, PDFHexString, PDFName, PDFStream } from 'pdf-lib';

import { AppError } from '@/lib/model/errors';
import { getValue } from '@/lib/pdf/objects';
import { createPage, createPdf } from '@/lib/pdf/pdfFile';
import { removeDroppedPages } from '@/lib/pdf/sanitize/removeDroppedPages';
import { readPageTexts } from '@/tests/support/inspectPdf';
import { createTextPdf } from '@/tests/support/pdfFixtures';
import { getQpdfProblems } from '@/tests/support/qpdf';
import {
  appendRevision,
  createRawPdf,
  formatStream,
  IDLE_CONTROL,
  readRawPdf,
  writeTemporaryPdf,
} from '@/tests/support/rawPdf';

async function rewriteToText(file, editPdf = () => undefined) {
  const pdf = await readRawPdf(file);
  editPdf(pdf);
  return readFileSync(await writeTemporaryPdf(pdf), 'latin1');
}

test('the output passes qpdf --check', async () => {
  const pdf = await readRawPdf(await createTextPdf({ pageCount: 3 }));

  expect(getQpdfProblems(await writeTemporaryPdf(pdf))).toBe('');
});

test('the order of pdf.pages is the order of the output', async () => {
  const pdf = await readRawPdf(await createTextPdf({ pageCount: 3 }));

  pdf.pages.reverse();

  expect(await readPageTexts(await writeTemporaryPdf(pdf))).toEqual(['Page 3', 'Page 2', 'Page 1']);
});

test('unreachable objects and old revisions are not written', async () => {
  const objects = { 3: '(secret old value)', 4: '(secret orphan)' };
  const file = appendRevision(createRawPdf({ catalog: '/Value 3 0 R', objects }), { 3: '(new)' });

  expect(await rewriteToText(file)).not.toContain('secret');
});

describe.each([
  ['that inherit attributes', '/MediaBox[0 0 200 100]'],
  ['that are copied unparsed', ''],
])('with pages %s', (_name, tree) => {
  test('a removed page is not written although a link and the catalog refer to it', async () => {
    const file = createRawPdf({
      tree,
      pages: ['/Annots[<</Subtype/Link/Dest[102 0 R/Fit]>>]', '/Contents 3 0 R'],
      catalog: '/OpenAction[102 0 R/Fit]/OldTree 2 0 R',
      objects: { 3: formatStream('(secret) Tj') },
    });

    expect(await rewriteToText(file, (pdf) => pdf.pages.pop())).not.toContain('secret');
  });

  test.each([
    ['its node', (pdf) => pdf.pages[0].node],
    ['a lookup of its reference', (pdf) => pdf.context.lookup(pdf.pages[0].ref)],
  ])('an entry that is deleted through %s is not written', async (_route, getNode) => {
    const file = createRawPdf({ tree, pages: ['/Value(secret)'] });

    const text = await rewriteToText(file, (pdf) => getNode(pdf).delete(PDFName.of('Value')));

    expect(text).not.toContain('secret');
  });

  test('a page that is replaced under its reference is not written', async () => {
    const file = createRawPdf({ tree, pages: ['/Value(secret)'] });

    const text = await rewriteToText(file, (pdf) => {
      pdf.pages[0] = { ref: pdf.pages[0].ref, node: pdf.context.obj({ Type: 'Page' }) };
    });

    expect(text).not.toContain('secret');
  });

  test('a page whose last key has no value keeps its Parent', async () => {
    const copy = await readRawPdf(await rewriteToText(createRawPdf({ tree, pages: ['/Rotate'] })));

    expect(getValue(copy.pages[0].node, 'Parent')).toBe(getValue(copy.catalog, 'Pages'));
  });

  test('each page has one Parent', async () => {
    const text = await rewriteToText(createRawPdf({ tree, pages: ['', ''] }));

    expect(text.match(/\/Parent/g)).toHaveLength(2);
  });
});

test.each([
  ['is damaged', '/Type/Page-'],
  ['is missing, but quoted in a string', '/Title(/Type/Page/)'],
])('a dropped page whose Type %s is not written', async (_name, entries) => {
  const file = createRawPdf({
    tree: '',
    pages: ['', ''],
    catalog: '/Value 102 0 R',
    objects: { 102: `<<${entries}/Parent 2 0 R/Contents 3 0 R>>`, 3: formatStream('(secret) Tj') },
  });
  const pdf = await readRawPdf(file);

  await removeDroppedPages(pdf, pdf.pages.splice(1), IDLE_CONTROL);

  expect(readFileSync(await writeTemporaryPdf(pdf), 'latin1')).not.toContain('secret');
});

test('inherited resources are written once for all pages', async () => {
  const file = createRawPdf({ pages: ['', '', ''], tree: '/Resources<</Marker true>>' });

  expect((await rewriteToText(file)).match(/Marker/g)).toHaveLength(1);
});

test('a name with lower-case escapes keeps its bytes', async () => {
  expect(await rewriteToText(createRawPdf({ catalog: '/Value/Caf#e9' }))).toContain('/Caf#E9');
});

test('a real beyond the range of integers stays a real', async () => {
  const box = '[-3000000000.0 0 4294967295 10000000000000000000000.0]';

  expect(await rewriteToText(createRawPdf({ catalog: `/Value${box}` }))).toContain(box);
});

describe('an array of 20,000 references and strings', () => {
  const entries = '3 0 R(4 0 R)'.repeat(10_000);
  const file = createRawPdf({
    catalog: '/Value 4 0 R',
    objects: { 3: 'true', 4: `[${entries}1]` },
  });

  test('is copied whole', async () => {
    expect(await rewriteToText(file)).toContain(`[${'5 0 R(4 0 R)'.repeat(10_000)}1]`);
  });

  test('is copied with yields', async () => {
    const yieldControl = jest.fn();

    await writeTemporaryPdf(await readRawPdf(file), { ...IDLE_CONTROL, yieldControl });

    expect(yieldControl.mock.calls.length).toBeGreaterThan(10);
  });
});

test('cancellation stops the writer', async () => {
  const pdf = await readRawPdf(createRawPdf());
  const yieldControl = () => Promise.reject(new AppError('Cancelled', 'The job was cancelled'));

  await expect(writeTemporaryPdf(pdf, { ...IDLE_CONTROL, yieldControl })).rejects.toMatchObject({
    code: 'Cancelled',
  });
});

describe('round trip', () => {
  const name = fc.string({ unit: fc.integer({ min: 1, max: 255 }).map(String.fromCharCode) });

  /** Each value is a function that builds an object in a context. */
  const { builder } = fc.letrec((tie) => ({
    builder: fc.oneof(
      { maxDepth: 3 },
      fc
        .oneof(
          fc.constant(null),
          fc.boolean(),
          fc.integer(),
          fc.integer().map((value) => value / 1000),
        )
        .map((value) => (context) => context.obj(value)),
      name.map((text) => () => PDFName.of(text)),
      fc.string({ unit: 'grapheme' }).map((text) => () => PDFHexString.fromText(text)),
      fc
        .uint8Array({ maxLength: 2000, size: 'max' })
        .map((bytes) => (context) => context.register(context.stream(bytes))),
      fc
        .array(tie('builder'))
        .map((builders) => (context) => context.obj(builders.map((build) => build(context)))),
      fc.array(fc.tuple(name, tie('builder'))).map((entries) => (context) => {
        const dict = context.obj({});
        for (const [key, build] of entries) dict.set(PDFName.of(key), build(context));
        return context.register(dict);
      }),
    ),
  }));

  function describeObject(context, entry) {
    const object = context.lookup(entry);
    if (object instanceof PDFStream) return Buffer.from(object.getContents()).toString('hex');
    if (object instanceof PDFArray)
      return object.asArray().map((value) => describeObject(context, value));
    if (!(object instanceof PDFDict)) return String(object);
    return object.entries().map(([key, value]) => [String(key), describeObject(context, value)]);
  }

  test('every object survives being written, copied and read', () =>
    fc.assert(
      fc.asyncProperty(builder, async (build) => {
        const pdf = createPdf();
        pdf.pages.push(createPage(pdf, { Value: [build(pdf.context)] }));

        const file = readFileSync(await writeTemporaryPdf(pdf));
        const copy = await readRawPdf(await rewriteToText(file));

        expect(describeObject(copy.context, getValue(copy.pages[0].node, 'Value'))).toEqual(
          describeObject(pdf.context, getValue(pdf.pages[0].node, 'Value')),
        );
      }),
      { seed: 1, numRuns: 100 },
    ));
});
