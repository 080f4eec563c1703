import { toBinaryString } from '@/lib/pdf/syntax/binaryString';
import type { FileReader } from '@/lib/services/fileStore';

const BUFFER_SIZE_BYTES = 16 * 1024;
const MAX_HEADER_OFFSET = 1024;

/** Buffered access to a PDF. Offsets count from the `%PDF` header, as the file's own offsets do. */
export class PdfSource {
  readonly sizeBytes: number;
  readonly majorVersion: number;
  private readonly headerOffset: number;
  private buffer: Uint8Array = new Uint8Array();
  private bufferOffset = 0;

  constructor(private readonly reader: FileReader) {
    const start = toBinaryString(reader.readBytes(0, MAX_HEADER_OFFSET + '%PDF-1'.length));
    const header = /%PDF-(\d)/.exec(start);
    if (!header) throw new SyntaxError('The file has no %PDF header');
    this.headerOffset = header.index;
    this.majorVersion = Number(header[1]);
    this.sizeBytes = reader.sizeBytes - header.index;
  }

  /** Returns fewer than `length` bytes at the end of the file. */
  readBytes(offset: number, length: number): Uint8Array {
    if (!Number.isInteger(offset) || offset < 0 || offset > this.sizeBytes) {
      throw new SyntaxError(`offset ${offset} is outside 0..${this.sizeBytes}`);
    }
    if (length > BUFFER_SIZE_BYTES) {
      return this.reader.readBytes(this.headerOffset + offset, length);
    }
    const end = Math.min(offset + length, this.sizeBytes);
    if (offset < this.bufferOffset || end > this.bufferOffset + this.buffer.length) {
      this.buffer = this.reader.readBytes(this.headerOffset + offset, BUFFER_SIZE_BYTES);
      this.bufferOffset = offset;
    }
    return this.buffer.subarray(offset - this.bufferOffset, end - this.bufferOffset);
  }

  readText(offset: number, length: number): string {
    return toBinaryString(this.readBytes(offset, length));
  }
}
