import { typedArrayFor } from 'pdf-lib';

import type { FileWriter } from '@/lib/services/fileStore';

const BUFFER_SIZE_BYTES = 64 * 1024;

/** Collects small writes, because each call of a `FileWriter` crosses into native code. */
export class BufferedOutput {
  /** The number of bytes written so far. */
  offset = 0;
  private readonly buffer = new Uint8Array(BUFFER_SIZE_BYTES);
  private bufferedLength = 0;

  constructor(private readonly writer: Pick<FileWriter, 'writeBytes'>) {}

  /** `text` has one character per byte. */
  writeText(text: string): void {
    this.writeBytes(typedArrayFor(text));
  }

  writeBytes(bytes: Uint8Array): void {
    this.offset += bytes.length;
    if (this.bufferedLength + bytes.length > BUFFER_SIZE_BYTES) this.flush();
    if (bytes.length > BUFFER_SIZE_BYTES) {
      this.writer.writeBytes(bytes);
    } else {
      this.buffer.set(bytes, this.bufferedLength);
      this.bufferedLength += bytes.length;
    }
  }

  flush(): void {
    if (this.bufferedLength > 0) this.writer.writeBytes(this.buffer.slice(0, this.bufferedLength));
    this.bufferedLength = 0;
  }
}
