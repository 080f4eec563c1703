import { PDFRawStream, PDFStream, type PDFContext, type PDFDict } from 'pdf-lib';

export type ReadBytes = (offset: number, length: number) => Uint8Array;

/** A stream whose encoded data stays on disk until it is read. */
export class FileStream extends PDFStream {
  constructor(
    dict: PDFDict,
    private readonly sizeBytes: number,
    /** `offset` is relative to the start of the data. */
    readonly readBytes: ReadBytes,
  ) {
    super(dict);
  }

  override getContents(): Uint8Array {
    return this.readBytes(0, this.sizeBytes);
  }

  override getContentsSize(): number {
    return this.sizeBytes;
  }

  override clone(context?: PDFContext): PDFStream {
    return copyStream(this, this.dict.clone(context));
  }
}

/** Returns a stream with the data of `stream` and the dictionary `dict`. The data is shared. */
export function copyStream(stream: PDFStream, dict: PDFDict): PDFStream {
  return stream instanceof FileStream
    ? new FileStream(dict, stream.getContentsSize(), stream.readBytes)
    : PDFRawStream.of(dict, stream.getContents());
}

/** Returns the encoded data from `offset`, up to `maxLength` bytes of it. */
export function readStreamChunk(stream: PDFStream, offset: number, maxLength: number): Uint8Array {
  const length = Math.min(maxLength, stream.getContentsSize() - offset);
  return stream instanceof FileStream
    ? stream.readBytes(offset, length)
    : stream.getContents().subarray(offset, offset + length);
}
