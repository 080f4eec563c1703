import { createTestContext, openTextPdf } from '@/tests/support/testLibrary';

import { verifyRedaction } from './verifyRedaction';

const RASTER = {
  pageIndex: 0,
  size: { widthPx: 595, heightPx: 842 },
  rects: [{ x: 0.1, y: 0.5, w: 0.2, h: 0.1 }],
};

async function verifyPage(text, blackWidthPt) {
  const context = await createTestContext();
  const output = await openTextPdf(context, {
    pages: [text],
    customize: (pdf) => pdf.getPage(0).drawRectangle({ y: 0, width: blackWidthPt, height: 500 }),
  });
  return verifyRedaction(context, output, [RASTER], []);
}

test('verifyRedaction accepts a black mark on a page without text', async () => {
  await expect(verifyPage('', 180)).resolves.toBeUndefined();
});

test('verifyRedaction rejects a mark whose last pixel column is not black', async () => {
  await expect(verifyPage('', 178)).rejects.toThrow('has a mark that is not black');
});

test('verifyRedaction rejects a marked page that has text', async () => {
  await expect(verifyPage('Account', 180)).rejects.toThrow('still has text');
});
