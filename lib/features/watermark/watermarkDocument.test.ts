import { readFile } from 'node:fs/promises';

import { createJobContext } from '@/lib/documents/context';
import { readPageTexts, renderPagePixels } from '@/tests/support/inspectPdf';
import {
  appendPageContent,
  findPageChange,
  matchRect,
  UNBALANCED_CONTENTS,
} from '@/tests/support/pageChanges';
import { getMeanBrightness, getPixelColor } from '@/tests/support/pixels';
import { dumpPdfObjects, getEncryptionRevision, getQpdfProblems } from '@/tests/support/qpdf';
import { createTestContext, openTextPdf, type TestContext } from '@/tests/support/testLibrary';

import { watermarkDocument } from './watermarkDocument';
import type { WatermarkSpec } from './watermarkSpec';

const SPEC: WatermarkSpec = { text: 'DRAFT COPY', opacity: 1, size: 'S', angle: 'horizontal' };
const SMALL_PAGE = { sizePt: [200, 280] as [number, number] };

let context: TestContext;
beforeEach(async () => {
  context = await createTestContext();
});

test.each([0, 90, 180, 270])(
  'the watermark is centred and upright on a cropped page rotated by %d',
  async (rotation) => {
    const source = await openTextPdf(context, {
      pages: [{ rotation, cropBox: [90, 40, 300, 400] }],
    });

    const copy = await watermarkDocument(context, source, { ...SPEC, text: 'H______' });

    const rect = await findPageChange(source.document, copy);
    expect(rect).toEqual(matchRect({ x: 0.3, w: 0.4, y: 0.5 - rect.h / 2 }));
    const pixels = await renderPagePixels(copy.filePath);
    const topRightQuarter = { x: 0.5, y: rect.y, w: 0.2, h: rect.h / 2 };
    expect(getMeanBrightness(pixels, topRightQuarter)).toBe(255);
    expect(getMeanBrightness(pixels, { ...topRightQuarter, x: 0.3 })).toBeLessThan(250);
  },
);

test.each(UNBALANCED_CONTENTS)('the watermark is centred after the content %j', async (content) => {
  const source = await openTextPdf(context, { customize: appendPageContent(content) });

  const copy = await watermarkDocument(context, source, SPEC);

  expect(await findPageChange(source.document, copy)).toEqual(matchRect({ x: 0.3, w: 0.4 }));
});

test('the watermark spans the same share of pages of different sizes', async () => {
  const source = await openTextPdf(context, { pages: [SMALL_PAGE, { sizePt: [842, 595] }] });

  const copy = await watermarkDocument(context, source, { ...SPEC, size: 'M' });

  expect(await findPageChange(source.document, copy, 0)).toEqual(matchRect({ x: 0.2, w: 0.6 }));
  expect(await findPageChange(source.document, copy, 1)).toEqual(matchRect({ x: 0.2, w: 0.6 }));
});

test('a diagonal watermark rises from the bottom left to the top right', async () => {
  const source = await openTextPdf(context, { pages: [SMALL_PAGE] });

  const copy = await watermarkDocument(context, source, { ...SPEC, size: 'L', angle: 'diagonal' });

  const pixels = await renderPagePixels(copy.filePath);
  expect(getMeanBrightness(pixels, { x: 0.65, y: 0.15, w: 0.2, h: 0.2 })).toBeLessThan(240);
  expect(getMeanBrightness(pixels, { x: 0.15, y: 0.15, w: 0.2, h: 0.2 })).toBe(255);
});

test.each([
  [1, 128],
  [0.3, 217],
])('opacity %d gives grey level %d on white', async (opacity, expectedLevel) => {
  const source = await openTextPdf(context, { pages: [SMALL_PAGE] });

  const copy = await watermarkDocument(context, source, { ...SPEC, text: 'I', opacity });

  const [red] = getPixelColor(await renderPagePixels(copy.filePath), { x: 0.5, y: 0.5 });
  expect(Math.abs(red - expectedLevel)).toBeLessThanOrEqual(1);
});

test('all pages share one image and its mask', async () => {
  const source = await openTextPdf(context, { pageCount: 12 });

  const copy = await watermarkDocument(context, source, SPEC);

  expect(dumpPdfObjects(copy.filePath).match(/\/Subtype \/Image/g)).toHaveLength(2);
});

test('the copy is a valid PDF with the text of the source', async () => {
  const source = await openTextPdf(context, { pages: ['Rent', 'Deposit'] });

  const copy = await watermarkDocument(context, source, SPEC);

  expect(getQpdfProblems(copy.filePath)).toBe('');
  expect(await readPageTexts(copy.filePath)).toEqual(['Rent', 'Deposit']);
});

test('the source file is unchanged', async () => {
  const source = await openTextPdf(context);
  const expectedBytes = await readFile(source.document.filePath);

  await watermarkDocument(context, source, SPEC);

  expect(await readFile(source.document.filePath)).toEqual(expectedBytes);
});

test('the copy of a protected source needs the same password', async () => {
  const source = await openTextPdf(context, { password: 'ten letters' });

  const copy = await watermarkDocument(context, source, SPEC);

  expect(copy).toMatchObject({ isEncrypted: true, isWatermarked: true });
  expect(getEncryptionRevision(copy.filePath, 'ten letters')).toBe(6);
});

test('cancelling stops within one page', async () => {
  const source = await openTextPdf(context, { pageCount: 5 });
  const controller = new AbortController();
  const startedPageIndexes = [];
  const cancellingContext = createJobContext(context, {
    signal: controller.signal,
    onProgress: ({ stage, completedCount }) => {
      if (stage !== 'processing') return;
      startedPageIndexes.push(completedCount);
      if (completedCount === 1) controller.abort();
    },
  });

  const result = watermarkDocument(cancellingContext, source, SPEC);

  await expect(result).rejects.toMatchObject({ code: 'Cancelled' });
  expect(startedPageIndexes).toEqual([0, 1]);
});

test.each([{ text: ' ' }, { text: '\u200B' }, { text: 'x'.repeat(81) }, { opacity: 0.01 }])(
  'watermarkDocument rejects %j',
  async (invalidFields) => {
    const source = await openTextPdf(context);

    await expect(watermarkDocument(context, source, { ...SPEC, ...invalidFields })).rejects.toThrow(
      Object.keys(invalidFields)[0],
    );
  },
);

test('the watermark shows through the opaque background of a form field', async () => {
  const source = await openTextPdf(context, {
    pages: [SMALL_PAGE],
    customize: (pdf) =>
      pdf
        .getForm()
        .createTextField('notes')
        .addToPage(pdf.getPage(0), { x: 20, y: 100, width: 160, height: 80 }),
  });

  const copy = await watermarkDocument(context, source, SPEC);

  expect(await findPageChange(source.document, copy)).toMatchObject({ w: expect.closeTo(0.4, 1) });
});
