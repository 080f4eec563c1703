import type { ReactNode } from 'react';

import { PasswordSheet } from '@/components/ui/PasswordSheet';
import { useDocumentSession } from '@/context/documentSession';
import type { OpenDocument } from '@/lib/documents/openDocument';

import { useUnlock } from './useUnlock';

interface UnlockSheetProps {
  /** Receives null when the user closes the sheet. */
  onFinish: (source: OpenDocument | null) => void;
}

export function UnlockSheet({ onFinish }: UnlockSheetProps): ReactNode {
  const { document } = useDocumentSession();
  const { errorMessage, submitPassword } = useUnlock(onFinish);
  return (
    <PasswordSheet
      subtitle={document.title}
      error={errorMessage}
      onSubmit={submitPassword}
      onClose={() => onFinish(null)}
    />
  );
}
