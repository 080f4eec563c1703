import { AppError } from '@/lib/model/errors';
import { concatenateChunks } from '@/lib/pdf/streams/concatenateChunks';
import type { FileStore } from '@/lib/services/fileStore';

const LIBRARY_DIRECTORY = '/files';
const CACHE_DIRECTORY = '/cache';
const FREE_BYTES = 8 * 1024 ** 3;

/** A file's content, or null for a directory. */
export type FileEntry = Uint8Array<ArrayBuffer> | null;

interface MemoryFileStoreOptions {
  initialEntries?: [path: string, entry: FileEntry][];
  /** Reports each change below the library directory. `entry` is undefined after a deletion. */
  onLibraryChange?(path: string, entry: FileEntry | undefined): void;
}

function getParentPath(path: string): string {
  return path.slice(0, path.lastIndexOf('/'));
}

/** `FileStore` is synchronous and a page's storage is not, so the files live in memory. */
export function createMemoryFileStore({
  initialEntries = [],
  onLibraryChange,
}: MemoryFileStoreOptions = {}): FileStore {
  const entryByPath = new Map<string, FileEntry>([
    [LIBRARY_DIRECTORY, null],
    [CACHE_DIRECTORY, null],
    ...initialEntries,
  ]);
  const displayUriByPath = new Map<string, string>();

  function setEntry(path: string, entry: FileEntry | undefined): void {
    if (entry === undefined) entryByPath.delete(path);
    else entryByPath.set(path, entry);
    const displayUri = displayUriByPath.get(path);
    if (displayUri) URL.revokeObjectURL(displayUri);
    displayUriByPath.delete(path);
    if (path.startsWith(`${LIBRARY_DIRECTORY}/`)) onLibraryChange?.(path, entry);
  }

  function getBytes(path: string): Uint8Array<ArrayBuffer> {
    const bytes = entryByPath.get(path);
    if (!bytes) throw new Error(`File ${path} does not exist`);
    return bytes;
  }

  function setBytes(path: string, bytes: Uint8Array<ArrayBuffer>): void {
    if (entryByPath.get(getParentPath(path)) !== null) {
      throw new Error(`The directory of ${path} does not exist`);
    }
    setEntry(path, bytes);
  }

  function createFile(path: string, bytes: Uint8Array<ArrayBuffer>): void {
    if (entryByPath.has(path)) throw new Error(`${path} already exists`);
    setBytes(path, bytes);
  }

  function createDirectory(path: string): void {
    if (path === '' || entryByPath.has(path)) return;
    createDirectory(getParentPath(path));
    setEntry(path, null);
  }

  function deletePath(rootPath: string): void {
    for (const path of entryByPath.keys()) {
      if (path === rootPath || path.startsWith(`${rootPath}/`)) setEntry(path, undefined);
    }
  }

  return {
    libraryDirectory: LIBRARY_DIRECTORY,
    cacheDirectory: CACHE_DIRECTORY,
    getFreeBytes: () => FREE_BYTES,
    hasFile: (path) => Boolean(entryByPath.get(path)),
    getFileSize: (path) => entryByPath.get(path)?.length ?? 0,
    listDirectory: (directory) =>
      [...entryByPath.keys()]
        .filter((path) => getParentPath(path) === directory)
        .map((path) => path.slice(directory.length + 1)),
    createDirectory,
    deletePath,
    deletePathAsync: async (path) => deletePath(path),
    readFile: async (path) => getBytes(path).slice(),
    writeFile: (path, bytes) => setBytes(path, new Uint8Array(bytes)),
    copyFile: async (sourcePath, destinationPath) =>
      createFile(destinationPath, getBytes(sourcePath)),
    async moveFile(sourcePath, destinationPath) {
      createFile(destinationPath, getBytes(sourcePath));
      setEntry(sourcePath, undefined);
    },
    async copyExternalFile({ uri }, destinationPath) {
      try {
        const response = await fetch(uri);
        createFile(destinationPath, new Uint8Array(await response.arrayBuffer()));
      } catch (cause) {
        throw new AppError('Corrupt', `Cannot copy ${uri}`, { cause });
      }
    },
    openReader(path) {
      const bytes = getBytes(path);
      return {
        sizeBytes: bytes.length,
        readBytes: (offset, length) => bytes.slice(offset, offset + length),
        close: () => undefined,
      };
    },
    openWriter(path) {
      const chunks: Uint8Array[] = [];
      setBytes(path, new Uint8Array());
      return {
        writeBytes(bytes) {
          chunks.push(new Uint8Array(bytes));
        },
        close() {
          if (entryByPath.has(path)) setBytes(path, concatenateChunks(chunks));
        },
      };
    },
    getDisplayUri(path) {
      // As on the phone, a missing file has a URI, which the image view fails to load.
      const uri =
        displayUriByPath.get(path) ?? URL.createObjectURL(new Blob([entryByPath.get(path) ?? '']));
      displayUriByPath.set(path, uri);
      return uri;
    },
  };
}
