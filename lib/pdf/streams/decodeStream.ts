import { Inflate } from 'pako';
import {
  decodePDFRawStream,
  PDFDict,
  PDFName,
  PDFRawStream,
  type PDFObject,
  type PDFStream,
} from 'pdf-lib';

import { AppError } from '@/lib/model/errors';
import { assertWithinLimit } from '@/lib/pdf/limits';
import { getElements } from '@/lib/pdf/objects';

import { concatenateChunks } from './concatenateChunks';
import { reversePredictor } from './reversePredictor';

const Z_SYNC_FLUSH = 2;
const ZLIB_HEADER_SIZE_BYTES = 2;
/** Deflate expands at most 1032-fold, so this bounds one step of work at about 2 MB of output. */
const INFLATE_INPUT_SIZE_BYTES = 2048;
const OUTPUT_CHUNK_SIZE_BYTES = 16 * 1024;
const CHUNKS_PER_STEP = 4;

/** The filters that pdf-lib decodes, by name and by abbreviation. */
const PDF_LIB_FILTERS = new Map(
  Object.entries({
    A85: 'ASCII85Decode',
    AHx: 'ASCIIHexDecode',
    LZW: 'LZWDecode',
    RL: 'RunLengthDecode',
  }).flatMap(([abbreviation, name]) => [
    [abbreviation, name],
    [name, name],
  ]),
);

/** Decodes a stream that is not an image. Like a viewer, it keeps what precedes damaged data. */
export function decodeStream(stream: PDFStream): Uint8Array {
  const steps = decodeStreamInSteps(stream);
  let step = steps.next();
  while (!step.done) step = steps.next();
  return step.value;
}

/** `decodeStream` as a generator that pauses every few chunks, so that its caller can yield. */
export function* decodeStreamInSteps(stream: PDFStream): Generator<void, Uint8Array> {
  const parameterList = getElements(stream.dict, 'DecodeParms');
  assertWithinLimit('decodedSizeBytes', stream.getContentsSize());
  let bytes = stream.getContents();
  for (const [index, filter] of getElements(stream.dict, 'Filter').entries()) {
    assertWithinLimit('nestingDepth', index);
    const entry = parameterList[index];
    const parameters = entry instanceof PDFDict ? entry : stream.dict.context.obj({});
    const chunks: Uint8Array[] = [];
    let sizeBytes = 0;
    for (const chunk of applyFilter(filter, parameters, bytes)) {
      sizeBytes += chunk.length;
      assertWithinLimit('decodedSizeBytes', sizeBytes);
      if (chunks.push(chunk) % CHUNKS_PER_STEP === 0) yield;
    }
    bytes = yield* reversePredictor(concatenateChunks(chunks), parameters);
  }
  return bytes;
}

function applyFilter(
  filter: PDFObject | undefined,
  parameters: PDFDict,
  bytes: Uint8Array,
): Iterable<Uint8Array> {
  const name = filter instanceof PDFName ? filter.asString().slice(1) : '';
  if (name === 'FlateDecode' || name === 'Fl') return inflateChunks(bytes);
  if (name === 'Crypt') return [bytes];
  const pdfLibFilter = PDF_LIB_FILTERS.get(name);
  if (!pdfLibFilter) throw new AppError('Corrupt', `Filter "${name}" cannot be decoded`);
  const dict = parameters.context.obj({ Filter: pdfLibFilter, DecodeParms: parameters });
  return decodeChunks(PDFRawStream.of(dict, bytes));
}

/** pdf-lib's inflater cannot stop inside a block, and one block can hold gigabytes. */
function* inflateChunks(bytes: Uint8Array): Generator<Uint8Array> {
  // Raw mode skips the checksum, which viewers ignore and some producers omit.
  const inflater = new Inflate({ raw: true, chunkSize: OUTPUT_CHUNK_SIZE_BYTES });
  const chunks: Uint8Array[] = [];
  inflater.onData = (chunk) => chunks.push(chunk as Uint8Array);
  let isAccepting = true;
  for (let offset = ZLIB_HEADER_SIZE_BYTES; offset < bytes.length && isAccepting;) {
    const input = bytes.subarray(offset, offset + INFLATE_INPUT_SIZE_BYTES);
    offset += input.length;
    // Flushing every time keeps the output of a stream that is cut short.
    isAccepting = inflater.push(input, Z_SYNC_FLUSH);
    yield* chunks.splice(0);
  }
}

function* decodeChunks(stream: PDFRawStream): Generator<Uint8Array> {
  const decoder = decodePDFRawStream(stream);
  while (decoder.peekByte() !== -1) yield new Uint8Array(decoder.getBytes(OUTPUT_CHUNK_SIZE_BYTES));
}
