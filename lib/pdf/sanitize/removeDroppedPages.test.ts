import { readPdf } from '@/lib/pdf/reader/readPdf';
import { writePdf } from '@/lib/pdf/writer/writePdf';
import { createLeakPdf, hasSecret } from '@/tests/support/leakFixtures';
import { PAGE_LEAK_KINDS } from '@/tests/support/leakKinds';
import { dumpPdfObjects } from '@/tests/support/qpdf';
import { createTestContext } from '@/tests/support/testLibrary';
import { writeTestFile } from '@/tests/support/testServices';

import { removeDroppedPages } from './removeDroppedPages';

async function dropSecretPage(addLeak) {
  const context = await createTestContext();
  const { fileStore } = context.services;
  const sourcePath = writeTestFile(context.services, await createLeakPdf(addLeak));
  const pdf = await readPdf(fileStore, sourcePath, context);
  await removeDroppedPages(pdf, pdf.pages.splice(1), context);
  await writePdf(pdf, fileStore, `${sourcePath}.out`, context);
  pdf.close();
  return `${sourcePath}.out`;
}

test.each(Object.entries(PAGE_LEAK_KINDS))(
  'removeDroppedPages removes the secret from %s',
  async (_kind, addLeak) => {
    expect(hasSecret(await dropSecretPage(addLeak))).toBe(false);
  },
);

test('removeDroppedPages keeps the outline', async () => {
  const path = await dropSecretPage((fixture) => fixture.addOutline({}));

  expect(dumpPdfObjects(path)).toContain('/Title (Item)');
});
