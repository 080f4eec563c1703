import type { SkImage, SkParagraph } from '@shopify/react-native-skia';

import type { PixelRect } from '@/lib/model/geometry';
import type { JobControl } from '@/lib/model/job';
import { limitPixelCount, POINTS_PER_INCH, scalePixelSize } from '@/lib/model/pixelSize';
import type { BundledFontFamily, Graphics } from '@/lib/services/graphics';

import { RIGHT_TO_LEFT_BLOCKS } from '@/lib/text/characterClasses';
import { findVisibleRect } from './alphaChannel';
import { encodeInlineImage, type InlineImage } from './inlineImage';
import { encodeMaskedImage, type MaskedImage } from './maskedImage';
import { drawRaster, withRaster } from './raster';

export interface StyledText {
  text: string;
  fontFamily: BundledFontFamily;
  /** `#RRGGBB`. */
  color: string;
}

export interface MeasuredText extends StyledText {
  /** The bounds of the glyphs at `LAYOUT_FONT_SIZE_PX`, from the paragraph's top-left corner. */
  inkRect: PixelRect;
}

export interface TextPreview {
  measuredText: MeasuredText;
  preview: InlineImage;
}

/** Text is laid out at this size and then scaled, so every resolution shows the same shapes. */
export const LAYOUT_FONT_SIZE_PX = 64;

export const NO_VISIBLE_TEXT_MESSAGE = 'Enter at least one visible character';

/** Swashes and stacked accents extend beyond the line box, by up to about one em. */
const MAX_OVERHANG_PX = 1.5 * LAYOUT_FONT_SIZE_PX;
const UNWRAPPED_LINE_WIDTH_PX = 100_000;
const OUTPUT_DPI = 300;
const MAX_OUTPUT_PIXEL_COUNT = 4_000_000;
const MAX_PREVIEW_PIXEL_COUNT = 200_000;
const MAX_PREVIEW_SCALE = 4;

/** Matches when the first letter is of a right-to-left script: rule P2 of Unicode's bidi algorithm. */
const RIGHT_TO_LEFT_PATTERN = new RegExp(`^\\P{L}*(?=\\p{L})[${RIGHT_TO_LEFT_BLOCKS}]`, 'u');

async function createParagraph(graphics: Graphics, styledText: StyledText): Promise<SkParagraph> {
  const { Skia, TextAlign, TextDirection } = graphics;
  const { text, fontFamily, color } = styledText;
  const { provider, fallbackFamilies } = await graphics.loadFonts();
  // The phone's binding throws on a style property that is present but undefined.
  const paragraphStyle = {
    disableHinting: true,
    textAlign: TextAlign.Left,
    textDirection: RIGHT_TO_LEFT_PATTERN.test(text) ? TextDirection.RTL : TextDirection.LTR,
  };
  // CanvasKit ignores the paragraph style's `textStyle`, so the style is pushed.
  const paragraph = Skia.ParagraphBuilder.Make(paragraphStyle, provider)
    .pushStyle({
      color: Skia.Color(color),
      fontFamilies: [fontFamily, 'Inter', ...fallbackFamilies],
      fontSize: LAYOUT_FONT_SIZE_PX,
      fontStyle: { weight: fontFamily === 'Inter Bold' ? 700 : 400 },
    })
    .addText(text.replace(/\s+/g, ' ').trim())
    .build();
  paragraph.layout(UNWRAPPED_LINE_WIDTH_PX);
  return paragraph;
}

/** Lays the text out on one line. Resolves with null when none of its characters is visible. */
export async function measureText(
  graphics: Graphics,
  styledText: StyledText,
): Promise<MeasuredText | null> {
  const paragraph = await createParagraph(graphics, styledText);
  const size = {
    widthPx: Math.ceil(Math.max(0, paragraph.getLongestLine())) + 2 * MAX_OVERHANG_PX,
    heightPx: Math.ceil(paragraph.getHeight()) + 2 * MAX_OVERHANG_PX,
  };
  const image = drawRaster(graphics, size, (canvas) =>
    paragraph.paint(canvas, MAX_OVERHANG_PX, MAX_OVERHANG_PX),
  );
  paragraph.dispose();
  const visibleRect = await withRaster(image, () => findVisibleRect(graphics, image));
  if (!visibleRect) return null;

  // The 1 px margin holds what rounds away at this size but shows at a larger one.
  const inkRect = {
    leftPx: visibleRect.leftPx - MAX_OVERHANG_PX - 1,
    topPx: visibleRect.topPx - MAX_OVERHANG_PX - 1,
    widthPx: visibleRect.widthPx + 2,
    heightPx: visibleRect.heightPx + 2,
  };
  return { ...styledText, inkRect };
}

async function drawText(
  graphics: Graphics,
  measuredText: MeasuredText,
  scale: number,
  maxPixelCount: number,
): Promise<SkImage> {
  const { inkRect } = measuredText;
  const size = limitPixelCount(scalePixelSize(inkRect, scale), maxPixelCount);
  const paragraph = await createParagraph(graphics, measuredText);
  const image = drawRaster(graphics, size, (canvas) => {
    canvas.scale(size.widthPx / inkRect.widthPx, size.heightPx / inkRect.heightPx);
    paragraph.paint(canvas, -inkRect.leftPx, -inkRect.topPx);
  });
  paragraph.dispose();
  return image;
}

/**
 * Draws the image of `createTextImage` at screen resolution, which is cheap enough for each
 * keystroke. Resolves with null when none of the characters is visible.
 */
export async function renderTextPreview(
  graphics: Graphics,
  styledText: StyledText,
): Promise<TextPreview | null> {
  const measuredText = await measureText(graphics, styledText);
  if (!measuredText) return null;
  const image = await drawText(graphics, measuredText, MAX_PREVIEW_SCALE, MAX_PREVIEW_PIXEL_COUNT);
  const preview = await withRaster(image, () => encodeInlineImage(graphics, image));
  return { measuredText, preview };
}

/** Draws the text for printing at up to `widthPt` wide. */
export async function createTextImage(
  graphics: Graphics,
  measuredText: MeasuredText,
  widthPt: number,
  control?: JobControl,
): Promise<MaskedImage> {
  const widthPx = Math.ceil((widthPt / POINTS_PER_INCH) * OUTPUT_DPI);
  const scale = Math.max(1, widthPx / measuredText.inkRect.widthPx);
  const image = await drawText(graphics, measuredText, scale, MAX_OUTPUT_PIXEL_COUNT);
  return withRaster(image, () => encodeMaskedImage(graphics, image, measuredText.color, control));
}
