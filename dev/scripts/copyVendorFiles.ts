import { cpSync, mkdirSync, writeFileSync } from 'node:fs';
import { basename, dirname, join } from 'node:path';

import type { VendorManifest } from '@/dev/browser/vendorFiles';
import { BUNDLED_FONT_FILES, findSystemFonts } from '@/dev/node/fontFiles';
import { requirePackage } from '@/dev/node/requirePackage';

const VENDOR_DIRECTORY = join(__dirname, '../public/vendor');
const MODEL_NAMES = ['text-detector', 'text-recognizer', 'quality-tiles'];

/** Copies a file and returns its name. `specifier` is an absolute path or a package's file. */
function copyFile(specifier: string, name = basename(specifier)): string {
  cpSync(requirePackage.resolve(specifier), join(VENDOR_DIRECTORY, name));
  return name;
}

/** Copies a file that its package does not export, from beside one that it does. */
function copySibling(specifier: string, siblingName: string, name: string): string {
  return copyFile(join(dirname(requirePackage.resolve(specifier)), siblingName), name);
}

function copyFonts(fileByFamily: Record<string, string>): Record<string, string> {
  return Object.fromEntries(
    Object.entries(fileByFamily).map(([family, file]) => [family, copyFile(file)]),
  );
}

/** Puts the engines, models and fonts where the preview fetches them. Metro cannot bundle the engines. */
function copyVendorFiles(): void {
  mkdirSync(VENDOR_DIRECTORY, { recursive: true });
  const pdfiumWasm = '@embedpdf/pdfium/pdfium.wasm';
  const sqliteWasm = '@sqlite.org/sqlite-wasm/sqlite3.wasm';
  const onnxWasm = 'onnxruntime-web/ort-wasm-simd-threaded.wasm';
  const manifest: VendorManifest = {
    engineFiles: [
      copyFile('canvaskit-wasm/bin/full/canvaskit.wasm'),
      copyFile(pdfiumWasm),
      copySibling(pdfiumWasm, 'index.browser.js', 'pdfium.js'),
      copyFile(sqliteWasm),
      copySibling(sqliteWasm, 'index.mjs', 'sqlite3.js'),
      copyFile(onnxWasm, 'onnxruntime.wasm'),
      copySibling(onnxWasm, 'ort.wasm.bundle.min.mjs', 'onnxruntime.js'),
      ...MODEL_NAMES.map((name) => copyFile(join(__dirname, `../../assets/ocr/${name}.onnx`))),
    ],
    bundledFonts: copyFonts(BUNDLED_FONT_FILES),
    fallbackFonts: copyFonts(findSystemFonts()),
  };
  writeFileSync(join(VENDOR_DIRECTORY, 'manifest.json'), JSON.stringify(manifest));
}

copyVendorFiles();
