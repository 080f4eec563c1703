import { PDFStream, type PDFObject } from 'pdf-lib';

import type { JobControl } from '@/lib/model/job';
import { readContent } from '@/lib/pdf/content/readContent';
import { assertWithinLimit } from '@/lib/pdf/limits';
import { getNumber } from '@/lib/pdf/objects';
import { decodeStream } from '@/lib/pdf/streams/decodeStream';
import { toBinaryString } from '@/lib/pdf/syntax/binaryString';
import { Lexer } from '@/lib/pdf/syntax/lexer';
import type { ObjectParser, ReadObject } from '@/lib/pdf/syntax/parseObject';

import { readIndirectObject } from './parseAtOffset';
import type { PdfSource } from './pdfSource';
import type { ObjectLocations } from './readCrossReferences';

/** Encoded. A stream of this size typically decodes in about 20 ms under an interpreter. */
const MAX_LAZY_STREAM_SIZE_BYTES = 16 * 1024;
const LOCATIONS_PER_YIELD = 2000;

interface ObjectStream {
  text: string;
  positionByObjectNumber: Map<number, number>;
}

/** Parses single objects of a file, by number. */
export class ObjectLoader {
  private readonly objectStreams = new Map<number, ObjectStream>();
  private objectStreamsSizeBytes = 0;
  /** Loading a stream loads its Length, and possibly the object stream that holds it. */
  private depth = 0;

  constructor(
    private readonly source: PdfSource,
    private readonly parser: ObjectParser,
    private readonly locations: ObjectLocations,
  ) {}

  /** Returns undefined for an object that the file does not define. */
  loadObject(objectNumber: number, readObject = this.parser.parseObject): PDFObject | undefined {
    const location = this.locations.get(objectNumber);
    if (!location || location.type === 'free') return undefined;
    assertWithinLimit('nestingDepth', this.depth);
    this.depth += 1;
    try {
      return location.type === 'compressed'
        ? this.loadCompressedObject(objectNumber, location.streamNumber, readObject)
        : this.loadUncompressedObject(objectNumber, location.offset, readObject);
    } finally {
      this.depth -= 1;
    }
  }

  /** A lookup cannot yield, so the object streams that are slow to decode are decoded beforehand. */
  async loadLargeObjectStreams(control: JobControl): Promise<void> {
    const visitedNumbers = new Set<number>();
    let locationCount = 0;
    for (const location of this.locations.values()) {
      if (++locationCount % LOCATIONS_PER_YIELD === 0) await control.yieldControl();
      if (location.type !== 'compressed' || visitedNumbers.has(location.streamNumber)) continue;
      visitedNumbers.add(location.streamNumber);
      const stream = this.findObjectStream(location.streamNumber);
      if (stream.getContentsSize() <= MAX_LAZY_STREAM_SIZE_BYTES) continue;
      this.addObjectStream(location.streamNumber, stream, await readContent([stream], control));
    }
  }

  private loadUncompressedObject(
    objectNumber: number,
    offset: number,
    readObject: ReadObject,
  ): PDFObject {
    const found = readIndirectObject(this.source, readObject, offset);
    if (found.objectNumber !== objectNumber) {
      throw new SyntaxError(`Object ${objectNumber} is not at offset ${offset}`);
    }
    return found.object;
  }

  private loadCompressedObject(
    objectNumber: number,
    streamNumber: number,
    readObject: ReadObject,
  ): PDFObject {
    const stream = this.objectStreams.get(streamNumber) ?? this.loadObjectStream(streamNumber);
    const position = stream.positionByObjectNumber.get(objectNumber);
    if (position === undefined) {
      throw new SyntaxError(`Object ${objectNumber} is not in object stream ${streamNumber}`);
    }
    return readObject(new Lexer(stream.text, position));
  }

  private findObjectStream(streamNumber: number): PDFStream {
    const stream = this.loadObject(streamNumber);
    if (!(stream instanceof PDFStream)) {
      throw new SyntaxError(`Object ${streamNumber} is not an object stream`);
    }
    return stream;
  }

  private loadObjectStream(streamNumber: number): ObjectStream {
    const stream = this.findObjectStream(streamNumber);
    return this.addObjectStream(streamNumber, stream, toBinaryString(decodeStream(stream)));
  }

  private addObjectStream(streamNumber: number, stream: PDFStream, text: string): ObjectStream {
    this.objectStreamsSizeBytes += text.length;
    assertWithinLimit('objectStreamsSizeBytes', this.objectStreamsSizeBytes);

    const firstPosition = getNumber(stream.dict, 'First') ?? 0;
    assertWithinLimit('objectSizeBytes', firstPosition);
    const index = new Lexer(text.slice(0, firstPosition));
    const positionByObjectNumber = new Map<number, number>();
    for (let token = index.readToken(); token; token = index.readToken()) {
      positionByObjectNumber.set(Number(token), firstPosition + Number(index.readToken()));
    }
    const objectStream = { text, positionByObjectNumber };
    this.objectStreams.set(streamNumber, objectStream);
    return objectStream;
  }
}
