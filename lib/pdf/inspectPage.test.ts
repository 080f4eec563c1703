import {
  createRawPdf,
  formatStream,
  HELVETICA,
  IDLE_CONTROL,
  readRawPdf,
} from '@/tests/support/rawPdf';

import { inspectPage } from './inspectPage';

const SCAN = 'q 200 0 0 100 0 0 cm /Scan Do Q';
const TEXT = 'BT /F 9 Tf (text) Tj ET';
const INVISIBLE_TEXT = 'BT 3 Tr /F 9 Tf (text) Tj ET';

async function inspectContent(content, formContent = '') {
  const xObjects = '/Scan 4 0 R/Sharp 5 0 R/Form 6 0 R/Mark 7 0 R';
  const pdf = await readRawPdf(
    createRawPdf({
      pages: [`/Contents 3 0 R/Resources<</Font<</F ${HELVETICA}>>/XObject<<${xObjects}>>>>`],
      objects: {
        3: formatStream(content),
        4: formatStream('', '/Subtype/Image/Width 400/Height 200'),
        5: formatStream('', '/Subtype/Image/Width 1200/Height 600'),
        6: formatStream(formContent, '/Subtype/Form/Matrix[2 0 0 2 0 0]'),
        7: formatStream('', '/Subtype/Image/Width 400/Height 200/SMask 4 0 R'),
      },
    }),
  );
  return inspectPage(pdf.pages[0], IDLE_CONTROL);
}

test.each([
  ['a full-page image', SCAN],
  ['a full-page image and a footer', `${SCAN} ${TEXT}`],
  ['strips', 'q 200 0 0 40 0 0 cm /Scan Do Q 200 0 0 40 0 40 cm /Scan Do'],
  ['an inline image', '200 0 0 100 0 0 cm BI /W 1 /H 1 /BPC 8 /CS /G ID x EI'],
  ['an image inside a form', '/Form Do', '100 0 0 50 0 0 cm /Scan Do'],
  ['a form that paints itself', `/Form Do ${SCAN}`, '/Form Do'],
])('a page with %s is scanned', async (_name, content, formContent = '') => {
  expect((await inspectContent(content, formContent)).isScanned).toBe(true);
});

test.each([
  ['only text', TEXT],
  ['a logo', `q 20 0 0 20 0 0 cm /Scan Do Q ${TEXT}`],
  ['two large watermarks', `${TEXT} 160 0 0 40 20 30 cm /Mark Do /Mark Do`],
  ['an image that is mostly outside it', '200 0 0 100 150 0 cm /Scan Do'],
])('a page with %s is not scanned', async (_name, content) => {
  expect(await inspectContent(content)).toMatchObject({ isScanned: false, hasTextLayer: false });
});

test.each([
  ['invisible text', `${SCAN} ${INVISIBLE_TEXT}`],
  ['invisible text in a form', `${SCAN} /Form Do`],
  ['text under the image', `${`${TEXT} `.repeat(20)}${SCAN}`],
])('a page image with %s has a text layer', async (_name, content) => {
  expect(await inspectContent(content, INVISIBLE_TEXT)).toMatchObject({
    isScanned: false,
    hasTextLayer: true,
  });
});

test('the largest image is the one that covers the most', async () => {
  const { largestImage } = await inspectContent(`${SCAN} 20 0 0 10 0 0 cm /Sharp Do`);

  expect(largestImage).toEqual({ widthPx: 400, heightPx: 200, dpi: 144, coverage: 1 });
});

test('of the layers of a scan, the sharpest is the largest image', async () => {
  const { largestImage } = await inspectContent(`${SCAN} 180 0 0 90 0 0 cm /Sharp Do`);

  expect(largestImage.widthPx).toBe(1200);
});
