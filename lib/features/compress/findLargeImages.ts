import { PDFBool, PDFRef, PDFStream, type PDFDict, type PDFObject } from 'pdf-lib';

import type { JobControl } from '@/lib/model/job';
import type { PdfImage } from '@/lib/pdf/images/embedJpeg';
import {
  getArray,
  getDict,
  getDicts,
  getName,
  getNumber,
  getStream,
  getValue,
} from '@/lib/pdf/objects';
import type { PdfFile } from '@/lib/pdf/pdfFile';

export interface LargeImage extends PdfImage {
  stream: PDFStream;
  /** The first page that has it among its resources. */
  pageIndex: number;
}

/** Icons and rules: JPEG would blur them and save next to nothing. */
const MIN_IMAGE_SIZE_BYTES = 8000;

/** Lists the images worth re-encoding, in the pages and their forms, patterns and annotations. */
export async function findLargeImages(pdf: PdfFile, control: JobControl): Promise<LargeImage[]> {
  const images: LargeImage[] = [];
  const visitedObjects = new Set<PDFObject>();

  function listUnvisitedValues(dict: PDFDict | undefined): PDFObject[] {
    if (!dict || visitedObjects.has(dict)) return [];
    visitedObjects.add(dict);
    return dict.values();
  }

  function listResources(owner: PDFDict): PDFObject[] {
    const resources = getDict(owner, 'Resources');
    return ['XObject', 'Pattern'].flatMap((key) => listUnvisitedValues(getDict(resources, key)));
  }

  for (const [pageIndex, { node }] of pdf.pages.entries()) {
    await control.yieldControl();
    const appearances = getDicts(node, 'Annots').map((annotation) => getDict(annotation, 'AP'));
    // The loop also visits the entries that are added while it runs.
    const entries = [...listResources(node), ...appearances.flatMap(listUnvisitedValues)];
    for (const ref of entries) {
      const stream = pdf.context.lookup(ref);
      if (!(ref instanceof PDFRef && stream instanceof PDFStream)) continue;
      if (visitedObjects.has(stream)) continue;
      visitedObjects.add(stream);
      await control.yieldControl();
      for (const entry of listResources(stream.dict)) entries.push(entry);
      const widthPx = getNumber(stream.dict, 'Width') ?? 0;
      const heightPx = getNumber(stream.dict, 'Height') ?? 0;
      if (widthPx >= 1 && heightPx >= 1 && isWorthEncoding(stream)) {
        images.push({ ref, stream, widthPx, heightPx, pageIndex });
      }
    }
  }
  return images;
}

function isWorthEncoding(stream: PDFStream): boolean {
  const { dict } = stream;
  const isBilevel =
    getNumber(dict, 'BitsPerComponent') === 1 || getValue(dict, 'ImageMask') === PDFBool.True;
  return (
    getName(dict, 'Subtype') === 'Image' &&
    stream.getContentsSize() >= MIN_IMAGE_SIZE_BYTES &&
    !isBilevel &&
    !hasTransparencyInSamples(dict)
  );
}

/** A colour key, an alpha channel or a matte needs the exact samples. A separate mask does not. */
function hasTransparencyInSamples(dict: PDFDict): boolean {
  return (
    getArray(dict, 'Mask') !== undefined ||
    (getNumber(dict, 'SMaskInData') ?? 0) !== 0 ||
    getArray(getStream(dict, 'SMask')?.dict, 'Matte') !== undefined
  );
}

export function sumImageSizes(images: LargeImage[]): number {
  return images.reduce((sizeBytes, { stream }) => sizeBytes + stream.getContentsSize(), 0);
}
