import { PDFDict, PDFName, type PDFObject, type PDFRef, type PDFStream } from 'pdf-lib';

import type { JobControl } from '@/lib/model/job';
import { getContentStreams, readContent } from '@/lib/pdf/content/readContent';
import { copyStream } from '@/lib/pdf/fileStream';
import { formatNumbers, multiplyMatrices, type Matrix } from '@/lib/pdf/matrix';
import { getArray, getDict } from '@/lib/pdf/objects';
import { getMediaBox, getPageGeometry } from '@/lib/pdf/pageGeometry';
import type { PdfFile, PdfPage } from '@/lib/pdf/pdfFile';

import { getClosingOperators } from './getClosingOperators';

const STRUCT_PARENTS = PDFName.of('StructParents');
const FILTER = PDFName.of('Filter');
const DECODE_PARMS = PDFName.of('DecodeParms');

/** A page whose own content no longer affects what is appended to `contents`. */
interface IsolatedPage {
  contents: PDFObject[];
  xObjects: PDFDict;
}

/** Paints XObjects over the pages of one file, whatever graphics state their content leaves. */
export class PageOverlay {
  private readonly isolatedPages = new Map<PDFDict, IsolatedPage>();
  private readonly streamRefByContent = new Map<string, PDFRef>();
  private readonly copyRefByOriginal = new Map<PDFDict, PDFRef>();

  constructor(
    private readonly pdf: PdfFile,
    private readonly control: JobControl,
  ) {}

  /** `matrix` maps the XObject to the page's display space. */
  async draw(page: PdfPage, xObjectRef: PDFRef, matrix: Matrix): Promise<void> {
    const isolatedPage = this.isolatedPages.get(page.node) ?? (await this.isolateContent(page));
    this.isolatedPages.set(page.node, isolatedPage);
    const { contents, xObjects } = isolatedPage;
    const name = addXObject(xObjects, xObjectRef);
    const operands = formatNumbers(multiplyMatrices(matrix, getPageGeometry(page).displayMatrix));
    contents.push(this.getSharedStream(`q ${operands} cm ${name.asString()} Do Q\n`));
    page.node.set(PDFName.Contents, this.pdf.context.obj(contents));
  }

  private async isolateContent(page: PdfPage): Promise<IsolatedPage> {
    const streams = getContentStreams(page);
    // A single stream becomes a form without being decoded. Tagged content stays on its page,
    // where the structure tree expects it.
    if (streams[0] && streams.length === 1 && !page.node.has(STRUCT_PARENTS)) {
      return this.moveContentIntoForm(page, streams[0]);
    }
    const content = await readContent(streams, this.control);
    const closingOperators = await getClosingOperators(content, this.control);
    return closingOperators === null
      ? this.moveContentIntoForm(page, this.pdf.context.stream(content))
      : this.encloseContent(page, closingOperators);
  }

  /** A viewer restores the graphics state after a form, however unbalanced its content is. */
  private moveContentIntoForm(page: PdfPage, content: PDFStream): IsolatedPage {
    const { context } = this.pdf;
    const formDict = context.obj({
      Subtype: 'Form',
      BBox: getMediaBox(page),
      Resources: page.node.get(PDFName.Resources) ?? {},
      Filter: content.dict.get(FILTER),
      DecodeParms: content.dict.get(DECODE_PARMS),
    });
    const xObjects = context.obj({ Content: context.register(copyStream(content, formDict)) });
    const resources = shareInheritableResources(page);
    resources.set(PDFName.XObject, xObjects);
    page.node.set(PDFName.Resources, resources);
    return { contents: [this.getSharedStream('/Content Do\n')], xObjects };
  }

  private encloseContent(page: PdfPage, closingOperators: string): IsolatedPage {
    const entry = page.node.get(PDFName.Contents);
    const entries = getArray(page.node, 'Contents')?.asArray() ?? (entry ? [entry] : []);
    const resources = this.replaceWithCopy(page.node, PDFName.Resources);
    return {
      contents: [
        this.getSharedStream('q\n'),
        ...entries,
        this.getSharedStream(`\n${closingOperators}Q\n`),
      ],
      xObjects: this.replaceWithCopy(resources, PDFName.XObject),
    };
  }

  /**
   * Other pages and forms may use the dictionary at `key`, so it is copied before it changes. The
   * overlaid pages that shared the original share the copy, which keeps the output linear in size.
   */
  private replaceWithCopy(parent: PDFDict, key: PDFName): PDFDict {
    const { context } = this.pdf;
    const value = parent.lookup(key);
    const original = value instanceof PDFDict ? value : context.obj({});
    const copyRef = this.copyRefByOriginal.get(original) ?? context.register(original.clone());
    const copy = context.lookup(copyRef, PDFDict);
    this.copyRefByOriginal.set(original, copyRef).set(copy, copyRef);
    parent.set(key, copyRef);
    return copy;
  }

  private getSharedStream(content: string): PDFRef {
    const { context } = this.pdf;
    const ref = this.streamRefByContent.get(content) ?? context.register(context.stream(content));
    this.streamRefByContent.set(content, ref);
    return ref;
  }
}

/**
 * Returns new resources for a page whose content moves into a form. Its annotations and nested
 * forms still look up in them the names that their own resources lack.
 */
function shareInheritableResources({ node }: PdfPage): PDFDict {
  const sharedResources = node.context.obj({});
  const resources = getDict(node, 'Resources');
  if (!resources || !(node.has(PDFName.Annots) || resources.has(PDFName.XObject)))
    return sharedResources;
  for (const [category, value] of resources.entries()) {
    if (category === PDFName.XObject) continue;
    // A direct dictionary would be written once for each page that shares it.
    const entry = value instanceof PDFDict ? node.context.register(value) : value;
    resources.set(category, entry);
    sharedResources.set(category, entry);
  }
  return sharedResources;
}

/** Returns the resource name. A file that was overlaid before already has names of this form. */
function addXObject(xObjects: PDFDict, ref: PDFRef): PDFName {
  for (let suffix = ref.objectNumber; ; suffix++) {
    const name = PDFName.of(`Overlay${suffix}`);
    if (!xObjects.has(name)) xObjects.set(name, ref);
    if (xObjects.get(name) === ref) return name;
  }
}
