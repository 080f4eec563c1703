import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { TransferSheet } from '@/components/export/TransferSheet';
import type { ToolHeading } from '@/components/tools/toolRegistry';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { StateView } from '@/components/ui/StateView';
import { ToolFrame } from '@/components/ui/ToolFrame';
import { useOpenDocument } from '@/context/documentSession';
import { SPACING } from '@/context/theme';
import { useDocumentNavigation } from '@/hooks/useDocumentNavigation';
import { useFileTransfer } from '@/hooks/useFileTransfer';
import type { Document } from '@/lib/model/document';

import { CopyCard } from './CopyCard';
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
  message = 'The copy is in your library.\nThe original is unchanged.',
  offersAncestorDeletion,
  hasWarning,
  children,
}: ToolResultProps): ReactNode {
  const source = useOpenDocument();
  const { openDocument } = useDocumentNavigation();
  const transfer = useFileTransfer();
  return (
    <ToolFrame
      {...heading}
      subtitle={source.document.title}
      footer={
        <ButtonRow>
          <Button
            label="Share"
            icon="share-variant-outline"
            variant="secondary"
            onPress={() => transfer.shareFiles([document])}
          />
          <Button label="Open copy" onPress={() => openDocument(document.id)} />
        </ButtonRow>
      }
    >
      <View style={styles.summary}>
        <StateView
          icon={hasWarning ? 'alert-outline' : 'check'}
          tone={hasWarning ? 'amber' : 'teal'}
          title={title}
          message={message}
        />
      </View>
      <CopyCard copy={document} onSave={() => transfer.saveFile(document)} />
      {children}
      {offersAncestorDeletion && <ExposedAncestors copy={document} />}
      <TransferSheet transfer={transfer} />
    </ToolFrame>
  );
}

// The body's own margin and gap replace most of the padding of `StateView`.
const styles = StyleSheet.create({ summary: { marginVertical: -SPACING.lg } });
