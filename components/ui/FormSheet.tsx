import { useState, type ReactNode } from 'react';

import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { ConfirmSheet } from './ConfirmSheet';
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
  discardTitle = 'Discard your changes?',
  submitButton,
  secondaryButton,
  onClose,
  children,
  ...sheetProps
}: FormSheetProps): ReactNode {
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  function requestClose(): void {
    if (hasUnsavedText) setIsConfirmingDiscard(true);
    else onClose();
  }

  return (
    <Sheet
      {...sheetProps}
      isVisible
      onClose={requestClose}
      footer={
        <ButtonRow>
          {secondaryButton ?? <Button label="Cancel" variant="secondary" onPress={requestClose} />}
          {submitButton}
        </ButtonRow>
      }
    >
      {children}
      <ConfirmSheet
        isVisible={isConfirmingDiscard}
        isDestructive
        title={discardTitle}
        message="What you typed will be lost."
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        onConfirm={onClose}
        onClose={() => setIsConfirmingDiscard(false)}
      />
    </Sheet>
  );
}
