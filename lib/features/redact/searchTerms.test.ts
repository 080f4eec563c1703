import { readFile } from 'node:fs/promises';

import { PDFHexString, PDFString } from 'pdf-lib';

import { createScannedPdf } from '@/dev/samples/samplePdf';
import { watermarkDocument } from '@/lib/features/watermark/watermarkDocument';
import { AppError } from '@/lib/model/errors';
import { createPageImage } from '@/tests/support/imageFixtures';
import { renderPagePixels } from '@/tests/support/inspectPdf';
import { createLeakPdf } from '@/tests/support/leakFixtures';
import { findInkRect } from '@/tests/support/pixels';
import { createTestContext, openFixture, openTextPdf } from '@/tests/support/testLibrary';

import { listSuggestions } from './listSuggestions';
import { readDocumentText } from './readDocumentText';
import { searchTerms } from './searchTerms';

let context;

beforeEach(async () => {
  context = await createTestContext();
});

async function findMarks(source, term) {
  const text = await readDocumentText(context, source);
  const [search] = await searchTerms(context, source, text, [term]);
  return search.marks;
}

function expectToCover(outer, inner) {
  expect(outer.x).toBeLessThan(inner.x);
  expect(outer.y).toBeLessThan(inner.y);
  expect(outer.x + outer.w).toBeGreaterThan(inner.x + inner.w);
  expect(outer.y + outer.h).toBeGreaterThan(inner.y + inner.h);
}

test.each([
  ['case and diacritics', 'ZOË MÜLLER', 'zoe muller'],
  ['spaces', '4410 2287 9035', '441022879035'],
  ['hyphens', '4410-2287-9035', '4410 2287 9035'],
])('searchTerms ignores %s', async (_description, text, term) => {
  const source = await openTextPdf(context, { pages: ['Other', text] });

  expect(await findMarks(source, term)).toMatchObject([{ pageIndex: 1 }]);
});

test('searchTerms marks each line of a term that is broken across lines', async () => {
  const source = await openTextPdf(context, { pages: ['Account 4410\n2287 is closed'] });

  expect(await findMarks(source, '44102287')).toHaveLength(2);
});

test('searchTerms marks both parts of a term that continues on the next page', async () => {
  const source = await openTextPdf(context, { pages: ['Paid to\nZoë', 'Müller\nin March'] });
  const partMarks = [...(await findMarks(source, 'zoe')), ...(await findMarks(source, 'muller'))];

  expect(await findMarks(source, 'Zoe Muller')).toEqual(partMarks);
});

test.each([0, 90, 180, 270])(
  'a mark covers whole glyphs on a page with Rotate %i',
  async (rotation) => {
    const source = await openTextPdf(context, {
      pages: [{ text: 'Åjgy 44', rotation, cropBox: [40, 60, 300, 200] }],
    });

    const [mark] = await findMarks(source, 'ajgy44');

    expectToCover(mark.rect, findInkRect(await renderPagePixels(source.path)));
  },
);

test('text outside the visible page gets a mark without area', async () => {
  const source = await openTextPdf(context, {
    customize: (pdf) => pdf.getPage(0).drawText('4410', { x: 900, y: 100 }),
  });

  expect(await findMarks(source, '4410')).toMatchObject([{ pageIndex: 0, rect: { w: 0 } }]);
});

test.each([
  ['a field value', { Subtype: 'Widget', FT: 'Tx', V: PDFHexString.fromText('Zoë 4410') }],
  ['a choice of a list', { Subtype: 'Widget', FT: 'Ch', Opt: [[PDFString.of('Zoe 4410')]] }],
  ['a note', { Subtype: 'Text', Contents: PDFString.of('Ask Zoe 4410') }],
  [
    'a note in UTF-8',
    { Subtype: 'Text', Contents: PDFHexString.of(Buffer.from('\uFEFFZoë 4410').toString('hex')) },
  ],
])('searchTerms marks the annotation that has the term in %s', async (_kind, entries) => {
  const bytes = await createLeakPdf((fixture) => fixture.addAnnotation(fixture.keptPage, entries));

  const [mark] = await findMarks(await openFixture(context, bytes), 'zoe4410');

  expectToCover(mark.rect, { x: 72 / 595, y: 212 / 842, w: 200 / 595, h: 30 / 842 });
});

