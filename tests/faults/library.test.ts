import { shareDocuments } from '@/lib/features/export/shareDocuments';
import { importPdf } from '@/lib/features/import/importPdf';
import { deleteDocuments } from '@/lib/features/library/deleteDocuments';
import { indexDocuments } from '@/lib/features/library/indexDocuments';
import { addScanPages } from '@/lib/features/scan/addScanPages';
import { createScanDocument } from '@/lib/features/scan/createScanDocument';
import { createSolidImage } from '@/tests/support/imageFixtures';
import { createTextPdf } from '@/tests/support/pdfFixtures';
import { importTextPdf } from '@/tests/support/testLibrary';
import { createExternalFile, writeTestFile } from '@/tests/support/testServices';

import { describeFaults } from './describeFaults';

async function writeImageFile(context) {
  const bytes = await createSolidImage({ widthPx: 30, heightPx: 40, color: 'red', format: 'png' });
  return writeTestFile(context.services, bytes, 'page.png');
}

describeFaults('importPdf', async (context) => {
  const file = createExternalFile(context.services, await createTextPdf());
  return () => importPdf(context, file, async () => null);
});

// After the other faults the image stays, which addScanPages.test.ts covers.
describeFaults(
  'addScanPages',
  async (context) => {
    const imagePath = await writeImageFile(context);
    return async () => {
      const { failure } = await addScanPages(context, [imagePath], 0);
      if (failure) throw failure;
    };
  },
  ['cancel', 'killed process'],
);

describeFaults('createScanDocument', async (context) => {
  const { pages } = await addScanPages(context, [await writeImageFile(context)], 0);
  return () =>
    createScanDocument(context, { pages, title: 'Scan', ocrRequested: false, operation: 'scan' });
});

describeFaults('shareDocuments', async (context) => {
  const document = await importTextPdf(context);
  return () => shareDocuments(context, [document]);
});

describeFaults('indexDocuments', async (context) => {
  await importTextPdf(context);
  return () => indexDocuments(context);
});

describeFaults(
  'deleteDocuments',
  async (context) => {
    const document = await importTextPdf(context);
    return () => deleteDocuments(context, [document]);
  },
  ['failure', 'full disk', 'killed process'],
);
