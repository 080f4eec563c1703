import type { ReactNode } from 'react';

import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { TitleBlock } from '@/components/ui/TitleBlock';
import type { Document } from '@/lib/model/document';

import { DocumentThumbnail } from './DocumentThumbnail';

interface DocumentCardProps {
  document: Document;
  title?: string;
  subtitle: string;
}

/** Shows which document a tool works on. */
export function DocumentCard({
  document,
  title = document.title,
  subtitle,
}: DocumentCardProps): ReactNode {
  return (
    <Card accessible>
      <Row>
        <DocumentThumbnail document={document} />
        <TitleBlock title={title} subtitle={subtitle} numberOfLines={2} />
      </Row>
    </Card>
  );
}
