import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { MenuSheet } from '@/components/ui/MenuSheet';
import { useDocumentNavigation } from '@/hooks/useDocumentNavigation';
import type { FileTransfer } from '@/hooks/useFileTransfer';

/** Annotations are not in a document's file, so sending it as stored would drop them unnoticed. */
export function TransferSheet({ transfer }: { transfer: FileTransfer }): ReactNode {
  const { id: openDocumentId } = useLocalSearchParams<{ id?: string }>();
  const { openTool, returnToLibrary } = useDocumentNavigation();
  const { pendingRequest, startTransfer, dismissRequest } = transfer;
  const document = pendingRequest?.documents[0];
  if (!pendingRequest || !document) return null;

  function openExport(documentId: string): void {
    // A tool's result belongs to the session of its source, which cannot export the copy.
    if (openDocumentId !== undefined && openDocumentId !== documentId) returnToLibrary();
    openTool(documentId, 'export');
  }

  if (pendingRequest.documents.length > 1) {
    return (
      <ConfirmSheet
        isVisible
        title="Share without annotations?"
        message="Your highlights, underlines and notes are left out. To include them, share one document at a time."
        confirmLabel="Share anyway"
        onConfirm={() => startTransfer(pendingRequest)}
        onClose={dismissRequest}
      />
    );
  }
  return (
    <MenuSheet
      isVisible
      title={pendingRequest.destination === 'share' ? 'Share' : 'Save to device'}
      subtitle={document.title}
      onClose={dismissRequest}
      items={[
        {
          label: 'With annotations',
          description: 'Export a copy that includes them',
          icon: 'marker',
          onPress: () => openExport(document.id),
        },
        {
          label: 'Without annotations',
          description: 'Use the file as it is',
          icon: 'file-outline',
          onPress: () => startTransfer(pendingRequest),
        },
      ]}
    />
  );
}
