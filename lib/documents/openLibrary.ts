import type { Services } from '@/lib/services/services';
import { openRepo } from '@/lib/storage/repo';

import type { LibraryContext } from './context';
import { deleteOrphanFiles } from './deleteOrphanFiles';
import { deleteTemporaryFiles } from './temporaryFiles';

/** Opens the database and deletes what a killed process left. Call it once per process. */
export async function openLibrary(services: Services): Promise<LibraryContext> {
  await deleteTemporaryFiles(services);
  const library = { services, repo: await openRepo(services) };
  await deleteOrphanFiles(library, await library.repo.orphanFiles.listOrphanFiles());
  return library;
}
