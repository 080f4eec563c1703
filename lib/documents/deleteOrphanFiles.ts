import type { LibraryContext } from './context';

/** Deletes files that are on the orphan list, and then their entries. */
export async function deleteOrphanFiles(
  { services, repo }: LibraryContext,
  paths: string[],
): Promise<void> {
  for (const path of paths) await services.fileStore.deletePathAsync(path);
  // On a full disk an entry may stay. That is harmless, and the next start removes it.
  await Promise.allSettled(paths.map((path) => repo.orphanFiles.removeOrphanFile(path)));
}
