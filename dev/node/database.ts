import type Database from 'better-sqlite3';

import { AppError } from '@/lib/model/errors';
import type { SqlDatabase, SqlValue } from '@/lib/services/sqlDatabase';

import { requirePackage } from './requirePackage';

async function runStatement<Result>(statement: () => Result): Promise<Result> {
  try {
    return statement();
  } catch (cause) {
    if ((cause as { code?: string }).code !== 'SQLITE_FULL') throw cause;
    throw new AppError('LowStorage', 'The database cannot grow', { cause });
  }
}

export function openNodeDatabase(path: string): SqlDatabase {
  const Connection: typeof Database = requirePackage('better-sqlite3');
  const connection = new Connection(path);
  // better-sqlite3 turns foreign keys on. SQLite's default, which the phone has, is off.
  connection.pragma('foreign_keys = OFF');
  return {
    async execute(script) {
      await runStatement(() => connection.exec(script));
    },
    async run(sql, parameters) {
      await runStatement(() => connection.prepare(sql).run(parameters));
    },
    async query<Row>(sql: string, parameters: SqlValue[]) {
      const rows = await runStatement(() => connection.prepare(sql).all(parameters));
      return Array.from(rows, (row) => ({ ...(row as Row) }));
    },
    async close() {
      connection.close();
    },
  };
}
