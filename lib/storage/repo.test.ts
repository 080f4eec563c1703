import { readFileSync, writeFileSync } from 'node:fs';

import { createTestServices } from '@/tests/support/testServices';

import { createLibrary } from './migrations/001-createLibrary';
import { openRepo } from './repo';

const VERSION_1_ROWS = `
  INSERT INTO documents VALUES
    ('a', 'Łódź lease', 'a.pdf', NULL, 'scan', 12, 1400, 1, 0, 0, 0, 0,
     '2026-01-02T09:00:00.000Z', '2026-01-03T09:00:00.000Z', 'a.jpg'),
    ('b', 'Lease (protected)', 'b.pdf', 'a', 'encrypt', 12, 1500, 1, 1, 1, 1, 1,
     '2026-01-04T09:00:00.000Z', '2026-01-04T09:00:00.000Z', NULL);
  INSERT INTO document_ancestors VALUES ('b', 'a');
  INSERT INTO annotations VALUES
    ('n', 'a', 3, 'note', '{"x":0.1,"y":0.2,"w":0.3,"h":0.4}', '[]', '#FACC15', 'Ask', '2026-01-02T10:00:00.000Z');
  INSERT INTO ocr_results VALUES ('a', 0, 'searchable', 0.9, 1);
  PRAGMA user_version = 1;
`;

async function createVersion1Library(extraScript = '') {
  const services = await createTestServices();
  const connection = await services.openDatabase();
  await createLibrary(connection);
  await connection.execute(VERSION_1_ROWS + extraScript);
  await connection.close();
  return services;
}

describe('a library of format version 1', () => {
  test('keeps every field of its documents', async () => {
    const services = await createVersion1Library();

    const repo = await openRepo(services);

    expect(await repo.documents.listDocuments()).toEqual([
      expect.objectContaining({
        id: 'b',
        parentId: 'a',
        isEncrypted: true,
        isSigned: true,
        isRedacted: true,
        isWatermarked: true,
        thumbnailPath: null,
      }),
      {
        id: 'a',
        title: 'Łódź lease',
        filePath: `${services.fileStore.libraryDirectory}/a.pdf`,
        parentId: null,
        operation: 'scan',
        pageCount: 12,
        sizeBytes: 1400,
        isSearchable: true,
        isEncrypted: false,
        isSigned: false,
        isRedacted: false,
        isWatermarked: false,
        createdAt: '2026-01-02T09:00:00.000Z',
        updatedAt: '2026-01-03T09:00:00.000Z',
        thumbnailPath: `${services.fileStore.libraryDirectory}/a.jpg`,
        isFavourite: false,
        lastPageIndex: 0,
      },
    ]);
  });

  test('keeps its annotations', async () => {
    const repo = await openRepo(await createVersion1Library());

    expect(await repo.annotations.listAnnotations('a')).toMatchObject([
      { id: 'n', pageIndex: 3, text: 'Ask', rect: { x: 0.1, y: 0.2, w: 0.3, h: 0.4 } },
    ]);
  });

  test('keeps its OCR results', async () => {
    const repo = await openRepo(await createVersion1Library());

    expect(await repo.documents.listOcrResults('a')).toEqual([
      { documentId: 'a', pageIndex: 0, status: 'searchable', confidence: 0.9, latinRatio: 1 },
    ]);
  });

  test('keeps the ancestors of its copies', async () => {
    const repo = await openRepo(await createVersion1Library());

    expect(await repo.documents.listAncestors('b')).toMatchObject([{ id: 'a' }]);
  });

  test('is searchable by title without diacritics', async () => {
    const repo = await openRepo(await createVersion1Library());

    expect(await repo.textIndex.searchDocuments(['lodz'], {})).toMatchObject([
      { document: { id: 'a' } },
    ]);
  });

  test('has its unprotected documents queued for indexing', async () => {
    const repo = await openRepo(await createVersion1Library());

    expect(await repo.textIndex.listIndexingTasks()).toMatchObject([{ document: { id: 'a' } }]);
  });

  test('still deletes annotations with their document', async () => {
    const repo = await openRepo(await createVersion1Library());

    await repo.documents.deleteDocument('a');

    expect(await repo.annotations.listAnnotations('a')).toEqual([]);
  });
});

test.each([
  ['NewerDatabase', 'PRAGMA user_version = 99'],
  // The name is taken, so migration 2 fails after it has dropped the old table.
  ['MigrationFailed', 'CREATE TABLE page_texts (text)'],
])('openRepo rejects with %s and leaves the database file unchanged', async (code, script) => {
  const services = await createVersion1Library(script);
  const expectedBytes = readFileSync(services.databasePath);

  await expect(openRepo(services)).rejects.toMatchObject({ code });

  expect(readFileSync(services.databasePath).equals(expectedBytes)).toBe(true);
});

test('openRepo rejects with MigrationFailed when the file is not a database', async () => {
  const services = await createTestServices();
  writeFileSync(services.databasePath, 'not a database'.repeat(100));

  await expect(openRepo(services)).rejects.toMatchObject({ code: 'MigrationFailed' });
});
