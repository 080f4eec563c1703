import type { PagePoint, PageSize } from '@/lib/model/geometry';
import type { Word } from '@/lib/ocr/decodeLine';
import { getTextWidth, splitIntoCharacters } from '@/lib/ocr/glyphWidths';
import { getLinePoint, type PageTextLine } from '@/lib/ocr/pageTextLine';
import { formatNumbers } from '@/lib/pdf/matrix';

import { encodeText } from './glyphlessFont';
import { DESCENT, UNITS_PER_EM } from './trueTypeProgram';

export const FONT_RESOURCE_NAME = 'Ocr';

const INVISIBLE_RENDERING_MODE = 3;
const BASELINE_HEIGHT = -DESCENT / UNITS_PER_EM;
const QUARTER_TURN_RADIANS = Math.PI / 2;
const MAX_SKEW_RADIANS = (6 * Math.PI) / 180;

/** A line in display space. */
interface LineLayout {
  words: Word[];
  angleRadians: number;
  lengthPt: number;
  fontSizePt: number;
  /** Returns the point of the baseline at a fraction of the line's length. */
  getBaselinePoint(along: number): [xPt: number, yPt: number];
}

function layOutLine(line: PageTextLine, { widthPt, heightPt }: PageSize): LineLayout {
  const getOffsetPt = ({ x, y }: PagePoint): [number, number] => [
    (x - line.bottomLeft.x) * widthPt,
    (line.bottomLeft.y - y) * heightPt,
  ];
  const [runPt, risePt] = getOffsetPt(line.bottomRight);
  return {
    words: line.words,
    angleRadians: Math.atan2(risePt, runPt),
    lengthPt: Math.hypot(runPt, risePt),
    fontSizePt: Math.hypot(...getOffsetPt(line.topLeft)),
    getBaselinePoint(along) {
      const { x, y } = getLinePoint(line, along, BASELINE_HEIGHT);
      return [x * widthPt, (1 - y) * heightPt];
    },
  };
}

/** Returns the horizontal scale at which the glyphs of `word` have its printed width. */
function getWordScale({ lengthPt, fontSizePt }: LineLayout, word: Word): number {
  const naturalWidthPt = (getTextWidth(word.text) / UNITS_PER_EM) * fontSizePt;
  return ((word.end - word.start) * lengthPt) / naturalWidthPt;
}

function formatRotation(angleRadians: number): string {
  const [cos, sin] = [Math.cos(angleRadians), Math.sin(angleRadians)];
  return formatNumbers([cos, sin, -sin, cos]);
}

function formatTextState(rotation: string, xPt: number, yPt: number, scale: number): string {
  return `${rotation} ${xPt.toFixed(2)} ${yPt.toFixed(2)} Tm ${(100 * scale).toFixed(1)} Tz`;
}

function removeSkew(angleRadians: number): number {
  const levelRadians = Math.round(angleRadians / QUARTER_TURN_RADIANS) * QUARTER_TURN_RADIANS;
  return Math.abs(angleRadians - levelRadians) < MAX_SKEW_RADIANS ? levelRadians : angleRadians;
}

/**
 * Writes each word level and centred on its print, also on a slightly skewed line: poppler splits
 * a word whose baseline drifts.
 */
function formatWordByWord(layout: LineLayout): string {
  const angleRadians = removeSkew(layout.angleRadians);
  const rotation = formatRotation(angleRadians);
  const operations = layout.words.map((word, index) => {
    const halfWidthPt = ((word.end - word.start) * layout.lengthPt) / 2;
    const [centerXPt, centerYPt] = layout.getBaselinePoint((word.start + word.end) / 2);
    const xPt = centerXPt - Math.cos(angleRadians) * halfWidthPt;
    const yPt = centerYPt - Math.sin(angleRadians) * halfWidthPt;
    const textState = formatTextState(rotation, xPt, yPt, getWordScale(layout, word));
    const text = index < layout.words.length - 1 ? `${word.text} ` : word.text;
    return `${textState} ${encodeText(text)} Tj\n`;
  });
  return operations.join('');
}

/**
 * Writes the line as one operation, with kerning that moves each character onto its print. The
 * scale is that of the widest word, so that no gap opens inside a word and is taken for a space.
 */
function formatAsOneOperation(layout: LineLayout): string {
  const { words, lengthPt, fontSizePt } = layout;
  const scale = Math.max(...words.map((word) => getWordScale(layout, word)));
  const lineLengthUnits = (lengthPt / (fontSizePt * scale)) * UNITS_PER_EM;
  const characters = words
    .flatMap((word) => [...splitIntoCharacters(word), { ...word, text: ' ', start: word.end }])
    .slice(0, -1);
  let cursorUnits = 0;
  const elements = characters.map(({ text, start }) => {
    const kerningUnits = Math.round(cursorUnits - start * lineLengthUnits);
    cursorUnits += getTextWidth(text) - kerningUnits;
    return `${kerningUnits}${encodeText(text)}`;
  });
  const rotation = formatRotation(layout.angleRadians);
  const textState = formatTextState(rotation, ...layout.getBaselinePoint(0), scale);
  return `${textState} [${elements.join('')}] TJ\n`;
}

function formatLine(layout: LineLayout): string {
  // PDFium sorts the operations of one line from left to right, which would reverse these words.
  const isUpsideDown = Math.cos(layout.angleRadians) < -Math.SQRT1_2;
  const text = isUpsideDown ? formatAsOneOperation(layout) : formatWordByWord(layout);
  return `/${FONT_RESOURCE_NAME} ${layout.fontSizePt.toFixed(2)} Tf\n${text}`;
}

/** Returns content in display space that stretches each word, invisibly, over its print. */
export function formatTextLayer(lines: PageTextLine[], pageSize: PageSize): string {
  const content = lines.map((line) => formatLine(layOutLine(line, pageSize))).join('');
  return `BT ${INVISIBLE_RENDERING_MODE} Tr\n${content}ET\n`;
}
