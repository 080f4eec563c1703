import { readFileSync } from 'node:fs';

import { memoizeLoader } from '@/dev/common/memoizeLoader';
import { createParagraphFonts } from '@/dev/common/paragraphFonts';
import type { Graphics } from '@/lib/services/graphics';

import { BUNDLED_FONT_FILES, findSystemFonts } from './fontFiles';
import { requirePackage } from './requirePackage';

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
  // The phone's binding reads the whole underlying buffer of a view.
  const createData = Skia.Data.fromBytes.bind(Skia.Data);
  Skia.Data.fromBytes = (bytes) => createData(new Uint8Array(bytes.buffer));
  return {
    ...requirePackage('@shopify/react-native-skia/lib/commonjs/skia/types'),
    Skia,
    loadFonts: memoizeLoader(async () =>
      createParagraphFonts(Skia, readFonts(BUNDLED_FONT_FILES), readFonts(findSystemFonts())),
    ),
  };
});
