import { readFile } from 'node:fs/promises';

import { rgb } from 'pdf-lib';

import type { PageRect } from '@/lib/model/geometry';
import { createSolidImage } from '@/tests/support/imageFixtures';
import { renderPagePixels } from '@/tests/support/inspectPdf';
import {
  appendPageContent,
  findPageChange,
  matchRect,
  UNBALANCED_CONTENTS,
} from '@/tests/support/pageChanges';
import { getMeanBrightness, getPixelColor } from '@/tests/support/pixels';
import { dumpPdfObjects, getEncryptionRevision, getQpdfProblems } from '@/tests/support/qpdf';
import { createTestContext, openTextPdf, type TestContext } from '@/tests/support/testLibrary';

import { createDrawnMark } from './createDrawnMark';
import { createImageMark } from './createImageMark';
import { createTypedMark } from './createTypedMark';
import { INK_COLORS, type SignatureMark } from './signatureMark';
import { signDocument } from './signDocument';

/** Square on the square pages of these tests. */
const RECT: PageRect = { x: 0.55, y: 0.65, w: 0.3, h: 0.3 };
const SQUARE_PAGE = { sizePt: [300, 300] as [number, number] };

let context: TestContext;
beforeEach(async () => {
  context = await createTestContext();
});

function createPlacement(mark: SignatureMark, overrides = {}) {
  return { mark, pageIndex: 0, rect: RECT, isOnAllPages: false, ...overrides };
}

/** A square letter L, which shows any rotation or reflection. */
function createLetterMark() {
  const corner = { x: 0, y: 100 };
  const strokes = [
    [{ x: 0, y: 0 }, corner],
    [corner, { x: 100, y: 100 }],
  ];
  return createDrawnMark(context.services.graphics, strokes, INK_COLORS.blue);
}

function createNameMark(text = 'Zoë Łukasz') {
  const styledText = { text, fontFamily: 'Great Vibes', color: INK_COLORS.blue } as const;
  return createTypedMark(context.services.graphics, styledText);
}

describe.each([0, 90, 180, 270])('on a page with an offset CropBox, rotated by %d', (rotation) => {
  const pages = [{ rotation, cropBox: [70, 130, 300, 300] as [number, number, number, number] }];

  test('a drawn mark is upright in its rectangle', async () => {
    const source = await openTextPdf(context, { pages });

    const copy = await signDocument(context, source, [createPlacement(await createLetterMark())]);

    expect(await findPageChange(source.document, copy)).toEqual(matchRect(RECT));
    const pixels = await renderPagePixels(copy.filePath);
    expect(getMeanBrightness(pixels, { x: 0.6, y: 0.6, w: 0.3, h: 0.3 })).toBe(255);
  });

  test('a typed mark keeps its aspect ratio, centred in its rectangle', async () => {
    const source = await openTextPdf(context, { pages });
    const mark = await createNameMark();
    const h = (RECT.w * mark.preview.heightPx) / mark.preview.widthPx;

    const copy = await signDocument(context, source, [createPlacement(mark)]);

    const expectedRect = { ...RECT, h, y: RECT.y + (RECT.h - h) / 2 };
    expect(await findPageChange(source.document, copy)).toEqual(matchRect(expectedRect));
  });
});

test.each(UNBALANCED_CONTENTS)(
  'a mark is in its rectangle after the content %j',
  async (content) => {
    const customize = appendPageContent(content);
    const source = await openTextPdf(context, { pages: [SQUARE_PAGE], customize });

    const copy = await signDocument(context, source, [createPlacement(await createLetterMark())]);

    expect(await findPageChange(source.document, copy)).toEqual(matchRect(RECT));
  },
);

test('a drawn mark is written as vectors', async () => {
  const source = await openTextPdf(context);

  const copy = await signDocument(context, source, [createPlacement(await createLetterMark())]);

  expect(dumpPdfObjects(copy.filePath)).not.toContain('/Subtype /Image');
});

test('a tap on the pad is written as a dot in the colour of the pen', async () => {
  const source = await openTextPdf(context, { pages: [SQUARE_PAGE] });
  const dot = await createDrawnMark(context.services.graphics, [[{ x: 5, y: 5 }]], '#1E3A8A');

  const copy = await signDocument(context, source, [createPlacement(dot)]);

  const pixels = await renderPagePixels(copy.filePath);
  expect(getPixelColor(pixels, { x: 0.7, y: 0.8 })).toEqual([0x1e, 0x3a, 0x8a, 255]);
});

