import { PDFDict, PDFStream } from 'pdf-lib';

import type { JobControl } from '@/lib/model/job';
import { assertWithinLimit } from '@/lib/pdf/limits';
import { getNumber, getNumbers } from '@/lib/pdf/objects';
import { readStream } from '@/lib/pdf/streams/readStream';
import type { ObjectParser } from '@/lib/pdf/syntax/parseObject';

import { parseAtOffset, readIndirectObject } from './parseAtOffset';
import type { PdfSource } from './pdfSource';

export type ObjectLocation =
  | { type: 'free' }
  | { type: 'uncompressed'; offset: number }
  | { type: 'compressed'; streamNumber: number };

export type ObjectLocations = Map<number, ObjectLocation>;

interface CrossReferences {
  trailer: PDFDict;
  locations: ObjectLocations;
}

const FREE_LOCATION: ObjectLocation = { type: 'free' };
const MAX_TAIL_LENGTH = 4096;
const ENTRIES_PER_YIELD = 1000;
/** The standard says 20 bytes; some producers write 19 or 21. */
const MAX_TABLE_ENTRY_LENGTH = 24;

/** Reads the cross-reference sections of all revisions, from the newest to the oldest. */
export function readCrossReferences(
  source: PdfSource,
  parser: ObjectParser,
  control: JobControl,
): Promise<CrossReferences> {
  return new CrossReferenceReader(source, parser, control).readRevisions();
}

class CrossReferenceReader {
  private readonly locations: ObjectLocations = new Map();
  private entryCount = 0;

  constructor(
    private readonly source: PdfSource,
    private readonly parser: ObjectParser,
    private readonly control: JobControl,
  ) {}

  async readRevisions(): Promise<CrossReferences> {
    const startOffset = this.findStartOffset();
    const visitedOffsets = new Set([startOffset]);
    const trailer = await this.readSection(startOffset);
    for (let offset = getNumber(trailer, 'Prev'); offset;) {
      if (visitedOffsets.has(offset)) throw new SyntaxError(`Prev ${offset} forms a cycle`);
      assertWithinLimit('revisionCount', visitedOffsets.add(offset).size);
      offset = getNumber(await this.readSection(offset), 'Prev');
    }
    return { trailer, locations: this.locations };
  }

  private findStartOffset(): number {
    const tailOffset = Math.max(0, this.source.sizeBytes - MAX_TAIL_LENGTH);
    const tail = this.source.readText(tailOffset, MAX_TAIL_LENGTH);
    const keywordIndex = tail.lastIndexOf('startxref');
    if (keywordIndex === -1) throw new SyntaxError('The file does not end with startxref');
    return parseInt(tail.slice(keywordIndex + 'startxref'.length), 10);
  }

  /** Returns the section's trailer dictionary. */
  private async readSection(offset: number): Promise<PDFDict> {
    await this.control.yieldControl();
    const keyword = /^\s*xref/.exec(this.source.readText(offset, MAX_TABLE_ENTRY_LENGTH));
    if (!keyword) return this.readStreamSection(offset);

    const freeNumbers: number[] = [];
    const trailer = await this.readTable(offset + keyword[0].length, freeNumbers);
    // A hybrid file's table marks as free the objects that its XRefStm locates.
    const streamOffset = getNumber(trailer, 'XRefStm');
    if (streamOffset) await this.readStreamSection(streamOffset);
    freeNumbers.forEach((objectNumber) => this.addLocation(objectNumber, FREE_LOCATION));
    return trailer;
  }

  private async readTable(tableOffset: number, freeNumbers: number[]): Promise<PDFDict> {
    let offset = tableOffset;
    for (;;) {
      const header = /^\s*(\d+)\s+(\d+)/.exec(this.source.readText(offset, 64));
      if (!header) return this.readTrailer(offset);
      offset += header[0].length;
      await this.control.yieldControl();
      const startNumber = Number(header[1]);
      const endNumber = startNumber + Number(header[2]);
      for (let first = startNumber; first < endNumber; first += ENTRIES_PER_YIELD) {
        if (first > startNumber) await this.control.yieldControl();
        const count = Math.min(ENTRIES_PER_YIELD, endNumber - first);
        offset += this.readTableEntries(offset, first, count, freeNumbers);
      }
    }
  }

