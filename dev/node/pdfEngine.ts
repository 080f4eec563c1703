import { readFile } from 'node:fs/promises';
import { setImmediate } from 'node:timers/promises';

import type * as PdfiumPackage from '@embedpdf/pdfium';

import { memoizeLoader } from '@/dev/common/memoizeLoader';
import type { Pdfium } from '@/dev/common/pdfium/memory';
import { createPdfiumEngine, type PdfiumEngine } from '@/dev/common/pdfium/pdfEngine';
import type { FileStore } from '@/lib/services/fileStore';

import { encodePixels } from './imageCodec';
import { requirePackage } from './requirePackage';

const loadPdfium = memoizeLoader(async (): Promise<Pdfium> => {
  const { init }: typeof PdfiumPackage = requirePackage('@embedpdf/pdfium');
  const wasm = await readFile(requirePackage.resolve('@embedpdf/pdfium/pdfium.wasm'));
  const module = await init({ wasmBinary: new Uint8Array(wasm).buffer });
  module.PDFiumExt_Init();
  return module;
});

export function createNodePdfEngine(fileStore: FileStore): PdfiumEngine {
  return createPdfiumEngine({
    fileStore,
    loadPdfium,
    encodePixels,
    yieldToEventLoop: () => setImmediate(),
  });
}