test('an image keeps its transparency', async () => {
  const source = await openTextPdf(context, { pages: [SQUARE_PAGE] });
  const pngBytes = await createSolidImage({ color: 'rgba(255, 0, 0, 0.5)', format: 'png' });
  const mark = await createImageMark(context.services.graphics, pngBytes, false);

  const copy = await signDocument(context, source, [createPlacement(mark)]);

  const color = getPixelColor(await renderPagePixels(copy.filePath), { x: 0.7, y: 0.8 });
  expect(color).toEqual([255, 127, 127, 255].map((value) => expect.closeTo(value, -0.7)));
});

test('each placement changes only its own page', async () => {
  const source = await openTextPdf(context, { pages: Array(3).fill(SQUARE_PAGE) });
  const mark = await createLetterMark();
  const otherRect = { x: 0.1, y: 0.1, w: 0.2, h: 0.2 };

  const copy = await signDocument(context, source, [
    createPlacement(mark),
    createPlacement(mark, { pageIndex: 2, rect: otherRect }),
  ]);

  expect(await findPageChange(source.document, copy, 0)).toEqual(matchRect(RECT));
  expect(await findPageChange(source.document, copy, 1)).toBeNull();
  expect(await findPageChange(source.document, copy, 2)).toEqual(matchRect(otherRect));
});

test('a mark on all pages is on each, and is embedded once', async () => {
  const source = await openTextPdf(context, { pages: Array(3).fill(SQUARE_PAGE) });
  const placement = createPlacement(await createNameMark('ZL'), { isOnAllPages: true });

  const copy = await signDocument(context, source, [placement]);

  for (const pageIndex of [0, 1, 2]) {
    expect(await findPageChange(source.document, copy, pageIndex)).not.toBeNull();
  }
  expect(dumpPdfObjects(copy.filePath).match(/\/SMask/g)).toHaveLength(1);
});

test.each(['createTextField', 'createCheckBox'])(
  'a mark shows through the opaque background of a field from %s',
  async (createField) => {
    const source = await openTextPdf(context, {
      pages: [SQUARE_PAGE],
      customize: (pdf) => {
        const appearance = {
          x: 150,
          y: 5,
          width: 120,
          height: 120,
          backgroundColor: rgb(0.9, 0.9, 1),
        };
        pdf.getForm()[createField]('tenant').addToPage(pdf.getPage(0), appearance);
      },
    });

    const copy = await signDocument(context, source, [createPlacement(await createLetterMark())]);

    expect(await findPageChange(source.document, copy)).toEqual(matchRect(RECT));
  },
);

test('the copy is a valid PDF with the Signed flag', async () => {
  const source = await openTextPdf(context);
  const placements = [await createLetterMark(), await createNameMark()].map((mark) =>
    createPlacement(mark),
  );

  const copy = await signDocument(context, source, placements);

  expect(copy).toMatchObject({ isSigned: true, parentId: source.document.id });
  expect(getQpdfProblems(copy.filePath)).toBe('');
});

test('the source file is unchanged', async () => {
  const source = await openTextPdf(context);
  const expectedBytes = await readFile(source.document.filePath);

  await signDocument(context, source, [createPlacement(await createLetterMark())]);

  expect(await readFile(source.document.filePath)).toEqual(expectedBytes);
});

test('the copy of a protected source needs the same password', async () => {
  const source = await openTextPdf(context, { password: 'ten letters' });

  const copy = await signDocument(context, source, [createPlacement(await createLetterMark())]);

  expect(copy.isEncrypted).toBe(true);
  expect(getEncryptionRevision(copy.filePath, 'ten letters')).toBe(6);
});

test('a placement beyond the last page is rejected', async () => {
  const source = await openTextPdf(context);
  const placement = createPlacement(await createLetterMark(), { pageIndex: 1 });

  await expect(signDocument(context, source, [placement])).rejects.toThrow(
    'pageIndex 1 is outside 0..0',
  );
});
