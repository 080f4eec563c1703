import type { Graphics, ParagraphFonts } from '@/lib/services/graphics';

type FontFiles = Record<string, Uint8Array>;

/** CanvasKit has no system fonts, so the fallbacks are registered too. Keys are family names. */
export function createParagraphFonts(
  Skia: Graphics['Skia'],
  bundledFonts: FontFiles,
  fallbackFonts: FontFiles,
): ParagraphFonts {
  const provider = Skia.TypefaceFontProvider.Make();
  for (const [family, bytes] of Object.entries({ ...bundledFonts, ...fallbackFonts })) {
    const typeface = Skia.Typeface.MakeFreeTypeFaceFromData(Skia.Data.fromBytes(bytes));
    if (!typeface) throw new Error(`Skia cannot read the font file of family ${family}`);
    provider.registerFont(typeface, family);
  }
  // Inter covers Latin, Greek and Cyrillic, as the phone's default font does.
  return { provider, fallbackFamilies: ['Inter', ...Object.keys(fallbackFonts)] };
}
