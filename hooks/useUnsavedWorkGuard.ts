import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useRef, useState } from 'react';

import type { DiscardConfirmation } from './useDiscardConfirmation';

/** Its `discard` completes the blocked navigation. */
export interface UnsavedWorkGuard extends DiscardConfirmation {
  /** Runs `navigate` without asking. */
  leave(navigate: () => void): void;
}

/** Blocks any navigation that would remove this screen. `DiscardSheet` shows the confirmation. */
export function useUnsavedWorkGuard(hasUnsavedWork: boolean): UnsavedWorkGuard {
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(null);
  const isLeaving = useRef(false);

  usePreventRemove(hasUnsavedWork, ({ data }) => {
    if (isLeaving.current) navigation.dispatch(data.action);
    else setPendingAction(data.action);
  });

  return {
    isConfirming: pendingAction !== null,
    discard() {
      setPendingAction(null);
      if (pendingAction) navigation.dispatch(pendingAction);
    },
    keepEditing: () => setPendingAction(null),
    leave(navigate) {
      isLeaving.current = true;
      navigate();
    },
  };
}
