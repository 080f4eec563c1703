import type { PagePoint, PageSize } from '@/lib/model/geometry';
import { getTextWidth } from '@/lib/ocr/glyphWidths';
import { getLinePoint, type PageTextLine } from '@/lib/ocr/pageTextLine';
import { formatNumbers } from '@/lib/pdf/matrix';

import { encodeText } from './glyphlessFont';
import { DESCENT, UNITS_PER_EM } from './trueTypeProgram';

export const FONT_RESOURCE_NAME = 'Ocr';

const INVISIBLE_RENDERING_MODE = 3;
const BASELINE_HEIGHT = -DESCENT / UNITS_PER_EM;

function formatLine(line: PageTextLine, { widthPt, heightPt }: PageSize): string {
  const getOffsetPt = ({ x, y }: PagePoint): [number, number] => [
    (x - line.bottomLeft.x) * widthPt,
    (line.bottomLeft.y - y) * heightPt,
  ];
  const [runPt, risePt] = getOffsetPt(line.bottomRight);
  const lengthPt = Math.hypot(runPt, risePt);
  const fontSizePt = Math.hypot(...getOffsetPt(line.topLeft));
  const [cos, sin] = [runPt / lengthPt, risePt / lengthPt];
  const origin = getLinePoint(line, 0, BASELINE_HEIGHT);
  const matrix = [cos, sin, -sin, cos, origin.x * widthPt, (1 - origin.y) * heightPt];

  const wordOperations = line.words.map((word, index) => {
    const advancePt = (word.start - (line.words[index - 1]?.start ?? 0)) * lengthPt;
    const naturalWidthPt = (getTextWidth(word.text) / UNITS_PER_EM) * fontSizePt;
    const scalePercent = (100 * (word.end - word.start) * lengthPt) / naturalWidthPt;
    const text = index < line.words.length - 1 ? `${word.text} ` : word.text;
    return `${advancePt.toFixed(2)} 0 Td ${scalePercent.toFixed(1)} Tz ${encodeText(text)} Tj\n`;
  });
  const font = `/${FONT_RESOURCE_NAME} ${fontSizePt.toFixed(2)} Tf`;
  return `${font} ${formatNumbers(matrix)} Tm\n${wordOperations.join('')}`;
}

/** Returns content in display space that stretches each word, invisibly, over its print. */
export function formatTextLayer(lines: PageTextLine[], pageSize: PageSize): string {
  const content = lines.map((line) => formatLine(line, pageSize)).join('');
  return `BT ${INVISIBLE_RENDERING_MODE} Tr\n${content}ET\n`;
}
