import { readFileSync, statSync } from 'node:fs';
import { basename } from 'node:path';

import { createJobContext } from '@/lib/documents/context';
import { MARK_RECT, storeAnnotation } from '@/tests/support/annotationFixtures';
import {
  addCertificateSignature,
  createDamagedPagePdf,
  exportFiles,
} from '@/tests/support/exportFixtures';
import { readPageTexts, renderPagePixels } from '@/tests/support/inspectPdf';
import { listFiles } from '@/tests/support/listFiles';
import { matchRect } from '@/tests/support/pageChanges';
import { findInkRect, readImagePixels } from '@/tests/support/pixels';
import { dumpPdfObjects, getEncryptionRevision } from '@/tests/support/qpdf';
import {
  createTestContext,
  importTextPdf,
  openFixture,
  openTextPdf,
} from '@/tests/support/testLibrary';

import { CertificateSignatureError } from './certificateSignatureError';
import { exportDocument } from './exportDocument';
import { createDefaultRequest } from './exportRequest';

const PASSWORD = 'ten letters';
/** A narrow page keeps the rasters small. */
const BLANK_PAGE = { sizePt: [100, 360] };
const THREE_BLANK_PAGES = [BLANK_PAGE, BLANK_PAGE, BLANK_PAGE];

let context;
beforeEach(async () => {
  context = await createTestContext();
});

describe('as a PDF', () => {
  test('a locked document without annotations is copied byte for byte', async () => {
    const document = await importTextPdf(context, { password: PASSWORD });

    await exportDocument(
      context,
      { document, source: null },
      createDefaultRequest(document),
      'save',
    );

    const [{ paths }] = context.services.exportTarget.exports;
    expect(readFileSync(paths[0])).toEqual(readFileSync(document.filePath));
  });

  test('annotations that are switched off leave the file byte for byte', async () => {
    const source = await openTextPdf(context);
    await storeAnnotation(context, source.document);

    const [path] = await exportFiles(context, source, { includesAnnotations: false });

    expect(readFileSync(path)).toEqual(readFileSync(source.path));
  });

  test('annotations of a redacted document are left out by default', async () => {
    const source = await openTextPdf(context);
    await storeAnnotation(context, source.document);
    const document = { ...source.document, isRedacted: true };

    const [path] = await exportFiles(context, { ...source, document });

    expect(readFileSync(path)).toEqual(readFileSync(source.path));
  });

  test('an annotated export keeps the password', async () => {
    const source = await openTextPdf(context, { pages: [BLANK_PAGE], password: PASSWORD });
    await storeAnnotation(context, source.document);

    const [path] = await exportFiles(context, source);

    await expect(readPageTexts(path)).rejects.toMatchObject({ code: 'WrongPassword' });
    expect(getEncryptionRevision(path, PASSWORD)).toBe(6);
    const pixels = await renderPagePixels(path, { password: PASSWORD });
    expect(findInkRect(pixels)).toEqual(matchRect(MARK_RECT));
  });

  test('a range has its pages, and no content or note of the others', async () => {
    const source = await openTextPdf(context, { pages: ['Salary', 'Rent', 'Term', 'Salary'] });
    await storeAnnotation(context, source.document, { type: 'note', pageIndex: 3, text: 'Ask' });

    const [path] = await exportFiles(context, source, { pageFrom: 2, pageTo: 3 });

    expect(await readPageTexts(path)).toEqual(['Rent', 'Term']);
    const salaryHex = Buffer.from('Salary').toString('hex');
    const leakPattern = new RegExp(`Salary|${salaryHex}|/Annot\\b`, 'i');
    expect(dumpPdfObjects(source.path)).toMatch(leakPattern);
    expect(dumpPdfObjects(path)).not.toMatch(leakPattern);
  });

  test('an annotation stays on its page in a range', async () => {
    const source = await openTextPdf(context, { pages: THREE_BLANK_PAGES });
    await storeAnnotation(context, source.document, { pageIndex: 2 });

    const [path] = await exportFiles(context, source, { pageFrom: 2, pageTo: 3 });

    expect(findInkRect(await renderPagePixels(path, { pageIndex: 0 }))).toBeNull();
    expect(findInkRect(await renderPagePixels(path, { pageIndex: 1 }))).toEqual(
      matchRect(MARK_RECT),
    );
  });

  test('a certificate signature is not invalidated without consent', async () => {
    const source = await openTextPdf(context, { customize: addCertificateSignature });
    await storeAnnotation(context, source.document);

    await expect(exportFiles(context, source)).rejects.toThrow(CertificateSignatureError);
  });

  test.each([
    ['Scan 2027-01-10 09:41', 'Scan 2027-01-10 09-41.pdf'],
    ['Lease.PDF', 'Lease.pdf'],
    ['../Счёт', '-Счёт.pdf'],
  ])('the file name %p gives %p', async (fileName, expectedName) => {
    const [path] = await exportFiles(context, await openTextPdf(context), { fileName });

    expect(basename(path)).toBe(expectedName);
  });
});

