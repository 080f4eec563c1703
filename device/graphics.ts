import { Caveat_400Regular } from '@expo-google-fonts/caveat/400Regular';
import { DancingScript_400Regular } from '@expo-google-fonts/dancing-script/400Regular';
import { GreatVibes_400Regular } from '@expo-google-fonts/great-vibes/400Regular';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import {
  AlphaType,
  BlendMode,
  ColorType,
  FilterMode,
  ImageFormat,
  loadData,
  MipmapMode,
  PaintStyle,
  Skia,
  StrokeCap,
  StrokeJoin,
  TextAlign,
  TextDirection,
} from '@shopify/react-native-skia';

import type { BundledFontFamily, Graphics, ParagraphFonts } from '@/lib/services/graphics';

const ASSET_ID_BY_FAMILY: Record<BundledFontFamily, number> = {
  Inter: Inter_400Regular,
  'Inter Bold': Inter_700Bold,
  'Dancing Script': DancingScript_400Regular,
  'Great Vibes': GreatVibes_400Regular,
  Caveat: Caveat_400Regular,
};

let paragraphFonts: Promise<ParagraphFonts> | undefined;

async function loadParagraphFonts(): Promise<ParagraphFonts> {
  const provider = Skia.TypefaceFontProvider.Make();
  for (const [family, assetId] of Object.entries(ASSET_ID_BY_FAMILY)) {
    const typeface = await loadData(assetId, (data) =>
      Skia.Typeface.MakeFreeTypeFaceFromData(data),
    );
    if (!typeface) throw new Error(`Font family ${family} did not load`);
    provider.registerFont(typeface, family);
  }
  // A paragraph also searches the system font manager, by family and then by character.
  return { provider, fallbackFamilies: ['sans-serif'] };
}

export const graphics: Graphics = {
  Skia,
  AlphaType,
  BlendMode,
  ColorType,
  FilterMode,
  ImageFormat,
  MipmapMode,
  PaintStyle,
  StrokeCap,
  StrokeJoin,
  TextAlign,
  TextDirection,
  loadFonts: () => (paragraphFonts ??= loadParagraphFonts()),
};
