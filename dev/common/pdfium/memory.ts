import type { WrappedPdfiumModule } from '@embedpdf/pdfium';

export type Pdfium = WrappedPdfiumModule;

/** The view is replaced whenever the WebAssembly memory grows, so it must not be kept. */
export function getHeap({ pdfium }: Pdfium): Uint8Array {
  return pdfium.HEAPU8;
}

/** Passes the address of `sizeBytes` of WebAssembly memory to `callback`, and frees it afterwards. */
export function withMemory<Result>(
  module: Pdfium,
  sizeBytes: number,
  callback: (address: number) => Result,
): Result {
  const address = module.pdfium.wasmExports.malloc(sizeBytes);
  try {
    return callback(address);
  } finally {
    module.pdfium.wasmExports.free(address);
  }
}

/** Takes bytes, because a password that is cut inside a character is not valid UTF-8. */
export function withCString<Result>(
  module: Pdfium,
  bytes: Uint8Array,
  callback: (address: number) => Result,
): Result {
  return withMemory(module, bytes.length + 1, (address) => {
    getHeap(module).set([...bytes, 0], address);
    return callback(address);
  });
}
