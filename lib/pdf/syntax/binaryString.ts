// PDF syntax is handled as strings of one character per byte: under an interpreter, regular
// expressions and string methods are many times faster than a loop over the bytes.

/** Keeps `String.fromCharCode` below the engine's limit on arguments. */
const MAX_ARGUMENT_COUNT = 8192;

export function toBinaryString(bytes: Uint8Array): string {
  let text = '';
  for (let offset = 0; offset < bytes.length; offset += MAX_ARGUMENT_COUNT) {
    const chunk = bytes.subarray(offset, offset + MAX_ARGUMENT_COUNT);
    text += Reflect.apply(String.fromCharCode, null, chunk);
  }
  return text;
}