  /** Returns the length of the entries in bytes. */
  private readTableEntries(
    offset: number,
    firstNumber: number,
    count: number,
    freeNumbers: number[],
  ): number {
    const text = this.source.readText(offset, (count + 1) * MAX_TABLE_ENTRY_LENGTH);
    const entryPattern = /\s*(\d+) +\d+ +([nf])/y;
    for (let objectNumber = firstNumber; objectNumber < firstNumber + count; objectNumber++) {
      const entry = entryPattern.exec(text);
      if (!entry) throw new SyntaxError(`The table entry of object ${objectNumber} is invalid`);
      const objectOffset = Number(entry[1]);
      if (entry[2] === 'f' || objectOffset === 0) freeNumbers.push(objectNumber);
      else this.addLocation(objectNumber, { type: 'uncompressed', offset: objectOffset });
    }
    return entryPattern.lastIndex;
  }

  private readTrailer(offset: number): PDFDict {
    return parseAtOffset(this.source, offset, (lexer) => {
      const trailer = lexer.readToken() === 'trailer' && this.parser.parseObject(lexer);
      if (!(trailer instanceof PDFDict)) throw new SyntaxError(`No trailer at offset ${offset}`);
      return trailer;
    });
  }

  private async readStreamSection(offset: number): Promise<PDFDict> {
    const { object: stream } = readIndirectObject(this.source, this.parser.parseObject, offset);
    if (!(stream instanceof PDFStream)) throw new SyntaxError(`No xref stream at offset ${offset}`);
    const [typeWidth = 0, valueWidth = 0, indexWidth = 0] = getNumbers(stream.dict, 'W');
    const bytes = await readStream(stream, this.control);
    const ranges = getNumbers(stream.dict, 'Index');
    if (ranges.length === 0) ranges.push(0, getNumber(stream.dict, 'Size') ?? 0);

    const entrySize = typeWidth + valueWidth + indexWidth;
    let position = 0;
    for (let rangeIndex = 0; rangeIndex < ranges.length; rangeIndex += 2) {
      const [firstNumber = 0, count = 0] = ranges.slice(rangeIndex, rangeIndex + 2);
      if (Math.min(typeWidth, valueWidth - 1, indexWidth) < 0) {
        throw new SyntaxError(`The xref stream at offset ${offset} has an invalid W`);
      }
      if (position + count * entrySize > bytes.length) {
        throw new SyntaxError(`The xref stream at offset ${offset} has under ${count} entries`);
      }
      for (let index = 0; index < count; index++, position += entrySize) {
        const type = typeWidth === 0 ? 1 : readInteger(bytes, position, typeWidth);
        const value = readInteger(bytes, position + typeWidth, valueWidth);
        this.addLocation(firstNumber + index, createLocation(type, value));
        if (this.entryCount % ENTRIES_PER_YIELD === 0) await this.control.yieldControl();
      }
    }
    return stream.dict;
  }

  /** The first location wins, because the newest revision is read first. */
  private addLocation(objectNumber: number, location: ObjectLocation): void {
    assertWithinLimit('objectCount', ++this.entryCount);
    if (!this.locations.has(objectNumber)) this.locations.set(objectNumber, location);
  }
}

function createLocation(type: number, value: number): ObjectLocation {
  if (type === 1 && value > 0) return { type: 'uncompressed', offset: value };
  return type === 2 ? { type: 'compressed', streamNumber: value } : FREE_LOCATION;
}

function readInteger(bytes: Uint8Array, offset: number, width: number): number {
  let value = 0;
  for (let index = offset; index < offset + width; index++)
    value = value * 256 + (bytes[index] ?? 0);
  return value;
}
