import type { ReactNode } from 'react';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { IconTile } from '@/components/ui/IconTile';
import { useLibrary } from '@/hooks/useLibrary';
import { useLibraryChange } from '@/hooks/useLibraryChange';
import { deleteDocuments } from '@/lib/features/library/deleteDocuments';
import type { Document } from '@/lib/model/document';
import { formatCount } from '@/lib/text/format';

interface DeleteDocumentsSheetProps {
  documents: Document[];
  /** Called after either answer. */
  onClose(): void;
  /** Called just before the deletion starts. */
  onConfirm?(): void;
}

export function DeleteDocumentsSheet({
  documents,
  onClose,
  onConfirm,
}: DeleteDocumentsSheetProps): ReactNode {
  const library = useLibrary();
  const applyChange = useLibraryChange();
  const isSingle = documents.length === 1;
  const countText = formatCount(documents.length, 'document');
  return (
    <ConfirmSheet
      isVisible
      isDestructive
      title={isSingle ? 'Delete this document?' : `Delete ${countText}?`}
      subtitle={documents.map(({ title }) => title).join(', ')}
      leading={<IconTile icon="trash-can-outline" tone="red" />}
      message={`This can't be undone. Copies that you made from ${isSingle ? 'it' : 'them'} stay in your library.`}
      confirmLabel="Delete"
      onClose={onClose}
      onConfirm={() => {
        onClose();
        onConfirm?.();
        void applyChange(deleteDocuments(library, documents), `${countText} deleted`);
      }}
    />
  );
}
