import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { deleteAsync } from 'expo-file-system/legacy';

import { MAX_FILE_SIZE_BYTES } from '@/lib/model/limits';
import type { FileReader, FileStore, FileWriter } from '@/lib/services/fileStore';
import { nativeFileExchange } from '@/modules/pdf-engine/nativeFileExchange';

import { convertPathToUri, convertUriToPath } from './fileUri';
import { callNative, throwNativeError } from './nativeErrors';

function getFile(path: string): File {
  return new File(convertPathToUri(path));
}

function getDirectory(path: string): Directory {
  return new Directory(convertPathToUri(path));
}

function createDirectory(path: string): void {
  callNative(() => getDirectory(path).create({ intermediates: true, idempotent: true }));
}

function listDirectory(path: string): string[] {
  const directory = getDirectory(path);
  return directory.exists ? directory.list().map((entry) => entry.name) : [];
}

function deletePath(path: string): void {
  [getFile(path), getDirectory(path)].find((entry) => entry.exists)?.delete();
}

function openReader(path: string): FileReader {
  const handle = getFile(path).open(FileMode.ReadOnly);
  return {
    sizeBytes: handle.size ?? 0,
    readBytes(offset, length) {
      handle.offset = offset;
      return callNative(() => handle.readBytes(length));
    },
    close: () => handle.close(),
  };
}

function openWriter(path: string): FileWriter {
  const handle = callNative(() => getFile(path).open(FileMode.Truncate));
  return {
    writeBytes: (bytes) => callNative(() => handle.writeBytes(bytes)),
    close: () => callNative(() => handle.close()),
  };
}

/** Not `File.write`: it ignores a short write, so a full disk would truncate the file silently. */
function writeFile(path: string, bytes: Uint8Array): void {
  const writer = openWriter(path);
  try {
    writer.writeBytes(bytes);
  } finally {
    writer.close();
  }
}

export function createFileStore(): FileStore {
  // A subdirectory, because expo-sqlite and other libraries also write to Paths.document.
  const libraryDirectory = `${convertUriToPath(Paths.document.uri)}/library`;
  createDirectory(libraryDirectory);
  return {
    libraryDirectory,
    cacheDirectory: convertUriToPath(Paths.cache.uri),
    getFreeBytes: () => Paths.availableDiskSpace,
    hasFile: (path) => getFile(path).exists,
    getFileSize: (path) => getFile(path).size,
    listDirectory,
    createDirectory,
    deletePath,
    // `File` and `Directory` only delete synchronously.
    deletePathAsync: (path) =>
      deleteAsync(convertPathToUri(path), { idempotent: true }).catch(throwNativeError),
    readFile: (path) => getFile(path).bytes().catch(throwNativeError),
    writeFile,
    copyFile: (sourcePath, destinationPath) =>
      getFile(sourcePath).copy(getFile(destinationPath)).catch(throwNativeError),
    moveFile: (sourcePath, destinationPath) =>
      getFile(sourcePath).move(getFile(destinationPath)).catch(throwNativeError),
    copyExternalFile: (source, destinationPath) =>
      nativeFileExchange
        .copyContent(source.uri, destinationPath, MAX_FILE_SIZE_BYTES)
        .catch(throwNativeError),
    openReader,
    openWriter,
    getDisplayUri: convertPathToUri,
  };
}
