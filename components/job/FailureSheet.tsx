import type { ReactNode } from 'react';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { IconTile } from '@/components/ui/IconTile';
import { MessageSheet } from '@/components/ui/MessageSheet';
import { describeError } from '@/lib/model/describeError';
import { hasErrorCode, type ErrorCode } from '@/lib/model/errors';

/** The same task fails with these again, whatever the user does meanwhile. */
const PERMANENT_ERROR_CODES: ErrorCode[] = [
  'FileTooLarge',
  'TooComplex',
  'FileMissing',
  'DecryptionFailed',
  'UnsupportedPassword',
];

interface FailureSheetProps {
  error: unknown;
  /** Names the file that the error is about. */
  subtitle?: string;
  /** Names an `onRetry` that does something else, which a permanent error offers too. */
  retryLabel?: string;
  onRetry(): void;
  onClose(): void;
}

export function FailureSheet({
  error,
  subtitle,
  retryLabel,
  onRetry,
  onClose,
}: FailureSheetProps): ReactNode {
  const { message, nextStep } = describeError(error);
  const sheetProps = {
    isVisible: true,
    title: message,
    subtitle,
    leading: <IconTile icon="alert-circle-outline" tone="red" />,
    onClose,
  };
  if (!retryLabel && PERMANENT_ERROR_CODES.some((code) => hasErrorCode(error, code))) {
    return <MessageSheet {...sheetProps} message={nextStep} closeLabel="Close" />;
  }
  return (
    <ConfirmSheet
      {...sheetProps}
      message={nextStep}
      cancelLabel="Close"
      confirmLabel={retryLabel ?? 'Try again'}
      onConfirm={onRetry}
    />
  );
}
