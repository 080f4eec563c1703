import type { ReactNode } from 'react';

import { useDiscardConfirmation } from '@/hooks/useDiscardConfirmation';

import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { DiscardSheet } from './DiscardSheet';
import { Sheet, type SheetProps } from './Sheet';

interface FormSheetProps extends Pick<SheetProps, 'title' | 'subtitle' | 'onClose' | 'children'> {
  /** While true, every way of closing the sheet asks before it calls `onClose`. */
  hasUnsavedText: boolean;
  discardTitle?: string;
  submitButton: ReactNode;
  /** Replaces the Cancel button. */
  secondaryButton?: ReactNode;
}

/** A sheet that the user types in. It is visible while mounted. */
export function FormSheet({
  hasUnsavedText,
  discardTitle,
  submitButton,
  secondaryButton,
  onClose,
  children,
  ...sheetProps
}: FormSheetProps): ReactNode {
  const guard = useDiscardConfirmation(hasUnsavedText, onClose);
  return (
    <Sheet
      {...sheetProps}
      isVisible
      onClose={guard.requestDiscard}
      footer={
        <ButtonRow>
          {secondaryButton ?? (
            <Button label="Cancel" variant="secondary" onPress={guard.requestDiscard} />
          )}
          {submitButton}
        </ButtonRow>
      }
    >
      {children}
      <DiscardSheet guard={guard} title={discardTitle} message="What you typed will be lost." />
    </Sheet>
  );
}
