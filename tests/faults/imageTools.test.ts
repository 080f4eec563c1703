import sharp from 'sharp';

import { createScannedPdf } from '@/dev/samples/samplePdf';
import { compressDocument } from '@/lib/features/compress/compressDocument';
import { recognizeText } from '@/lib/features/ocr/recognizeText';
import { createPageImage } from '@/tests/support/imageFixtures';
import { openFixture } from '@/tests/support/testLibrary';

import { describeFaults } from './describeFaults';

let headingScan;
let thumbnailScan;
beforeAll(async () => {
  const image = sharp(await createPageImage());
  const heading = image.clone().extract({ left: 0, top: 0, width: 1000, height: 240 });
  headingScan = await createScannedPdf([
    await heading.extend({ bottom: 760, background: 'white' }).jpeg().toBuffer(),
  ]);
  thumbnailScan = await createScannedPdf([
    await image.resize(300).jpeg({ quality: 100 }).toBuffer(),
  ]);
});

describeFaults('recognizeText', async (context) => {
  const source = await openFixture(context, headingScan);
  return () => recognizeText(context, source);
});

describeFaults('compressDocument', async (context) => {
  const source = await openFixture(context, thumbnailScan);
  return () => compressDocument(context, source, 0.8 * source.document.sizeBytes);
});
