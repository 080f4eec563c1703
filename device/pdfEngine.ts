import { AppError } from '@/lib/model/errors';
import { getRenderRegion } from '@/lib/services/getRenderRegion';
import type { PdfEngine, RenderRequest, RewriteOptions } from '@/lib/services/pdfEngine';
import { nativePdfEngine } from '@/modules/pdf-engine/nativePdfEngine';

import { throwNativeError } from './nativeErrors';

const LOSSLESS_QUALITY = 100;

let nextJobId = 1;

async function renderPage(
  handle: number,
  pageIndex: number,
  request: RenderRequest,
): Promise<void> {
  const { outputPath, encoding, pageWidthPx, pageHeightPx } = request;
  const region = getRenderRegion(request);
  const quality = encoding.format === 'jpg' ? encoding.quality : LOSSLESS_QUALITY;
  const options = {
    outputPath,
    format: encoding.format,
    quality,
    pageWidthPx,
    pageHeightPx,
    ...region,
  };
  await nativePdfEngine.renderPage(handle, pageIndex, options).catch(throwNativeError);
}

async function runRewrite(
  startRewrite: (jobId: number) => Promise<void>,
  { signal }: RewriteOptions = {},
): Promise<void> {
  if (signal?.aborted) throw new AppError('Cancelled', 'signal was aborted before the rewrite');
  const jobId = nextJobId++;
  const cancelRewrite = (): void => nativePdfEngine.cancelRewrite(jobId);
  signal?.addEventListener('abort', cancelRewrite);
  try {
    await startRewrite(jobId).catch(throwNativeError);
  } finally {
    signal?.removeEventListener('abort', cancelRewrite);
  }
}

export const pdfEngine: PdfEngine = {
  open: (path, password) => nativePdfEngine.open(path, password).catch(throwNativeError),
  closeDocument: (handle) => nativePdfEngine.closeDocument(handle).catch(throwNativeError),
  getPageSize: (handle, pageIndex) =>
    nativePdfEngine.getPageSize(handle, pageIndex).catch(throwNativeError),
  renderPage,
  extractPageText: (handle, pageIndex) =>
    nativePdfEngine
      .extractPageText(handle, pageIndex, false)
      .then(({ text }) => text, throwNativeError),
  extractPageCharacters: (handle, pageIndex) =>
    nativePdfEngine.extractPageText(handle, pageIndex, true).catch(throwNativeError),
  encrypt: (inPath, outPath, password, options) =>
    runRewrite((jobId) => nativePdfEngine.encrypt(inPath, outPath, password, jobId), options),
  decryptFile: (inPath, outPath, password, options) =>
    runRewrite((jobId) => nativePdfEngine.decryptFile(inPath, outPath, password, jobId), options),
};
