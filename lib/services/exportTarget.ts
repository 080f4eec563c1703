import type { JobControl } from '@/lib/model/job';

export type ExportMimeType = 'application/pdf' | 'image/png' | 'image/jpeg';
export type SaveOutcome = 'saved' | 'cancelled';

/** Each file leaves the app under its own base name. Failures reject with `ExportFailed`. */
export interface ExportTarget {
  /** Opens the save dialog. */
  saveFile(path: string, mimeType: ExportMimeType): Promise<SaveOutcome>;
  /**
   * Opens the directory picker, and copies `.png` or `.jpg` files into a new subdirectory named
   * `directoryName`, with a numeric suffix when that name is taken. A cancel through `control`
   * deletes that subdirectory.
   */
  saveFiles(paths: string[], directoryName: string, control?: JobControl): Promise<SaveOutcome>;
  /** Opens the share sheet. The recipient may read the files after the promise resolves. */
  shareFiles(paths: string[], mimeType: ExportMimeType): Promise<void>;
}
