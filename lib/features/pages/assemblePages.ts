import {
  assertFileSizeWithinLimit,
  assertPageCountWithinLimit,
} from '@/lib/documents/assertLimits';
import type { JobContext } from '@/lib/documents/context';
import { createDerivedDocument } from '@/lib/documents/createDerivedDocument';
import { assertFileExists, type OpenDocument } from '@/lib/documents/openDocument';
import { withSourcePdf } from '@/lib/documents/withSourcePdf';
import type { Document } from '@/lib/model/document';
import { startStage } from '@/lib/model/job';

import { arrangePages, selectPages, type PageSelection } from './arrangePages';
import { moveAnnotations } from './moveAnnotations';
import { getUsedPageIndexes, type PageListItem, type PagesOperation } from './pageList';

/** Creates a copy of `source` whose pages are those of `pageList`, which may name other documents. */
export async function assemblePages(
  context: JobContext,
  source: OpenDocument,
  pageList: PageListItem[],
  operation: PagesOperation,
): Promise<Document> {
  const { fileStore } = context.services;
  const listedSources = [...new Set(pageList.map((item) => item.source))];
  const mergedSources = listedSources.filter((listedSource) => listedSource !== source);
  await startStage(context, 'preparing');
  if (pageList.length === 0) throw new RangeError('pageList is empty');
  assertPageCountWithinLimit(pageList.length);
  assertFileSizeWithinLimit(getWholeSourcesSize(listedSources, pageList));
  for (const { document } of mergedSources) assertFileExists(fileStore, document);
  const annotations = await moveAnnotations(context, pageList);

  return withSelections(context, mergedSources, pageList, (mergedSelections) =>
    createDerivedDocument(
      context,
      source,
      operation,
      async (pdf) => {
        const target = await selectPages(source, pdf, pageList, context);
        await arrangePages(target, mergedSelections, pageList, context);
      },
      {
        annotations,
        mergedSources,
        verifyOutput: async ({ path }) => assertFileSizeWithinLimit(fileStore.getFileSize(path)),
      },
    ),
  );
}

/** Keeps all `sources` open during `callback`: their streams are read when the output is written. */
function withSelections<Result>(
  context: JobContext,
  [source, ...otherSources]: OpenDocument[],
  pageList: PageListItem[],
  callback: (selections: PageSelection[]) => Promise<Result>,
): Promise<Result> {
  if (!source) return callback([]);
  return withSourcePdf(context, source, async (pdf) => {
    const selection = await selectPages(source, pdf, pageList, context);
    return withSelections(context, otherSources, pageList, (otherSelections) =>
      callback([selection, ...otherSelections]),
    );
  });
}

/** The size of the documents that lose no page, which is known before anything is written. */
function getWholeSourcesSize(sources: OpenDocument[], pageList: PageListItem[]): number {
  return sources
    .filter((source) => getUsedPageIndexes(pageList, source).size === source.pageCount)
    .reduce((sizeBytes, { document }) => sizeBytes + document.sizeBytes, 0);
}
