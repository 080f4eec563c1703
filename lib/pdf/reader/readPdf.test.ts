import { createHash } from 'node:crypto';
import { deflateSync } from 'node:zlib';

import { PDFRef } from 'pdf-lib';

import { MalformedPdfError } from '@/lib/pdf/malformedPdfError';
import { getDict, getNumber, getStream, getText } from '@/lib/pdf/objects';
import { readPageTexts } from '@/tests/support/inspectPdf';
import { createTextPdf } from '@/tests/support/pdfFixtures';
import { transformWithQpdf } from '@/tests/support/qpdf';
import {
  appendRevision,
  createRawPdf,
  formatStream,
  IDLE_CONTROL,
  readRawPdf,
  writeTemporaryPdf,
} from '@/tests/support/rawPdf';

/** A file whose catalog refers to object 3 as `Value`. */
function createPdfWithValue(body, objects = {}) {
  return createRawPdf({ catalog: '/Value 3 0 R', objects: { 3: body, ...objects } });
}

async function readValue(file, getValue) {
  return getValue((await readRawPdf(file)).catalog, 'Value');
}

/** Appends a hybrid revision in which object 3 is in the object stream `body`. */
function moveValueToObjectStream(file, body) {
  const withStream = `${file}5 0 obj\n${body}\nendobj\n`;
  const entries = [2, 0, 5, 0, 1, file.length >> 8, file.length & 0xff, 0];
  const xrefStream = formatStream(new Uint8Array(entries), '/Type/XRef/W[1 2 1]/Index[3 1 5 1]');
  const previousOffset = /(\d+)\n%%EOF\n$/.exec(file)[1];
  return appendRevision(
    `${withStream}6 0 obj\n${xrefStream}\nendobj\n`,
    { 3: null },
    `/XRefStm ${withStream.length}/Prev ${previousOffset}`,
  );
}

describe('file structures', () => {
  test.each([
    ['a cross-reference table', ['--object-streams=disable']],
    ['object streams and a predicted cross-reference stream', ['--object-streams=generate']],
    ['linearization', ['--linearize']],
    ['indirect stream lengths and comments', ['--qdf']],
  ])('a file with %s keeps its pages', async (_name, qpdfOptions) => {
    const bytes = transformWithQpdf(await createTextPdf({ pageCount: 2 }), qpdfOptions);

    const path = await writeTemporaryPdf(await readRawPdf(bytes));

    expect(await readPageTexts(path)).toEqual(['Page 1', 'Page 2']);
  });

  test('offsets count from a header that follows other data', async () => {
    const file = `HTTP/1.1 200 OK\r\n\r\n${createPdfWithValue('(found)')}`;

    expect(await readValue(file, getText)).toBe('found');
  });

  test('the newest revision of an object wins', async () => {
    const file = appendRevision(createPdfWithValue('(old)'), { 3: '(new)' });

    expect(await readValue(file, getText)).toBe('new');
  });

  test('an object that a later revision frees is missing', async () => {
    const file = appendRevision(createPdfWithValue('(old)'), { 3: null });

    expect(await readValue(file, getText)).toBeUndefined();
  });

  test('a hybrid file gives the objects that only its XRefStm locates', async () => {
    const stream = formatStream('3 0 (hidden)', '/Type/ObjStm/N 1/First 4');

    expect(
      await readValue(moveValueToObjectStream(createPdfWithValue('(old)'), stream), getText),
    ).toBe('hidden');
  });

  test('a large object stream is decoded with yields, before its first lookup', async () => {
    const text = createHash('shake256', { outputLength: 28_000 }).digest('hex');
    const data = deflateSync(`3 0 (${text})${' '.repeat(1_000_000)}`);
    const stream = formatStream(data, '/Type/ObjStm/N 1/First 4/Filter/FlateDecode');
    const file = moveValueToObjectStream(createPdfWithValue('(old)'), stream);
    const yieldControl = jest.fn();

    const { catalog } = await readRawPdf(file, { ...IDLE_CONTROL, yieldControl });

    expect(yieldControl.mock.calls.length).toBeGreaterThan(15);
    expect(getText(catalog, 'Value')).toBe(text);
  });

  test.each([
    ['literal string', `(${'a'.repeat(5000)})`, 'a'.repeat(5000)],
    ['hexadecimal string', `<${'61'.repeat(5000)}>`, 'a'.repeat(5000)],
    ['string with parentheses', String.raw`(a(b)\)\\)`, 'a(b))\\'],
  ])('a long or nested %s is read whole', async (_name, body, expectedText) => {
    expect(await readValue(createPdfWithValue(body), getText)).toBe(expectedText);
  });

  test('a new object never takes the number of a dangling reference', async () => {
    const pdf = await readRawPdf(createRawPdf({ catalog: '/Value 102 0 R' }));

    pdf.context.register(pdf.context.obj(7));

    expect(getNumber(pdf.catalog, 'Value')).toBeUndefined();
  });

  test('a deleted object is not loaded again', async () => {
    const pdf = await readRawPdf(createPdfWithValue('(secret)'));

    pdf.context.delete(PDFRef.of(3));

    expect(getText(pdf.catalog, 'Value')).toBeUndefined();
  });
});

