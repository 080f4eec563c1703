import type { SkCanvas } from '@shopify/react-native-skia';

import { drawRaster, encodeRaster, withRaster } from '@/lib/graphics/raster';
import type { PixelSize } from '@/lib/model/geometry';
import type { Graphics, ParagraphFonts } from '@/lib/services/graphics';

import type { SamplePage, TextBlock } from './samplePage';

/** A4 at 150 dpi, which passes the size rule of the quality gate. */
const DEFAULT_WIDTH_PX = 1240;
const PAPER_COLOR = '#FBFAF6';
const BLUR_SIGMA_PT = 2.4;

export interface PageImageOptions {
  widthPx?: number;
  isBlurred?: boolean;
}

function drawText(
  { Skia }: Graphics,
  fonts: ParagraphFonts,
  canvas: SkCanvas,
  block: TextBlock,
): void {
  const builder = Skia.ParagraphBuilder.Make({}, fonts.provider);
  builder.pushStyle({
    color: Skia.Color(block.color),
    fontFamilies: [block.isBold ? 'Inter Bold' : 'Inter', ...fonts.fallbackFamilies],
    // Inter is wider than the Helvetica that the layouts are measured for.
    fontSize: block.sizePt * 0.94,
  });
  const paragraph = builder.addText(block.text).build();
  paragraph.layout(10_000);
  const leftPt = block.isRightAligned ? block.xPt - paragraph.getLongestLine() : block.xPt;
  paragraph.paint(canvas, leftPt, block.yPt - block.sizePt * 0.9);
  paragraph.dispose();
}

/** Draws `page` as a scanner would deliver it: a JPEG file. */
export async function drawPageImage(
  graphics: Graphics,
  page: SamplePage,
  { widthPx = DEFAULT_WIDTH_PX, isBlurred = false }: PageImageOptions = {},
): Promise<Uint8Array> {
  const { Skia } = graphics;
  const fonts = await graphics.loadFonts();
  const scale = widthPx / page.widthPt;
  const size: PixelSize = { widthPx, heightPx: Math.round(page.heightPt * scale) };
  const image = drawRaster(graphics, size, (canvas) => {
    const paint = Skia.Paint();
    canvas.drawColor(Skia.Color(PAPER_COLOR));
    canvas.scale(scale, scale);
    if (isBlurred) {
      const layerPaint = Skia.Paint();
      layerPaint.setImageFilter(Skia.ImageFilter.MakeBlur(BLUR_SIGMA_PT, BLUR_SIGMA_PT, 0, null));
      canvas.saveLayer(layerPaint);
    }
    for (const box of page.boxes) {
      paint.setColor(Skia.Color(box.color));
      canvas.drawRect(Skia.XYWHRect(box.xPt, box.yPt, box.widthPt, box.heightPt), paint);
    }
    page.texts.forEach((block) => drawText(graphics, fonts, canvas, block));
    if (isBlurred) canvas.restore();
  });
  return withRaster(image, () => encodeRaster(graphics, image, { format: 'jpg', quality: 85 }));
}
