import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlDatabase, SqlValue } from '@/lib/services/sqlDatabase';

import { throwNativeError } from './nativeErrors';

export async function openDatabase(): Promise<SqlDatabase> {
  const database = await openDatabaseAsync('library.db', {
    // The default also finalises FTS5's internal statements, which SQLite then frees a second time.
    finalizeUnusedStatementsBeforeClosing: false,
  }).catch(throwNativeError);
  return {
    execute: (script) => database.execAsync(script).catch(throwNativeError),
    async run(sql, parameters) {
      await database.runAsync(sql, parameters).catch(throwNativeError);
    },
    query: <Row>(sql: string, parameters: SqlValue[]) =>
      database.getAllAsync<Row>(sql, parameters).catch(throwNativeError),
    close: () => database.closeAsync(),
  };
}
