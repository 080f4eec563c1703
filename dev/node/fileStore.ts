import * as fs from 'node:fs';
import { basename, join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

import { AppError } from '@/lib/model/errors';
import type { ExternalFile, FileReader, FileStore, FileWriter } from '@/lib/services/fileStore';

/** Describes a file outside the store, as a picker does. */
export function describeExternalFile(path: string): ExternalFile {
  return { uri: pathToFileURL(path).href, name: basename(path), sizeBytes: fs.statSync(path).size };
}

function openReader(path: string): FileReader {
  const descriptor = fs.openSync(path, 'r');
  const sizeBytes = fs.fstatSync(descriptor).size;
  return {
    sizeBytes,
    readBytes(offset, length) {
      const bytes = new Uint8Array(Math.max(0, Math.min(length, sizeBytes - offset)));
      fs.readSync(descriptor, bytes, 0, bytes.length, offset);
      return bytes;
    },
    close: () => fs.closeSync(descriptor),
  };
}

function openWriter(path: string): FileWriter {
  const descriptor = fs.openSync(path, 'w');
  return {
    writeBytes: (bytes) => fs.writeFileSync(descriptor, bytes),
    close: () => fs.closeSync(descriptor),
  };
}

/** Keeps the library and the cache in subdirectories of `rootDirectory`. */
export function createNodeFileStore(rootDirectory: string): FileStore {
  const libraryDirectory = join(rootDirectory, 'library');
  const cacheDirectory = join(rootDirectory, 'cache');
  fs.mkdirSync(libraryDirectory, { recursive: true });
  fs.mkdirSync(cacheDirectory, { recursive: true });

  return {
    libraryDirectory,
    cacheDirectory,
    getFreeBytes() {
      const { bavail, bsize } = fs.statfsSync(rootDirectory);
      return bavail * bsize;
    },
    hasFile: (path) => fs.statSync(path, { throwIfNoEntry: false })?.isFile() ?? false,
    getFileSize: (path) => fs.statSync(path, { throwIfNoEntry: false })?.size ?? 0,
    listDirectory: (path) => (fs.existsSync(path) ? [...fs.readdirSync(path)] : []),
    createDirectory(path) {
      fs.mkdirSync(path, { recursive: true });
    },
    deletePath: (path) => fs.rmSync(path, { recursive: true, force: true }),
    deletePathAsync: (path) => fs.promises.rm(path, { recursive: true, force: true }),
    async readFile(path) {
      // The phone has no Buffer, whose slice and toString differ from those of Uint8Array.
      const { buffer, byteOffset, length } = await fs.promises.readFile(path);
      return new Uint8Array(buffer, byteOffset, length);
    },
    writeFile: (path, bytes) => fs.writeFileSync(path, bytes),
    copyFile: (sourcePath, destinationPath) =>
      fs.promises.copyFile(sourcePath, destinationPath, fs.constants.COPYFILE_EXCL),
    async moveFile(sourcePath, destinationPath) {
      if (fs.existsSync(destinationPath)) throw new Error(`${destinationPath} already exists`);
      await fs.promises.rename(sourcePath, destinationPath);
    },
    async copyExternalFile({ uri }, destinationPath) {
      try {
        await fs.promises.copyFile(fileURLToPath(uri), destinationPath, fs.constants.COPYFILE_EXCL);
      } catch (cause) {
        throw new AppError('Corrupt', `Cannot copy ${uri}`, { cause });
      }
    },
    openReader,
    openWriter,
    getDisplayUri: (path) => pathToFileURL(path).href,
  };
}
