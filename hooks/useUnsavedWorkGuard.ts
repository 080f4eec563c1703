import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useRef, useState } from 'react';

export interface UnsavedWorkGuard {
  isAsking: boolean;
  /** Completes the navigation that was held back. */
  discard(): void;
  keepEditing(): void;
  /** Runs `navigate` without asking. */
  leave(navigate: () => void): void;
}

/** Holds back any navigation that would remove this screen. `DiscardSheet` asks the question. */
export function useUnsavedWorkGuard(hasUnsavedWork: boolean): UnsavedWorkGuard {
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(null);
  const isLeaving = useRef(false);

  usePreventRemove(hasUnsavedWork, ({ data }) => {
    if (isLeaving.current) navigation.dispatch(data.action);
    else setPendingAction(data.action);
  });

  return {
    isAsking: pendingAction !== null,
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
