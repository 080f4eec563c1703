import type { ReactNode } from 'react';

import { DocumentThumbnail } from '@/components/library/DocumentThumbnail';
import { summarizeDocument } from '@/components/library/summarizeDocument';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import type { Document } from '@/lib/model/document';

/** The copy that a tool created, with a button that saves it outside the app. */
export function CopyCard({ copy, onSave }: { copy: Document; onSave(): void }): ReactNode {
  return (
    <RowGroup>
      <ListRow
        title={copy.title}
        subtitle={summarizeDocument(copy)}
        leading={<DocumentThumbnail document={copy} size="small" />}
      />
      <Button label="Save to device" icon="tray-arrow-down" variant="text" onPress={onSave} />
    </RowGroup>
  );
}
