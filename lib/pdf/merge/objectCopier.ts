import { PDFArray, PDFDict, PDFName, PDFNull, PDFRef, PDFStream, type PDFObject } from 'pdf-lib';

import type { JobControl } from '@/lib/model/job';
import { copyStream } from '@/lib/pdf/fileStream';
import { isPageTreeNode, type PdfFile, type PdfPage } from '@/lib/pdf/pdfFile';

const OBJECTS_PER_YIELD = 32;
/** Indexes into the source's structure tree. In the target they would mean other elements. */
const OMITTED_KEYS = new Set([PDFName.of('StructParent'), PDFName.of('StructParents')]);

/** Copies objects into another file, each once. Stream data stays in the source's file. */
export class ObjectCopier {
  private readonly copyRefBySourceRef = new Map<PDFObject | undefined, PDFRef>();
  private readonly pendingCopies: { sourceRef: PDFRef; copyRef: PDFRef }[] = [];

  constructor(
    private readonly source: PdfFile,
    private readonly target: PdfFile,
    private readonly control: JobControl,
  ) {
    this.copyRefBySourceRef.set(source.context.trailerInfo.Root, target.context.register(PDFNull));
  }

  /** Copies `source.pages`. A reference to any other page becomes null. */
  async copyPages(): Promise<PdfPage[]> {
    const { context } = this.target;
    const pages = this.source.pages.map((page) => ({ page, ref: context.nextRef() }));
    for (const { page, ref } of pages) this.copyRefBySourceRef.set(page.ref, ref);
    const copies: PdfPage[] = [];
    for (const { page, ref } of pages) {
      await this.control.yieldControl();
      const node = await this.copyDict(page.node);
      context.assign(ref, node);
      copies.push({ ref, node });
    }
    return copies;
  }

  /** Copies `dict`, and everything that is reachable from it. */
  async copyDict(dict: PDFDict): Promise<PDFDict> {
    const copy = this.copyEntries(dict);
    let copiedCount = 0;
    // The loop also visits the entries that are queued while it runs.
    for (const { sourceRef, copyRef } of this.pendingCopies) {
      const object = this.source.peekObject(sourceRef) ?? PDFNull;
      this.target.context.assign(
        copyRef,
        isPageTreeNode(object) ? PDFNull : this.copyValue(object),
      );
      if (++copiedCount % OBJECTS_PER_YIELD === 0) await this.control.yieldControl();
    }
    this.pendingCopies.length = 0;
    return copy;
  }

  private copyValue(object: PDFObject): PDFObject {
    if (object instanceof PDFRef) {
      return this.copyRefBySourceRef.get(object) ?? this.queueCopy(object);
    }
    if (object instanceof PDFDict) return this.copyEntries(object);
    if (object instanceof PDFStream) return copyStream(object, this.copyEntries(object.dict));
    if (object instanceof PDFArray) {
      return this.target.context.obj(object.asArray().map((element) => this.copyValue(element)));
    }
    return object;
  }

  private copyEntries(dict: PDFDict): PDFDict {
    const copy = PDFDict.withContext(this.target.context);
    dict.asMap().forEach((value, key) => {
      if (!OMITTED_KEYS.has(key)) copy.set(key, this.copyValue(value));
    });
    return copy;
  }

  private queueCopy(sourceRef: PDFRef): PDFRef {
    const copyRef = this.target.context.nextRef();
    this.copyRefBySourceRef.set(sourceRef, copyRef);
    this.pendingCopies.push({ sourceRef, copyRef });
    return copyRef;
  }
}
