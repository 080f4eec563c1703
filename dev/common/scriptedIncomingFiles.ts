import type { IncomingFile, IncomingFiles } from '@/lib/services/incomingFiles';

export interface ScriptedIncomingFiles extends IncomingFiles {
  /** Delivers one intent. Without a subscriber it waits for one, as a launch intent does. */
  sendFiles(files: IncomingFile[]): void;
}

export function createScriptedIncomingFiles(): ScriptedIncomingFiles {
  const listeners = new Set<(files: IncomingFile[]) => void>();
  const pendingIntents: IncomingFile[][] = [];
  return {
    sendFiles(files) {
      if (listeners.size === 0) pendingIntents.push(files);
      listeners.forEach((listener) => listener(files));
    },
    subscribe(listener) {
      listeners.add(listener);
      pendingIntents.splice(0).forEach((files) => listener(files));
      return () => listeners.delete(listener);
    },
  };
}
