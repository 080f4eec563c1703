import {
  PDFArray,
  PDFHexString,
  PDFStream,
  PDFString,
  type PDFDict,
  type PDFObject,
} from 'pdf-lib';

import type { JobControl } from '@/lib/model/job';
import { readContent } from '@/lib/pdf/content/readContent';
import { visitOperations } from '@/lib/pdf/content/visitOperations';
import { getDict, getDicts, getElements, getName, getValue } from '@/lib/pdf/objects';
import type { PdfPage } from '@/lib/pdf/pdfFile';
import { getValues } from '@/lib/pdf/sanitize/dictEntries';
import { listFieldChain } from '@/lib/pdf/sanitize/formFields';
import { getAppearanceStreams } from '@/lib/pdf/sanitize/getAppearanceStreams';
import { getAnnotationRect, isAnnotationDisplayed } from '@/lib/pdf/sanitize/sanitizeAnnotations';
import { readStream } from '@/lib/pdf/streams/readStream';
import { toBinaryString } from '@/lib/pdf/syntax/binaryString';

import type { AnnotationText } from './documentText';

/** The comment, the value, and the choices of a list. */
const TEXT_KEYS = ['Contents', 'V', 'Opt'];
/** No match spans two entries, because a search does not skip this character. */
const ENTRY_SEPARATOR = '|';
const UTF8_BYTE_ORDER_MARK = '\xEF\xBB\xBF';

async function decodeValue(value: PDFObject | undefined, control: JobControl): Promise<string> {
  if (value instanceof PDFStream) {
    const text = toBinaryString(await readStream(value, control));
    return decodeTextString(PDFString.of(text.replaceAll('\\', '\\\\')));
  }
  const isString = value instanceof PDFString || value instanceof PDFHexString;
  return isString ? decodeTextString(value) : '';
}

/** PDF 2.0 allows UTF-8 with a byte order mark, which pdf-lib does not decode. */
function decodeTextString(value: PDFString | PDFHexString): string {
  const text = value.decodeText();
  return text.startsWith(UTF8_BYTE_ORDER_MARK) ? new TextDecoder().decode(value.asBytes()) : text;
}

function decodeStringToken(token: string): string {
  if (token.startsWith('(')) return PDFString.of(token.slice(1, -1)).decodeText();
  const isHexString = token.startsWith('<') && token !== '<<';
  return isHexString ? PDFHexString.of(token.replace(/[^\da-f]/gi, '')).decodeText() : '';
}

/**
 * Returns the strings that the appearances show, which is all the text that a stamp or a formatted
 * value has. They are legible only in fonts with a standard encoding.
 */
async function readAppearanceText(annotation: PDFDict, control: JobControl): Promise<string> {
  let text = '';
  const streams = new Set(getAppearanceStreams(annotation));
  // The loop also visits the nested forms that are added while it runs.
  for (const stream of streams) {
    if (getName(stream.dict, 'Subtype') === 'Image') continue;
    await visitOperations(await readContent([stream], control), control, (operator, operands) => {
      const strings = operands.map(decodeStringToken).join('');
      if (strings !== '' && operator !== 'BI') text += `${strings} `;
    });
    for (const xObject of getValues(getDict(getDict(stream.dict, 'Resources'), 'XObject'))) {
      if (xObject instanceof PDFStream) streams.add(xObject);
    }
  }
  return text;
}

function listTextValues(annotation: PDFDict): (PDFObject | undefined)[] {
  const { context } = annotation;
  const values = listFieldChain(annotation).flatMap((dict) =>
    TEXT_KEYS.flatMap((key) => getElements(dict, key)),
  );
  // A choice is a string, or a pair of its export value and its label.
  return [...values, ...getValues(getDict(annotation, 'MK'))].flatMap((value) =>
    value instanceof PDFArray ? value.asArray().map((entry) => context.lookup(entry)) : [value],
  );
}

/** Returns the text of the page's annotations and form fields, which the page's text omits. */
export async function readAnnotationTexts(
  page: PdfPage,
  control: JobControl,
): Promise<AnnotationText[]> {
  const annotationTexts: AnnotationText[] = [];
  for (const annotation of getDicts(page.node, 'Annots')) {
    await control.yieldControl();
    if (!isAnnotationDisplayed(annotation, page)) continue;
    const texts = [await readAppearanceText(annotation, control)];
    for (const value of listTextValues(annotation)) texts.push(await decodeValue(value, control));
    const text = texts.filter((entry) => entry !== '').join(ENTRY_SEPARATOR);
    if (text === '') continue;
    const field = listFieldChain(annotation).find((dict) => getValue(dict, 'V'));
    const fieldValue = await decodeValue(getValue(field, 'V'), control);
    annotationTexts.push({ text, fieldValue, rect: getAnnotationRect(annotation, page) });
  }
  return annotationTexts;
}
