import type { ScannerPageKind } from '@/dev/samples/scannerPages';

import type { PreviewControl } from './previewControl';

export const SAMPLES_QUERY = '?samples';
const LOW_STORAGE_FREE_BYTES = 1000;

function applySettings(control: PreviewControl, form: HTMLFormElement): void {
  const values = new FormData(form);
  const scanner = values.get('scanner');
  if (scanner === 'cancelled' || scanner === 'unavailable' || scanner === 'pending') {
    control.services.scanner.setScript(scanner);
  } else {
    control.setScannerPages(scanner as ScannerPageKind, Number(values.get('pageCount')));
  }
  control.services.fileStore.setFreeBytes(values.has('lowStorage') ? LOW_STORAGE_FREE_BYTES : null);
}

/** Connects the panel of `public/index.html`. In the phone frame, it is the outer page's panel. */
export function connectControlPanel(control: PreviewControl): void {
  const form = window.parent.document.querySelector<HTMLFormElement>('#preview-controls');
  if (!form) throw new Error('The page has no element with id preview-controls');
  const actionByName: Record<string, () => unknown> = {
    loadSamples: () => location.assign(`/${SAMPLES_QUERY}`),
    sendFiles: control.chooseAndSendFiles,
    pressBack: control.pressSystemBack,
    deleteAllData: () => control.deleteAllData().then(() => location.assign('/')),
  };
  form.querySelectorAll('button').forEach((button) => {
    button.onclick = actionByName[button.name] ?? null;
  });
  form.onchange = () => applySettings(control, form);
  form.onsubmit = (event) => event.preventDefault();
  applySettings(control, form);
}
