import type { JobContext } from '@/lib/documents/context';
import { withOpenDocument } from '@/lib/documents/openDocument';
import { readPageText } from '@/lib/documents/readPageText';
import { hasErrorCode } from '@/lib/model/errors';
import type { IndexingTask } from '@/lib/storage/textIndexRepo';

/** Small enough that a transaction never holds up an import, and that a restart repeats little. */
const PAGES_PER_BATCH = 20;

function indexDocument(
  context: JobContext,
  { document, indexedPageCount }: IndexingTask,
): Promise<void> {
  return withOpenDocument(context, document, null, async ({ handle }) => {
    for (let start = indexedPageCount; start < document.pageCount; start += PAGES_PER_BATCH) {
      const end = Math.min(start + PAGES_PER_BATCH, document.pageCount);
      const texts: string[] = [];
      for (let pageIndex = start; pageIndex < end; pageIndex++) {
        await context.yieldControl();
        texts.push(await readPageText(context.services.pdfEngine, handle, pageIndex));
      }
      await context.repo.textIndex.addPageTexts(document.id, start, texts);
    }
  });
}

/** Adds the pages that the text index lacks. After a cancel or a restart it resumes where it was. */
export async function indexDocuments(context: JobContext): Promise<void> {
  for (const task of await context.repo.textIndex.listIndexingTasks()) {
    try {
      await indexDocument(context, task);
    } catch (error) {
      // One unreadable file must not keep the others out of the index.
      if (!hasErrorCode(error, 'FileMissing') && !hasErrorCode(error, 'Corrupt')) throw error;
    }
  }
}
