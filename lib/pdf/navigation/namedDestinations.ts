import { PDFArray, PDFDict, PDFHexString, PDFName, PDFString, type PDFObject } from 'pdf-lib';

import type { JobControl } from '@/lib/model/job';
import { getArray, getDict, getDicts, getName, getValue } from '@/lib/pdf/objects';
import { toBinaryString } from '@/lib/pdf/syntax/binaryString';

interface NamedDestination {
  /** A name of the catalog's `Dests`, or a string of the name tree. */
  name: PDFName | PDFString | PDFHexString;
  destination: PDFArray;
}

/** By the bytes of the name. */
type NamedDestinations = Map<string, NamedDestination>;

export async function readNamedDestinations(
  catalog: PDFDict,
  control: JobControl,
): Promise<NamedDestinations> {
  const destinations: NamedDestinations = new Map();

  async function addEntry(nameEntry?: PDFObject, valueEntry?: PDFObject): Promise<void> {
    const name = catalog.context.lookup(nameEntry);
    const value = catalog.context.lookup(valueEntry);
    const destination = value instanceof PDFDict ? getValue(value, 'D') : value;
    if (!isName(name) || !(destination instanceof PDFArray)) return;
    destinations.set(toBinaryString(name.asBytes()), { name, destination });
    await control.yieldControl();
  }

  for (const entry of getDict(catalog, 'Dests')?.entries() ?? []) await addEntry(...entry);
  // The loop also visits the nodes of the name tree that are added while it runs.
  const nodes = new Set(getDicts(getDict(catalog, 'Names'), 'Dests'));
  for (const node of nodes) {
    const pairs = getArray(node, 'Names')?.asArray() ?? [];
    for (let index = 0; index < pairs.length; index += 2) {
      await addEntry(pairs[index], pairs[index + 1]);
    }
    for (const kid of getDicts(node, 'Kids')) nodes.add(kid);
  }
  return destinations;
}

/** Replaces all named destinations of the file. */
export function writeNamedDestinations(catalog: PDFDict, destinations: NamedDestinations): void {
  const { context } = catalog;
  const destinationByName = context.obj({});
  const treePairs: PDFObject[] = [];
  const sortedEntries = [...destinations].sort(([first], [second]) => (first < second ? -1 : 1));
  for (const [, { name, destination }] of sortedEntries) {
    if (name instanceof PDFName) destinationByName.set(name, destination);
    else treePairs.push(name, destination);
  }
  const key = PDFName.of('Dests');
  if (catalog.has(key)) catalog.set(key, context.register(destinationByName));
  getDict(catalog, 'Names')?.set(key, context.register(context.obj({ Names: treePairs })));
}

/** Returns where a link or an outline item leads, when that is a page of the same file. */
export function getDestination(
  owner: PDFDict,
  destinations: NamedDestinations,
): PDFArray | undefined {
  const action = getDict(owner, 'A');
  const value = getName(action, 'S') === 'GoTo' ? getValue(action, 'D') : getValue(owner, 'Dest');
  if (isName(value)) return destinations.get(toBinaryString(value.asBytes()))?.destination;
  return value instanceof PDFArray ? value : undefined;
}

function isName(value: PDFObject | undefined): value is NamedDestination['name'] {
  return value instanceof PDFName || value instanceof PDFString || value instanceof PDFHexString;
}
