import { readdirSync } from 'node:fs';
import { join } from 'node:path';

/** Returns the sorted paths of the files at any depth below `directory`. */
export function listFiles(directory: string) {
  return readdirSync(directory, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => join(entry.parentPath, entry.name))
    .sort();
}
