import type { ExternalFile } from './fileStore';

/** The system pickers. Like the scanner, a call may never settle. */
export interface FilePicker {
  /** Resolves with null when the user backs out. */
  pickPdf(): Promise<ExternalFile | null>;
  /**
   * Resolves with the paths of unmodified copies in the cache directory, which the caller then
   * owns, in the order of selection. The array is empty when the user backs out.
   */
  pickImages(maxCount: number): Promise<string[]>;
}
