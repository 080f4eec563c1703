import type { ReactNode } from 'react';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import type { UnsavedWorkGuard } from '@/hooks/useUnsavedWorkGuard';

interface DiscardSheetProps {
  guard: UnsavedWorkGuard;
  title?: string;
  message: string;
  /** Runs before the screen closes. */
  onDiscard?(): void;
}

export function DiscardSheet({
  guard,
  title = 'Discard your changes?',
  message,
  onDiscard,
}: DiscardSheetProps): ReactNode {
  return (
    <ConfirmSheet
      isVisible={guard.isConfirming}
      isDestructive
      title={title}
      message={message}
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onClose={guard.keepEditing}
      onConfirm={() => {
        onDiscard?.();
        guard.discard();
      }}
    />
  );
}
