import type { ReactNode } from 'react';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { IconTile } from '@/components/ui/IconTile';
import { describeError } from '@/lib/model/describeError';

interface FailureSheetProps {
  error: unknown;
  /** Names the file that the error is about. */
  subtitle?: string;
  retryLabel?: string;
  onRetry(): void;
  onClose(): void;
}

export function FailureSheet({
  error,
  subtitle,
  retryLabel = 'Try again',
  onRetry,
  onClose,
}: FailureSheetProps): ReactNode {
  const { message, nextStep } = describeError(error);
  return (
    <ConfirmSheet
      isVisible
      title={message}
      subtitle={subtitle}
      message={nextStep}
      leading={<IconTile icon="alert-circle-outline" tone="red" />}
      cancelLabel="Close"
      confirmLabel={retryLabel}
      onConfirm={onRetry}
      onClose={onClose}
    />
  );
}
