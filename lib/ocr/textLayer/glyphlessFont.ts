import { PDFString, type PDFRef } from 'pdf-lib';

import recognizerDictionary from '@/assets/ocr/recognizer-dictionary.json';
import { getGlyphWidth, GLYPH_WIDTHS } from '@/lib/ocr/glyphWidths';
import type { PdfFile } from '@/lib/pdf/pdfFile';

import { ASCENT, createTrueTypeProgram, DESCENT, encodeWords } from './trueTypeProgram';

const FONT_NAME = 'SheafGlyphless';
const SYMBOLIC_FLAG = 4;
const MAX_CMAP_BLOCK_LENGTH = 100;

/** A character's code is its index here plus 1, because code 0 and glyph 0 mean "undefined". */
const CHARACTERS = recognizerDictionary.dictionary.filter((character) => character !== '');

function formatCode(code: number): string {
  return code.toString(16).padStart(4, '0');
}

const CODE_BY_CHARACTER = new Map(
  CHARACTERS.map((character, index) => [character, formatCode(index + 1)]),
);

/** Returns recognised `text` as a hexadecimal string of the font's codes. */
export function encodeText(text: string): string {
  let codes = '';
  for (const character of text) codes += CODE_BY_CHARACTER.get(character);
  return `<${codes}>`;
}

function createToUnicodeMap(): string {
  const entries = [...CODE_BY_CHARACTER].map(
    ([character, code]) => `<${code}> <${formatCode(character.charCodeAt(0))}>`,
  );
  const blocks: string[] = [];
  while (entries.length > 0) {
    const block = entries.splice(0, MAX_CMAP_BLOCK_LENGTH);
    blocks.push(`${block.length} beginbfchar`, ...block, 'endbfchar');
  }
  return [
    '/CIDInit /ProcSet findresource begin 12 dict begin begincmap',
    '/CIDSystemInfo << /Registry (Adobe) /Ordering (UCS) /Supplement 0 >> def',
    '/CMapName /Adobe-Identity-UCS def /CMapType 2 def',
    '1 begincodespacerange <0000> <ffff> endcodespacerange',
    ...blocks,
    'endcmap CMapName currentdict /CMap defineresource pop end end',
  ].join('\n');
}

/** Embeds a composite font that has a width and a Unicode value for each recognisable character. */
export function embedGlyphlessFont({ context }: PdfFile): PDFRef {
  const widths = CHARACTERS.map(getGlyphWidth);
  const glyphIds = widths.map((width) => GLYPH_WIDTHS.indexOf(width) + 1);
  const program = createTrueTypeProgram([0, ...GLYPH_WIDTHS]);
  const descriptor = context.obj({
    Type: 'FontDescriptor',
    FontName: FONT_NAME,
    Flags: SYMBOLIC_FLAG,
    FontBBox: [0, DESCENT, Math.max(...GLYPH_WIDTHS), ASCENT],
    ItalicAngle: 0,
    Ascent: ASCENT,
    Descent: DESCENT,
    CapHeight: ASCENT,
    StemV: 0,
    FontFile2: context.register(context.stream(program, { Length1: program.length })),
  });
  const descendantFont = context.obj({
    Type: 'Font',
    Subtype: 'CIDFontType2',
    BaseFont: FONT_NAME,
    CIDSystemInfo: {
      Registry: PDFString.of('Adobe'),
      Ordering: PDFString.of('Identity'),
      Supplement: 0,
    },
    FontDescriptor: context.register(descriptor),
    W: [1, widths],
    CIDToGIDMap: context.register(context.stream(encodeWords([0, ...glyphIds]))),
  });
  return context.register(
    context.obj({
      Type: 'Font',
      Subtype: 'Type0',
      BaseFont: FONT_NAME,
      Encoding: 'Identity-H',
      DescendantFonts: [context.register(descendantFont)],
      ToUnicode: context.register(context.stream(createToUnicodeMap())),
    }),
  );
}
