import { AppError, hasErrorCode } from '@/lib/model/errors';
import type { Services } from '@/lib/services/services';

import { AnnotationRepo } from './annotationRepo';
import { Database } from './database';
import { DocumentRepo } from './documentRepo';
import { LibraryPaths } from './libraryPaths';
import { migrateDatabase } from './migrateDatabase';
import { OrphanFileRepo } from './orphanFileRepo';
import { TextIndexRepo } from './textIndexRepo';

export interface Repo {
  readonly documents: DocumentRepo;
  readonly annotations: AnnotationRepo;
  readonly textIndex: TextIndexRepo;
  readonly orphanFiles: OrphanFileRepo;
  close(): Promise<void>;
}

type RepoServices = Pick<Services, 'openDatabase' | 'fileStore'>;

async function openMigratedDatabase(services: RepoServices): Promise<Database> {
  const database = new Database(await services.openDatabase());
  try {
    // secure_delete overwrites deleted rows. The default rollback journal is deleted at each commit,
    // whereas a write-ahead log would keep them. Foreign keys would cascade a table rebuild.
    await database.execute('PRAGMA secure_delete = ON; PRAGMA foreign_keys = OFF');
    await migrateDatabase(database);
    await database.execute('PRAGMA foreign_keys = ON');
    return database;
  } catch (error) {
    await database.close();
    throw error;
  }
}

/** Rejects with `NewerDatabase` or `MigrationFailed`, leaving the stored data as it was. */
export async function openRepo(services: RepoServices): Promise<Repo> {
  const database = await openMigratedDatabase(services).catch((error: unknown) => {
    if (hasErrorCode(error, 'NewerDatabase')) throw error;
    throw new AppError('MigrationFailed', 'Cannot open or migrate the database', { cause: error });
  });
  const paths = new LibraryPaths(services.fileStore.libraryDirectory);
  return {
    documents: new DocumentRepo(database, paths),
    annotations: new AnnotationRepo(database),
    textIndex: new TextIndexRepo(database, paths),
    orphanFiles: new OrphanFileRepo(database, paths),
    close: () => database.close(),
  };
}
