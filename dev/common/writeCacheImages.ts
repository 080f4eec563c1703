import type { FileStore } from '@/lib/services/fileStore';

let lastImageNumber = 0;

/** Leaves images in a cache subdirectory, as the system scanner and photo picker do. */
export function writeCacheImages(
  fileStore: FileStore,
  directoryName: string,
  images: Uint8Array[],
): string[] {
  const directory = `${fileStore.cacheDirectory}/${directoryName}`;
  fileStore.createDirectory(directory);
  return images.map((bytes) => {
    lastImageNumber += 1;
    // The photo picker gives this extension to other formats too.
    const path = `${directory}/${lastImageNumber}.jpeg`;
    fileStore.writeFile(path, bytes);
    return path;
  });
}
