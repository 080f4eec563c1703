import type { JobContext } from '@/lib/documents/context';
import { createDerivedDocument } from '@/lib/documents/createDerivedDocument';
import type { OpenDocument } from '@/lib/documents/openDocument';
import { createTextImage, measureText } from '@/lib/graphics/textImage';
import type { Document } from '@/lib/model/document';
import { getMaxPrintedWidth } from '@/lib/pdf/getMaxPrintedWidth';

import { drawWatermark } from './drawWatermark';
import { layOutWatermark } from './layOutWatermark';
import { styleWatermarkText, type WatermarkSpec, watermarkSpecSchema } from './watermarkSpec';

export async function watermarkDocument(
  context: JobContext,
  source: OpenDocument,
  watermarkSpec: WatermarkSpec,
): Promise<Document> {
  const { graphics } = context.services;
  const spec = watermarkSpecSchema.parse(watermarkSpec);
  const measuredText = await measureText(graphics, styleWatermarkText(spec.text));
  if (!measuredText) throw new RangeError('watermarkSpec.text has no visible character');

  return createDerivedDocument(context, source, 'watermark', async (pdf) => {
    const widthPt = await getMaxPrintedWidth(
      pdf.pages,
      context,
      (pageSize) => layOutWatermark(pageSize, measuredText.inkRect, spec).widthPt,
    );
    const image = await createTextImage(graphics, measuredText, widthPt, context);
    await drawWatermark(pdf, context, image, spec);
  });
}
