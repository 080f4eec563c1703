import { readFileSync, statSync } from 'node:fs';

import { createFormXObject } from '@/lib/pdf/formXObject';
import { getDict } from '@/lib/pdf/objects';
import { getPageGeometry, getRectMatrix } from '@/lib/pdf/pageGeometry';
import { readPageTexts, renderPagePixels } from '@/tests/support/inspectPdf';
import { findChangedRect, getMeanBrightness } from '@/tests/support/pixels';
import {
  createRawPdf,
  formatStream,
  HELVETICA,
  IDLE_CONTROL,
  readRawPdf,
  writeTemporaryPdf,
} from '@/tests/support/rawPdf';

import { PageOverlay } from './pageOverlay';

const MARK_RECT = { x: 0.5, y: 0.25, w: 0.25, h: 0.5 };
const RESOURCES = `/Resources<</Font<</F ${HELVETICA}>>/ExtGState<</Clear<</ca 0>>>>/Properties<</Hidden 4 0 R>>>>`;
const SQUARE = '0 0 30 30 re f';

/** Draws a square, in the default black, on each of `pages`, and returns the output's path. */
async function drawMarks(pdf, pages = pdf.pages, rect = MARK_RECT) {
  const overlay = new PageOverlay(pdf, IDLE_CONTROL);
  for (const page of pages) {
    const formRef = createFormXObject(pdf, '0 0 1 1 re f', [0, 0, 1, 1]);
    await overlay.draw(page, formRef, getRectMatrix(getPageGeometry(page), rect));
  }
  return writeTemporaryPdf(pdf);
}

describe.each([
  ['one stream', '/Contents 3 0 R'],
  ['an array of streams', '/Contents[3 0 R 5 0 R]'],
  ['a tagged stream', '/Contents 3 0 R/StructParents 0/Rotate 90'],
])('content in %s', (_name, pageEntries) => {
  test.each([
    ['a transform, a colour and an opacity', `2 0 0 2 0 0 cm ${SQUARE} 1 g /Clear gs`],
    ['a clip under unclosed saves', `q 0 0 20 20 re W n q q ${SQUARE}`],
    ['a clip after excess restores', `2 0 0 2 0 0 cm Q Q 0 0 20 20 re W n ${SQUARE}`],
    ['an unclosed hidden layer', `${SQUARE} /OC /Hidden BDC`],
    ['an unterminated string', `0 0 20 20 re W n ${SQUARE} (text`],
    ['operators inside a string', `0 0 20 20 re W n q BT /F 9 Tf (Q Q) Tj ET`],
  ])('that leaves %s gains only the mark', async (_name, content) => {
    const pdf = await readRawPdf(
      createRawPdf({
        pages: [`${pageEntries}${RESOURCES}`],
        catalog: '/OCProperties<</OCGs[4 0 R]/D<</OFF[4 0 R]>>>>',
        objects: { 3: formatStream(content), 4: '<</Type/OCG/Name(Hidden)>>', 5: formatStream('') },
      }),
    );

    const pixels = await renderPagePixels(await drawMarks(pdf));

    expect(findChangedRect(await renderPagePixels(pdf.path), pixels)).toEqual(MARK_RECT);
    expect(getMeanBrightness(pixels, MARK_RECT)).toBe(0);
  });
});

test('the text of the page stays extractable', async () => {
  const objects = { 3: formatStream('BT /F 9 Tf 10 10 Td (Lease) Tj ET') };
  const pdf = await readRawPdf(createRawPdf({ pages: [`/Contents 3 0 R${RESOURCES}`], objects }));

  expect(await readPageTexts(await drawMarks(pdf))).toEqual(['Lease']);
});

test('an annotation without resources keeps the font of its page', async () => {
  const annotation = '<</Subtype/Stamp/F 4/Rect[0 0 90 40]/AP<</N 5 0 R>>>>';
  const objects = {
    3: formatStream(''),
    5: formatStream('BT /F 24 Tf 5 10 Td (Paid) Tj ET', '/Subtype/Form/BBox[0 0 90 40]'),
  };
  const pages = [`/Contents 3 0 R/Annots[${annotation}]${RESOURCES}`];
  const pdf = await readRawPdf(createRawPdf({ pages, objects }));

  const pixels = await renderPagePixels(await drawMarks(pdf));

  expect(findChangedRect(await renderPagePixels(pdf.path), pixels)).toEqual(MARK_RECT);
});

test('a second overlay keeps the first', async () => {
  const firstPath = await drawMarks(await readRawPdf(createRawPdf()));
  const pdf = await readRawPdf(readFileSync(firstPath));
  const overlay = new PageOverlay(pdf, IDLE_CONTROL);
  const emptyFormRef = createFormXObject(pdf, '', [0, 0, 1, 1]);

  await overlay.draw(pdf.pages[0], emptyFormRef, [1, 0, 0, 1, 0, 0]);

  expect(getMeanBrightness(await renderPagePixels(await writeTemporaryPdf(pdf)), MARK_RECT)).toBe(
    0,
  );
});

test('a page that shares its resources with an overlaid page does not gain the mark', async () => {
  const pdf = await readRawPdf(
    createRawPdf({ pages: ['', ''], tree: '/Resources<</XObject<<>>>>' }),
  );

  await drawMarks(pdf, [pdf.pages[0]]);

  expect(getDict(getDict(pdf.pages[1].node, 'Resources'), 'XObject').keys()).toEqual([]);
});

test('the output grows in proportion to the pages that share resources', async () => {
  async function getOutputSize(pageCount) {
    const names = Array.from({ length: pageCount }, (_, index) => `/Image${index} 3 0 R`);
    const tree = `/Resources<</XObject<<${names.join('')}>>>>`;
    const pdf = await readRawPdf(createRawPdf({ pages: Array(pageCount).fill(''), tree }));
    return statSync(await drawMarks(pdf)).size;
  }

  expect((await getOutputSize(200)) / (await getOutputSize(20))).toBeLessThan(11);
});
