import { PDFName, type PDFDict, type PDFObject } from 'pdf-lib';

type KeyAllowlist = ReadonlySet<PDFName>;

/** `keys` is separated by whitespace. */
export function createAllowlist(keys: string): KeyAllowlist {
  return new Set(keys.split(/\s+/).map((key) => PDFName.of(key)));
}

export function retainKeys(dict: PDFDict | undefined, allowlist: KeyAllowlist): void {
  for (const key of dict?.keys() ?? []) if (!allowlist.has(key)) dict?.delete(key);
}

export function deleteKeys(dict: PDFDict | undefined, keys: string[]): void {
  for (const key of keys) dict?.delete(PDFName.of(key));
}

/** Returns the resolved values of a dictionary. */
export function getValues(dict: PDFDict | undefined): (PDFObject | undefined)[] {
  return dict?.values().map((value) => dict.context.lookup(value)) ?? [];
}
