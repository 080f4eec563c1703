import { PDFName, PDFStream } from 'pdf-lib';

import { hasErrorCode } from '@/lib/model/errors';
import type { PixelSize } from '@/lib/model/geometry';
import type { JobControl } from '@/lib/model/job';
import { getLongSidePx } from '@/lib/model/pixelSize';
import { getContentStreams, readContent } from '@/lib/pdf/content/readContent';
import { visitOperations } from '@/lib/pdf/content/visitOperations';
import { readStreamChunk } from '@/lib/pdf/fileStream';
import { readJpegHeader } from '@/lib/pdf/images/readJpegHeader';
import { IDENTITY_MATRIX, type Matrix, multiplyMatrices } from '@/lib/pdf/matrix';
import { getDict, getElements } from '@/lib/pdf/objects';
import { getPageGeometry } from '@/lib/pdf/pageGeometry';
import type { PdfPage } from '@/lib/pdf/pdfFile';
import { parseName } from '@/lib/pdf/syntax/parseObject';

/** Any other entry of an image, such as a mask or a decode array, may change how it looks. */
const PLAIN_IMAGE_KEYS = 'Type Subtype Name Width Height BitsPerComponent ColorSpace Filter Length'
  .split(' ')
  .map(PDFName.of);
const PLAIN_COLOR_SPACES = ['DeviceRGB', 'DeviceGray', 'ICCBased'].map(PDFName.of);
const CMYK_COMPONENT_COUNT = 4;
const SINGLE_IMAGE_OPERATORS = /^(q |cm )*Do( Q)*$/;
const MAX_CONTENT_SIZE_BYTES = 1024;
const MAX_OFFSET_PT = 0.5;
const MAX_SIZE_ERROR_PX = 4;

/** Returns the XObject's name token and matrix, when painting it is all that the content does. */
async function findOnlyXObject(
  page: PdfPage,
  control: JobControl,
): Promise<{ nameToken: string; matrix: Matrix } | null> {
  const streams = getContentStreams(page);
  if (streams.some((stream) => stream.getContentsSize() > MAX_CONTENT_SIZE_BYTES)) return null;
  const operators: string[] = [];
  const xObject = { nameToken: '', matrix: IDENTITY_MATRIX };
  await visitOperations(await readContent(streams, control), control, (operator, operands) => {
    operators.push(operator);
    if (operator === 'Do') xObject.nameToken = operands.join();
    if (operator === 'cm') {
      xObject.matrix = multiplyMatrices(operands.map(Number) as Matrix, xObject.matrix);
    }
  });
  return SINGLE_IMAGE_OPERATORS.test(operators.join(' ')) ? xObject : null;
}

function fillsPageUpright(page: PdfPage, matrix: Matrix): boolean {
  const { widthPt, heightPt, displayMatrix } = getPageGeometry(page);
  return multiplyMatrices([widthPt, 0, 0, heightPt, 0, 0], displayMatrix).every(
    (value, index) => Math.abs(value - (matrix[index] ?? NaN)) < MAX_OFFSET_PT,
  );
}

function hasPlainEntries({ dict }: PDFStream): boolean {
  const [colorSpace] = getElements(dict, 'ColorSpace');
  return (
    dict.keys().every((key) => PLAIN_IMAGE_KEYS.includes(key)) &&
    PLAIN_COLOR_SPACES.some((name) => name === colorSpace) &&
    getElements(dict, 'Filter').join() === '/DCTDecode'
  );
}

function hasPlainHeader(image: PDFStream, size: PixelSize): boolean {
  try {
    const header = readJpegHeader((offset, length) => readStreamChunk(image, offset, length));
    const hasSize = Math.abs(getLongSidePx(header) - getLongSidePx(size)) <= MAX_SIZE_ERROR_PX;
    // Skia applies an EXIF orientation, which a PDF viewer ignores.
    return hasSize && !header.hasExif && header.componentCount !== CMYK_COMPONENT_COUNT;
  } catch (error) {
    // The renderer repairs some damaged headers.
    if (hasErrorCode(error, 'Corrupt')) return false;
    throw error;
  }
}

/**
 * Returns the image when the displayed page is exactly one JPEG of `size`, as in most scans. Reading
 * that saves rendering the page, encoding the render, and the loss of a second compression.
 */
export async function findPageJpeg(
  page: PdfPage,
  size: PixelSize,
  control: JobControl,
): Promise<PDFStream | null> {
  if (getElements(page.node, 'Annots').length > 0) return null;
  const xObject = await findOnlyXObject(page, control);
  if (!xObject || !fillsPageUpright(page, xObject.matrix)) return null;
  const xObjects = getDict(getDict(page.node, 'Resources'), 'XObject');
  const image = xObjects?.lookup(parseName(xObject.nameToken));
  if (!(image instanceof PDFStream)) return null;
  return hasPlainEntries(image) && hasPlainHeader(image, size) ? image : null;
}
