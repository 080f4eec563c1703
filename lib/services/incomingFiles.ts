import type { ExternalFile } from './fileStore';

export interface IncomingFile extends ExternalFile {
  mimeType: string | null;
}

/** Files that other apps send through "Open with" and "Share to". */
export interface IncomingFiles {
  /**
   * Calls `listener` once for each intent, starting with the one that launched the app. Returns
   * the function that unsubscribes.
   */
  subscribe(listener: (files: IncomingFile[]) => void): () => void;
}
