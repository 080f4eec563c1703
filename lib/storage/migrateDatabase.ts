import { AppError } from '@/lib/model/errors';

import type { Database } from './database';
import { createLibrary } from './migrations/001-createLibrary';
import { addSearchAndFavourites } from './migrations/002-addSearchAndFavourites';

/** `PRAGMA user_version` counts the applied migrations. Append only: users' libraries ran these. */
const MIGRATIONS = [createLibrary, addSearchAndFavourites];

/** Applies each pending migration in its own transaction. Foreign keys must be off. */
export async function migrateDatabase(database: Database): Promise<void> {
  const [row] = await database.query<{ user_version: number }>('PRAGMA user_version');
  const version = row?.user_version ?? 0;
  if (version > MIGRATIONS.length) {
    throw new AppError('NewerDatabase', `user_version ${version} is above ${MIGRATIONS.length}`);
  }
  for (const [index, migrate] of MIGRATIONS.entries()) {
    if (index < version) continue;
    await database.runTransaction(async (connection) => {
      await migrate(connection);
      await connection.execute(`PRAGMA user_version = ${index + 1}`);
    });
  }
}
