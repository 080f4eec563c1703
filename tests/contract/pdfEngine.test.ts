import { PDFName, PDFString, rgb } from 'pdf-lib';

import { createTextPdf } from '@/tests/support/pdfFixtures';
import { findInkRect, getPixelColor, readImagePixels } from '@/tests/support/pixels';
import {
  dumpPdfObjects,
  encryptWithQpdf,
  getEncryptionRevision,
  getQpdfProblems,
} from '@/tests/support/qpdf';
import { createRawPdf, formatStream, toBytes } from '@/tests/support/rawPdf';
import { createTestServices, writeTestFile } from '@/tests/support/testServices';

const PASSWORD = 'ten letters';
const A4_REQUEST = { encoding: { format: 'png' }, pageWidthPx: 595, pageHeightPx: 842 };

async function prepareFile(bytes) {
  const services = await createTestServices();
  const { pdfEngine, fileStore } = services;
  const path = writeTestFile(services, await bytes);
  return { pdfEngine, fileStore, path, outputPath: `${fileStore.cacheDirectory}/output` };
}

async function openTextPdf(options?) {
  const file = await prepareFile(createTextPdf(options));
  const { handle } = await file.pdfEngine.open(file.path, null);
  async function renderPixels(request?) {
    const { outputPath } = file;
    await file.pdfEngine.renderPage(handle, 0, { ...A4_REQUEST, outputPath, ...request });
    return readImagePixels(outputPath);
  }
  return { ...file, handle, renderPixels };
}

describe('open', () => {
  test('returns the page count', async () => {
    const { pdfEngine, path } = await prepareFile(createTextPdf({ pageCount: 3 }));

    expect(await pdfEngine.open(path, null)).toMatchObject({ pageCount: 3 });
  });

  test.each([null, 'another one'])('rejects password %p with WrongPassword', async (password) => {
    const { pdfEngine, path } = await prepareFile(createTextPdf({ password: PASSWORD }));

    await expect(pdfEngine.open(path, password)).rejects.toMatchObject({ code: 'WrongPassword' });
  });

  test.each(['', 'not a PDF'])('rejects content %p with Corrupt', async (content) => {
    const { pdfEngine, path } = await prepareFile(new TextEncoder().encode(content));

    await expect(pdfEngine.open(path, null)).rejects.toMatchObject({ code: 'Corrupt' });
  });
});

describe('a closed handle', () => {
  test('rejects with Cancelled', async () => {
    const { pdfEngine, handle } = await openTextPdf();

    await pdfEngine.closeDocument(handle);

    await expect(pdfEngine.getPageSize(handle, 0)).rejects.toMatchObject({ code: 'Cancelled' });
  });

  test('can be closed again', async () => {
    const { pdfEngine, handle } = await openTextPdf();

    await pdfEngine.closeDocument(handle);

    await expect(pdfEngine.closeDocument(handle)).resolves.toBeUndefined();
  });
});

describe('pages', () => {
  const ROTATED_PAGE = { text: 'HELLO', rotation: 90, cropBox: [50, 100, 300, 400] };

  test('the size includes the rotation and the CropBox', async () => {
    const { pdfEngine, handle } = await openTextPdf({ pages: [ROTATED_PAGE] });

    expect(await pdfEngine.getPageSize(handle, 0)).toEqual({ widthPt: 400, heightPt: 300 });
  });

  test('lines of text are separated by CR LF', async () => {
    const { pdfEngine, handle } = await openTextPdf({ pages: ['first line\nsecond line'] });

    expect(await pdfEngine.extractPageText(handle, 0)).toBe('first line\r\nsecond line');
  });

  test('a character box lies where the character is rendered', async () => {
    const pages = [{ ...ROTATED_PAGE, text: 'H' }];
    const { pdfEngine, handle, renderPixels } = await openTextPdf({ pages });
    const { x, y, w, h } = findInkRect(await renderPixels({ pageWidthPx: 800, pageHeightPx: 600 }));

    const { boxes } = await pdfEngine.extractPageCharacters(handle, 0);

    expect(boxes).toEqual([x, y, w, h].map((value) => expect.closeTo(value, 2)));
  });

  test('a region is rendered at its own size, in the colours of the page', async () => {
    const square = { x: 400, y: 42, width: 100, height: 100, color: rgb(1, 0, 0) };
    const { renderPixels } = await openTextPdf({
      customize: (pdf) => pdf.getPage(0).drawRectangle(square),
    });

    const pixels = await renderPixels({
      region: { leftPx: 400, topPx: 700, widthPx: 100, heightPx: 50 },
    });

    expect(pixels).toMatchObject({ widthPx: 100, heightPx: 50 });
    expect(getPixelColor(pixels, { x: 0.5, y: 0.5 })).toEqual([255, 0, 0, 255]);
  });

  test('form fields are rendered', async () => {
    const { renderPixels } = await openTextPdf({
      pages: [''],
      customize(pdf) {
        const field = pdf.getForm().createTextField('name');
        field.setText('Filled in');
        field.addToPage(pdf.getPage(0), { x: 300, y: 400, borderWidth: 0 });
      },
    });

    expect(findInkRect(await renderPixels())?.x).toBeCloseTo(0.5, 1);
  });

  test('a bitmap above the pixel limit is refused', async () => {
    const { renderPixels } = await openTextPdf();

    await expect(renderPixels({ pageWidthPx: 4001, pageHeightPx: 4000 })).rejects.toThrow(/4001/);
  });
});

