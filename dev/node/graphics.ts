import { readFileSync } from 'node:fs';

import { memoizeLoader } from '@/dev/common/memoizeLoader';
import { createParagraphFonts } from '@/dev/common/paragraphFonts';
import type { BundledFontFamily, Graphics } from '@/lib/services/graphics';

import { requirePackage } from './requirePackage';
import { findSystemFonts } from './systemFonts';

const BUNDLED_FONT_FILES: Record<BundledFontFamily, string> = {
  Inter: '@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf',
  'Inter Bold': '@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf',
  'Dancing Script': '@expo-google-fonts/dancing-script/400Regular/DancingScript_400Regular.ttf',
  'Great Vibes': '@expo-google-fonts/great-vibes/400Regular/GreatVibes_400Regular.ttf',
  Caveat: '@expo-google-fonts/caveat/400Regular/Caveat_400Regular.ttf',
};

function readFonts(fileByFamily: Record<string, string>): Record<string, Uint8Array> {
  return Object.fromEntries(
    Object.entries(fileByFamily).map(([family, file]) => [
      family,
      readFileSync(requirePackage.resolve(file)),
    ]),
  );
}

/** React Native Skia's API over CanvasKit. It needs WebAssembly, which `node --jitless` lacks. */
export const loadNodeGraphics = memoizeLoader(async (): Promise<Graphics> => {
  const canvasKit = await requirePackage('canvaskit-wasm/bin/full/canvaskit')();
  const { JsiSkApi } = requirePackage('@shopify/react-native-skia/lib/commonjs/skia/web');
  const Skia: Graphics['Skia'] = JsiSkApi(canvasKit);
  return {
    ...requirePackage('@shopify/react-native-skia/lib/commonjs/skia/types'),
    Skia,
    loadFonts: memoizeLoader(async () =>
      createParagraphFonts(Skia, readFonts(BUNDLED_FONT_FILES), readFonts(findSystemFonts())),
    ),
  };
});
