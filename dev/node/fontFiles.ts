import { existsSync } from 'node:fs';

import type { BundledFontFamily } from '@/lib/services/graphics';

export const BUNDLED_FONT_FILES: Record<BundledFontFamily, string> = {
  Inter: '@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf',
  'Inter Bold': '@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf',
  'Dancing Script': '@expo-google-fonts/dancing-script/400Regular/DancingScript_400Regular.ttf',
  'Great Vibes': '@expo-google-fonts/great-vibes/400Regular/GreatVibes_400Regular.ttf',
  Caveat: '@expo-google-fonts/caveat/400Regular/Caveat_400Regular.ttf',
};

/** Files of Debian's fonts-noto-core and fonts-noto-cjk: the families that Android falls back to. */
const FONT_PATH_BY_FAMILY = {
  'Noto Sans Arabic': '/usr/share/fonts/truetype/noto/NotoSansArabic-Regular.ttf',
  'Noto Sans Hebrew': '/usr/share/fonts/truetype/noto/NotoSansHebrew-Regular.ttf',
  'Noto Sans Devanagari': '/usr/share/fonts/truetype/noto/NotoSansDevanagari-Regular.ttf',
  'Noto Sans Bengali': '/usr/share/fonts/truetype/noto/NotoSansBengali-Regular.ttf',
  'Noto Sans Tamil': '/usr/share/fonts/truetype/noto/NotoSansTamil-Regular.ttf',
  'Noto Sans Thai': '/usr/share/fonts/truetype/noto/NotoSansThai-Regular.ttf',
  'Noto Sans Armenian': '/usr/share/fonts/truetype/noto/NotoSansArmenian-Regular.ttf',
  'Noto Sans Georgian': '/usr/share/fonts/truetype/noto/NotoSansGeorgian-Regular.ttf',
  'Noto Sans Ethiopic': '/usr/share/fonts/truetype/noto/NotoSansEthiopic-Regular.ttf',
  'Noto Sans Symbols': '/usr/share/fonts/truetype/noto/NotoSansSymbols2-Regular.ttf',
  'Noto Sans CJK': '/usr/share/fonts/opentype/noto/NotoSansCJK-Regular.ttc',
  'Noto Color Emoji': '/usr/share/fonts/truetype/noto/NotoColorEmoji.ttf',
};

/** Returns the path of each fallback family that is installed. */
export function findSystemFonts(): Record<string, string> {
  return Object.fromEntries(
    Object.entries(FONT_PATH_BY_FAMILY).filter(([, path]) => existsSync(path)),
  );
}
