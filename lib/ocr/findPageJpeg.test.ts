import { PDFDocument, PDFName, PDFRawStream, degrees } from 'pdf-lib';

import { readPdf } from '@/lib/pdf/reader/readPdf';
import { registerCleanup } from '@/tests/support/cleanup';
import { createSolidImage } from '@/tests/support/imageFixtures';
import { createTestContext } from '@/tests/support/testLibrary';
import { writeTestFile } from '@/tests/support/testServices';

import { findPageJpeg } from './findPageJpeg';

const SIZE = { widthPx: 60, heightPx: 80 };

async function findJpeg(jpeg: Uint8Array, editPage = (_page, _imageDict) => {}) {
  const document = await PDFDocument.create();
  const image = await document.embedJpg(jpeg);
  await image.embed();
  const page = document.addPage([60, 80]);
  page.drawImage(image);
  editPage(page, document.context.lookup(image.ref).dict);

  const context = await createTestContext();
  const path = writeTestFile(context.services, await document.save());
  const pdf = await readPdf(context.services.fileStore, path, context);
  registerCleanup(() => pdf.close());
  return findPageJpeg(pdf.pages[0], SIZE, context);
}

test('a page that is one JPEG gives that JPEG', async () => {
  const jpeg = await createSolidImage(SIZE);

  expect(new Uint8Array((await findJpeg(jpeg)).getContents())).toEqual(jpeg);
});

test.each([
  ['a box painted over the image', (page) => page.drawRectangle({ width: 10, height: 10 })],
  ['an annotation', (page) => page.node.addAnnot(page.doc.context.obj({ Subtype: 'Square' }))],
  ['a rotation', (page) => page.setRotation(degrees(180))],
  ['a crop', (page) => page.setCropBox(0, 0, 60, 40)],
  ['a decode array', (_, dict) => dict.set(PDFName.of('Decode'), dict.context.obj([1, 0]))],
])('a page with %s must be rendered', async (_, editPage) => {
  expect(await findJpeg(await createSolidImage(SIZE), editPage)).toBeNull();
});

test('a JPEG with an EXIF orientation must be rendered', async () => {
  expect(await findJpeg(await createSolidImage({ ...SIZE, orientation: 3 }))).toBeNull();
});

test('a JPEG with a damaged header must be rendered', async () => {
  const replaceData = (page, dict) => {
    const { context } = page.doc;
    const [ref] = context.enumerateIndirectObjects().find(([, object]) => object.dict === dict);
    context.assign(ref, PDFRawStream.of(dict, new Uint8Array(100)));
  };

  expect(await findJpeg(await createSolidImage(SIZE), replaceData)).toBeNull();
});
