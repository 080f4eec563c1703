import type { PageSize, PixelRect } from '@/lib/model/geometry';

import type { ImageEncoding } from './imageCodec';

export interface OpenedPdf {
  handle: number;
  pageCount: number;
}

/** `renderPage` rejects a larger bitmap: it takes 4 bytes a pixel. */
export const MAX_RENDER_PIXEL_COUNT = 16_000_000;

export interface RenderRequest {
  outputPath: string;
  encoding: ImageEncoding;
  /** The size of the whole page at the requested scale, in whole pixels. */
  pageWidthPx: number;
  pageHeightPx: number;
  /** The part of the scaled page to render. Defaults to all of it. */
  region?: PixelRect;
}

export interface PageCharacters {
  /**
   * Includes the spaces and CR LF pairs that the engine inserts between words and lines. U+FFFD
   * replaces U+0000 and unpaired surrogates.
   */
  text: string;
  /**
   * `x, y, w, h` of a `PageRect` for each UTF-16 code unit of `text`. Inserted characters have an
   * empty box.
   */
  boxes: number[];
}

export interface RewriteOptions {
  /** Aborting rejects with `Cancelled`. The output is deleted on every failure. */
  signal?: AbortSignal;
}

/** Page indexes start at 0. A call with a closed handle rejects with `Cancelled`. */
export interface PdfEngine {
  /** Rejects with `WrongPassword` or `Corrupt`. */
  open(path: string, password: string | null): Promise<OpenedPdf>;
  /** Accepts a handle that is already closed. */
  closeDocument(handle: number): Promise<void>;
  getPageSize(handle: number, pageIndex: number): Promise<PageSize>;
  /** Renders on white, with the file's own annotations and form fields. */
  renderPage(handle: number, pageIndex: number, request: RenderRequest): Promise<void>;
  /** The `text` of `extractPageCharacters`, without the cost of the boxes. */
  extractPageText(handle: number, pageIndex: number): Promise<string>;
  extractPageCharacters(handle: number, pageIndex: number): Promise<PageCharacters>;
  /**
   * Writes an AES-256 revision 6 copy of a file that opens without a password. Rejects with
   * `UnsupportedPassword` when SASLprep prohibits `password`.
   */
  encrypt(
    inPath: string,
    outPath: string,
    password: string,
    options?: RewriteOptions,
  ): Promise<void>;
  /**
   * Writes an unencrypted copy with a rebuilt cross-reference table. `password` is empty for a
   * file that needs none.
   */
  decryptFile(
    inPath: string,
    outPath: string,
    password: string,
    options?: RewriteOptions,
  ): Promise<void>;
}
