import { useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';

import { JobSheet } from '@/components/job/JobSheet';
import { ToolResult } from '@/components/job/ToolResult';
import type { PageGridHandle } from '@/components/page-grid/types';
import { DocumentPageGrid } from '@/components/pages/DocumentPageGrid';
import { PageSelectionBar } from '@/components/pages/PageSelectionBar';
import { PagesFooter } from '@/components/pages/PagesFooter';
import { PagesHeader } from '@/components/pages/PagesHeader';
import { TOOLS } from '@/components/tools/toolRegistry';
import { Button } from '@/components/ui/Button';
import { DiscardSheet } from '@/components/ui/DiscardSheet';
import { PasswordSheet } from '@/components/ui/PasswordSheet';
import { Screen } from '@/components/ui/Screen';
import { StateView } from '@/components/ui/StateView';
import { useOpenDocument } from '@/context/documentSession';
import { useAppendedDocuments } from '@/hooks/useAppendedDocuments';
import { useJob } from '@/hooks/useJob';
import { usePageList, type ListedPage } from '@/hooks/usePageList';
import { useSystemBack } from '@/hooks/useSystemBack';
import { useUnsavedWorkGuard } from '@/hooks/useUnsavedWorkGuard';
import type { PagesOperation } from '@/lib/features/pages/pageList';
import type { Document } from '@/lib/model/document';

const { heading } = TOOLS.pages;

const RESULT_TITLE_BY_OPERATION: Record<PagesOperation, string> = {
  edit_pages: 'Pages saved',
  extract_pages: 'Pages extracted',
  merge: 'Documents merged',
};

export default function PagesScreen(): ReactNode {
  const source = useOpenDocument();
  const { append } = useLocalSearchParams<{ append?: string }>();
  const list = usePageList(source);
  const appended = useAppendedDocuments(list.appendDocument);
  const gridRef = useRef<PageGridHandle>(null);
  const job = useJob();
  const [result, setResult] = useState<{ copy: Document; operation: PagesOperation } | null>(null);

  // An extract holds only the selection, so edits to the other pages are still unsaved.
  const isExtracted = result?.operation === 'extract_pages';
  const guard = useUnsavedWorkGuard(list.hasChanges && (!result || isExtracted));
  const isSelecting = list.selectedPages.length > 0;
  useSystemBack(isSelecting, () => list.selectPages([]));

  const appendOnEntry = useEffectEvent((ids: string) => appended.openDocuments(ids.split(',')));
  useEffect(() => {
    if (append) void appendOnEntry(append);
  }, [append]);

  async function appendDocuments(documentIds: string[]): Promise<void> {
    await appended.openDocuments(documentIds);
    gridRef.current?.scrollToPage(list.pages.length);
  }

  function createCopy(pages: ListedPage[], operation: PagesOperation): void {
    job.start(
      async (context) => {
        const { assemblePages } = await import('@/lib/features/pages/assemblePages');
        return assemblePages(context, source, pages, operation);
      },
      {
        onSuccess(copy) {
          list.selectPages([]);
          setResult({ copy, operation });
        },
      },
    );
  }

  function savePages(): void {
    const isMerge = list.pages.some((page) => page.source !== source);
    createCopy(list.pages, isMerge ? 'merge' : 'edit_pages');
  }

  const discardSheet = <DiscardSheet guard={guard} message="Your page changes aren't saved yet." />;
  if (result) {
    const title = RESULT_TITLE_BY_OPERATION[result.operation];
    return (
      <ToolResult heading={heading} document={result.copy} title={title}>
        {isExtracted && (
          <Button label="Back to the pages" variant="text" onPress={() => setResult(null)} />
        )}
        {discardSheet}
      </ToolResult>
    );
  }

  const { passwordRequest } = appended;
  return (
    <Screen>
      <PagesHeader list={list} />
      {list.pages.length > 0 ? (
        <DocumentPageGrid ref={gridRef} list={list} rendererBySource={appended.rendererBySource} />
      ) : (
        <StateView {...heading} title="No pages left" message="A PDF needs at least one page.">
          <Button label="Bring them back" variant="secondary" onPress={list.undoEdit} />
        </StateView>
      )}
      {isSelecting ? (
        <PageSelectionBar
          list={list}
          onMoved={(index) => gridRef.current?.scrollToPage(index)}
          onExtract={() => createCopy(list.selectedPages, 'extract_pages')}
        />
      ) : (
        <PagesFooter
          list={list}
          isBusy={appended.isOpening}
          onAppend={appendDocuments}
          onSave={savePages}
        />
      )}
      {passwordRequest && <PasswordSheet key={passwordRequest.id} {...passwordRequest} />}
      <JobSheet job={job} {...heading} title="Saving pages" />
      {discardSheet}
    </Screen>
  );
}
