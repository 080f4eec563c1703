import type { SqlDatabase, SqlValue } from '@/lib/services/sqlDatabase';

/** Inserts `row`, or replaces the row with the same key. Its property names are the column names. */
export function saveRow(
  connection: Pick<SqlDatabase, 'run'>,
  tableName: string,
  row: Record<string, SqlValue>,
): Promise<void> {
  const columnNames = Object.keys(row);
  const placeholders = columnNames.map(() => '?');
  return connection.run(
    `INSERT OR REPLACE INTO ${tableName} (${columnNames.join()}) VALUES (${placeholders.join()})`,
    Object.values(row),
  );
}
