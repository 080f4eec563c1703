import { writeCacheImages } from '@/dev/common/writeCacheImages';
import type { FilePicker } from '@/lib/services/filePicker';
import type { ExternalFile, FileStore } from '@/lib/services/fileStore';

/** Each selection applies to every later call. Initially the user backs out. */
export interface ScriptedFilePicker extends FilePicker {
  setPdf(file: ExternalFile | null): void;
  setImages(images: Uint8Array[]): void;
}

export function createScriptedFilePicker(fileStore: FileStore): ScriptedFilePicker {
  let selectedPdf: ExternalFile | null = null;
  let selectedImages: Uint8Array[] = [];
  return {
    setPdf(file) {
      selectedPdf = file;
    },
    setImages(images) {
      selectedImages = images;
    },
    pickPdf: async () => selectedPdf,
    pickImages: async (maxCount) =>
      writeCacheImages(fileStore, 'ImagePicker', selectedImages.slice(0, maxCount)),
  };
}
