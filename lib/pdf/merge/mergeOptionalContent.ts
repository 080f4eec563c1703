import { PDFName, type PDFDict } from 'pdf-lib';

import { appendElements, ensureDict, getArray, getDict, getName } from '@/lib/pdf/objects';
import type { PdfFile } from '@/lib/pdf/pdfFile';

/** Adds the layers of another file's `OCProperties`. A layer that is not listed is always shown. */
export function mergeOptionalContent({ catalog }: PdfFile, importedProperties: PDFDict): void {
  const properties = ensureDict(catalog, 'OCProperties');
  listHiddenLayers(properties);
  listHiddenLayers(importedProperties);
  appendElements(properties, importedProperties, 'OCGs');
  for (const key of ['ON', 'OFF', 'Order', 'AS', 'RBGroups', 'Locked']) {
    appendElements(ensureDict(properties, 'D'), getDict(importedProperties, 'D'), key);
  }
}

/** Replaces a BaseState of OFF with a list, because it would apply to the other file's layers too. */
function listHiddenLayers(properties: PDFDict): void {
  const configuration = ensureDict(properties, 'D');
  if (getName(configuration, 'BaseState') !== 'OFF') return;
  const shownLayers = new Set(getArray(configuration, 'ON')?.asArray());
  const layers = getArray(properties, 'OCGs')?.asArray() ?? [];
  const hiddenLayers = layers.filter((layer) => !shownLayers.has(layer));
  configuration.set(PDFName.of('OFF'), properties.context.obj(hiddenLayers));
  configuration.delete(PDFName.of('BaseState'));
}
