import type { PixelSize } from '@/lib/model/geometry';
import { getRenderRegion } from '@/lib/services/getRenderRegion';
import type { RenderRequest } from '@/lib/services/pdfEngine';

import { type PdfiumDocument, withPage } from './document';
import { getHeap } from './memory';

const FPDF_ANNOT = 0x01;
const FPDF_REVERSE_BYTE_ORDER = 0x10;
const OPAQUE_WHITE = 0xffffffff;

export interface RgbaPixels extends PixelSize {
  data: Uint8Array<ArrayBuffer>;
}

export function renderPixels(
  document: PdfiumDocument,
  pageIndex: number,
  request: RenderRequest,
): RgbaPixels {
  const { module, formAddress } = document;
  const { pageWidthPx, pageHeightPx } = request;
  const { leftPx, topPx, widthPx, heightPx } = getRenderRegion(request);
  if (![pageWidthPx, pageHeightPx, leftPx, topPx, widthPx, heightPx].every(Number.isInteger)) {
    throw new RangeError('The page size and region of a render must be whole pixels');
  }

  return withPage(document, pageIndex, (pageAddress) => {
    const bitmap = module.FPDFBitmap_Create(widthPx, heightPx, 1);
    const flags = FPDF_ANNOT | FPDF_REVERSE_BYTE_ORDER;
    const viewport = [-leftPx, -topPx, pageWidthPx, pageHeightPx] as const;
    module.FPDFBitmap_FillRect(bitmap, 0, 0, widthPx, heightPx, OPAQUE_WHITE);
    module.FORM_OnAfterLoadPage(pageAddress, formAddress);
    module.FPDF_RenderPageBitmap(bitmap, pageAddress, ...viewport, 0, flags);
    module.FPDF_FFLDraw(formAddress, bitmap, pageAddress, ...viewport, 0, flags);
    module.FORM_OnBeforeClosePage(pageAddress, formAddress);

    const bufferAddress = module.FPDFBitmap_GetBuffer(bitmap);
    const data = getHeap(module).slice(bufferAddress, bufferAddress + widthPx * heightPx * 4);
    module.FPDFBitmap_Destroy(bitmap);
    return { data, widthPx, heightPx };
  });
}
