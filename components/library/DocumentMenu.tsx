import { useState, type ReactNode } from 'react';

import { TransferSheet } from '@/components/export/TransferSheet';
import { MenuSheet, type MenuItem } from '@/components/ui/MenuSheet';
import { useFileTransfer } from '@/hooks/useFileTransfer';
import { useLibrary } from '@/hooks/useLibrary';
import { useLibraryChange } from '@/hooks/useLibraryChange';
import type { Document } from '@/lib/model/document';

import { DeleteDocumentsSheet } from './DeleteDocumentsSheet';
import { DetailsSheet } from './DetailsSheet';
import { DocumentThumbnail } from './DocumentThumbnail';
import { RenameSheet } from './RenameSheet';
import { summarizeDocument } from './summarizeDocument';

interface FollowUpSheet {
  kind: 'rename' | 'details' | 'delete';
  document: Document;
}

interface DocumentMenuProps {
  /** Null hides the menu. A sheet that it opened stays. */
  document: Document | null;
  onClose(): void;
  onSelect(document: Document): void;
}

/** A row's menu, and the sheets that its items open. */
export function DocumentMenu({
  document: menuDocument,
  onClose,
  onSelect,
}: DocumentMenuProps): ReactNode {
  const { repo } = useLibrary();
  const applyChange = useLibraryChange();
  const transfer = useFileTransfer();
  const [sheet, setSheet] = useState<FollowUpSheet | null>(null);

  function createItems(document: Document): MenuItem[] {
    const { id, isFavourite } = document;
    return [
      {
        label: 'Share',
        icon: 'share-variant-outline',
        onPress: () => transfer.shareFiles([document]),
      },
      {
        label: 'Save to device',
        icon: 'tray-arrow-down',
        onPress: () => transfer.saveFile(document),
      },
      {
        label: 'Rename',
        icon: 'pencil-outline',
        onPress: () => setSheet({ kind: 'rename', document }),
      },
      {
        label: isFavourite ? 'Remove from favourites' : 'Add to favourites',
        icon: isFavourite ? 'star-off-outline' : 'star-outline',
        onPress: () => applyChange(repo.documents.setFavourite(id, !isFavourite)),
      },
      {
        label: 'Details',
        icon: 'information-outline',
        onPress: () => setSheet({ kind: 'details', document }),
      },
      {
        label: 'Select',
        icon: 'checkbox-multiple-marked-circle-outline',
        onPress: () => onSelect(document),
      },
      {
        label: 'Delete',
        icon: 'trash-can-outline',
        isDestructive: true,
        onPress: () => setSheet({ kind: 'delete', document }),
      },
    ];
  }

  function closeSheet(): void {
    setSheet(null);
  }

  return (
    <>
      {menuDocument && (
        <MenuSheet
          isVisible
          onClose={onClose}
          title={menuDocument.title}
          subtitle={summarizeDocument(menuDocument)}
          leading={<DocumentThumbnail document={menuDocument} size="small" />}
          items={createItems(menuDocument)}
        />
      )}
      {sheet?.kind === 'rename' && <RenameSheet document={sheet.document} onClose={closeSheet} />}
      {sheet?.kind === 'details' && <DetailsSheet document={sheet.document} onClose={closeSheet} />}
      {sheet?.kind === 'delete' && (
        <DeleteDocumentsSheet documents={[sheet.document]} onClose={closeSheet} />
      )}
      <TransferSheet transfer={transfer} />
    </>
  );
}
