import { PDFStream, type PDFDict } from 'pdf-lib';

import type { PixelSize } from '@/lib/model/geometry';
import type { JobControl } from '@/lib/model/job';
import { POINTS_PER_INCH } from '@/lib/model/pixelSize';

import { traceContent, type PaintedImage } from './content/traceContent';
import { intersectBoxes, transformBox, type Box } from './matrix';
import { getDict, getName } from './objects';
import { getPageGeometry } from './pageGeometry';
import type { PdfPage } from './pdfFile';

interface PageImage extends PixelSize {
  dpi: number;
  /** The area that it covers, in 0-1 of the page. */
  coverage: number;
}

export interface PageInspection {
  /** Images cover most of the page, and it has no invisible text layer. */
  isScanned: boolean;
  /** Images cover most of the page, and it has an invisible text layer. */
  hasTextLayer: boolean;
  largestImage: PageImage | null;
}

const MIN_SCANNED_COVERAGE = 0.5;
/** Some OCR programs hide their text under the page image, instead of making it invisible. */
const MIN_HIDING_COVERAGE = 0.95;
/** More text operations than a header or a stamp has. */
const MIN_HIDDEN_TEXT_COUNT = 10;

export async function inspectPage(page: PdfPage, control: JobControl): Promise<PageInspection> {
  const inspection: PageInspection = { isScanned: false, hasTextLayer: false, largestImage: null };
  if (hasOnlyText(getDict(page.node, 'Resources'))) return inspection;

  const { box } = getPageGeometry(page);
  let totalCoverage = 0;
  let textCount = 0;
  let hasHiddenText = false;
  await traceContent(page, control, {
    onText(isInvisible) {
      textCount += 1;
      hasHiddenText ||= isInvisible;
    },
    onImage(image) {
      const coverage = getCoverage(image, box);
      // The strips of a scan add up. Translucent images, such as watermarks, lie over each other.
      totalCoverage = image.hasSoftMask
        ? Math.max(totalCoverage, coverage)
        : totalCoverage + coverage;
      hasHiddenText ||= coverage >= MIN_HIDING_COVERAGE && textCount >= MIN_HIDDEN_TEXT_COUNT;
      if (coverage === 0) return;
      const { widthPx, heightPx } = image;
      const dpi = Math.sqrt((widthPx * heightPx) / getImageArea(image)) * POINTS_PER_INCH;
      const candidate = { widthPx, heightPx, dpi, coverage };
      if (isLargerImage(candidate, inspection.largestImage)) inspection.largestImage = candidate;
    },
  });
  if (totalCoverage <= MIN_SCANNED_COVERAGE) return inspection;
  return { ...inspection, isScanned: !hasHiddenText, hasTextLayer: hasHiddenText };
}

/** Copiers lay a sharp text mask over a coarse background: of such layers, the sharpest counts. */
function isLargerImage(image: PageImage, other: PageImage | null): boolean {
  if (!other) return true;
  const areLayers = Math.min(image.coverage, other.coverage) > MIN_SCANNED_COVERAGE;
  return areLayers ? image.dpi > other.dpi : image.coverage > other.coverage;
}

/**
 * Tells from the resources alone, which saves decoding the content. A page without fonts is not
 * ruled out, because it may consist of inline images.
 */
function hasOnlyText(pageResources: PDFDict | undefined): boolean {
  let hasFont = false;
  // The loop also visits the resources that are added while it runs.
  const resourceDicts = new Set([pageResources]);
  for (const resources of resourceDicts) {
    hasFont ||= getDict(resources, 'Font') !== undefined;
    for (const entry of getDict(resources, 'XObject')?.values() ?? []) {
      const xObject = resources?.context.lookup(entry);
      if (!(xObject instanceof PDFStream)) continue;
      if (getName(xObject.dict, 'Subtype') === 'Image') return false;
      resourceDicts.add(getDict(xObject.dict, 'Resources'));
    }
  }
  return hasFont;
}

/** Returns the fraction of `pageBox` that the image covers. */
function getCoverage(image: PaintedImage, pageBox: Box): number {
  const visibleBounds = intersectBoxes(transformBox(image.matrix, [0, 0, 1, 1]), pageBox);
  if (!visibleBounds) return 0;
  return Math.min(getImageArea(image), getBoxArea(visibleBounds)) / getBoxArea(pageBox);
}

function getImageArea({ matrix: [a, b, c, d] }: PaintedImage): number {
  return Math.abs(a * d - b * c);
}

function getBoxArea([left, bottom, right, top]: Box): number {
  return (right - left) * (top - bottom);
}
