import type { FileStore } from '@/lib/services/fileStore';
import type { Scanner } from '@/lib/services/scanner';

import { writeCacheImages } from './writeCacheImages';

/** JPEG files, a function that creates them, or an outcome. A `pending` scan never settles. */
export type ScannerScript =
  Uint8Array[] | (() => Promise<Uint8Array[]>) | 'cancelled' | 'unavailable' | 'pending';

export interface ScriptedScanner extends Scanner {
  /** Applies to every later scan. The initial script is `cancelled`. */
  setScript(script: ScannerScript): void;
}

export function createScriptedScanner(fileStore: FileStore): ScriptedScanner {
  let script: ScannerScript = 'cancelled';
  return {
    setScript(nextScript) {
      script = nextScript;
    },
    async scan(maxPages) {
      if (script === 'pending') return new Promise(() => undefined);
      if (typeof script === 'string') return script;
      const images = (typeof script === 'function' ? await script() : script).slice(0, maxPages);
      return { imagePaths: writeCacheImages(fileStore, 'mlkit_docscan_ui_client', images) };
    },
  };
}
