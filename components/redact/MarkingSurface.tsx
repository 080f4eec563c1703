import type { ReactNode, Ref } from 'react';
import { Keyboard } from 'react-native';

import { PageSurface } from '@/components/page-surface/PageSurface';
import type { PageDrag, PageSurfaceHandle } from '@/components/page-surface/types';
import { playSelectionHaptic } from '@/hooks/haptics';
import { convertDragToMarkRect } from '@/lib/features/redact/markRects';
import type { RedactionState } from '@/stores/redaction';

import { MARK_COLOR, MarkOverlay } from './MarkOverlay';

interface MarkingSurfaceProps {
  ref: Ref<PageSurfaceHandle>;
  draft: RedactionState;
}

export function MarkingSurface({ ref, draft }: MarkingSurfaceProps): ReactNode {
  function addDrawnMark({ pageIndex, rect }: PageDrag): void {
    playSelectionHaptic();
    draft.addMark({ pageIndex, rect: convertDragToMarkRect(rect) });
  }

  return (
    <PageSurface
      ref={ref}
      drawing={{ color: MARK_COLOR, onDraw: addDrawnMark }}
      renderOverlay={(page) => <MarkOverlay page={page} draft={draft} />}
      onTap={() => {
        Keyboard.dismiss();
        draft.selectMark(null);
      }}
    />
  );
}
