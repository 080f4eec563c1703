import { clear } from 'idb-keyval';

import { chooseFiles, describeBrowserFile } from '@/dev/browser/filePicker';
import type { BrowserServices } from '@/dev/browser/services';
import { preloadVendorFiles } from '@/dev/browser/vendorFiles';
import {
  createSampleDocuments,
  type SampleDocument,
  type SampleTitle,
} from '@/dev/samples/sampleDocuments';
import { createScannerPages, type ScannerPageKind } from '@/dev/samples/scannerPages';
import { createJobContext, type LibraryContext } from '@/lib/documents/context';
import { importPdf } from '@/lib/features/import/importPdf';
import type { Document } from '@/lib/model/document';
import { openRepo } from '@/lib/storage/repo';

import { pressSystemBack } from './systemBack';

/** What the control panel and the browser tests can do from outside the app. */
export interface PreviewControl {
  readonly services: BrowserServices;
  /** The app does not notice these documents, so call it before the app starts. */
  importDocuments(documents: SampleDocument[]): Promise<Document[]>;
  importSamples(titles?: SampleTitle[]): Promise<Document[]>;
  /** Opens a connection of its own to the app's database. */
  openLibrary(): Promise<LibraryContext>;
  setScannerPages(kind: ScannerPageKind, pageCount: number): void;
  sendFiles(files: File[]): void;
  chooseAndSendFiles(): Promise<void>;
  pressSystemBack(): Promise<void>;
  preloadVendorFiles(): Promise<void>;
  deleteAllData(): Promise<void>;
}

declare global {
  interface Window {
    previewControl?: PreviewControl;
    /** A browser test defines it to prepare the services and the library. */
    beforeAppStart?: () => Promise<void>;
  }
}

export function createPreviewControl(services: BrowserServices): PreviewControl {
  async function openLibrary(): Promise<LibraryContext> {
    return { services, repo: await openRepo(services) };
  }

  async function importDocuments(samples: SampleDocument[]): Promise<Document[]> {
    const context = createJobContext(await openLibrary());
    const documents: Document[] = [];
    for (const { title, bytes, password = null } of samples) {
      const file = describeBrowserFile(new File([new Uint8Array(bytes)], `${title}.pdf`));
      documents.push(
        await importPdf(context, file, async ({ wasIncorrect }) =>
          wasIncorrect ? null : password,
        ),
      );
    }
    return documents;
  }

  function sendFiles(files: File[]): void {
    if (files.length > 0) services.incomingFiles.sendFiles(files.map(describeBrowserFile));
  }

  return {
    services,
    importDocuments,
    importSamples: async (titles) => importDocuments(await createSampleDocuments(services, titles)),
    openLibrary,
    setScannerPages: (kind, pageCount) =>
      services.scanner.setScript(() => createScannerPages(services.graphics, kind, pageCount)),
    sendFiles,
    chooseAndSendFiles: async () => sendFiles(await chooseFiles('application/pdf,image/*', true)),
    pressSystemBack,
    preloadVendorFiles,
    async deleteAllData() {
      localStorage.clear();
      await clear();
    },
  };
}
