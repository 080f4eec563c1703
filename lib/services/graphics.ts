import type * as SkiaPackage from '@shopify/react-native-skia';

export type BundledFontFamily =
  'Inter' | 'Inter Bold' | 'Dancing Script' | 'Great Vibes' | 'Caveat';

export interface ParagraphFonts {
  /** Holds each `BundledFontFamily` under that name. */
  provider: SkiaPackage.SkTypefaceFontProvider;
  /** Families to list after a bundled one, so that other scripts have glyphs. */
  fallbackFamilies: string[];
}

/** The Skia API and the enums that it takes. `lib/` cannot import them: the package loads React Native. */
type SkiaExports = Pick<
  typeof SkiaPackage,
  | 'Skia'
  | 'AlphaType'
  | 'BlendMode'
  | 'ColorType'
  | 'FilterMode'
  | 'ImageFormat'
  | 'MipmapMode'
  | 'PaintStyle'
  | 'StrokeCap'
  | 'StrokeJoin'
  | 'TextAlign'
  | 'TextDirection'
>;

export interface Graphics extends SkiaExports {
  /** Loads the fonts on the first call, and returns the same value afterwards. */
  loadFonts(): Promise<ParagraphFonts>;
}
