import { memoizeLoader } from '@/dev/common/memoizeLoader';

/** The names of the files that `scripts/copyVendorFiles.ts` copies. Font keys are family names. */
export interface VendorManifest {
  engineFiles: string[];
  bundledFonts: Record<string, string>;
  fallbackFonts: Record<string, string>;
}

const bytesByName = new Map<string, Promise<ArrayBuffer>>();

async function fetchVendorFile(name: string): Promise<ArrayBuffer> {
  const response = await fetch(`/vendor/${name}`);
  if (!response.ok) throw new Error(`Fetching ${response.url} gave status ${response.status}`);
  return response.arrayBuffer();
}

/** Fetches a file once, and keeps it in memory. */
export function loadVendorFile(name: string): Promise<ArrayBuffer> {
  const bytes = bytesByName.get(name) ?? fetchVendorFile(name);
  bytesByName.set(name, bytes);
  return bytes;
}

/** The browser keeps an imported module, so only the first call uses the network. */
export function importVendorModule<Module>(name: string): Promise<Module> {
  const url = `${location.origin}/vendor/${name}`;
  return import(/* @metro-ignore */ url);
}

export const loadVendorManifest = memoizeLoader(async (): Promise<VendorManifest> =>
  JSON.parse(new TextDecoder().decode(await loadVendorFile('manifest.json'))),
);

/** Loads everything that the phone has in its package, so that the network can be cut afterwards. */
export async function preloadVendorFiles(): Promise<void> {
  const { engineFiles, bundledFonts, fallbackFonts } = await loadVendorManifest();
  const names = [...engineFiles, ...Object.values(bundledFonts), ...Object.values(fallbackFonts)];
  await Promise.all([
    ...names.map((name) =>
      name.endsWith('.js') ? importVendorModule(name) : loadVendorFile(name),
    ),
    // The app declares some fonts before it draws with them, and the browser waits for that.
    ...Array.from(document.fonts, (font) => font.load()),
  ]);
}
