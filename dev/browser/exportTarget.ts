import { assertShareCount } from '@/dev/common/assertShareCount';
import { getElement } from '@/dev/preview/getElement';
import { AppError } from '@/lib/model/errors';
import type { ExportTarget, SaveOutcome } from '@/lib/services/exportTarget';
import type { FileStore } from '@/lib/services/fileStore';

interface ExportRecord {
  destination: 'save' | 'share';
  files: File[];
}

export interface BrowserExportTarget extends ExportTarget {
  readonly exports: ExportRecord[];
}

function createDownloadLink(file: File): HTMLAnchorElement {
  return Object.assign(document.createElement('a'), {
    href: URL.createObjectURL(file),
    download: file.name,
    textContent: file.name,
  });
}

/** Saving downloads the files. Sharing shows the labelled sheet of `public/index.html`. */
export function createBrowserExportTarget(fileStore: FileStore): BrowserExportTarget {
  const records: ExportRecord[] = [];

  async function readFile(path: string): Promise<File> {
    if (!fileStore.hasFile(path)) throw new AppError('ExportFailed', `${path} does not exist`);
    const bytes = new Uint8Array(await fileStore.readFile(path));
    return new File([bytes], path.slice(path.lastIndexOf('/') + 1));
  }

  async function saveFiles(paths: string[]): Promise<SaveOutcome> {
    const files = await Promise.all(paths.map(readFile));
    files.forEach((file) => createDownloadLink(file).click());
    records.push({ destination: 'save', files });
    return 'saved';
  }

  return {
    exports: records,
    saveFile: (path) => saveFiles([path]),
    saveFiles,
    async shareFiles(paths) {
      assertShareCount(paths);
      const files = await Promise.all(paths.map(readFile));
      getElement('shared-files').replaceChildren(...files.map(createDownloadLink));
      getElement<HTMLDialogElement>('share-sheet').showModal();
      records.push({ destination: 'share', files });
    },
  };
}
