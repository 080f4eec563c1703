import { useRef, useState, type ReactNode } from 'react';

import { JobSheet } from '@/components/job/JobSheet';
import type { PageSurfaceHandle } from '@/components/page-surface/types';
import { TOOLS } from '@/components/tools/toolRegistry';
import { IconButton } from '@/components/ui/IconButton';
import { ToolFrame } from '@/components/ui/ToolFrame';
import { useOpenDocument } from '@/context/documentSession';
import { useJob } from '@/hooks/useJob';
import { createRectAround } from '@/lib/features/redact/markRects';
import type { RedactionMark } from '@/lib/features/redact/redaction';
import { createRedaction, type RedactionState } from '@/stores/redaction';

import { FindBar } from './FindBar';
import { MarkingSurface } from './MarkingSurface';
import { MarkListSheet } from './MarkListSheet';
import { RedactFooter } from './RedactFooter';
import type { RedactionReport } from './RedactionOutcome';
import { SuggestionSheet } from './SuggestionSheet';
import { UnsearchablePagesSheet } from './UnsearchablePagesSheet';
import { useTermSearch } from './useTermSearch';

interface RedactionEditorProps {
  draft: RedactionState;
  onExported(report: RedactionReport): void;
}

export function RedactionEditor({ draft, onExported }: RedactionEditorProps): ReactNode {
  const source = useOpenDocument();
  const { heading } = TOOLS.redact;
  const surfaceRef = useRef<PageSurfaceHandle>(null);
  const [openSheet, setOpenSheet] = useState<'marks' | 'unsearchablePages' | null>(null);
  const exportJob = useJob();
  const searcher = useTermSearch(draft.searches, (searches) => {
    draft.addSearches(searches);
    const firstMark = searches[0]?.marks[0];
    if (firstMark) showMark(firstMark);
  });
  const { suggestions, unsearchablePageIndexes } = searcher;
  const closeSheet = (): void => setOpenSheet(null);

  function showMark({ pageIndex, rect }: RedactionMark): void {
    surfaceRef.current?.jumpToRect(pageIndex, rect);
  }

  /** The alternative to dragging: the new mark then moves and resizes through TalkBack actions. */
  function addCenteredMark(): void {
    if (!surfaceRef.current) return;
    const { pageIndex, point } = surfaceRef.current.getVisibleCenter();
    draft.addMark({ pageIndex, rect: createRectAround(point) });
  }

  function exportCopy(): void {
    closeSheet();
    const redaction = createRedaction(draft);
    exportJob.start(
      async (context) => {
        const { redactDocument } = await import('@/lib/features/redact/redactDocument');
        return redactDocument(context, source, redaction);
      },
      { onSuccess: (result) => onExported({ ...result, ...redaction, unsearchablePageIndexes }) },
    );
  }

  return (
    <ToolFrame
      {...heading}
      subtitle={source.document.title}
      isFullBleed
      actions={
        <>
          <IconButton icon="shape-rectangle-plus" label="Add an area" onPress={addCenteredMark} />
          <IconButton
            icon="undo"
            label="Undo"
            isDisabled={draft.undoStack.length === 0}
            onPress={draft.undo}
          />
        </>
      }
      footer={
        <RedactFooter
          draft={draft}
          searcher={searcher}
          onReview={() => setOpenSheet('marks')}
          onExport={() =>
            unsearchablePageIndexes.length > 0 ? setOpenSheet('unsearchablePages') : exportCopy()
          }
        />
      }
    >
      <FindBar
        searcher={searcher}
        searches={draft.searches}
        marks={draft.marks}
        onDeleteTerm={draft.deleteTerm}
      />
      <MarkingSurface ref={surfaceRef} draft={draft} />
      {openSheet === 'marks' && (
        <MarkListSheet
          draft={draft}
          onClose={closeSheet}
          onJump={(mark) => {
            closeSheet();
            draft.selectMark(mark.id);
            showMark(mark);
          }}
        />
      )}
      {openSheet === 'unsearchablePages' && (
        <UnsearchablePagesSheet
          pageIndexes={unsearchablePageIndexes}
          onClose={closeSheet}
          onExport={exportCopy}
          onShowPage={(pageIndex) => {
            closeSheet();
            surfaceRef.current?.jumpToPage(pageIndex);
          }}
        />
      )}
      {suggestions && (
        <SuggestionSheet
          suggestions={suggestions}
          onMark={searcher.markTerms}
          onClose={searcher.closeSuggestions}
        />
      )}
      <JobSheet job={searcher.job} {...heading} title="Searching" icon="magnify" />
      <JobSheet job={exportJob} {...heading} title="Redacting" />
    </ToolFrame>
  );
}
