import type { AdSlot } from './adSlot';
import type { ExportTarget } from './exportTarget';
import type { FilePicker } from './filePicker';
import type { FileStore } from './fileStore';
import type { Graphics } from './graphics';
import type { ImageCodec } from './imageCodec';
import type { IncomingFiles } from './incomingFiles';
import type { InferenceRuntime } from './inferenceRuntime';
import type { PdfEngine } from './pdfEngine';
import type { Scanner } from './scanner';
import type { SettingsStore } from './settingsStore';
import type { SqlDatabase } from './sqlDatabase';

/** Everything platform-specific. The entry point creates it and hands it to `createRoot`. */
export interface Services {
  readonly adSlot: AdSlot;
  readonly exportTarget: ExportTarget;
  readonly filePicker: FilePicker;
  readonly fileStore: FileStore;
  readonly graphics: Graphics;
  readonly imageCodec: ImageCodec;
  readonly incomingFiles: IncomingFiles;
  readonly inferenceRuntime: InferenceRuntime;
  readonly pdfEngine: PdfEngine;
  readonly scanner: Scanner;
  readonly settingsStore: SettingsStore;
  openDatabase(): Promise<SqlDatabase>;
  createUuid(): string;
  copyToClipboard(text: string): Promise<void>;
  /** Resolves after pending input and rendering have run, without waiting for a frame or a timer. */
  yieldToEventLoop(): Promise<void>;
}
