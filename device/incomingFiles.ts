import type { IncomingFile, IncomingFiles } from '@/lib/services/incomingFiles';
import { nativeFileExchange } from '@/modules/pdf-engine/nativeFileExchange';

export function createIncomingFiles(): IncomingFiles {
  // An intent leaves the native queue once, so it waits here if its subscriber has just left.
  const pendingIntents: IncomingFile[][] = [];
  let currentListener: ((files: IncomingFile[]) => void) | null = null;

  async function deliverIntents(): Promise<void> {
    const intents = await nativeFileExchange.takeIncomingFiles();
    pendingIntents.push(...intents);
    if (!currentListener) return;
    for (const files of pendingIntents.splice(0)) currentListener(files);
  }

  return {
    subscribe(listener) {
      currentListener = listener;
      const subscription = nativeFileExchange.addListener('onIncomingFiles', deliverIntents);
      void deliverIntents();
      return () => {
        subscription.remove();
        if (currentListener === listener) currentListener = null;
      };
    },
  };
}
