/** `imagePaths` are JPEG files in the cache directory, which the caller then owns. */
export type ScanResult = { imagePaths: string[] } | 'cancelled' | 'unavailable';

export interface Scanner {
  /** May never settle, for example when the activity is recreated: do not block the screen on it. */
  scan(maxPages: number): Promise<ScanResult>;
}
