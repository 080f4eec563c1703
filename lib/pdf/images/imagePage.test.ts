import { createPdf } from '@/lib/pdf/pdfFile';
import { createSolidImage } from '@/tests/support/imageFixtures';
import { renderPagePixels } from '@/tests/support/inspectPdf';
import { findInkRect } from '@/tests/support/pixels';
import { writeTemporaryPdf } from '@/tests/support/rawPdf';

import { embedJpeg } from './embedJpeg';
import { appendImagePage } from './imagePage';

async function renderImagePage(rotation) {
  const pdf = createPdf();
  const jpeg = await createSolidImage({ widthPx: 40, heightPx: 80, color: 'navy' });
  appendImagePage(pdf, embedJpeg(pdf, jpeg), rotation);
  return renderPagePixels(await writeTemporaryPdf(pdf));
}

test.each([
  [0, { widthPx: 421, heightPx: 842 }],
  [90, { widthPx: 842, heightPx: 421 }],
])(
  'at rotation %d the page has the shape of the image and the long side of A4',
  async (rotation, size) => {
    expect(await renderImagePage(rotation)).toMatchObject(size);
  },
);

test('the image fills the page', async () => {
  expect(findInkRect(await renderImagePage(0))).toEqual({ x: 0, y: 0, w: 1, h: 1 });
});

test('data that is not JPEG is refused', async () => {
  const png = await createSolidImage({ format: 'png' });

  expect(() => embedJpeg(createPdf(), png)).toThrow(expect.objectContaining({ code: 'Corrupt' }));
});
