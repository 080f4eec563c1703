import type { FileWriter } from '@/lib/services/fileStore';

const OBJECT_END = '\r\nendobj\r\n';
/** Matches a long real in group 1. The other alternatives skip stream data, strings and names. */
const TOKEN =
  /stream\r\n[^]*?\r\nendstream|\((?:\\[^]|[^\\)])*\)|\/[^\s/<>[\]()]*|(-?\d*\.\d{4,})/g;

/** Returns the shortest text of the same 32-bit float, padded to the length of `text`. */
function shortenReal(text: string): string {
  const value = Math.fround(Number(text));
  for (let decimalCount = 1; ; decimalCount += 1) {
    const candidate = value.toFixed(decimalCount);
    if (candidate.length >= text.length) return text;
    if (Math.fround(Number(candidate)) === value) return candidate.padEnd(text.length);
  }
}

/**
 * PDFBox keeps the text of a real, where PDFium writes 700.8 as 700.79999, which moves pixels in a
 * viewer that reads doubles. This writer shortens them again, and leaves every offset as it is.
 */
export function createRealShorteningWriter(writer: FileWriter): FileWriter {
  let pendingText = '';

  function writeObjects(text: string): void {
    const shortenedText = text.replace(TOKEN, (token, real) => (real ? shortenReal(real) : token));
    const bytes = new Uint8Array(text.length);
    for (let index = 0; index < bytes.length; index += 1) {
      bytes[index] = shortenedText.charCodeAt(index);
    }
    writer.writeBytes(bytes);
  }

  return {
    writeBytes(bytes) {
      // PDFium writes blocks of 32 KB, which is within the limit on a call's arguments.
      const text: string = Reflect.apply(String.fromCharCode, null, bytes);
      const endIndex = text.lastIndexOf(OBJECT_END);
      if (endIndex < 0) {
        pendingText += text;
        return;
      }
      writeObjects(pendingText + text.slice(0, endIndex));
      pendingText = text.slice(endIndex);
    },
    close() {
      try {
        writeObjects(pendingText);
      } finally {
        writer.close();
      }
    },
  };
}
