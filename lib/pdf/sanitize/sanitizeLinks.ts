import {
  PDFArray,
  PDFDict,
  PDFHexString,
  PDFName,
  PDFRef,
  PDFString,
  type PDFObject,
} from 'pdf-lib';

import type { JobControl } from '@/lib/model/job';
import { getDict, getDicts, getElements, getName, getText, getValue } from '@/lib/pdf/objects';
import type { PdfFile } from '@/lib/pdf/pdfFile';

import { deleteKeys } from './dictEntries';

function decodeName(name: PDFObject | undefined): string | undefined {
  const isName =
    name instanceof PDFName || name instanceof PDFString || name instanceof PDFHexString;
  return isName ? name.decodeText() : undefined;
}

async function readNamedDestinations(
  { catalog }: PdfFile,
  control: JobControl,
): Promise<Map<string | undefined, PDFObject | undefined>> {
  const destinationByName = new Map<string | undefined, PDFObject | undefined>();
  for (const [name, destination] of getDict(catalog, 'Dests')?.entries() ?? []) {
    destinationByName.set(decodeName(name), destination);
  }
  const nodes = new Set([getDict(getDict(catalog, 'Names'), 'Dests')]);
  // The loop also visits the nodes that are added while it runs.
  for (const node of nodes) {
    for (const kid of getDicts(node, 'Kids')) nodes.add(kid);
    const pairs = getElements(node, 'Names');
    for (let index = 0; index < pairs.length; index += 2) {
      await control.yieldControl();
      destinationByName.set(decodeName(pairs[index]), pairs[index + 1]);
    }
  }
  return destinationByName;
}

/**
 * Reduces the actions of `annotations` to web links and explicit destinations in `pdf.pages`. The
 * names of destinations often quote headings, so none is kept.
 */
export async function sanitizeLinks(
  pdf: PdfFile,
  annotations: Set<PDFDict>,
  control: JobControl,
  isSensitive: (text: string) => boolean,
): Promise<void> {
  if (annotations.size === 0) return;
  const { context } = pdf;
  const pageRefs = new Set(pdf.pages.map((page) => page.ref));
  const destinationByName = await readNamedDestinations(pdf, control);

  function resolveDestination(value: PDFObject | undefined): PDFArray | null {
    const name = decodeName(value);
    const target = name === undefined ? value : context.lookup(destinationByName.get(name));
    const destination = target instanceof PDFDict ? getValue(target, 'D') : target;
    if (!(destination instanceof PDFArray)) return null;
    const page = destination.get(0);
    return page instanceof PDFRef && !pageRefs.has(page) ? null : destination;
  }

  function createAction(annotation: PDFDict): PDFDict | null {
    const action = getDict(annotation, 'A');
    if (getName(action, 'S') === 'URI') {
      const isKept = !isSensitive(decodePercentEscapes(getText(action, 'URI') ?? ''));
      return isKept ? context.obj({ S: 'URI', URI: getValue(action, 'URI') }) : null;
    }
    const destination = resolveDestination(
      getName(action, 'S') === 'GoTo' ? getValue(action, 'D') : getValue(annotation, 'Dest'),
    );
    return destination && context.obj({ S: 'GoTo', D: destination });
  }

  for (const annotation of annotations) {
    await control.yieldControl();
    const action = createAction(annotation);
    deleteKeys(annotation, ['A', 'Dest']);
    if (action) annotation.set(PDFName.of('A'), action);
  }
}

/** Decodes ASCII escapes only: `decodeURIComponent` throws on a malformed sequence. */
function decodePercentEscapes(uri: string): string {
  return uri.replace(/%([0-7][\da-f])/gi, (_escape, code: string) =>
    String.fromCharCode(parseInt(code, 16)),
  );
}