test('searchTerms marks each field of a term that is split across fields', async () => {
  const bytes = await createLeakPdf((fixture) => {
    fixture.addTextField(fixture.keptPage, '2287', { Rect: [130, 601, 180, 621] });
    fixture.addTextField(fixture.keptPage, 'Leeds', { Rect: [72, 500, 122, 520] });
    fixture.addTextField(fixture.keptPage, '4410', { Rect: [72, 600, 122, 620] });
  });

  expect(await findMarks(await openFixture(context, bytes), '4410 2287')).toHaveLength(2);
});

test('searchTerms finds text that only the appearance of a stamp has', async () => {
  const bytes = await createLeakPdf((fixture) => {
    const AP = { N: fixture.addTextForm('Approved by Zoe') };
    fixture.addAnnotation(fixture.keptPage, { Subtype: 'Stamp', AP });
  });

  expect(await findMarks(await openFixture(context, bytes), 'zoe')).toHaveLength(1);
});

test('searchTerms finds a term in the pixels of a scanned page', async () => {
  const scan = await createScannedPdf([await createPageImage({ heading: 'Account 4410 2287' })]);

  expect(await findMarks(await openFixture(context, scan), '44102287')).toHaveLength(1);
});

test('searchTerms finds a term that only a large watermark has', async () => {
  const spec = { text: 'For Zoe Miller', opacity: 0.3, size: 'L', angle: 'diagonal' };
  const copy = await watermarkDocument(context, await openTextPdf(context), spec);
  const source = await openFixture(context, await readFile(copy.filePath));

  expect(await findMarks(source, 'Zoe Miller')).toHaveLength(1);
});

test('searchTerms marks a term once in the text and once in a picture beside it', async () => {
  const picture = await createPageImage({ heading: 'Account 4410 2287' });
  const source = await openTextPdf(context, {
    pages: ['Account 4410 2287'],
    customize: async (pdf) =>
      pdf.getPage(0).drawImage(await pdf.embedJpg(picture), { x: 60, width: 372, height: 526 }),
  });

  expect(await findMarks(source, '44102287')).toHaveLength(2);
});

test('readDocumentText names a scanned page that OCR cannot read', async () => {
  const scan = await createScannedPdf([await createPageImage({ isBlurred: true })]);

  const text = await readDocumentText(context, await openFixture(context, scan));

  expect(text.unsearchablePageIndexes).toEqual([0]);
});

test('readDocumentText names scanned pages when OCR is unavailable', async () => {
  const source = await openFixture(context, await createScannedPdf([await createPageImage()]));
  jest
    .spyOn(context.services.inferenceRuntime, 'createSession')
    .mockRejectedValue(new AppError('OcrUnavailable', 'The runtime did not load'));

  expect((await readDocumentText(context, source)).unsearchablePageIndexes).toEqual([0]);
});

test('readDocumentText does not name a blank page', async () => {
  const source = await openTextPdf(context, { customize: (pdf) => pdf.addPage() });

  expect((await readDocumentText(context, source)).unsearchablePageIndexes).toEqual([]);
});

test('listSuggestions lists a value once, however it is spaced', async () => {
  const pages = ['Card 4111 1111 1111 1111', 'Other', 'Card 4111-1111-1111-1111'];
  const text = await readDocumentText(context, await openTextPdf(context, { pages }));

  expect(await listSuggestions(text, context)).toEqual([
    { kind: 'card', text: '4111 1111 1111 1111', pageIndexes: [0, 2] },
  ]);
});
