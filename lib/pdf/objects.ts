import {
  PDFArray,
  PDFDict,
  PDFHexString,
  PDFName,
  PDFNumber,
  PDFStream,
  PDFString,
  type PDFContext,
  type PDFObject,
} from 'pdf-lib';

// Viewers ignore an entry of the wrong type, whereas pdf-lib's typed lookups throw. These getters
// return undefined for it.

/** What `context.obj` converts to a dictionary. A string becomes a name. */
export type DictLiteral = NonNullable<Parameters<PDFContext['stream']>[1]>;

/** `PDFName.of` searches its argument for escapes on every call. */
const nameByKey = new Map<string, PDFName>();

function getKeyName(key: string): PDFName {
  const name = nameByKey.get(key) ?? PDFName.of(key);
  nameByKey.set(key, name);
  return name;
}

export function getValue(dict: PDFDict | undefined, key: string): PDFObject | undefined {
  return dict?.context.lookup(dict.get(getKeyName(key)));
}

export function getDict(dict: PDFDict | undefined, key: string): PDFDict | undefined {
  const value = getValue(dict, key);
  return value instanceof PDFDict ? value : undefined;
}

export function getArray(dict: PDFDict | undefined, key: string): PDFArray | undefined {
  const value = getValue(dict, key);
  return value instanceof PDFArray ? value : undefined;
}

export function getStream(dict: PDFDict | undefined, key: string): PDFStream | undefined {
  const value = getValue(dict, key);
  return value instanceof PDFStream ? value : undefined;
}

/** Returns the name without its slash. */
export function getName(dict: PDFDict | undefined, key: string): string | undefined {
  const value = getValue(dict, key);
  return value instanceof PDFName ? value.asString().slice(1) : undefined;
}

export function getNumber(dict: PDFDict | undefined, key: string): number | undefined {
  const value = getValue(dict, key);
  return value instanceof PDFNumber ? value.asNumber() : undefined;
}

export function getText(dict: PDFDict | undefined, key: string): string | undefined {
  const value = getValue(dict, key);
  const isString = value instanceof PDFString || value instanceof PDFHexString;
  return isString ? value.decodeText() : undefined;
}

/** Returns the resolved elements of an array. A single value counts as an array of one. */
export function getElements(dict: PDFDict | undefined, key: string): (PDFObject | undefined)[] {
  const value = getValue(dict, key);
  if (!dict || !value) return [];
  if (!(value instanceof PDFArray)) return [value];
  return value.asArray().map((element) => dict.context.lookup(element));
}

/** An element that is not a number counts as 0, as in PDFium. */
export function getNumbers(dict: PDFDict | undefined, key: string): number[] {
  return getElements(dict, key).map((value) => (value instanceof PDFNumber ? value.asNumber() : 0));
}

export function getDicts(dict: PDFDict | undefined, key: string): PDFDict[] {
  return getElements(dict, key).filter((value) => value instanceof PDFDict);
}

/** Returns the dictionary at `key`, which is added when it is missing. */
export function ensureDict(parent: PDFDict, key: string): PDFDict {
  const dict = getDict(parent, key) ?? parent.context.obj({});
  if (getValue(parent, key) !== dict) parent.set(PDFName.of(key), dict);
  return dict;
}

/** Appends the elements of the array at `key` in `source` to the one in `target`. */
export function appendElements(target: PDFDict, source: PDFDict | undefined, key: string): void {
  const elements = [target, source].flatMap((dict) => getArray(dict, key)?.asArray() ?? []);
  if (elements.length > 0) target.set(PDFName.of(key), target.context.obj(elements));
}
