import { getArray, getDict, getDicts } from './objects';
import type { PdfFile } from './pdfFile';

/** Tells whether the file is digitally signed. Rewriting it invalidates such a signature. */
export function hasCertificateSignature({ catalog }: PdfFile): boolean {
  if (getDict(getDict(catalog, 'Perms'), 'DocMDP')) return true;
  // The loop also visits the fields that are added while it runs.
  const fields = new Set(getDicts(getDict(catalog, 'AcroForm'), 'Fields'));
  for (const field of fields) {
    if (getArray(getDict(field, 'V'), 'ByteRange')) return true;
    for (const kid of getDicts(field, 'Kids')) fields.add(kid);
  }
  return false;
}
