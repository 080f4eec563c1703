export interface FileReader {
  readonly sizeBytes: number;
  /** Returns fewer than `length` bytes at the end of the file. */
  readBytes(offset: number, length: number): Uint8Array;
  close(): void;
}

export interface FileWriter {
  writeBytes(bytes: Uint8Array): void;
  close(): void;
}

/** A file that another app owns. Its read grant is temporary. */
export interface ExternalFile {
  uri: string;
  name: string;
  sizeBytes: number | null;
}

/**
 * App-private storage. Every path, here and in the other services, is an absolute POSIX path
 * without a scheme or percent-encoding. A write to a full disk throws `LowStorage`.
 */
export interface FileStore {
  /** Persistent. It exists when the service is handed in. */
  readonly libraryDirectory: string;
  /** The system may empty it while the app is not running. */
  readonly cacheDirectory: string;
  getFreeBytes(): number;
  hasFile(path: string): boolean;
  getFileSize(path: string): number;
  /** Returns the entries' names, or an empty array when the directory does not exist. */
  listDirectory(path: string): string[];
  /** Creates missing parents too, and accepts an existing directory. */
  createDirectory(path: string): void;
  /** Deletes a file or a directory tree, and accepts a missing path. */
  deletePath(path: string): void;
  /** `deletePath` off the JavaScript thread. A large file or many files take tens of milliseconds. */
  deletePathAsync(path: string): Promise<void>;
  readFile(path: string): Promise<Uint8Array>;
  /** Creates or replaces the file. Its directory must exist. */
  writeFile(path: string, bytes: Uint8Array): void;
  /** Rejects when `destinationPath` exists. */
  copyFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** An atomic rename. Rejects when `destinationPath` exists. */
  moveFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** Rejects with `Corrupt` when the source cannot be read. */
  copyExternalFile(source: ExternalFile, destinationPath: string): Promise<void>;
  openReader(path: string): FileReader;
  /** Creates or truncates the file. */
  openWriter(path: string): FileWriter;
  /** Returns a URI that an image view can load. */
  getDisplayUri(path: string): string;
}
