import { useRef, useState } from 'react';

import { useDocumentSession } from '@/context/documentSession';
import { playErrorHaptic } from '@/hooks/haptics';
import type { OpenDocument } from '@/lib/documents/openDocument';
import { describeError } from '@/lib/model/describeError';

/** Tries passwords without limit. It is no mutation: the query client would retain the password. */
export function useUnlock(onUnlock?: (source: OpenDocument) => void): {
  errorMessage: string | null;
  submitPassword(typedPassword: string): Promise<void>;
} {
  const { unlockDocument } = useDocumentSession();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const isUnlocking = useRef(false);

  async function submitPassword(typedPassword: string): Promise<void> {
    if (typedPassword === '' || isUnlocking.current) return;
    isUnlocking.current = true;
    setErrorMessage(null);
    try {
      const source = await unlockDocument(typedPassword);
      onUnlock?.(source);
    } catch (error) {
      isUnlocking.current = false;
      playErrorHaptic();
      setErrorMessage(describeError(error).message);
    }
  }

  return { errorMessage, submitPassword };
}
