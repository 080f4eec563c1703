import { readFileSync } from 'node:fs';

import { createSolidImage } from '@/tests/support/imageFixtures';
import { createTextPdf } from '@/tests/support/pdfFixtures';
import { createRawPdf, toBytes } from '@/tests/support/rawPdf';
import { createTestContext, importFixture, importTextPdf } from '@/tests/support/testLibrary';
import { createExternalFile } from '@/tests/support/testServices';

import { importPdf } from './importPdf';

const PASSWORD = 'ten letters';
const refusePassword = async () => null;

let context;
beforeEach(async () => {
  context = await createTestContext();
});

test('importPdf stores the file byte for byte', async () => {
  const bytes = await createTextPdf({ pageCount: 3 });

  const document = await importFixture(context, bytes);

  expect(readFileSync(document.filePath).equals(bytes)).toBe(true);
});

test('importPdf lists the document under its file name', async () => {
  await importTextPdf(context, { pageCount: 3, title: 'Lease' });

  expect(await context.repo.documents.listDocuments()).toMatchObject([
    { title: 'Lease', operation: 'import_pdf', pageCount: 3, isEncrypted: false },
  ]);
});

test('importPdf marks a document searchable when a later page has text', async () => {
  expect(await importTextPdf(context, { pages: ['', 'Deposit'] })).toMatchObject({
    isSearchable: true,
  });
});

test('importPdf does not mark a scan with a text stamp searchable', async () => {
  const jpeg = await createSolidImage({
    widthPx: 60,
    heightPx: 80,
    color: 'white',
    format: 'jpeg',
  });

  const document = await importTextPdf(context, {
    pages: ['Scanned with an app'],
    customize: async (pdf) => {
      const page = pdf.getPage(0);
      page.drawImage(await pdf.embedJpg(new Uint8Array(jpeg)), page.getSize());
    },
  });

  expect(document.isSearchable).toBe(false);
});

test('importPdf asks again after an incorrect password', async () => {
  const file = createExternalFile(context.services, await createTextPdf({ password: PASSWORD }));

  const document = await importPdf(context, file, async ({ wasIncorrect }) =>
    wasIncorrect ? PASSWORD : 'typo',
  );

  expect(document.isEncrypted).toBe(true);
});

test('importPdf stores no thumbnail of a protected document', async () => {
  const document = await importTextPdf(context, { password: PASSWORD });

  const { fileStore } = context.services;
  expect(fileStore.listDirectory(fileStore.libraryDirectory)).toEqual([`${document.id}.pdf`]);
});

test('importPdf does not ask for the password of a file that has only an owner password', async () => {
  const file = createExternalFile(context.services, await createTextPdf({ password: '' }));

  expect(await importPdf(context, file, refusePassword)).toMatchObject({ isEncrypted: false });
});

test.each([
  ['is missing', { pages: ['', ''], objects: { 101: 'null' } }],
  ['is cropped to nothing', { pages: ['/CropBox[300 300 400 400]', ''] }],
])('importPdf accepts a file whose first page %s', async (_name, options) => {
  const document = await importFixture(context, toBytes(createRawPdf(options)));

  expect(context.services.fileStore.hasFile(document.thumbnailPath)).toBe(true);
});

test('importPdf refuses a file whose pages are all missing', async () => {
  const bytes = toBytes(createRawPdf({ objects: { 101: 'null' } }));

  await expect(importFixture(context, bytes)).rejects.toMatchObject({ code: 'Corrupt' });
});

test.each([
  ['Corrupt', async () => Buffer.from('<html>Sign in</html>')],
  ['FileTooLarge', () => createTextPdf({ pages: Array(2001).fill('') })],
  ['Cancelled', () => createTextPdf({ password: PASSWORD })],
])('importPdf adds nothing when it rejects with %s', async (code, createBytes) => {
  const file = createExternalFile(context.services, await createBytes());

  await expect(importPdf(context, file, refusePassword)).rejects.toMatchObject({ code });

  expect(await context.repo.documents.listDocuments()).toEqual([]);
});

test('importPdf refuses a file over 200 MB without reading it', async () => {
  const file = { uri: 'content://unreadable', name: 'Large.pdf', sizeBytes: 201 * 1024 * 1024 };

  await expect(importPdf(context, file, refusePassword)).rejects.toMatchObject({
    code: 'FileTooLarge',
  });
});

test('importPdf needs twice the file size in free storage', async () => {
  const bytes = await createTextPdf();
  context.services.fileStore.setFreeBytes(2 * bytes.length - 1);

  await expect(importFixture(context, bytes)).rejects.toMatchObject({ code: 'LowStorage' });
});
