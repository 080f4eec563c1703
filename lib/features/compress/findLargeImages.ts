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
import { MAX_RENDER_PIXEL_COUNT } from '@/lib/services/pdfEngine';

export interface LargeImage extends PdfImage {
  stream: PDFStream;
  /** The first page that has it among its resources. */
  pageIndex: number;
  isResizable: boolean;
}

/** Icons and rules: JPEG would blur them and save few bytes. */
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
      const image = {
        ref,
        stream,
        pageIndex,
        widthPx: getNumber(stream.dict, 'Width') ?? 0,
        heightPx: getNumber(stream.dict, 'Height') ?? 0,
        isResizable: !hasMatte(stream.dict),
      };
      if (shouldReencode(image)) images.push(image);
    }
  }
  return images;
}

function shouldReencode(image: LargeImage): boolean {
  const { stream } = image;
  const { dict } = stream;
  const isBilevel =
    getNumber(dict, 'BitsPerComponent') === 1 || getValue(dict, 'ImageMask') === PDFBool.True;
  return (
    getName(dict, 'Subtype') === 'Image' &&
    stream.getContentsSize() >= MIN_IMAGE_SIZE_BYTES &&
    Math.min(image.widthPx, image.heightPx) >= 1 &&
    (image.isResizable || canKeepMatte(image)) &&
    !isBilevel &&
    !hasTransparencyInSamples(dict)
  );
}

/** A colour key or an alpha channel needs the exact samples. A soft mask overrides both. */
function hasTransparencyInSamples(dict: PDFDict): boolean {
  if (getStream(dict, 'SMask')) return false;
  return getArray(dict, 'Mask') !== undefined || (getNumber(dict, 'SMaskInData') ?? 0) !== 0;
}

/** Office programs write these. The image must keep the size and colour space of its mask's matte. */
function hasMatte(dict: PDFDict): boolean {
  return getArray(getStream(dict, 'SMask')?.dict, 'Matte') !== undefined;
}

function canKeepMatte({ stream, widthPx, heightPx }: LargeImage): boolean {
  const isRgb = getName(stream.dict, 'ColorSpace') === 'DeviceRGB';
  return isRgb && widthPx * heightPx <= MAX_RENDER_PIXEL_COUNT;
}

export function sumImageSizes(images: LargeImage[]): number {
  return images.reduce((sizeBytes, { stream }) => sizeBytes + stream.getContentsSize(), 0);
}
