import { PDFDict, PDFStream } from 'pdf-lib';

import { getDict } from '@/lib/pdf/objects';

import { getValues } from './dictEntries';

/** Returns the appearances of every state of `annotation`, and the icons of a button. */
export function getAppearanceStreams(annotation: PDFDict): PDFStream[] {
  const appearances = getValues(getDict(annotation, 'AP')).flatMap((value) =>
    value instanceof PDFDict ? getValues(value) : [value],
  );
  const icons = getValues(getDict(annotation, 'MK'));
  return [...appearances, ...icons].filter((value) => value instanceof PDFStream);
}
