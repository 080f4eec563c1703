import AsyncStorage from '@react-native-async-storage/async-storage';
import { setStringAsync } from 'expo-clipboard';
import { randomUUID } from 'expo-crypto';

import type { AdSlot } from '@/lib/services/adSlot';
import type { Services } from '@/lib/services/services';

import { exportTarget } from './exportTarget';
import { filePicker } from './filePicker';
import { createFileStore } from './fileStore';
import { graphics } from './graphics';
import { createImageCodec } from './imageCodec';
import { createIncomingFiles } from './incomingFiles';
import { inferenceRuntime } from './inferenceRuntime';
import { throwNativeError } from './nativeErrors';
import { pdfEngine } from './pdfEngine';
import { scanner } from './scanner';
import { openDatabase } from './sqlDatabase';

/** No ad SDK is linked, so the slot stays empty. */
const placeholderAdSlot: AdSlot = { show: async () => null, hide: () => undefined };

/**
 * An idle callback is a task of React Native's scheduler, after pending input and rendering.
 * `setImmediate` is only a microtask there, and `setTimeout` waits for a frame and stops in the
 * background.
 */
function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => requestIdleCallback(() => resolve()));
}

export function createDeviceServices(): Services {
  const fileStore = createFileStore();
  return {
    adSlot: placeholderAdSlot,
    exportTarget,
    filePicker,
    fileStore,
    graphics,
    imageCodec: createImageCodec(fileStore),
    incomingFiles: createIncomingFiles(),
    inferenceRuntime,
    pdfEngine,
    scanner,
    settingsStore: {
      getItem: (key) => AsyncStorage.getItem(key),
      setItem: (key, value) => AsyncStorage.setItem(key, value).catch(throwNativeError),
    },
    openDatabase,
    createUuid: randomUUID,
    async copyToClipboard(text) {
      await setStringAsync(text);
    },
    yieldToEventLoop,
  };
}