describe('page tree', () => {
  test('a page inherits from its nearest ancestor', async () => {
    const objects = {
      2: '<</Count 2/Kids[3 0 R 102 0 R]/Rotate 90>>',
      3: '<</Count 1/Kids[101 0 R]/Rotate 180>>',
    };

    const { pages } = await readRawPdf(createRawPdf({ pages: ['', ''], objects }));

    expect(pages.map(({ node }) => getNumber(node, 'Rotate'))).toEqual([180, 90]);
  });

  test('a page that is listed twice becomes two pages', async () => {
    const objects = { 2: '<</Count 2/Kids[101 0 R 101 0 R]>>' };

    const { pages } = await readRawPdf(createRawPdf({ objects }));

    expect(new Set(pages.map(({ node }) => node)).size).toBe(2);
  });
});

describe('damage', () => {
  test.each([
    ['no header', () => '<html></html>'],
    ['a truncated end', () => createRawPdf().slice(0, -40)],
    ['shifted offsets', () => createRawPdf().replace('\n', '\n% inserted line\n')],
    ['no page tree', () => createRawPdf({ objects: { 2: 'null' } })],
    ['encryption', () => createTextPdf({ password: '' })],
  ])('a file with %s is malformed', async (_name, createFile) => {
    await expect(readRawPdf(await createFile())).rejects.toBeInstanceOf(MalformedPdfError);
  });

  test('a wrong stream length is reported at its lookup, with the path', async () => {
    const pdf = await readRawPdf(createPdfWithValue('<</Length 2>>\nstream\nabcdef\nendstream'));

    expect(() => getStream(pdf.catalog, 'Value')).toThrow(
      expect.objectContaining({ name: 'MalformedPdfError', path: pdf.path }),
    );
  });
});

describe('limits', () => {
  const oversizedDeflateData = deflateSync(Buffer.alloc(40_000_000));

  test.each([
    ['a cyclic page tree', createRawPdf({ objects: { 2: '<</Count 1/Kids[2 0 R]>>' } })],
    ['an array of a million values', createPdfWithValue(`[${'0 '.repeat(1_000_000)}]`)],
    ['deeply nested arrays', createPdfWithValue(`<</A ${'['.repeat(100_000)}>>`)],
    [
      'a stream that is its own length',
      createPdfWithValue('<</Length 3 0 R>>\nstream\n\nendstream'),
    ],
    [
      'an object stream that inflates enormously',
      moveValueToObjectStream(
        createPdfWithValue('0'),
        formatStream(oversizedDeflateData, '/Filter/FlateDecode'),
      ),
    ],
  ])('%s is too complex', async (_name, file) => {
    await expect(readValue(file, getDict)).rejects.toMatchObject({ code: 'TooComplex' });
  });

  test('a tree of more than 2000 pages is too large', async () => {
    const objects = { 2: `<</Kids[${'101 0 R '.repeat(2001)}]>>` };

    await expect(readRawPdf(createRawPdf({ objects }))).rejects.toMatchObject({
      code: 'FileTooLarge',
    });
  });
});
