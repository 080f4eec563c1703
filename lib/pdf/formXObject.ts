import type { PDFRef } from 'pdf-lib';

import type { Box } from './matrix';
import type { DictLiteral } from './objects';
import type { PdfFile } from './pdfFile';

/** `content` has one character per byte, and is clipped to `box`. */
export function createFormXObject(
  { context }: PdfFile,
  content: string,
  box: Box,
  resources: DictLiteral = {},
): PDFRef {
  return context.register(
    context.stream(content, { Type: 'XObject', Subtype: 'Form', BBox: box, Resources: resources }),
  );
}
