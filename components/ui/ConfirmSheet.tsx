import type { ReactNode } from 'react';

import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { Sheet, type SheetProps } from './Sheet';
import { Text } from './Text';

interface ConfirmSheetProps extends Pick<
  SheetProps,
  'isVisible' | 'onClose' | 'title' | 'subtitle' | 'leading'
> {
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** Must hide the sheet: `onClose` is not called after it. */
  onConfirm(): void;
}

export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive,
  onConfirm,
  ...sheetProps
}: ConfirmSheetProps): ReactNode {
  return (
    <Sheet
      {...sheetProps}
      footer={
        <ButtonRow>
          <Button label={cancelLabel} variant="secondary" onPress={sheetProps.onClose} />
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            onPress={onConfirm}
          />
        </ButtonRow>
      }
    >
      <Text color="textSecondary">{message}</Text>
    </Sheet>
  );
}
