import { useState, type ReactNode } from 'react';

import { TransferSheet } from '@/components/export/TransferSheet';
import { Footer } from '@/components/ui/Footer';
import { ToolbarButton } from '@/components/ui/ToolbarButton';
import { useDocumentNavigation } from '@/hooks/useDocumentNavigation';
import type { DocumentSelection } from '@/hooks/useDocumentSelection';
import { useFileTransfer } from '@/hooks/useFileTransfer';

import { DeleteDocumentsSheet } from './DeleteDocumentsSheet';

export function SelectionToolbar({ selection }: { selection: DocumentSelection }): ReactNode {
  const { openTool } = useDocumentNavigation();
  const transfer = useFileTransfer();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const { documents } = selection;

  function mergeDocuments(): void {
    const [firstId, ...otherIds] = documents.map(({ id }) => id);
    if (firstId === undefined) return;
    selection.clear();
    openTool(firstId, 'pages', { append: otherIds.join(',') });
  }

  return (
    <Footer isToolbar>
      <ToolbarButton
        icon="share-variant-outline"
        label="Share"
        onPress={() => transfer.shareFiles(documents)}
      />
      <ToolbarButton
        icon="call-merge"
        label="Merge"
        isDisabled={documents.length < 2}
        onPress={mergeDocuments}
      />
      <ToolbarButton
        icon="trash-can-outline"
        label="Delete"
        onPress={() => setIsConfirmingDeletion(true)}
      />
      {isConfirmingDeletion && (
        <DeleteDocumentsSheet
          documents={documents}
          onClose={() => setIsConfirmingDeletion(false)}
          onConfirm={selection.clear}
        />
      )}
      <TransferSheet transfer={transfer} />
    </Footer>
  );
}
