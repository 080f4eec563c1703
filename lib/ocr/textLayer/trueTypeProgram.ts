import { mergeIntoTypedArray } from 'pdf-lib';

export const UNITS_PER_EM = 1000;
export const ASCENT = 800;
export const DESCENT = -200;

/** A table as 16-bit words. A 32-bit field takes two, the high word first. */
type Table = number[];

const VERSION_1_0 = [1, 0];
const HEADER_SIZE_BYTES = 12;
const TABLE_RECORD_SIZE_BYTES = 16;

function splitUint32(value: number): number[] {
  return [value >>> 16, value & 0xffff];
}

function createZeros(count: number): number[] {
  return Array<number>(count).fill(0);
}

/**
 * A contour of two points, from corner to corner. It encloses no area, so it is never visible, but
 * it gives the glyph the bounds that PDFium reports as the character's box.
 */
function createGlyph(width: number): Table {
  const contourCount = 1;
  const bounds = [0, DESCENT, width, ASCENT];
  const lastPointIndex = 1;
  const instructionCount = 0;
  const twoOnCurveFlags = 0x0101;
  const xDeltas = [0, width];
  const yDeltas = [DESCENT, UNITS_PER_EM];
  return [
    contourCount,
    ...bounds,
    lastPointIndex,
    instructionCount,
    twoOnCurveFlags,
    ...xDeltas,
    ...yDeltas,
  ];
}

function createHeadTable(maxWidth: number): Table {
  const revisionAndChecksum = createZeros(4);
  const magicNumber = splitUint32(0x5f0f3cf5);
  const flags = 0;
  const timestamps = createZeros(8);
  const bounds = [0, DESCENT, maxWidth, ASCENT];
  const styleAndFormats = createZeros(5);
  return [
    ...VERSION_1_0,
    ...revisionAndChecksum,
    ...magicNumber,
    flags,
    UNITS_PER_EM,
    ...timestamps,
    ...bounds,
    ...styleAndFormats,
  ];
}

/** The tables that a PDF viewer needs for a CIDFontType2, sorted by tag. */
function createTables(widths: number[]): Record<string, Table> {
  const glyphs = widths.map(createGlyph);
  const glyphLength = createGlyph(0).length;
  const maxWidth = Math.max(...widths);
  const [lineGap, maxPointCount, maxContourCount] = [0, 2, 1];
  return {
    glyf: glyphs.flat(),
    head: createHeadTable(maxWidth),
    hhea: [...VERSION_1_0, ASCENT, DESCENT, lineGap, maxWidth, ...createZeros(11), widths.length],
    hmtx: widths.flatMap((width) => [width, 0]),
    loca: createZeros(widths.length + 1).map((_, index) => index * glyphLength),
    maxp: [...VERSION_1_0, widths.length, maxPointCount, maxContourCount, ...createZeros(11)],
  };
}

function computeChecksum(table: Table): number {
  const sum = table.reduce(
    (total, word, index) => total + (word & 0xffff) * (index % 2 === 0 ? 0x10000 : 1),
    0,
  );
  return sum >>> 0;
}

export function encodeWords(words: number[]): Uint8Array {
  return Uint8Array.from(words.flatMap((word) => [word >> 8, word]));
}

/** Returns a TrueType font with one blank glyph for each of `widths`. */
export function createTrueTypeProgram(widths: number[]): Uint8Array {
  const tables = Object.entries(createTables(widths));
  const [searchRange, entrySelector, rangeShift] = [64, 2, 32];
  const header = [...VERSION_1_0, tables.length, searchRange, entrySelector, rangeShift];
  const records: (string | Uint8Array)[] = [];
  const data: number[] = [];
  for (const [tag, table] of tables) {
    const offset = HEADER_SIZE_BYTES + tables.length * TABLE_RECORD_SIZE_BYTES + 2 * data.length;
    const fields = [computeChecksum(table), offset, 2 * table.length];
    records.push(tag, encodeWords(fields.flatMap(splitUint32)));
    // Tables start at multiples of four bytes.
    data.push(...table, ...createZeros(table.length % 2));
  }
  return mergeIntoTypedArray(encodeWords(header), ...records, encodeWords(data));
}
