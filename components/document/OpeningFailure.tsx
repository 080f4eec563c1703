import { type ReactNode, useState } from 'react';

import { DeleteDocumentsSheet } from '@/components/library/DeleteDocumentsSheet';
import { Button } from '@/components/ui/Button';
import { ErrorView } from '@/components/ui/ErrorView';
import { useDocumentNavigation } from '@/hooks/useDocumentNavigation';
import type { Document } from '@/lib/model/document';
import { hasErrorCode } from '@/lib/model/errors';

interface OpeningFailureProps {
  error: unknown;
  /** Undefined when its record could not be read either. */
  document: Document | undefined;
  onRetry(): void;
}

/** Offers to delete a document whose file is missing or corrupt, and to retry any other failure. */
export function OpeningFailure({ error, document, onRetry }: OpeningFailureProps): ReactNode {
  const { returnToLibrary } = useDocumentNavigation();
  const [isConfirming, setIsConfirming] = useState(false);
  const isFileUnusable = hasErrorCode(error, 'FileMissing') || hasErrorCode(error, 'Corrupt');

  if (!document || !isFileUnusable) {
    return (
      <ErrorView error={error} onRetry={onRetry}>
        <Button label="Back to library" variant="secondary" onPress={returnToLibrary} />
      </ErrorView>
    );
  }
  return (
    <ErrorView error={error}>
      <Button label="Back to library" onPress={returnToLibrary} />
      <Button
        label="Delete from library"
        icon="trash-can-outline"
        variant="secondary"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <DeleteDocumentsSheet
          documents={[document]}
          onClose={() => setIsConfirming(false)}
          onConfirm={returnToLibrary}
        />
      )}
    </ErrorView>
  );
}
