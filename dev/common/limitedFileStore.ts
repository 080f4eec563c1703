import { AppError } from '@/lib/model/errors';
import type { FileStore } from '@/lib/services/fileStore';

export interface LimitedFileStore extends FileStore {
  /** Simulates a disk that is full after `freeBytes` more are written. Null removes the limit. */
  setFreeBytes(freeBytes: number | null): void;
}

export function createLimitedFileStore(fileStore: FileStore): LimitedFileStore {
  let remainingBytes: number | null = null;

  function reserveBytes(sizeBytes: number): void {
    if (remainingBytes === null) return;
    if (sizeBytes > remainingBytes) {
      throw new AppError('LowStorage', `Cannot write ${sizeBytes} bytes: ${remainingBytes} free`);
    }
    remainingBytes -= sizeBytes;
  }

  return {
    ...fileStore,
    setFreeBytes(freeBytes) {
      remainingBytes = freeBytes;
    },
    getFreeBytes: () => remainingBytes ?? fileStore.getFreeBytes(),
    writeFile(path, bytes) {
      reserveBytes(bytes.length);
      fileStore.writeFile(path, bytes);
    },
    async copyFile(sourcePath, destinationPath) {
      reserveBytes(fileStore.getFileSize(sourcePath));
      await fileStore.copyFile(sourcePath, destinationPath);
    },
    async copyExternalFile(source, destinationPath) {
      reserveBytes(source.sizeBytes ?? 0);
      await fileStore.copyExternalFile(source, destinationPath);
    },
    openWriter(path) {
      const writer = fileStore.openWriter(path);
      return {
        ...writer,
        writeBytes(bytes) {
          reserveBytes(bytes.length);
          writer.writeBytes(bytes);
        },
      };
    },
  };
}
