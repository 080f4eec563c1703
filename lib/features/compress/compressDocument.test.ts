import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { deflateSync } from 'node:zlib';

import { createScannedPdf } from '@/dev/samples/samplePdf';
import { createPageImage } from '@/tests/support/imageFixtures';
import { readPageTexts, renderPagePixels } from '@/tests/support/inspectPdf';
import { findChangedRect } from '@/tests/support/pixels';
import { encryptWithQpdf } from '@/tests/support/qpdf';
import { createRawPdf, formatStream, HELVETICA, toBytes } from '@/tests/support/rawPdf';
import { createTestContext, openFixture, openTextPdf } from '@/tests/support/testLibrary';

import { compressDocument } from './compressDocument';

const SIDE_PX = 200;
const IMAGE_ENTRIES = `/Subtype/Image/Filter/FlateDecode/Width ${SIDE_PX}/Height ${SIDE_PX}/BitsPerComponent 8`;

let context;
beforeEach(async () => {
  context = await createTestContext();
});

async function createScan() {
  return createScannedPdf([await createPageImage({ widthPx: 800 })]);
}

/** A Flate image of `color`, with faint noise so that it is large. */
function formatImage(color, entries) {
  const noise = createHash('shake256', { outputLength: SIDE_PX ** 2 * color.length }).digest();
  const samples = noise.map((value, index) => color[index % color.length] + (value & 7));
  return formatStream(deflateSync(samples), IMAGE_ENTRIES + entries);
}

/** The image lies over a red background, under a line of text, and inside a form. */
function openPageWithImage(image) {
  const content = '1 0 0 rg 0 0 200 100 re f /Form Do BT /F 9 Tf (Caption) Tj ET';
  const formEntries = '/Subtype/Form/BBox[0 0 200 100]/Resources<</XObject<</Image 5 0 R>>>>';
  const file = createRawPdf({
    pages: [`/Contents 3 0 R/Resources<</Font<</F ${HELVETICA}>>/XObject<</Form 4 0 R>>>>`],
    objects: {
      3: formatStream(content),
      4: formatStream('80 0 0 80 100 10 cm /Image Do', formEntries),
      5: image,
      6: formatStream(
        '\x00\x80\xff',
        '/Subtype/Image/Width 3/Height 1/BitsPerComponent 8/ColorSpace/DeviceGray',
      ),
      7: formatStream('\x40', '/Subtype/Image/Width 2/Height 1/ImageMask true'),
      8: formatStream(
        deflateSync(Buffer.alloc(SIDE_PX ** 2, 128)),
        `${IMAGE_ENTRIES}/ColorSpace/DeviceGray/Matte[0 0 0]`,
      ),
    },
  });
  return openFixture(context, toBytes(file));
}

function compressToFraction(source, fraction) {
  return compressDocument(context, source, Math.floor(source.document.sizeBytes * fraction));
}

test.each([0.7, 0.4])('a scan fits %d of its size, and uses most of that', async (fraction) => {
  const source = await openFixture(context, await createScan());

  const copy = await compressToFraction(source, fraction);

  const usedShare = copy.sizeBytes / (source.document.sizeBytes * fraction);
  expect(usedShare).toBeLessThanOrEqual(1);
  expect(usedShare).toBeGreaterThan(0.75);
});

test.each([
  ['RGB', [20, 120, 220], '/ColorSpace/DeviceRGB'],
  ['CMYK', [200, 40, 0, 20], '/ColorSpace/DeviceCMYK'],
  ['inverted grey', [40], '/ColorSpace/DeviceGray/Decode[1 0]'],
  ['indexed', [0], `/ColorSpace[/Indexed/DeviceRGB 7<${'2080c0'.repeat(8)}>]`],
  ['soft-masked', [20, 120, 220], '/ColorSpace/DeviceRGB/SMask 6 0 R'],
  ['soft-masked and colour-keyed', [40], '/ColorSpace/DeviceGray/SMask 6 0 R/Mask[40 43]'],
  ['premultiplied', [10, 60, 110], '/ColorSpace/DeviceRGB/SMask 8 0 R'],
  ['stencil-masked', [20, 120, 220], '/ColorSpace/DeviceRGB/Mask 7 0 R'],
])('a page with a %s Flate image renders the same', async (_name, color, entries) => {
  const source = await openPageWithImage(formatImage(color, entries));

  const copy = await compressToFraction(source, 0.6);

  expect(
    findChangedRect(await renderPagePixels(source.path), await renderPagePixels(copy.filePath)),
  ).toBeNull();
});

test('an image that keeps its size keeps its sharpness', async () => {
  const source = await openFixture(context, await createScannedPdf([await createPageImage()]));

  const copy = await compressToFraction(source, 0.95);

  const options = { dpi: 150 };
  const pixels = await renderPagePixels(copy.filePath, options);
  expect(findChangedRect(await renderPagePixels(source.path, options), pixels, 60)).toBeNull();
});

test('text stays text', async () => {
  const source = await openPageWithImage(formatImage([40], '/ColorSpace/DeviceGray'));

  const copy = await compressToFraction(source, 0.6);

  expect(await readPageTexts(copy.filePath)).toEqual(['Caption']);
});

test('an image with a colour key is not re-encoded', async () => {
  const source = await openPageWithImage(formatImage([40], '/ColorSpace/DeviceGray/Mask[40 43]'));

  await expect(compressToFraction(source, 0.6)).rejects.toMatchObject({
    smallestSizeBytes: source.document.sizeBytes,
  });
});

test('an unreachable limit creates nothing', async () => {
  const source = await openFixture(context, await createScan());
  const { fileStore } = context.services;
  const expectedFiles = fileStore.listDirectory(fileStore.libraryDirectory);

  await expect(compressDocument(context, source, 2000)).rejects.toMatchObject({
    code: 'SizeLimitUnreachable',
  });

  expect(fileStore.listDirectory(fileStore.libraryDirectory)).toEqual(expectedFiles);
});

test.each([null, 'ten letters'])(
  'the smallest size can be reached, with password %s',
  async (password) => {
    const scan = await createScan();
    const source = await openFixture(context, password ? encryptWithQpdf(scan, password) : scan, {
      password,
    });
    const { smallestSizeBytes } = await compressDocument(context, source, 2000).catch(
      (error) => error,
    );

    const copy = await compressDocument(context, source, smallestSizeBytes);

    expect(copy.sizeBytes).toBeLessThanOrEqual(smallestSizeBytes);
    expect(smallestSizeBytes).toBeLessThan(source.document.sizeBytes / 2);
    expect(copy.isEncrypted).toBe(password !== null);
  },
);

test('a document within the limit is copied unchanged', async () => {
  const source = await openTextPdf(context, { pageCount: 20 });

  const copy = await compressToFraction(source, 1);

  expect(readFileSync(copy.filePath)).toEqual(readFileSync(source.path));
});
