import { PDFDict, PDFName, PDFNumber, type PDFObject } from 'pdf-lib';

import { FileStream } from '@/lib/pdf/fileStream';
import { assertWithinLimit, LIMITS } from '@/lib/pdf/limits';
import { Lexer } from '@/lib/pdf/syntax/lexer';
import type { ReadObject } from '@/lib/pdf/syntax/parseObject';

import type { PdfSource } from './pdfSource';

const INITIAL_TEXT_LENGTH = 512;
/** Text that must follow the last token read, to be sure that it and its line end are whole. */
const LOOKAHEAD_LENGTH = 32;
const END_PATTERN = /endobj|stream|startxref/;
const STREAM_START_PATTERN = /^(?: *(?:\r\n|\n|\r))?/;
const STREAM_END_PATTERN = /^[\0\s]*endstream/;

/** Runs `parse` on the text at `offset`. Its length is unknown, so it grows until it suffices. */
export function parseAtOffset<Result>(
  source: PdfSource,
  offset: number,
  parse: (lexer: Lexer) => Result,
): Result {
  for (let length = INITIAL_TEXT_LENGTH; ; length *= 4) {
    assertWithinLimit('objectSizeBytes', length);
    const lexer = new Lexer(source.readText(offset, length));
    const isRestOfFile = lexer.text.length < length;
    const canGrow = !isRestOfFile && length < LIMITS.objectSizeBytes;
    // Parsing a long object before the text reaches its end would be wasted.
    if (length > INITIAL_TEXT_LENGTH && canGrow && !END_PATTERN.test(lexer.text)) continue;
    try {
      const result = parse(lexer);
      if (isRestOfFile || lexer.position + LOOKAHEAD_LENGTH < length) return result;
    } catch (error) {
      // A token that the end of the text cuts off can cause an error anywhere before that end.
      if (isRestOfFile || !(error instanceof SyntaxError)) throw error;
      if (lexer.position + LOOKAHEAD_LENGTH < length && !isInHexString(lexer)) throw error;
    }
  }
}

function isInHexString({ text, position }: Lexer): boolean {
  return text[position - 1] === '<' && !text.includes('>', position);
}

interface IndirectObject {
  objectNumber: number;
  object: PDFObject;
}

/** Parses `12 0 obj ...` at `offset`. The data of a stream is located, but not read. */
export function readIndirectObject(
  source: PdfSource,
  readObject: ReadObject,
  offset: number,
): IndirectObject {
  const { objectNumber, object, dataOffset } = parseAtOffset(source, offset, (lexer) => {
    const objectNumber = Number(lexer.readToken());
    lexer.readToken();
    if (lexer.readToken() !== 'obj') throw new SyntaxError(`No object starts at offset ${offset}`);
    const object = readObject(lexer);
    const isStream = lexer.readToken() === 'stream';
    return { objectNumber, object, dataOffset: isStream ? offset + findDataStart(lexer) : null };
  });
  const isStream = object instanceof PDFDict && dataOffset !== null;
  return { objectNumber, object: isStream ? locateStream(source, object, dataOffset) : object };
}

function findDataStart({ text, position }: Lexer): number {
  return position + (STREAM_START_PATTERN.exec(text.slice(position))?.[0].length ?? 0);
}

function locateStream(source: PdfSource, dict: PDFDict, dataOffset: number): FileStream {
  const length = dict.context.lookup(dict.get(PDFName.Length));
  const sizeBytes = length instanceof PDFNumber ? length.asNumber() : -1;
  if (
    sizeBytes < 0 ||
    !STREAM_END_PATTERN.test(source.readText(dataOffset + sizeBytes, LOOKAHEAD_LENGTH))
  ) {
    throw new SyntaxError(`The stream at offset ${dataOffset} does not have Length ${sizeBytes}`);
  }
  return new FileStream(dict, sizeBytes, (offset, chunkLength) =>
    source.readBytes(dataOffset + offset, chunkLength),
  );
}
