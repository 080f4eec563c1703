import { useState } from 'react';

/** What `DiscardSheet` shows and answers. */
export interface DiscardConfirmation {
  isConfirming: boolean;
  discard(): void;
  keepEditing(): void;
}

/** `requestDiscard` calls `onDiscard`, and asks first while `hasUnsavedWork` is true. */
export function useDiscardConfirmation(
  hasUnsavedWork: boolean,
  onDiscard: () => void,
): DiscardConfirmation & { requestDiscard(): void } {
  const [isConfirming, setIsConfirming] = useState(false);
  return {
    isConfirming,
    requestDiscard: () => (hasUnsavedWork ? setIsConfirming(true) : onDiscard()),
    discard() {
      setIsConfirming(false);
      onDiscard();
    },
    keepEditing: () => setIsConfirming(false),
  };
}
