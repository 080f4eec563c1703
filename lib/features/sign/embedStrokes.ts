import type { PDFRef } from 'pdf-lib';

import { createFormXObject } from '@/lib/pdf/formXObject';
import { formatNumbers } from '@/lib/pdf/matrix';
import { parseColor } from '@/lib/pdf/parseColor';
import type { PdfFile } from '@/lib/pdf/pdfFile';

import { getStrokeBounds, smoothStroke, type Stroke, STROKE_WIDTH } from './strokes';

/** Returns a form XObject that fills the unit square with the strokes, as vectors. */
export function embedStrokes(pdf: PdfFile, strokes: Stroke[], color: string): PDFRef {
  const { left, top, width, height } = getStrokeBounds(strokes);
  const paths = strokes.map((stroke) => {
    const { start, curves } = smoothStroke(stroke);
    const curveOperators = curves.map((curve) => `${curve.join(' ')} c`);
    const startOperands = `${start.x} ${start.y}`;
    // PDFium draws the dot of a tap for a line of length 0, but not for a curve of length 0.
    const dot = `${startOperands} m ${startOperands} l S`;
    return [dot, `${startOperands} m`, ...curveOperators, 'S'].join('\n');
  });
  const content = [
    // Pad units have their y axis downwards. These factors are too small for formatNumbers.
    `${(1 / width).toFixed(8)} 0 0 ${(-1 / height).toFixed(8)} 0 1 cm`,
    `${formatNumbers([1, 0, 0, 1, -left, -top])} cm`,
    `${formatNumbers(parseColor(color))} RG ${STROKE_WIDTH} w 1 J 1 j`,
    ...paths,
  ];
  return createFormXObject(pdf, content.join('\n'), [0, 0, 1, 1]);
}
