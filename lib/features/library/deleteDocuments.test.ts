import { readFileSync } from 'node:fs';

import { createDerivedDocument } from '@/lib/documents/createDerivedDocument';
import { shareDocuments } from '@/lib/features/export/shareDocuments';
import { listFiles } from '@/tests/support/listFiles';
import { createTestContext, importTextPdf, openTextPdf } from '@/tests/support/testLibrary';

import { deleteDocuments } from './deleteDocuments';
import { indexDocuments } from './indexDocuments';

let context;
beforeEach(async () => {
  context = await createTestContext();
});

test('deleteDocuments deletes the file, the thumbnail and the copies made for sharing', async () => {
  const document = await importTextPdf(context);
  await shareDocuments(context, [document]);

  await deleteDocuments(context, [document]);

  const { libraryDirectory, cacheDirectory } = context.services.fileStore;
  expect([...listFiles(libraryDirectory), ...listFiles(cacheDirectory)]).toEqual([]);
});

test('deleteDocuments keeps the copies of a document', async () => {
  const source = await openTextPdf(context);
  const copy = await createDerivedDocument(context, source, 'watermark', async () => {});

  await deleteDocuments(context, [source.document]);

  expect(await context.repo.documents.listDocuments()).toEqual([copy]);
});

test('deleteDocuments removes the text and the title from the database file', async () => {
  const document = await importTextPdf(context, { pages: ['Zyxwvutsr'], title: 'Qponmlk' });
  await importTextPdf(context);
  await indexDocuments(context);
  expect(readFileSync(context.services.databasePath, 'latin1')).toMatch(/zyxwvutsr/);

  await deleteDocuments(context, [document]);

  expect(readFileSync(context.services.databasePath, 'latin1')).not.toMatch(/zyx|ponmlk/i);
});