describe('as images', () => {
  test.each([
    ['png', '89504e'],
    ['jpg', 'ffd8ff'],
  ])('a range gives one %s file a page', async (format, expectedHeader) => {
    const source = await openTextPdf(context, { title: 'Lease', pages: THREE_BLANK_PAGES });

    const paths = await exportFiles(context, source, { format, pageFrom: 2, pageTo: 3 });

    expect(paths.map((path) => [basename(path), readFileSync(path).toString('hex', 0, 3)])).toEqual(
      [
        [`Lease - page 2.${format}`, expectedHeader],
        [`Lease - page 3.${format}`, expectedHeader],
      ],
    );
  });

  test('an annotation stays on its page in a range', async () => {
    const source = await openTextPdf(context, { pages: THREE_BLANK_PAGES, password: PASSWORD });
    await storeAnnotation(context, source.document, { pageIndex: 2 });

    const paths = await exportFiles(context, source, { format: 'png', pageFrom: 2, pageTo: 3 });

    const images = await Promise.all(paths.map(readImagePixels));
    expect(images.map((image) => findInkRect(image))).toEqual([null, matchRect(MARK_RECT)]);
  });

  describe.each([
    ['without annotations', false],
    ['with annotations', true],
  ])('a page that cannot be loaded, %s,', (_description, includesAnnotations) => {
    async function exportDamagedPdf(changes = {}) {
      const source = await openFixture(context, await createDamagedPagePdf());
      await storeAnnotation(context, source.document, { pageIndex: 2 });
      return exportFiles(context, source, { format: 'png', includesAnnotations, ...changes });
    }

    test('is named in the refusal', async () => {
      await expect(exportDamagedPdf()).rejects.toMatchObject({ pageIndexes: [1] });
    });

    test('is left out on request', async () => {
      const paths = await exportDamagedPdf({ omittedPageIndexes: [1] });

      expect(paths.map((path) => basename(path))).toEqual([
        'Fixture - page 1.png',
        'Fixture - page 3.png',
      ]);
    });
  });

  test('a lower JPG quality gives a smaller file', async () => {
    const source = await openTextPdf(context, { pages: [{ ...BLANK_PAGE, text: 'Rent' }] });

    const [lowPath] = await exportFiles(context, source, { format: 'jpg', jpgQuality: 60 });
    const [highPath] = await exportFiles(context, source, { format: 'jpg', jpgQuality: 100 });

    expect(statSync(lowPath).size).toBeLessThan(statSync(highPath).size);
  });

  test('progress counts the pages of the range', async () => {
    const source = await openTextPdf(context, { pages: THREE_BLANK_PAGES });
    const reports = [];
    const jobContext = createJobContext(context, { onProgress: (report) => reports.push(report) });

    await exportFiles(jobContext, source, { format: 'jpg', pageFrom: 2 });

    expect(reports.filter(({ stage }) => stage === 'processing')).toMatchObject([
      { completedCount: 0, totalCount: 2 },
      { completedCount: 1, totalCount: 2 },
    ]);
  });

  test('sharing more than 500 is refused before a page is rendered', async () => {
    const source = await openTextPdf(context);
    const document = { ...source.document, pageCount: 501 };

    await expect(
      exportFiles(context, { ...source, document }, { format: 'jpg' }, 'share'),
    ).rejects.toMatchObject({ code: 'ExportFailed' });
  });
});

test.each(['saved', 'cancelled'])(
  'no file stays after the save dialog reports %p',
  async (script) => {
    context.services.exportTarget.setScript(script);

    await exportFiles(context, await openTextPdf(context));

    expect(listFiles(context.services.fileStore.cacheDirectory)).toEqual([]);
  },
);

test('a shared file stays for its recipient', async () => {
  await exportFiles(context, await openTextPdf(context), {}, 'share');

  expect(listFiles(context.services.fileStore.cacheDirectory)).toHaveLength(1);
});

test('an export needs free storage of twice the file size', async () => {
  const source = await openTextPdf(context);
  context.services.fileStore.setFreeBytes(source.document.sizeBytes);

  await expect(exportFiles(context, source, { format: 'png' })).rejects.toMatchObject({
    code: 'LowStorage',
  });
});
