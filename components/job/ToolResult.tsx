import type { ReactNode } from 'react';
import { View } from 'react-native';

import { DocumentCard } from '@/components/library/DocumentCard';
import { summarizeDocument } from '@/components/library/summarizeDocument';
import type { ToolHeading } from '@/components/tools/toolRegistry';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { StateView } from '@/components/ui/StateView';
import { ToolFrame } from '@/components/ui/ToolFrame';
import { useDocumentNavigation } from '@/hooks/useDocumentNavigation';
import { useShareDocuments } from '@/hooks/useShareDocuments';
import type { Document } from '@/lib/model/document';

import { ExposedAncestors } from './ExposedAncestors';

interface ToolResultProps {
  heading: ToolHeading;
  /** The copy that the tool created. */
  document: Document;
  title: string;
  message?: string;
  /** Lists the documents that still show what the copy protects or redacts. */
  offersAncestorDeletion?: boolean;
  /** The copy exists, but the tool achieved less than the user asked for. */
  hasWarning?: boolean;
  children?: ReactNode;
}

/** The last screen of every tool. */
export function ToolResult({
  heading,
  document,
  title,
  message = 'Saved as a new copy. The original is unchanged.',
  offersAncestorDeletion,
  hasWarning,
  children,
}: ToolResultProps): ReactNode {
  const { openDocument } = useDocumentNavigation();
  const shareDocuments = useShareDocuments();
  return (
    <ToolFrame
      {...heading}
      footer={
        <ButtonRow>
          <Button
            label="Share"
            icon="share-variant-outline"
            variant="secondary"
            onPress={() => shareDocuments([document])}
          />
          <Button label="Open copy" onPress={() => openDocument(document.id)} />
        </ButtonRow>
      }
    >
      <View>
        <StateView
          icon={hasWarning ? 'alert-outline' : 'check'}
          tone={hasWarning ? 'amber' : 'teal'}
          title={title}
          message={message}
        />
        <DocumentCard document={document} subtitle={summarizeDocument(document)} />
      </View>
      {children}
      {offersAncestorDeletion && <ExposedAncestors copy={document} />}
    </ToolFrame>
  );
}
