/** Reads the little-endian values of Tesseract's file formats in sequence. */
export class BinaryReader {
  private offset = 0;

  constructor(private readonly buffer: Buffer) {}

  readBytes(length: number): Buffer {
    this.offset += length;
    return this.buffer.subarray(this.offset - length, this.offset);
  }

  skipBytes(length: number): void {
    this.offset += length;
  }

  readInt32(): number {
    return this.readBytes(4).readInt32LE();
  }

  readInt64(): number {
    return Number(this.readBytes(8).readBigInt64LE());
  }

  readFloat64(): number {
    return this.readBytes(8).readDoubleLE();
  }

  readString(): string {
    return this.readBytes(this.readInt32()).toString();
  }

  /** Reads a count, then that many items. */
  readList<Item>(readItem: () => Item): Item[] {
    return Array.from({ length: this.readInt32() }, readItem);
  }
}
