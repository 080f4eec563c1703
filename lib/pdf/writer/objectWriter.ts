import {
  PDFArray,
  PDFDict,
  PDFName,
  PDFNull,
  PDFNumber,
  PDFRef,
  PDFStream,
  type PDFObject,
} from 'pdf-lib';

import type { JobControl } from '@/lib/model/job';
import { readStreamChunk } from '@/lib/pdf/fileStream';
import { assertWithinLimit } from '@/lib/pdf/limits';
import { isPageTreeNode, type PdfFile, type PdfPage } from '@/lib/pdf/pdfFile';
import { UnparsedSyntax } from '@/lib/pdf/syntax/unparsedSyntax';

import type { BufferedOutput } from './bufferedOutput';

const STREAM_CHUNK_SIZE_BYTES = 1024 * 1024;
const OBJECTS_PER_YIELD = 32;
/** A larger stream, or a longer object, yields while it is written. */
const MAX_SMALL_STREAM_SIZE_BYTES = 128 * 1024;
const MAX_SHORT_SYNTAX_LENGTH = 16 * 1024;
const MIN_INTEGER = -(2 ** 31);
/** Flags are unsigned. */
const MAX_INTEGER = 2 ** 32 - 1;

/** Numbers objects in the order in which they are first referred to, and writes each once. */
export class ObjectWriter {
  /** The offset of object `n` is at index `n - 1`. */
  readonly offsets: number[] = [];
  /** References, and the names and numbers that recur on every page. */
  private readonly syntaxByObject = new Map<PDFObject, string>();
  private readonly pendingObjects: { objectNumber: number; key: PDFRef | PDFStream }[] = [];

  constructor(
    private readonly pdf: PdfFile,
    private readonly output: BufferedOutput,
    private readonly control: JobControl,
  ) {}

  /** Returns the number for an object that the caller writes. References to `key` will mean it. */
  reserveNumber(key?: PDFObject): number {
    const objectNumber = this.offsets.push(0);
    if (key && !this.syntaxByObject.has(key)) this.syntaxByObject.set(key, `${objectNumber} 0 R`);
    return objectNumber;
  }

  /** Like `serializeObject`, without the dictionary's delimiters. */
  serializeEntries(dict: PDFDict, omittedKey?: PDFName): string {
    let text = '';
    dict.asMap().forEach((value, key) => {
      if (key !== omittedKey) text += `${key.asString()} ${this.serializeObject(value)}`;
    });
    return text;
  }

  /** Like `serializeEntries`, without the page's Parent. */
  serializePageEntries(page: PdfPage): string {
    const entries = page.getUnparsedEntries?.();
    return entries
      ? this.serializeObject(entries)
      : this.serializeEntries(page.node, PDFName.Parent);
  }

  writeObject(objectNumber: number, text: string): void {
    this.offsets[objectNumber - 1] = this.output.offset;
    this.output.writeText(`${objectNumber} 0 obj\n${text}\nendobj\n`);
  }

  /** Writes the queued objects, and everything that is reachable from them. */
  async writePendingObjects(): Promise<void> {
    let writtenCount = 0;
    // The loop also visits the entries that are queued while it runs.
    for (const { objectNumber, key } of this.pendingObjects) {
      const object = key instanceof PDFRef ? this.loadObject(key) : key;
      if (object instanceof PDFStream) await this.writeStream(objectNumber, object);
      else if (isLongSyntax(object)) await this.writeLongSyntax(objectNumber, object);
      // The pages of the output have reserved numbers, so a page that gets here was removed.
      else if (isPageTreeNode(object)) this.writeObject(objectNumber, 'null');
      // An object that is only a reference is invalid, and viewers read it as null.
      else if (object instanceof PDFRef) this.writeObject(objectNumber, 'null');
      else this.writeObject(objectNumber, this.serializeObject(object));
      if (++writtenCount % OBJECTS_PER_YIELD === 0) await this.control.yieldControl();
    }
    this.pendingObjects.length = 0;
  }

  private loadObject(ref: PDFRef): PDFObject {
    const object = this.pdf.peekUnparsedObject(ref);
    const mayBePageTreeNode = object instanceof UnparsedSyntax && object.text.includes('/Page');
    return (mayBePageTreeNode ? this.pdf.peekObject(ref) : object) ?? PDFNull;
  }

  /** Returns the syntax of `object`, and queues each object that it refers to. */
  private readonly serializeObject = (object: PDFObject): string =>
    this.syntaxByObject.get(object) ?? this.createSyntax(object);

  private createSyntax(object: PDFObject): string {
    if (object instanceof UnparsedSyntax) return object.replaceReferences(this.serializeObject);
    if (object instanceof PDFDict) return `<<${this.serializeEntries(object)}>>`;
    if (object instanceof PDFArray) {
      return `[${object.asArray().map(this.serializeObject).join(' ')}]`;
    }
    if (object instanceof PDFRef || object instanceof PDFStream) {
      const objectNumber = this.reserveNumber(object);
      assertWithinLimit('objectCount', objectNumber);
      this.pendingObjects.push({ objectNumber, key: object });
      return `${objectNumber} 0 R`;
    }
    const syntax = object instanceof PDFNumber ? formatNumber(object) : object.toString();
    this.syntaxByObject.set(object, syntax);
    return syntax;
  }

  /** A tagged document lists tens of thousands of references in one array. */
  private async writeLongSyntax(objectNumber: number, syntax: UnparsedSyntax): Promise<void> {
    let text = '';
    for (const part of syntax.splitIntoParts()) {
      await this.control.yieldControl();
      text += this.serializeObject(part);
    }
    this.writeObject(objectNumber, text);
  }

  private async writeStream(objectNumber: number, stream: PDFStream): Promise<void> {
    const sizeBytes = stream.getContentsSize();
    const entries = this.serializeEntries(stream.dict, PDFName.Length);
    this.offsets[objectNumber - 1] = this.output.offset;
    this.output.writeText(`${objectNumber} 0 obj\n<<${entries}/Length ${sizeBytes}>>\nstream\n`);
    for (let offset = 0; offset < sizeBytes; offset += STREAM_CHUNK_SIZE_BYTES) {
      if (sizeBytes > MAX_SMALL_STREAM_SIZE_BYTES) await this.control.yieldControl();
      this.output.writeBytes(readStreamChunk(stream, offset, STREAM_CHUNK_SIZE_BYTES));
    }
    this.output.writeText('\nendstream\nendobj\n');
  }
}

function isLongSyntax(object: PDFObject): object is UnparsedSyntax {
  return object instanceof UnparsedSyntax && object.text.length > MAX_SHORT_SYNTAX_LENGTH;
}

/** PDFium reads an integer beyond 32 bits as 0, so such a value is written as a real. */
function formatNumber(number: PDFNumber): string {
  const value = number.asNumber();
  const isOverflowing = (value < MIN_INTEGER || value > MAX_INTEGER) && Number.isInteger(value);
  return isOverflowing ? `${BigInt(value)}.0` : number.toString();
}
