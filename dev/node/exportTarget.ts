import { existsSync, mkdirSync } from 'node:fs';
import { copyFile } from 'node:fs/promises';
import { basename, join } from 'node:path';

import { assertShareCount } from '@/dev/common/assertShareCount';
import { AppError } from '@/lib/model/errors';
import type { ExportTarget, SaveOutcome } from '@/lib/services/exportTarget';

type DialogScript = SaveOutcome | 'failed';

interface ExportRecord {
  destination: 'save' | 'share';
  /** The copies that left the app. */
  paths: string[];
}

export interface DirectoryExportTarget extends ExportTarget {
  readonly exports: ExportRecord[];
  /** Applies to every later dialog. The initial script is `saved`. */
  setScript(script: DialogScript): void;
}

function createUnusedDirectory(parentDirectory: string, name: string): string {
  let directory = join(parentDirectory, name);
  for (let suffix = 2; existsSync(directory); suffix += 1) {
    directory = join(parentDirectory, `${name} (${suffix})`);
  }
  mkdirSync(directory, { recursive: true });
  return directory;
}

/** Copies each export into a new subdirectory of `outputDirectory`. */
export function createDirectoryExportTarget(outputDirectory: string): DirectoryExportTarget {
  const records: ExportRecord[] = [];
  let script: DialogScript = 'saved';

  async function copyFiles(
    destination: ExportRecord['destination'],
    sourcePaths: string[],
    directoryName: string,
  ): Promise<SaveOutcome> {
    if (script === 'cancelled') return script;
    if (script === 'failed' || !sourcePaths.every(existsSync)) {
      throw new AppError('ExportFailed', `Cannot ${destination} ${sourcePaths.join(', ')}`);
    }
    const directory = createUnusedDirectory(outputDirectory, directoryName);
    const paths = await Promise.all(
      sourcePaths.map(async (sourcePath) => {
        const path = join(directory, basename(sourcePath));
        await copyFile(sourcePath, path);
        return path;
      }),
    );
    records.push({ destination, paths });
    return 'saved';
  }

  return {
    exports: records,
    setScript(nextScript) {
      script = nextScript;
    },
    saveFile: (path) => copyFiles('save', [path], 'saved'),
    saveFiles: (paths, directoryName) => copyFiles('save', paths, directoryName),
    async shareFiles(paths) {
      assertShareCount(paths);
      // The share sheet does not report a cancel.
      await copyFiles('share', paths, 'shared');
    },
  };
}
