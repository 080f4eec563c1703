import { PDFNull, PDFRef, type PDFContext, type PDFObject } from 'pdf-lib';

type Lookup = (key: PDFObject | undefined, ...types: unknown[]) => PDFObject | undefined;

/**
 * Makes `context` call `loadObject` the first time that a reference is looked up. Returns a lookup
 * that does not keep what it loads. PDFContext has a private constructor, so its public methods
 * are wrapped on the instance instead of in a subclass.
 */
export function enableLazyLookup(
  context: PDFContext,
  loadObject: (ref: PDFRef) => PDFObject | undefined,
): (ref: PDFRef) => PDFObject | undefined {
  const lookupInMemory = context.lookup.bind(context) as Lookup;
  const lookupMaybeInMemory = context.lookupMaybe.bind(context) as Lookup;

  function resolveKey(key: PDFObject | undefined): PDFObject | undefined {
    if (!(key instanceof PDFRef)) return key;
    const objectInMemory = lookupInMemory(key);
    if (objectInMemory) return objectInMemory;
    const object = loadObject(key);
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
  return (ref) => lookupInMemory(ref) ?? loadObject(ref);
}
