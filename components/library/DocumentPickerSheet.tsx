import { useState, type ReactNode } from 'react';
import { useWindowDimensions, View, StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { SearchField } from '@/components/ui/SearchField';
import { Sheet, type SheetProps } from '@/components/ui/Sheet';
import { StateView } from '@/components/ui/StateView';
import { useDocumentList } from '@/hooks/useDocumentList';
import { useDocumentSelection } from '@/hooks/useDocumentSelection';
import type { Document } from '@/lib/model/document';

import { DocumentListView } from './DocumentListView';

const LIST_HEIGHT_RATIO = 0.55;

interface DocumentPickerSheetProps extends Pick<
  SheetProps,
  'isVisible' | 'onClose' | 'title' | 'subtitle' | 'leading'
> {
  /** Must hide the sheet. `documents` are in the order of selection. */
  onPick(documents: Document[]): void;
  isMultiple?: boolean;
  confirmLabel?: string;
  excludedIds?: string[];
  isEncryptedOnly?: boolean;
}

export function DocumentPickerSheet(props: DocumentPickerSheetProps): ReactNode {
  return props.isVisible ? <VisiblePickerSheet {...props} /> : null;
}

function VisiblePickerSheet({
  onPick,
  isMultiple,
  confirmLabel = 'Add',
  excludedIds = [],
  isEncryptedOnly,
  ...sheetProps
}: DocumentPickerSheetProps): ReactNode {
  const { height } = useWindowDimensions();
  const [query, setQuery] = useState('');
  const list = useDocumentList(query, { isEncryptedOnly });
  const selection = useDocumentSelection();
  const results =
    list.results?.filter(({ document }) => !excludedIds.includes(document.id)) ?? null;

  return (
    <Sheet
      {...sheetProps}
      isScrollable={false}
      footer={
        isMultiple && (
          <Button
            label={confirmLabel}
            isDisabled={selection.documents.length === 0}
            onPress={() => onPick(selection.documents)}
          />
        )
      }
    >
      <SearchField label="Search documents" value={query} onChangeText={setQuery} />
      <View style={[styles.list, { height: height * LIST_HEIGHT_RATIO }]}>
        <DocumentListView
          list={{ ...list, results }}
          selectedDocuments={isMultiple ? selection.documents : undefined}
          onPress={({ document }) => (isMultiple ? selection.toggle(document) : onPick([document]))}
          emptyState={
            <StateView
              icon="file-document-outline"
              tone="slate"
              title={isEncryptedOnly ? 'No protected documents' : 'No documents to choose from'}
              message="Add one from the Library first."
            />
          }
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ list: { flexShrink: 1 } });
