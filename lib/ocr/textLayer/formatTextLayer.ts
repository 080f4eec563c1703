import type { PagePoint, PageSize } from '@/lib/model/geometry';
import { getTextWidth } from '@/lib/ocr/glyphWidths';
import { getLinePoint, type PageTextLine } from '@/lib/ocr/pageTextLine';
import { formatNumbers } from '@/lib/pdf/matrix';

import { encodeText } from './glyphlessFont';
import { DESCENT, UNITS_PER_EM } from './trueTypeProgram';

export const FONT_RESOURCE_NAME = 'Ocr';

const INVISIBLE_RENDERING_MODE = 3;
const BASELINE_HEIGHT = -DESCENT / UNITS_PER_EM;
const QUARTER_TURN_RADIANS = Math.PI / 2;
const MAX_SKEW_RADIANS = (6 * Math.PI) / 180;

/**
 * Poppler splits a word whose baseline drifts, so the words of a slightly skewed line are written
 * level, each centred on its print.
 */
function removeSkew(angleRadians: number): number {
  const levelRadians = Math.round(angleRadians / QUARTER_TURN_RADIANS) * QUARTER_TURN_RADIANS;
  return Math.abs(angleRadians - levelRadians) < MAX_SKEW_RADIANS ? levelRadians : angleRadians;
}

function formatLine(line: PageTextLine, { widthPt, heightPt }: PageSize): string {
  const getOffsetPt = ({ x, y }: PagePoint): [number, number] => [
    (x - line.bottomLeft.x) * widthPt,
    (line.bottomLeft.y - y) * heightPt,
  ];
  const [runPt, risePt] = getOffsetPt(line.bottomRight);
  const lengthPt = Math.hypot(runPt, risePt);
  const fontSizePt = Math.hypot(...getOffsetPt(line.topLeft));
  const angleRadians = removeSkew(Math.atan2(risePt, runPt));
  const [cos, sin] = [Math.cos(angleRadians), Math.sin(angleRadians)];
  const rotation = formatNumbers([cos, sin, -sin, cos]);

  const wordOperations = line.words.map((word, index) => {
    const wordWidthPt = (word.end - word.start) * lengthPt;
    const center = getLinePoint(line, (word.start + word.end) / 2, BASELINE_HEIGHT);
    const xPt = center.x * widthPt - (cos * wordWidthPt) / 2;
    const yPt = (1 - center.y) * heightPt - (sin * wordWidthPt) / 2;
    const naturalWidthPt = (getTextWidth(word.text) / UNITS_PER_EM) * fontSizePt;
    const scalePercent = (100 * wordWidthPt) / naturalWidthPt;
    const text = index < line.words.length - 1 ? `${word.text} ` : word.text;
    const position = `${rotation} ${xPt.toFixed(2)} ${yPt.toFixed(2)} Tm`;
    return `${position} ${scalePercent.toFixed(1)} Tz ${encodeText(text)} Tj\n`;
  });
  return `/${FONT_RESOURCE_NAME} ${fontSizePt.toFixed(2)} Tf\n${wordOperations.join('')}`;
}

/** Returns content in display space that stretches each word, invisibly, over its print. */
export function formatTextLayer(lines: PageTextLine[], pageSize: PageSize): string {
  const content = lines.map((line) => formatLine(line, pageSize)).join('');
  return `BT ${INVISIBLE_RENDERING_MODE} Tr\n${content}ET\n`;
}
