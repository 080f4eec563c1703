import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setImmediate } from 'node:timers/promises';

import { createLabelledAdSlot } from '@/dev/common/labelledAdSlot';
import { createLimitedFileStore, type LimitedFileStore } from '@/dev/common/limitedFileStore';
import type { PdfiumEngine } from '@/dev/common/pdfium/pdfEngine';
import {
  createScriptedIncomingFiles,
  type ScriptedIncomingFiles,
} from '@/dev/common/scriptedIncomingFiles';
import { createScriptedScanner, type ScriptedScanner } from '@/dev/common/scriptedScanner';
import type { Services } from '@/lib/services/services';
import type { SettingsStore } from '@/lib/services/settingsStore';
import type { SqlDatabase } from '@/lib/services/sqlDatabase';

import { openNodeDatabase } from './database';
import { createDirectoryExportTarget, type DirectoryExportTarget } from './exportTarget';
import { createScriptedFilePicker, type ScriptedFilePicker } from './filePicker';
import { createNodeFileStore } from './fileStore';
import { loadNodeGraphics } from './graphics';
import { createSharpImageCodec } from './imageCodec';
import { createNodeInferenceRuntime } from './inferenceRuntime';
import { createNodePdfEngine } from './pdfEngine';

export interface NodeServices extends Services {
  readonly exportTarget: DirectoryExportTarget;
  readonly filePicker: ScriptedFilePicker;
  readonly fileStore: LimitedFileStore;
  readonly incomingFiles: ScriptedIncomingFiles;
  readonly pdfEngine: PdfiumEngine;
  readonly scanner: ScriptedScanner;
  /** The temporary directory that holds the library, the cache, the database and the exports. */
  readonly rootDirectory: string;
  readonly databasePath: string;
  getClipboardText(): string | null;
  /** Closes what is still open, and deletes `rootDirectory`. */
  dispose(): Promise<void>;
}

function createMemorySettingsStore(): SettingsStore {
  const valueByKey = new Map<string, string>();
  return {
    getItem: async (key) => valueByKey.get(key) ?? null,
    async setItem(key, value) {
      valueByKey.set(key, value);
    },
  };
}

/** The services of a fresh install. Skia loads here, and every other engine on first use. */
export async function createNodeServices({ inferenceThreadCount = 1 } = {}): Promise<NodeServices> {
  const graphics = await loadNodeGraphics();
  const rootDirectory = mkdtempSync(join(tmpdir(), 'sheaf-'));
  const databasePath = join(rootDirectory, 'library.db');
  const fileStore = createLimitedFileStore(createNodeFileStore(rootDirectory));
  const pdfEngine = createNodePdfEngine(fileStore);
  const databases: SqlDatabase[] = [];
  let clipboardText: string | null = null;

  return {
    adSlot: createLabelledAdSlot(() => true),
    exportTarget: createDirectoryExportTarget(join(rootDirectory, 'exports')),
    filePicker: createScriptedFilePicker(fileStore),
    fileStore,
    graphics,
    imageCodec: createSharpImageCodec(fileStore),
    incomingFiles: createScriptedIncomingFiles(),
    inferenceRuntime: createNodeInferenceRuntime(inferenceThreadCount),
    pdfEngine,
    scanner: createScriptedScanner(fileStore),
    settingsStore: createMemorySettingsStore(),
    async openDatabase() {
      const database = openNodeDatabase(databasePath);
      databases.push(database);
      // This library is temporary, and waiting for the disk would dominate the tests' time.
      await database.execute('PRAGMA synchronous = OFF');
      return database;
    },
    createUuid: () => randomUUID(),
    async copyToClipboard(text) {
      clipboardText = text;
    },
    yieldToEventLoop: () => setImmediate(),
    rootDirectory,
    databasePath,
    getClipboardText: () => clipboardText,
    async dispose() {
      await Promise.all(pdfEngine.getOpenHandles().map(pdfEngine.closeDocument));
      await Promise.all(databases.map((database) => database.close()));
      rmSync(rootDirectory, { recursive: true, force: true, maxRetries: 3 });
    },
  };
}
