import { writeCacheImages } from '@/dev/common/writeCacheImages';
import type { FilePicker } from '@/lib/services/filePicker';
import type { FileStore } from '@/lib/services/fileStore';
import type { IncomingFile } from '@/lib/services/incomingFiles';

/** Opens the browser's file chooser. The array is empty when the user backs out. */
export function chooseFiles(accept: string, isMultiple: boolean): Promise<File[]> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept,
    multiple: isMultiple,
  });
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => resolve([...(input.files ?? [])]);
    input.click();
  });
}

export function describeBrowserFile(file: File): IncomingFile {
  const uri = URL.createObjectURL(file);
  return { uri, name: file.name, sizeBytes: file.size, mimeType: file.type || null };
}

async function readBrowserFile(file: File): Promise<Uint8Array> {
  return new Uint8Array(await file.arrayBuffer());
}

export function createBrowserFilePicker(fileStore: FileStore): FilePicker {
  return {
    async pickPdf() {
      const [file] = await chooseFiles('application/pdf', false);
      return file ? describeBrowserFile(file) : null;
    },
    async pickImages(maxCount) {
      const files = (await chooseFiles('image/*', true)).slice(0, maxCount);
      const images = await Promise.all(files.map(readBrowserFile));
      return writeCacheImages(fileStore, 'ImagePicker', images);
    },
  };
}
