import type { ReactNode } from 'react';

import { DocumentCard } from '@/components/library/DocumentCard';
import { summarizeDocument } from '@/components/library/summarizeDocument';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { RowGroup } from '@/components/ui/RowGroup';
import type { Document } from '@/lib/model/document';

/** Says what the tool will do to `document`. */
export function OcrOverview({ document }: { document: Document }): ReactNode {
  return (
    <>
      <DocumentCard document={document} subtitle={summarizeDocument(document)} />
      {document.isSearchable && (
        <Notice>This document already has searchable text. Only its scanned pages are read.</Notice>
      )}
      <RowGroup title="What you get">
        <ListRow
          icon="text-search"
          tone="teal"
          title="Text you can search and copy"
          subtitle="In a copy that looks the same."
        />
        <ListRow
          icon="alphabet-latin"
          tone="teal"
          title="Printed Latin-script languages"
          subtitle="Other pages stay as images."
        />
        <ListRow
          icon="cellphone-lock"
          tone="teal"
          title="Read on your phone"
          subtitle="Nothing is uploaded."
        />
      </RowGroup>
    </>
  );
}