describe('encrypt', () => {
  test('writes a valid revision 6 file', async () => {
    const { pdfEngine, path, outputPath } = await prepareFile(createTextPdf());

    await pdfEngine.encrypt(path, outputPath, PASSWORD);

    expect(getEncryptionRevision(outputPath, PASSWORD)).toBe(6);
    expect(getQpdfProblems(outputPath, PASSWORD)).toBe('');
  });

  test.each([
    ['its first 127 bytes', 'a'.repeat(128), 'a'.repeat(127)],
    ['its NFKC form', 'cafe\u0301 m\u00B2', 'caf\u00E9 m2'],
  ])('reduces a password to %s', async (_description, typedPassword, preparedPassword) => {
    const { pdfEngine, path, outputPath } = await prepareFile(createTextPdf());

    await pdfEngine.encrypt(path, outputPath, typedPassword);

    await expect(pdfEngine.open(outputPath, typedPassword)).rejects.toMatchObject({
      code: 'WrongPassword',
    });
    expect(await pdfEngine.open(outputPath, preparedPassword)).toMatchObject({ pageCount: 1 });
  });

  test.each(['tab\tinside', 'שלום hello', 'שלום1'])('refuses password %p', async (password) => {
    const { pdfEngine, path, outputPath } = await prepareFile(createTextPdf());

    await expect(pdfEngine.encrypt(path, outputPath, password)).rejects.toMatchObject({
      code: 'UnsupportedPassword',
    });
  });

  test('deletes the output when it is aborted', async () => {
    const { pdfEngine, fileStore, path, outputPath } = await prepareFile(createTextPdf());
    const controller = new AbortController();

    const encryption = pdfEngine.encrypt(path, outputPath, PASSWORD, { signal: controller.signal });
    controller.abort();

    await expect(encryption).rejects.toMatchObject({ code: 'Cancelled' });
    expect(fileStore.hasFile(outputPath)).toBe(false);
  });

  test('rejects with LowStorage on a full disk', async () => {
    const { pdfEngine, fileStore, path, outputPath } = await prepareFile(createTextPdf());
    fileStore.setFreeBytes(100);

    await expect(pdfEngine.encrypt(path, outputPath, PASSWORD)).rejects.toMatchObject({
      code: 'LowStorage',
    });
  });
});

describe('decryptFile', () => {
  test.each([PASSWORD, ''])('removes password %p', async (password) => {
    const encryptedBytes = encryptWithQpdf(await createTextPdf(), password);
    const { pdfEngine, path, outputPath } = await prepareFile(encryptedBytes);

    await pdfEngine.decryptFile(path, outputPath, password);

    expect(getEncryptionRevision(outputPath)).toBeNull();
    expect(getQpdfProblems(outputPath)).toBe('');
  });

  test('keeps the text of reals and of strings', async () => {
    const bytes = createTextPdf({
      pages: [{ sizePt: [500.3, 700.8] }],
      password: PASSWORD,
      customize: (pdf) => pdf.catalog.set(PDFName.of('Lang'), PDFString.of('(a) 700.79999')),
    });
    const { pdfEngine, path, outputPath } = await prepareFile(bytes);

    await pdfEngine.decryptFile(path, outputPath, PASSWORD);

    expect(dumpPdfObjects(outputPath)).toMatch(/500\.3\s+700\.8\s/);
    expect(dumpPdfObjects(outputPath)).toContain(' 700.79999)');
  });

  test('rejects another password with WrongPassword', async () => {
    const { pdfEngine, path, outputPath } = await prepareFile(
      createTextPdf({ password: PASSWORD }),
    );

    await expect(pdfEngine.decryptFile(path, outputPath, 'another one')).rejects.toMatchObject({
      code: 'WrongPassword',
    });
  });
});

test.each(['0000', 'D83D'])('a glyph that maps to U+%s is read as U+FFFD', async (codeUnit) => {
  const font = '<</Type/Font/Subtype/Type1/BaseFont/Helvetica/ToUnicode 11 0 R>>';
  const file = createRawPdf({
    pages: [`/Contents 10 0 R/Resources<</Font<</F ${font}>>>>`],
    objects: {
      10: formatStream('BT /F 12 Tf 10 50 Td (axb) Tj ET'),
      11: formatStream(`begincmap 1 beginbfchar <78> <${codeUnit}> endbfchar endcmap`),
    },
  });
  const { pdfEngine, path } = await prepareFile(toBytes(file));
  const { handle } = await pdfEngine.open(path, null);

  expect(await pdfEngine.extractPageText(handle, 0)).toBe('a\uFFFDb');
});
