import type { Database } from './database';
import type { LibraryPaths } from './libraryPaths';

/**
 * Records the library files that no document owns. A file is recorded before it moves in, and when
 * its document is deleted, so start-up can finish the work of a killed process. A file that is not
 * recorded here is never deleted, even when the database has no document for it.
 */
export class OrphanFileRepo {
  constructor(
    private readonly database: Database,
    private readonly paths: LibraryPaths,
  ) {}

  async listOrphanFiles(): Promise<string[]> {
    const rows = await this.database.query<{ file_path: string }>('SELECT * FROM orphan_files');
    return rows.map((row) => this.paths.getAbsolutePath(row.file_path));
  }

  addOrphanFiles(paths: string[]): Promise<void> {
    return this.database.run('INSERT OR IGNORE INTO orphan_files SELECT value FROM json_each(?)', [
      JSON.stringify(paths.map((path) => this.paths.getRelativePath(path))),
    ]);
  }

  removeOrphanFile(path: string): Promise<void> {
    return this.database.run('DELETE FROM orphan_files WHERE file_path = ?', [
      this.paths.getRelativePath(path),
    ]);
  }
}
