import AsyncStorage from '@react-native-async-storage/async-storage';
import { setStringAsync } from 'expo-clipboard';

import { createLabelledAdSlot } from '@/dev/common/labelledAdSlot';
import { createLimitedFileStore, type LimitedFileStore } from '@/dev/common/limitedFileStore';
import { createOnnxInferenceRuntime } from '@/dev/common/onnxInferenceRuntime';
import { createPdfiumEngine } from '@/dev/common/pdfium/pdfEngine';
import {
  createScriptedIncomingFiles,
  type ScriptedIncomingFiles,
} from '@/dev/common/scriptedIncomingFiles';
import { createScriptedScanner, type ScriptedScanner } from '@/dev/common/scriptedScanner';
import type { Services } from '@/lib/services/services';

import { openBrowserDatabase } from './database';
import { loadBrowserGraphics, loadOnnxRuntime, loadPdfium } from './engines';
import { type BrowserExportTarget, createBrowserExportTarget } from './exportTarget';
import { createBrowserFilePicker } from './filePicker';
import { loadBrowserFileStore } from './fileStore';
import { createCanvasImageCodec, encodePixels } from './imageCodec';
import { loadVendorFile } from './vendorFiles';

export interface BrowserServices extends Services {
  readonly exportTarget: BrowserExportTarget;
  readonly fileStore: LimitedFileStore;
  readonly incomingFiles: ScriptedIncomingFiles;
  readonly scanner: ScriptedScanner;
}

/** A message starts a new task without the minimum delay of a timer. */
function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => {
    const { port1, port2 } = new MessageChannel();
    port1.onmessage = () => {
      port1.close();
      resolve();
    };
    port2.postMessage(null);
  });
}

export async function createBrowserServices(): Promise<BrowserServices> {
  const [graphics, storedFiles] = await Promise.all([
    loadBrowserGraphics(),
    loadBrowserFileStore(),
  ]);
  const fileStore = createLimitedFileStore(storedFiles);
  return {
    adSlot: createLabelledAdSlot(() => navigator.onLine),
    exportTarget: createBrowserExportTarget(fileStore),
    filePicker: createBrowserFilePicker(fileStore),
    fileStore,
    graphics,
    imageCodec: createCanvasImageCodec(fileStore),
    incomingFiles: createScriptedIncomingFiles(),
    inferenceRuntime: createOnnxInferenceRuntime({
      loadRuntime: loadOnnxRuntime,
      loadModel: async (modelName) => new Uint8Array(await loadVendorFile(`${modelName}.onnx`)),
    }),
    pdfEngine: createPdfiumEngine({ fileStore, loadPdfium, encodePixels, yieldToEventLoop }),
    scanner: createScriptedScanner(fileStore),
    settingsStore: AsyncStorage,
    openDatabase: openBrowserDatabase,
    createUuid: () => crypto.randomUUID(),
    async copyToClipboard(text) {
      await setStringAsync(text);
    },
    yieldToEventLoop,
  };
}
