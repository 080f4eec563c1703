import { createTestServices } from '@/tests/support/testServices';

let services, database;

beforeEach(async () => {
  services = await createTestServices();
  database = await services.openDatabase();
  await database.execute('CREATE TABLE notes (value); CREATE TABLE tags (value);');
});

test.each(["'); DROP TABLE notes; --", 'письмо 📄', 1.5, null])(
  'parameter %p is stored as it is',
  async (value) => {
    await database.run('INSERT INTO notes VALUES (?)', [value]);

    expect(await database.query('SELECT value FROM notes', [])).toEqual([{ value }]);
  },
);

test('a later connection reads committed rows only', async () => {
  await database.execute('INSERT INTO notes VALUES (1); BEGIN; INSERT INTO notes VALUES (2);');
  await database.close();

  const laterDatabase = await services.openDatabase();

  expect(await laterDatabase.query('SELECT value FROM notes', [])).toEqual([{ value: 1 }]);
});

test('FTS5 is available', async () => {
  await database.execute('CREATE VIRTUAL TABLE pages USING fts5(text)');
  await database.run('INSERT INTO pages VALUES (?)', ['the deposit']);

  const rows = await database.query('SELECT text FROM pages WHERE pages MATCH ?', ['depos*']);

  expect(rows).toEqual([{ text: 'the deposit' }]);
});

test('foreign keys start off', async () => {
  expect(await database.query('PRAGMA foreign_keys', [])).toEqual([{ foreign_keys: 0 }]);
});

test('a database that cannot grow rejects with LowStorage', async () => {
  await database.execute('PRAGMA max_page_count = 1');

  const insertion = database.run('INSERT INTO notes VALUES (?)', ['x'.repeat(100_000)]);

  await expect(insertion).rejects.toMatchObject({ code: 'LowStorage' });
});
