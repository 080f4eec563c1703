import { PDFName, PDFStream, PDFString } from 'pdf-lib';

import type { JobControl } from '@/lib/model/job';
import { getDict, getDicts, getStream } from '@/lib/pdf/objects';
import type { PdfFile } from '@/lib/pdf/pdfFile';

import { createAllowlist, deleteKeys, retainKeys } from './dictEntries';
import { pruneResources } from './pruneResources';
import { sanitizeAnnotations } from './sanitizeAnnotations';

const CATALOG_KEYS = createAllowlist('Type Version PageLayout AcroForm OCProperties OutputIntents');
const PAGE_KEYS = createAllowlist(
  `Type MediaBox CropBox BleedBox TrimBox ArtBox Rotate UserUnit Resources Contents Group Annots`,
);
/** The entries of images, form XObjects, tiling patterns and mesh shadings that affect painting. */
const STREAM_KEYS = createAllowlist(
  `Length Filter DecodeParms Type Subtype OC
   Width Height ColorSpace BitsPerComponent Intent ImageMask Mask Decode Interpolate SMask
   SMaskInData Matte
   FormType BBox Matrix Resources Group
   PatternType PaintType TilingType XStep YStep
   ShadingType Background AntiAlias BitsPerCoordinate BitsPerFlag VerticesPerRow Function`,
);
const LAYER_PROPERTIES_KEYS = createAllowlist('OCGs D');
const LAYER_CONFIGURATION_KEYS = createAllowlist('BaseState ON OFF Intent AS RBGroups Locked');
const LAYER_KEYS = createAllowlist('Type Intent Usage');
const LAYER_USAGE_KEYS = createAllowlist('Export Zoom Print View PageElement');

/** Each layer keeps its visibility and loses its name, which may describe removed content. */
function sanitizeLayers({ catalog }: PdfFile): void {
  const properties = getDict(catalog, 'OCProperties');
  retainKeys(properties, LAYER_PROPERTIES_KEYS);
  retainKeys(getDict(properties, 'D'), LAYER_CONFIGURATION_KEYS);
  for (const [index, layer] of getDicts(properties, 'OCGs').entries()) {
    retainKeys(layer, LAYER_KEYS);
    retainKeys(getDict(layer, 'Usage'), LAYER_USAGE_KEYS);
    layer.set(PDFName.of('Name'), PDFString.of(`Layer ${index + 1}`));
  }
}

function sanitizeStream({ dict }: PDFStream): void {
  retainKeys(dict, STREAM_KEYS);
  retainKeys(getStream(dict, 'SMask')?.dict, STREAM_KEYS);
  retainKeys(getStream(dict, 'Mask')?.dict, STREAM_KEYS);
}

/**
 * Reduces `pdf` to what its pages display, by allowlist. The writer then omits everything else,
 * because it is unreachable. Labels and web links that `isSensitive` accepts are removed too.
 */
export async function sanitizePdf(
  pdf: PdfFile,
  control: JobControl,
  isSensitive: (text: string) => boolean,
): Promise<void> {
  await sanitizeAnnotations(pdf, control, isSensitive);
  for (const page of pdf.pages) {
    await control.yieldControl();
    retainKeys(page.node, PAGE_KEYS);
  }
  for (const resource of await pruneResources(pdf, control)) {
    await control.yieldControl();
    if (resource instanceof PDFStream) sanitizeStream(resource);
    else deleteKeys(resource, ['Metadata']);
  }
  sanitizeLayers(pdf);
  retainKeys(pdf.catalog, CATALOG_KEYS);
  pdf.context.trailerInfo = { Root: pdf.context.trailerInfo.Root };
}
