import { mkdir, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';

import { expect, type Locator, type Page } from '@playwright/test';

import type { SampleDocument, SampleTitle } from '@/dev/samples/sampleDocuments';
import type { ScannerPageKind } from '@/dev/samples/scannerPages';
import type { Document } from '@/lib/model/document';

import { defineBase64Functions, encodeBase64 } from './base64';

interface OpenOptions {
  /** True imports every sample. */
  samples?: SampleTitle[] | true;
  documents?: SampleDocument[];
  /** The first route. A function receives the imported documents, samples first. */
  route?: string | ((documents: Document[]) => string);
  /** Runs in the page before the first render, to replace a service. */
  prepare?: () => void;
}

interface TestFile {
  name: string;
  mimeType: string;
  bytes: Uint8Array;
}

/** Drives the preview from outside the app's screens, through `window.previewControl`. */
export class PreviewApp {
  private onAppStart = async () => {};

  constructor(
    private readonly page: Page,
    private readonly outputDirectory: string,
  ) {}

  async install() {
    await this.page.addInitScript(defineBase64Functions);
    await this.page.exposeFunction('beforeAppStart', () => this.onAppStart());
    await this.page.addInitScript(() => {
      const style = new CSSStyleSheet();
      style.replaceSync('#preview-panel, .__expo_fast_refresh { display: none !important }');
      document.adoptedStyleSheets.push(style);
    });
  }

  /** Imports the documents, starts the app, and returns the documents. */
  async open({ samples = [], documents = [], route = '/', prepare }: OpenOptions = {}) {
    return this.startApp(
      () => this.page.goto('/'),
      async () => {
        const result = await this.importDocuments(samples, documents);
        const url = typeof route === 'string' ? route : route(result);
        await this.page.evaluate((path) => history.replaceState(null, '', path), url);
        if (prepare) await this.page.evaluate(prepare);
        return result;
      },
    );
  }

  /** Closes the app and opens it again at `route`. Only what is stored survives. */
  async restart(route = '/') {
    await this.startApp(
      () => this.page.goto(route),
      async () => undefined,
    );
  }

  /** Takes JPEG files, generated letters headed "Page N", or an outcome. It lasts until a restart. */
  async setScanner(
    script:
      | Uint8Array[]
      | { kind?: ScannerPageKind; pageCount: number }
      | 'cancelled'
      | 'unavailable'
      | 'pending',
  ) {
    await this.page.evaluate(
      (value) => {
        const { services, setScannerPages } = window.previewControl;
        if (typeof value === 'string') services.scanner.setScript(value);
        else if (Array.isArray(value)) services.scanner.setScript(value.map(window.decodeBase64));
        else setScannerPages(value.kind ?? 'english', value.pageCount);
      },
      Array.isArray(script) ? script.map(encodeBase64) : script,
    );
  }

  async setFreeBytes(freeBytes: number | null) {
    await this.page.evaluate(
      (value) => window.previewControl.services.fileStore.setFreeBytes(value),
      freeBytes,
    );
  }

  /** Taps `button`, and selects `files` in the picker that it opens. */
  async pickFiles(button: Locator, files: TestFile[]) {
    const [chooser] = await Promise.all([this.page.waitForEvent('filechooser'), button.tap()]);
    await chooser.setFiles(
      files.map(({ bytes, ...file }) => ({ ...file, buffer: Buffer.from(bytes) })),
    );
  }

  /** Sends files as another app does with "Open with" or "Share to". */
  async sendFiles(files: TestFile[]) {
    await this.page.evaluate(
      (items) =>
        window.previewControl.sendFiles(
          items.map(
            ({ name, mimeType, bytes }) =>
              new File([window.decodeBase64(bytes)], name, { type: mimeType }),
          ),
        ),
      files.map((file) => ({ ...file, bytes: encodeBase64(file.bytes) })),
    );
  }

  async pressSystemBack() {
    await this.page.evaluate(() => window.previewControl.pressSystemBack());
  }

  async goOffline() {
    await this.page.evaluate(() => window.previewControl.preloadVendorFiles());
    await this.page.context().setOffline(true);
  }

  /** Scales all text, as Android's font size setting does. */
  async setFontScale(scale: number) {
    await this.page.addStyleTag({ content: `html { text-size-adjust: ${scale * 100}% }` });
  }

  /** Returns the library, newest first. */
  listDocuments(): Promise<Document[]> {
    return this.page.evaluate(async () => {
      const { repo } = await window.previewControl.openLibrary();
      return repo.documents.listDocuments();
    });
  }

  /** Copies a document's file out of the browser, and returns the path of the copy. */
  async copyDocumentFile({ id, filePath }: Document) {
    const content = await this.page.evaluate(async (path) => {
      const bytes = await window.previewControl.services.fileStore.readFile(path);
      return window.encodeBase64(new Blob([bytes]));
    }, filePath);
    return this.writeOutputFile(`${id}.pdf`, content);
  }

  /** Waits for the next save or share, and returns the paths of copies of its files. */
  async takeExport() {
    const handle = await this.page.waitForFunction(() =>
      window.previewControl.services.exportTarget.exports.shift(),
    );
    const { destination, files } = await handle.evaluate(async (record) => ({
      destination: record.destination,
      files: await Promise.all(
        record.files.map(async (file) => [file.name, await window.encodeBase64(file)]),
      ),
    }));
    const paths = await Promise.all(
      files.map(([name, content]) => this.writeOutputFile(name, content)),
    );
    return { destination, paths };
  }

  private async writeOutputFile(name: string, base64Content: string) {
    const path = join(this.outputDirectory, name);
    await mkdir(dirname(path), { recursive: true });
    await writeFile(path, base64Content, 'base64');
    return path;
  }

  /** Runs `prepare` between the creation of the services and the first render. */
  private async startApp<Result>(navigate: () => Promise<unknown>, prepare: () => Promise<Result>) {
    const preparation = new Promise<Result>((resolve, reject) => {
      this.onAppStart = () => {
        this.onAppStart = async () => {};
        return prepare().then(resolve, reject);
      };
    });
    const [result] = await Promise.all([preparation, navigate()]);
    await expect(this.page.locator('#root').getByRole('button').first()).toBeAttached();
    return result;
  }

  private importDocuments(samples: SampleTitle[] | true, documents: SampleDocument[]) {
    return this.page.evaluate(
      async ({ titles, items }): Promise<Document[]> => {
        const { importSamples, importDocuments } = window.previewControl;
        return [
          ...(await importSamples(titles === true ? undefined : titles)),
          ...(await importDocuments(
            items.map((item) => ({ ...item, bytes: window.decodeBase64(item.bytes) })),
          )),
        ];
      },
      {
        titles: samples,
        items: documents.map((item) => ({ ...item, bytes: encodeBase64(item.bytes) })),
      },
    );
  }
}
