import type { ReactNode } from 'react';

import type { DiscardConfirmation } from '@/hooks/useDiscardConfirmation';

import { ConfirmSheet } from './ConfirmSheet';

interface DiscardSheetProps {
  guard: DiscardConfirmation;
  title?: string;
  message: string;
  cancelLabel?: string;
  /** Runs before `guard.discard`. */
  onDiscard?(): void;
}

export function DiscardSheet({
  guard,
  title = 'Discard your changes?',
  message,
  cancelLabel = 'Keep editing',
  onDiscard,
}: DiscardSheetProps): ReactNode {
  return (
    <ConfirmSheet
      isVisible={guard.isConfirming}
      isDestructive
      title={title}
      message={message}
      confirmLabel="Discard"
      cancelLabel={cancelLabel}
      onClose={guard.keepEditing}
      onConfirm={() => {
        onDiscard?.();
        guard.discard();
      }}
    />
  );
}
