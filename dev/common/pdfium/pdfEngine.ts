import { memoizeLoader } from '@/dev/common/memoizeLoader';
import { AppError } from '@/lib/model/errors';
import type { FileStore } from '@/lib/services/fileStore';
import type { ImageEncoding } from '@/lib/services/imageCodec';
import type { PdfEngine, RewriteOptions } from '@/lib/services/pdfEngine';

import { loadDocument, type PdfiumDocument, withPage } from './document';
import type { Pdfium } from './memory';
import { renderPixels, type RgbaPixels } from './render';
import { writeDecryptedCopy, writeEncryptedCopy } from './rewrite';
import { extractCharacters, extractText } from './text';

interface PdfiumHost {
  fileStore: FileStore;
  loadPdfium(): Promise<Pdfium>;
  encodePixels(pixels: RgbaPixels, encoding: ImageEncoding): Promise<Uint8Array>;
  yieldToEventLoop(): Promise<void>;
}

export interface PdfiumEngine extends PdfEngine {
  getOpenHandles(): number[];
}

/** The native module reports sizes in hundredths of a point. */
function truncateToHundredths(value: number): number {
  return Math.floor(value * 100 + 0.01) / 100;
}

/** PDFium in WebAssembly, which also stands in for PDFBox. It loads on the first call. */
export function createPdfiumEngine(host: PdfiumHost): PdfiumEngine {
  const { fileStore } = host;
  const documentByHandle = new Map<number, PdfiumDocument>();
  let lastHandle = 0;
  let lastCall: Promise<unknown> = Promise.resolve();
  const loadPdfium = memoizeLoader(host.loadPdfium);

  /** As on the module's thread, calls run one at a time, and settle in a later task. */
  function enqueueCall<Result>(
    call: (module: Pdfium) => Result | Promise<Result>,
  ): Promise<Result> {
    const result = lastCall.then(host.yieldToEventLoop).then(loadPdfium).then(call);
    lastCall = result.catch(() => undefined);
    return result;
  }

  function withDocument<Result>(
    handle: number,
    call: (document: PdfiumDocument) => Result | Promise<Result>,
  ): Promise<Result> {
    return enqueueCall(() => {
      const document = documentByHandle.get(handle);
      if (!document) throw new AppError('Cancelled', `handle ${handle} is closed`);
      return call(document);
    });
  }

  async function rewriteFile(
    outPath: string,
    options: RewriteOptions | undefined,
    writeCopy: (module: Pdfium) => void,
  ): Promise<void> {
    try {
      await enqueueCall(writeCopy);
      await host.yieldToEventLoop();
      if (options?.signal?.aborted) throw new AppError('Cancelled', `Aborted writing ${outPath}`);
    } catch (error) {
      fileStore.deletePath(outPath);
      throw error;
    }
  }

  return {
    open: (path, password) =>
      enqueueCall((module) => {
        const passwordBytes = new TextEncoder().encode(password ?? '');
        const document = loadDocument(module, fileStore, path, passwordBytes);
        lastHandle += 1;
        documentByHandle.set(lastHandle, document);
        return { handle: lastHandle, pageCount: module.FPDF_GetPageCount(document.address) };
      }),
    closeDocument: (handle) =>
      enqueueCall(() => {
        documentByHandle.get(handle)?.close();
        documentByHandle.delete(handle);
      }),
    getPageSize: (handle, pageIndex) =>
      withDocument(handle, (document) =>
        withPage(document, pageIndex, (pageAddress) => ({
          widthPt: truncateToHundredths(document.module.FPDF_GetPageWidthF(pageAddress)),
          heightPt: truncateToHundredths(document.module.FPDF_GetPageHeightF(pageAddress)),
        })),
      ),
    renderPage: (handle, pageIndex, request) =>
      withDocument(handle, async (document) => {
        const pixels = renderPixels(document, pageIndex, request);
        fileStore.writeFile(request.outputPath, await host.encodePixels(pixels, request.encoding));
      }),
    extractPageText: (handle, pageIndex) =>
      withDocument(handle, (document) => extractText(document, pageIndex)),
    extractPageCharacters: (handle, pageIndex) =>
      withDocument(handle, (document) => extractCharacters(document, pageIndex)),
    encrypt: (inPath, outPath, password, options) =>
      rewriteFile(outPath, options, (module) =>
        writeEncryptedCopy(module, fileStore, inPath, outPath, password),
      ),
    decryptFile: (inPath, outPath, password, options) =>
      rewriteFile(outPath, options, (module) =>
        writeDecryptedCopy(module, fileStore, inPath, outPath, password),
      ),
    getOpenHandles: () => [...documentByHandle.keys()],
  };
}
