import { PDFDict, PDFStream, type PDFObject } from 'pdf-lib';

import type { JobControl } from '@/lib/model/job';
import { getContentStreams, readContent } from '@/lib/pdf/content/readContent';
import { assertWithinLimit } from '@/lib/pdf/limits';
import { getDict, getName, getNumber, getStream } from '@/lib/pdf/objects';
import type { PdfPage } from '@/lib/pdf/pdfFile';

import { getValues } from './dictEntries';
import { readResourceNames, RESOURCE_CATEGORIES, type ResourceName } from './readResourceNames';

/** Resource dictionaries, innermost first. Viewers look up a name that one lacks in the next. */
type ResourceScope = (PDFDict | undefined)[];

/**
 * Mark and sweep over resource dictionaries. An entry stays when some marked content uses its
 * value, because that value is in the output anyway. Content is therefore decoded only while its
 * scope has an entry that is not marked yet, which for most documents means only the first pages.
 */
export class ResourcePruner {
  /** The resources and appearances that the marked content uses. */
  readonly usedResources = new Set<PDFStream | PDFDict>();
  private readonly usedValues = new Set<PDFObject>();
  private readonly pendingValuesByCategoryDict = new Map<PDFDict, PDFObject[]>();
  private readonly namesByStream = new Map<PDFStream, ResourceName[]>();
  private readonly outerResourcesByStream = new Map<PDFStream, Set<PDFDict | undefined>>();

  constructor(private readonly control: JobControl) {}

  async markPage(page: PdfPage): Promise<void> {
    this.outerResourcesByStream.clear();
    const scope = [getDict(page.node, 'Resources')];
    if (!this.hasPendingValue(scope)) return;
    await this.markOperations(await readContent(getContentStreams(page), this.control), scope);
  }

  async markOperations(content: string, scope: ResourceScope): Promise<void> {
    if (!this.hasPendingValue(scope)) return;
    await this.markNames(await readResourceNames(content, this.control), scope);
  }

  /** Marks what a form XObject, a tiling pattern or a glyph procedure uses. */
  async markStream(stream: PDFStream, outerScope: ResourceScope): Promise<void> {
    this.usedResources.add(stream);
    const isImage = getName(stream.dict, 'Subtype') === 'Image';
    if (isImage || getNumber(stream.dict, 'ShadingType') !== undefined) return;
    const scope = [getDict(stream.dict, 'Resources'), ...outerScope];
    if (!this.hasPendingValue(scope) || !this.recordVisit(stream, outerScope)) return;
    assertWithinLimit('nestingDepth', scope.length);
    await this.control.yieldControl();
    const names =
      this.namesByStream.get(stream) ??
      (await readResourceNames(await readContent([stream], this.control), this.control));
    this.namesByStream.set(stream, names);
    await this.markNames(names, scope);
  }

  /** Deletes the unmarked entries of every resource dictionary that was in a scope. */
  async deleteUnusedEntries(): Promise<void> {
    for (const [categoryDict, pendingValues] of this.pendingValuesByCategoryDict) {
      if (pendingValues.length === 0) continue;
      await this.control.yieldControl();
      for (const [name, value] of categoryDict.entries()) {
        if (!this.usedValues.has(value)) categoryDict.delete(name);
      }
    }
  }

  private async markNames(names: ResourceName[], scope: ResourceScope): Promise<void> {
    for (const { category, name } of names) {
      const categoryDict = scope
        .map((resources) => getDict(resources, category))
        .find((dict) => dict?.has(name));
      const value = categoryDict?.get(name);
      if (!categoryDict || !value) continue;
      this.usedValues.add(value);
      await this.markResource(categoryDict.context.lookup(value), scope);
    }
  }

  private async markResource(resource: PDFObject | undefined, scope: ResourceScope): Promise<void> {
    if (resource instanceof PDFStream) await this.markStream(resource, scope);
    if (!(resource instanceof PDFDict)) return;
    this.usedResources.add(resource);
    // A shading pattern has a graphics state of its own.
    const graphicsState = getDict(resource, 'ExtGState') ?? resource;
    const softMask = getStream(getDict(graphicsState, 'SMask'), 'G');
    if (softMask) await this.markStream(softMask, scope);
    const glyphProcedures = getValues(getDict(resource, 'CharProcs'));
    for (const procedure of glyphProcedures.filter((value) => value instanceof PDFStream)) {
      await this.markStream(procedure, [getDict(resource, 'Resources'), ...scope]);
    }
  }

  /** Also registers the scope's dictionaries for `deleteUnusedEntries`. */
  private hasPendingValue(scope: ResourceScope): boolean {
    let hasPendingValue = false;
    for (const resources of scope) {
      for (const category of RESOURCE_CATEGORIES) {
        const categoryDict = getDict(resources, category);
        if (categoryDict && this.getPendingValues(categoryDict).length > 0) hasPendingValue = true;
      }
    }
    return hasPendingValue;
  }

  /** Drops marked values from the end only, so a dictionary shared by all pages is read once. */
  private getPendingValues(categoryDict: PDFDict): PDFObject[] {
    const values = this.pendingValuesByCategoryDict.get(categoryDict) ?? categoryDict.values();
    this.pendingValuesByCategoryDict.set(categoryDict, values);
    for (let last = values.at(-1); last && this.usedValues.has(last); last = values.at(-1)) {
      values.pop();
    }
    return values;
  }

  /** Returns false when this page already used `stream` from the same resources, as in a cycle. */
  private recordVisit(stream: PDFStream, outerScope: ResourceScope): boolean {
    const outerResources = outerScope.find((resources) => resources !== undefined);
    const visits = this.outerResourcesByStream.get(stream) ?? new Set();
    if (visits.has(outerResources)) return false;
    this.outerResourcesByStream.set(stream, visits.add(outerResources));
    return true;
  }
}
