import { rmSync } from 'node:fs';

import { listFiles } from '@/tests/support/listFiles';
import { createTestContext, importTextPdf } from '@/tests/support/testLibrary';

import { openLibrary } from './openLibrary';

test('openLibrary keeps library files when the database comes up empty', async () => {
  const context = await createTestContext();
  const document = await importTextPdf(context);
  await context.repo.close();
  rmSync(context.services.databasePath);

  await openLibrary(context.services);

  expect(context.services.fileStore.hasFile(document.filePath)).toBe(true);
});

test('openLibrary deletes the copies that the photo picker left', async () => {
  const { services } = await createTestContext();
  const { fileStore } = services;
  fileStore.createDirectory(`${fileStore.cacheDirectory}/ImagePicker`);
  fileStore.writeFile(`${fileStore.cacheDirectory}/ImagePicker/signature.png`, new Uint8Array(1));

  await openLibrary(services);

  expect(listFiles(fileStore.cacheDirectory)).toEqual([]);
});
