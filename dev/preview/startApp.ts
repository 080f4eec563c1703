import { registerRootComponent } from 'expo';

import type { BrowserServices } from '@/dev/browser/services';

import { connectControlPanel, SAMPLES_QUERY } from './controlPanel';
import { installMouseWheel } from './mouseWheel';
import { createPreviewControl } from './previewControl';
import { installBackHandler } from './systemBack';

/** Leaves the first screen time to load before the larger files are fetched. */
const PRELOAD_DELAY_MS = 3000;

export async function startApp(services: BrowserServices): Promise<void> {
  const control = createPreviewControl(services);
  window.previewControl = control;
  installBackHandler();
  installMouseWheel();
  connectControlPanel(control);
  if (location.search === SAMPLES_QUERY) {
    history.replaceState(null, '', '/');
    await control.importSamples();
  }
  await window.beforeAppStart?.();
  // At import, Skia captures the CanvasKit that the services load, and expo-router the location.
  const { createRoot } = await import('@/context/createRoot');
  registerRootComponent(createRoot(services));
  setTimeout(control.preloadVendorFiles, PRELOAD_DELAY_MS);
}
