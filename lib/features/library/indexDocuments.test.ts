import { createTestContext, importTextPdf } from '@/tests/support/testLibrary';

import { indexDocuments } from './indexDocuments';
import { searchLibrary } from './searchLibrary';

let context;
beforeEach(async () => {
  context = await createTestContext();
});

test('indexDocuments makes every page searchable', async () => {
  await importTextPdf(context, { pageCount: 45 });

  await indexDocuments(context);

  expect(await searchLibrary(context, 'page 45')).toMatchObject([{ hit: { pageIndex: 44 } }]);
});

test('indexDocuments resumes after the pages that are already indexed', async () => {
  const document = await importTextPdf(context, { pages: ['First', 'Second'] });
  await context.repo.textIndex.addPageTexts(document.id, 0, ['Earlier']);

  await indexDocuments(context);

  expect(await searchLibrary(context, 'earlier')).toHaveLength(1);
  expect(await searchLibrary(context, 'second')).toHaveLength(1);
});

test('indexDocuments never indexes a protected document', async () => {
  await importTextPdf(context, { pages: ['Salary'], password: 'ten letters' });

  await indexDocuments(context);

  expect(await searchLibrary(context, 'salary')).toEqual([]);
});

test('indexDocuments continues after a document whose file is missing', async () => {
  await importTextPdf(context, { pages: ['Kettle'] });
  const missingDocument = await importTextPdf(context);
  context.services.fileStore.deletePath(missingDocument.filePath);

  await indexDocuments(context);

  expect(await searchLibrary(context, 'kettle')).toHaveLength(1);
});
