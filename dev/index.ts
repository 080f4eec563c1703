import '@expo/metro-runtime';

import { createBrowserServices } from './browser/services';
import { getElement } from './preview/getElement';
import { startApp } from './preview/startApp';

/** Larger than a phone in either orientation. */
const DESKTOP_MEDIA_QUERY = '(min-width: 760px) and (min-height: 520px)';

async function startPreview(): Promise<void> {
  const isFramed = window.parent !== window;
  if (!isFramed && matchMedia(DESKTOP_MEDIA_QUERY).matches) {
    // A frame gives the app a phone's window size, which its modals and dimensions follow.
    document.body.dataset.layout = 'desktop';
    getElement<HTMLDetailsElement>('preview-panel').open = true;
    getElement<HTMLIFrameElement>('phone-frame').src = location.pathname + location.search;
    return;
  }
  document.body.dataset.layout = isFramed ? 'framed' : 'phone';
  await startApp(await createBrowserServices());
}

void startPreview();
