import { useQuery } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';

import { DeleteDocumentsSheet } from '@/components/library/DeleteDocumentsSheet';
import { DocumentThumbnail } from '@/components/library/DocumentThumbnail';
import { summarizeDocument } from '@/components/library/summarizeDocument';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { RowGroup } from '@/components/ui/RowGroup';
import { useDocumentNavigation } from '@/hooks/useDocumentNavigation';
import { useLibrary } from '@/hooks/useLibrary';
import { listExposedAncestors } from '@/lib/features/library/listExposedAncestors';
import type { Document } from '@/lib/model/document';

/** Offers to delete the documents that still show what `copy` hides. */
export function ExposedAncestors({ copy }: { copy: Document }): ReactNode {
  const library = useLibrary();
  const { openDocument } = useDocumentNavigation();
  const [isConfirming, setIsConfirming] = useState(false);
  const { data: ancestors = [] } = useQuery({
    queryKey: ['library', 'exposedAncestors', copy.id],
    queryFn: () => listExposedAncestors(library, copy),
  });
  if (ancestors.length === 0) return null;

  const isSingle = ancestors.length === 1;
  const adjective = copy.operation === 'redact' ? 'unredacted' : 'unprotected';
  return (
    <>
      <Notice kind="warning">
        {isSingle
          ? `An ${adjective} version is still in your library.`
          : `${ancestors.length} ${adjective} versions are still in your library.`}
      </Notice>
      <RowGroup>
        {ancestors.map((ancestor) => (
          <ListRow
            key={ancestor.id}
            title={ancestor.title}
            subtitle={summarizeDocument(ancestor)}
            leading={<DocumentThumbnail document={ancestor} size="small" />}
          />
        ))}
      </RowGroup>
      <Button
        label={`Delete ${adjective} ${isSingle ? 'version' : 'versions'}`}
        icon="trash-can-outline"
        variant="secondary"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <DeleteDocumentsSheet
          documents={ancestors}
          onClose={() => setIsConfirming(false)}
          // This screen belongs to the source document, which may be among the deleted.
          onConfirm={() => openDocument(copy.id)}
        />
      )}
    </>
  );
}
