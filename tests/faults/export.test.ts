import { encryptDocument } from '@/lib/features/protect/encryptDocument';
import { removePassword } from '@/lib/features/protect/removePassword';
import { storeAnnotation } from '@/tests/support/annotationFixtures';
import { exportFiles } from '@/tests/support/exportFixtures';
import { createTextPdf } from '@/tests/support/pdfFixtures';
import { transformWithQpdf } from '@/tests/support/qpdf';
import { openFixture } from '@/tests/support/testLibrary';

import { describeFaults } from './describeFaults';

const PASSWORD = 'ten letters';
/** A narrow page keeps the rasters small. */
const PAGE = { text: 'A', sizePt: [20, 360] };

let plainPdf;
let protectedPdf;
beforeAll(async () => {
  plainPdf = await createTextPdf({ pages: [PAGE, PAGE] });
  // AES-128, whose key derivation is much faster than that of AES-256.
  const options = ['--encrypt', PASSWORD, PASSWORD, '128', '--use-aes=y', '--'];
  protectedPdf = transformWithQpdf(plainPdf, options);
});

describeFaults('encryptDocument', async (context) => {
  const source = await openFixture(context, plainPdf);
  return () => encryptDocument(context, source, PASSWORD);
});

describeFaults('removePassword', async (context) => {
  const source = await openFixture(context, protectedPdf, { password: PASSWORD });
  return () => removePassword(context, source);
});

describeFaults('exportDocument as an exact copy', async (context) => {
  const source = await openFixture(context, plainPdf);
  return () => exportFiles(context, source);
});

describeFaults('exportDocument as a protected PDF with annotations', async (context) => {
  const source = await openFixture(context, protectedPdf, { password: PASSWORD });
  await storeAnnotation(context, source.document);
  return () => exportFiles(context, source, {}, 'share');
});

describeFaults('exportDocument as a PNG file with annotations', async (context) => {
  const source = await openFixture(context, plainPdf);
  await storeAnnotation(context, source.document);
  return () => exportFiles(context, source, { format: 'png', pageTo: 1 });
});

describeFaults('exportDocument as JPG files', async (context) => {
  const source = await openFixture(context, plainPdf);
  return () => exportFiles(context, source, { format: 'jpg' }, 'share');
});
