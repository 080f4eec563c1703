import type * as PdfiumPackage from '@embedpdf/pdfium';
import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web/LoadSkiaWeb';

import { memoizeLoader } from '@/dev/common/memoizeLoader';
import type { OnnxRuntime } from '@/dev/common/onnxInferenceRuntime';
import { createParagraphFonts } from '@/dev/common/paragraphFonts';
import type { Pdfium } from '@/dev/common/pdfium/memory';
import type { Graphics } from '@/lib/services/graphics';

import { importVendorModule, loadVendorFile, loadVendorManifest } from './vendorFiles';

export async function loadPdfium(): Promise<Pdfium> {
  const { init } = await importVendorModule<typeof PdfiumPackage>('pdfium.js');
  const module = await init({ wasmBinary: await loadVendorFile('pdfium.wasm') });
  module.PDFiumExt_Init();
  return module;
}

export async function loadOnnxRuntime(): Promise<OnnxRuntime> {
  const runtime = await importVendorModule<OnnxRuntime>('onnxruntime.js');
  runtime.env.wasm.wasmBinary = await loadVendorFile('onnxruntime.wasm');
  // More threads need a cross-origin isolated page.
  runtime.env.wasm.numThreads = 1;
  return runtime;
}

async function loadFontFiles(
  nameByFamily: Record<string, string>,
): Promise<Record<string, Uint8Array>> {
  const entries = Object.entries(nameByFamily).map(async ([family, name]) => [
    family,
    new Uint8Array(await loadVendorFile(name)),
  ]);
  return Object.fromEntries(await Promise.all(entries));
}

/** Skia captures CanvasKit when it is imported, so no screen may be imported before this resolves. */
export async function loadBrowserGraphics(): Promise<Graphics> {
  await LoadSkiaWeb({ locateFile: (name) => `/vendor/${name}` });
  const skiaExports = await import('@shopify/react-native-skia');
  return {
    ...skiaExports,
    loadFonts: memoizeLoader(async () => {
      const { bundledFonts, fallbackFonts } = await loadVendorManifest();
      return createParagraphFonts(
        skiaExports.Skia,
        await loadFontFiles(bundledFonts),
        await loadFontFiles(fallbackFonts),
      );
    }),
  };
}
