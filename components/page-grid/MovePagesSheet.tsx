import type { ReactNode } from 'react';

import { PageJumpSheet } from '@/components/page-surface/PageJumpSheet';

interface MovePagesSheetProps {
  movedCount: number;
  pageCount: number;
  /** `toIndex` is the new index of the first moved page. */
  onMove(toIndex: number): void;
  onClose(): void;
}

export function MovePagesSheet({
  movedCount,
  pageCount,
  onMove,
  onClose,
}: MovePagesSheetProps): ReactNode {
  return (
    <PageJumpSheet
      isVisible
      title="Move to position"
      submitLabel="Move"
      pageCount={pageCount}
      onJump={(index) => onMove(Math.min(index, pageCount - movedCount))}
      onClose={onClose}
    />
  );
}
