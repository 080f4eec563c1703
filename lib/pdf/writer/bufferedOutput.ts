import { fromBinaryString } from '@/lib/pdf/syntax/binaryString';
import type { FileWriter } from '@/lib/services/fileStore';

const BUFFER_SIZE_BYTES = 64 * 1024;

/** Collects small writes, because each call of a `FileWriter` crosses into native code. */
export class BufferedOutput {
  /** The number of bytes written so far. */
  offset = 0;
  private readonly buffer = new Uint8Array(BUFFER_SIZE_BYTES);
  private bufferedLength = 0;
  private pendingText = '';

  constructor(private readonly writer: FileWriter) {}

  /** `text` has one character per byte. */
  writeText(text: string): void {
    this.offset += text.length;
    this.pendingText += text;
    if (this.pendingText.length > BUFFER_SIZE_BYTES) this.encodePendingText();
  }

  writeBytes(bytes: Uint8Array): void {
    this.offset += bytes.length;
    this.encodePendingText();
    this.appendBytes(bytes);
  }

  flush(): void {
    this.encodePendingText();
    this.writeBuffer();
  }

  private encodePendingText(): void {
    this.appendBytes(fromBinaryString(this.pendingText));
    this.pendingText = '';
  }

  private appendBytes(bytes: Uint8Array): void {
    if (this.bufferedLength + bytes.length > BUFFER_SIZE_BYTES) this.writeBuffer();
    if (bytes.length > BUFFER_SIZE_BYTES) {
      this.writer.writeBytes(bytes);
    } else {
      this.buffer.set(bytes, this.bufferedLength);
      this.bufferedLength += bytes.length;
    }
  }

  private writeBuffer(): void {
    if (this.bufferedLength > 0) this.writer.writeBytes(this.buffer.slice(0, this.bufferedLength));
    this.bufferedLength = 0;
  }
}
