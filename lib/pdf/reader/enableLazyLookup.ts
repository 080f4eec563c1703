import { PDFNull, PDFRef, type PDFContext, type PDFObject } from 'pdf-lib';

import type { PdfFile } from '@/lib/pdf/pdfFile';

type Lookup = (key: PDFObject | undefined, ...types: unknown[]) => PDFObject | undefined;

export interface LazyObjects extends Pick<PdfFile, 'peekObject' | 'peekUnparsedObject'> {
  /** An object that is not in memory is still as the file has it. */
  isInMemory(ref: PDFRef): boolean;
}

/** `unparsed` allows an `UnparsedSyntax` as the result. */
type LoadObject = (ref: PDFRef, form: 'parsed' | 'unparsed') => PDFObject | undefined;

/**
 * Makes `context` call `loadObject` the first time that a reference is looked up. PDFContext has a
 * private constructor, so its public methods are wrapped on the instance instead of in a subclass.
 */
export function enableLazyLookup(context: PDFContext, loadObject: LoadObject): LazyObjects {
  const lookupInMemory = context.lookup.bind(context) as Lookup;
  const lookupMaybeInMemory = context.lookupMaybe.bind(context) as Lookup;

  function resolveKey(key: PDFObject | undefined): PDFObject | undefined {
    if (!(key instanceof PDFRef)) return key;
    const objectInMemory = lookupInMemory(key);
    if (objectInMemory) return objectInMemory;
    const object = loadObject(key, 'parsed');
    if (object) context.assign(key, object);
    return object;
  }

  const lookup: Lookup = (key, ...types) =>
    types.length === 0 ? resolveKey(key) : lookupInMemory(resolveKey(key), ...types);
  const lookupMaybe: Lookup = (key, ...types) => lookupMaybeInMemory(resolveKey(key), ...types);

  /** Without a value in memory, the next lookup would load the object again. */
  function deleteObject(ref: PDFRef): boolean {
    context.assign(ref, PDFNull);
    return true;
  }

  Object.assign(context, { lookup, lookupMaybe, delete: deleteObject });
  return {
    isInMemory: (ref) => lookupInMemory(ref) !== undefined,
    peekObject: (ref) => lookupInMemory(ref) ?? loadObject(ref, 'parsed'),
    peekUnparsedObject: (ref) => lookupInMemory(ref) ?? loadObject(ref, 'unparsed'),
  };
}
