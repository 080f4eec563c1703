import type { ReactNode } from 'react';

import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import { useDocument } from '@/hooks/useDocument';
import { useDocumentNavigation } from '@/hooks/useDocumentNavigation';
import type { Document, Operation } from '@/lib/model/document';
import { formatDateTime, formatFileSize } from '@/lib/text/format';

import { DocumentBadges } from './DocumentBadges';
import { DocumentThumbnail } from './DocumentThumbnail';

const ORIGIN_BY_OPERATION: Record<Operation, string> = {
  import_pdf: 'Imported PDF',
  import_image: 'Imported images',
  scan: 'Scan',
  ocr: 'Copy made with OCR',
  sign: 'Signed copy',
  encrypt: 'Protected copy',
  redact: 'Redacted copy',
  watermark: 'Watermarked copy',
  decrypt: 'Unlocked copy',
  compress: 'Compressed copy',
  edit_pages: 'Copy with edited pages',
  extract_pages: 'Extracted pages',
  merge: 'Merged documents',
};

interface DetailsSheetProps {
  document: Document;
  onClose(): void;
}

export function DetailsSheet({ document, onClose }: DetailsSheetProps): ReactNode {
  const { openDocument } = useDocumentNavigation();
  const { data: parent } = useDocument(document.parentId);
  return (
    <Sheet
      isVisible
      onClose={onClose}
      title={document.title}
      subtitle={ORIGIN_BY_OPERATION[document.operation]}
      leading={<DocumentThumbnail document={document} size="small" />}
    >
      <DocumentBadges document={document} />
      <RowGroup>
        <ListRow title="Pages" value={String(document.pageCount)} />
        <ListRow title="Size" value={formatFileSize(document.sizeBytes)} />
        <ListRow title="Created" value={formatDateTime(document.createdAt)} />
        <ListRow title="Changed" value={formatDateTime(document.updatedAt)} />
        {parent === null && <ListRow title="Made from" value="A deleted document" />}
        {parent && (
          <ListRow
            title="Made from"
            value={parent.title}
            onPress={() => {
              onClose();
              openDocument(parent.id);
            }}
          />
        )}
      </RowGroup>
    </Sheet>
  );
}
