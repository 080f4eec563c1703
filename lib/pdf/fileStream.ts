import { PDFRawStream, PDFStream, type PDFContext, type PDFDict } from 'pdf-lib';

import type { FileStore } from '@/lib/services/fileStore';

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

/** Opens the file for each read, so that thousands of streams hold no file descriptors. */
export function createFileReader(fileStore: FileStore, path: string): ReadBytes {
  return (offset, length) => {
    const reader = fileStore.openReader(path);
    try {
      return reader.readBytes(offset, length);
    } finally {
      reader.close();
    }
  };
}

/** Returns a stream whose data is the file at `path`, which must exist until the PDF is written. */
export function createFileStream(dict: PDFDict, fileStore: FileStore, path: string): PDFStream {
  return new FileStream(dict, fileStore.getFileSize(path), createFileReader(fileStore, path));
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
