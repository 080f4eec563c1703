import { readFileSync } from 'node:fs';

import { storeAnnotation } from '@/tests/support/annotationFixtures';
import { readPageTexts } from '@/tests/support/inspectPdf';
import { createTextPdf } from '@/tests/support/pdfFixtures';
import { getEncryptionRevision, getQpdfProblems, transformWithQpdf } from '@/tests/support/qpdf';
import { createRawPdf, formatStream, HELVETICA, toBytes } from '@/tests/support/rawPdf';
import { createTestContext, openFixture, openTextPdf } from '@/tests/support/testLibrary';

import { createDerivedDocument } from './createDerivedDocument';
import { openDocument } from './openDocument';

const PASSWORD = 'ten letters';

async function removeFirstPage(pdf) {
  pdf.pages.shift();
}

let context;
beforeEach(async () => {
  context = await createTestContext();
});

test('createDerivedDocument stores the edited copy as a child of the source', async () => {
  const source = await openTextPdf(context, { pageCount: 2, title: 'Lease' });

  const copy = await createDerivedDocument(context, source, 'edit_pages', removeFirstPage);

  expect(copy).toMatchObject({
    title: 'Lease (edited)',
    parentId: source.document.id,
    pageCount: 1,
  });
});

test('createDerivedDocument leaves the source file unchanged', async () => {
  const source = await openTextPdf(context, { pageCount: 2 });
  const expectedBytes = readFileSync(source.path);

  await createDerivedDocument(context, source, 'edit_pages', removeFirstPage);

  expect(readFileSync(source.path)).toEqual(expectedBytes);
});

test("createDerivedDocument keeps the source's password", async () => {
  const source = await openTextPdf(context, { pageCount: 2, password: PASSWORD });

  const copy = await createDerivedDocument(context, source, 'edit_pages', removeFirstPage);

  expect(getEncryptionRevision(copy.filePath, PASSWORD)).toBe(6);
});

test('createDerivedDocument does not encrypt the copy of a file with only an owner password', async () => {
  const source = await openFixture(context, await createTextPdf({ pageCount: 2, password: '' }));

  const copy = await createDerivedDocument(context, source, 'edit_pages', removeFirstPage);

  expect(getEncryptionRevision(copy.filePath)).toBeNull();
});

test('createDerivedDocument repairs a source whose startxref is wrong', async () => {
  const text = Buffer.from(await createTextPdf({ pageCount: 2 })).toString('latin1');
  const source = await openFixture(
    context,
    Buffer.from(text.replace(/startxref\s+\d+/, 'startxref\n7'), 'latin1'),
  );

  const copy = await createDerivedDocument(context, source, 'edit_pages', removeFirstPage);

  expect(getQpdfProblems(copy.filePath)).toBe('');
  expect(await readPageTexts(copy.filePath)).toEqual(['Page 2']);
});

test('createDerivedDocument derives isSearchable from the output', async () => {
  const source = await openTextPdf(context, { pages: ['Only text', ''] });

  const copy = await createDerivedDocument(context, source, 'edit_pages', removeFirstPage);

  expect(copy.isSearchable).toBe(false);
});

test("createDerivedDocument inherits the source's badges", async () => {
  const signedCopy = await createDerivedDocument(
    context,
    await openTextPdf(context),
    'sign',
    async () => {},
  );
  const source = await openDocument(context, signedCopy, null);

  const copy = await createDerivedDocument(context, source, 'watermark', async () => {});

  expect(copy).toMatchObject({ isSigned: true, isWatermarked: true, isRedacted: false });
});

test("createDerivedDocument gives the copy the source's annotations", async () => {
  const source = await openTextPdf(context);
  const note = {
    pageIndex: 0,
    type: 'note',
    rect: { x: 0, y: 0, w: 0.1, h: 0.1 },
    lineRects: [],
    color: '#FACC15',
    text: 'Ask',
    createdAt: '2026-01-02T10:00:00.000Z',
  };
  await storeAnnotation(context, source.document, note);

  const copy = await createDerivedDocument(context, source, 'watermark', async () => {});

  expect(await context.repo.annotations.listAnnotations(copy.id)).toMatchObject([note]);
  expect(await context.repo.annotations.listAnnotations(source.document.id)).toMatchObject([note]);
});

test('createDerivedDocument discards an output that verifyOutput rejects', async () => {
  const source = await openTextPdf(context);
  const verifyOutput = () => Promise.reject(new Error('Rejected output'));

  const result = createDerivedDocument(context, source, 'redact', async () => {}, { verifyOutput });

  await expect(result).rejects.toThrow('Rejected output');
  expect(await context.repo.documents.listDocuments()).toEqual([source.document]);
});

test('createDerivedDocument needs four times the size of a protected source in free storage', async () => {
  const source = await openTextPdf(context, { pageCount: 2, password: PASSWORD });
  context.services.fileStore.setFreeBytes(4 * source.document.sizeBytes - 1);

  const result = createDerivedDocument(context, source, 'edit_pages', removeFirstPage);

  await expect(result).rejects.toMatchObject({ code: 'LowStorage' });
});

test('createDerivedDocument without an edit or a new password copies the file byte for byte', async () => {
  const source = await openTextPdf(context, { password: PASSWORD });

  const copy = await createDerivedDocument(context, source, 'compress', null);

  expect(readFileSync(copy.filePath)).toEqual(readFileSync(source.path));
});

test.each(['pässwörd', '12 € “Łukasz”', 'пароль'])(
  'createDerivedDocument keeps the password %s of an AES-128 source',
  async (password) => {
    const options = ['--encrypt', password, 'owner password', '128', '--use-aes=y', '--'];
    const bytes = transformWithQpdf(await createTextPdf({ pageCount: 2 }), options);
    const source = await openFixture(context, bytes, { password });

    const copy = await createDerivedDocument(context, source, 'edit_pages', removeFirstPage);

    expect(await readPageTexts(copy.filePath, password)).toEqual(['Page 2']);
  },
);

test.each([
  ['a dangling first page', '/Count 2/Kids[99 0 R 101 0 R]', ['', 'Lease']],
  ['a null page', '/Count 3/Kids[101 0 R null 101 0 R]', ['Lease', '', 'Lease']],
  ['a Count above its pages', '/Count 2/Kids[101 0 R]', ['Lease', '']],
])(
  'createDerivedDocument keeps the page indexes of a tree with %s',
  async (_name, tree, expectedTexts) => {
    const file = createRawPdf({
      pages: [`/MediaBox[0 0 200 100]/Contents 3 0 R/Resources<</Font<</F ${HELVETICA}>>>>`],
      objects: { 2: `<</Type/Pages${tree}>>`, 3: formatStream('BT /F 9 Tf 9 9 Td (Lease) Tj ET') },
    });
    const source = await openFixture(context, toBytes(file));

    const copy = await createDerivedDocument(context, source, 'watermark', async () => undefined);

    expect(await readPageTexts(copy.filePath)).toEqual(expectedTexts);
  },
);

test('createDerivedDocument does not blank a page that only the renderer finds', async () => {
  const file = createRawPdf({ pages: ['', ''], objects: { 102: 'null' } });
  const source = await openFixture(context, toBytes(file));
  jest
    .spyOn(context.services.pdfEngine, 'getPageSize')
    .mockResolvedValue({ widthPt: 200, heightPt: 100 });

  await expect(
    createDerivedDocument(context, source, 'watermark', async () => undefined),
  ).rejects.toMatchObject({ code: 'Corrupt' });
});
