import { typedArrayFor } from 'pdf-lib';

// PDF syntax is handled as strings of one character per byte: under an interpreter, regular
// expressions and string methods are many times faster than a loop over the bytes.

/** Keeps `String.fromCharCode` below the engine's limit on arguments. */
const MAX_ARGUMENT_COUNT = 8192;
const TEXT_ENCODER = new TextEncoder();

export function toBinaryString(bytes: Uint8Array): string {
  let text = '';
  for (let offset = 0; offset < bytes.length; offset += MAX_ARGUMENT_COUNT) {
    const chunk = bytes.subarray(offset, offset + MAX_ARGUMENT_COUNT);
    text += Reflect.apply(String.fromCharCode, null, chunk);
  }
  return text;
}

export function fromBinaryString(text: string): Uint8Array {
  // The native encoder is the quickest, and is right for ASCII, which nearly all syntax is.
  const bytes = TEXT_ENCODER.encode(text);
  return bytes.length === text.length ? bytes : typedArrayFor(text);
}
