import type * as SqlitePackage from '@sqlite.org/sqlite-wasm';
import { get, set } from 'idb-keyval';

import { memoizeLoader } from '@/dev/common/memoizeLoader';
import type { SqlDatabase, SqlValue } from '@/lib/services/sqlDatabase';

import { importVendorModule } from './vendorFiles';

const STORAGE_KEY = 'database';
const DATABASE_PATH = '/library.db';

const loadSqlite = memoizeLoader(async () => {
  const { default: initializeSqlite } =
    await importVendorModule<typeof SqlitePackage>('sqlite3.js');
  const sqlite = await initializeSqlite();
  const storedBytes = await get<Uint8Array>(STORAGE_KEY);
  if (storedBytes) sqlite.capi.sqlite3_js_posix_create_file(DATABASE_PATH, storedBytes);
  return sqlite;
});

/** SQLite in WebAssembly, on a file in memory that is copied to IndexedDB after each commit. */
export async function openBrowserDatabase(): Promise<SqlDatabase> {
  const { oo1, capi } = await loadSqlite();
  const connection = new oo1.DB(DATABASE_PATH);

  async function runAndPersist(sql: string, parameters: SqlValue[]): Promise<void> {
    connection.exec({ sql, bind: parameters });
    if (capi.sqlite3_get_autocommit(connection)) {
      await set(STORAGE_KEY, capi.sqlite3_js_db_export(connection));
    }
  }

  return {
    execute: (script) => runAndPersist(script, []),
    run: runAndPersist,
    query: async <Row>(sql: string, parameters: SqlValue[]) =>
      connection.exec({
        sql,
        bind: parameters,
        rowMode: 'object',
        returnValue: 'resultRows',
      }) as Row[],
    close: async () => connection.close(),
  };
}
