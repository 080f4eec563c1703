import { del, entries, set } from 'idb-keyval';

import { createMemoryFileStore, type FileEntry } from '@/dev/common/memoryFileStore';
import type { FileStore } from '@/lib/services/fileStore';

/**
 * Mirrors the library directory to IndexedDB, keyed by path. IndexedDB commits in order, so a file
 * is stored before the database row that names it. A reload empties the cache directory.
 */
export async function loadBrowserFileStore(): Promise<FileStore> {
  const storedEntries = await entries<string, FileEntry>();
  return createMemoryFileStore({
    initialEntries: storedEntries.filter(([key]) => key.startsWith('/')),
    onLibraryChange: (path, entry) => void (entry === undefined ? del(path) : set(path, entry)),
  });
}
