import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { ErrorView } from '@/components/ui/ErrorView';
import { LoadingView } from '@/components/ui/LoadingView';
import { StateView } from '@/components/ui/StateView';
import { SPACING } from '@/context/theme';
import type { DocumentList } from '@/hooks/useDocumentList';
import type { SearchResult } from '@/lib/features/library/searchLibrary';
import type { Document } from '@/lib/model/document';

import { DocumentRow } from './DocumentRow';

interface DocumentListViewProps {
  list: DocumentList;
  /** Makes the rows checkboxes. */
  selectedDocuments?: Document[];
  header?: ReactElement;
  /** Shown when there is neither a document nor a query. */
  emptyState: ReactElement;
  contentStyle?: StyleProp<ViewStyle>;
  onPress(result: SearchResult): void;
  onOpenMenu?(document: Document): void;
}

/** The rows of a `DocumentList`, or its loading, error or empty state. */
export function DocumentListView({
  list,
  selectedDocuments,
  header,
  emptyState,
  contentStyle,
  onPress,
  onOpenMenu,
}: DocumentListViewProps): ReactNode {
  function renderPlaceholder(): ReactElement {
    if (list.error) return <ErrorView error={list.error} onRetry={list.retry} />;
    if (list.results === null) return <LoadingView label="Loading documents" />;
    if (list.query === '') return emptyState;
    return (
      <StateView
        icon="text-search"
        tone="slate"
        title="No matches"
        message="Try another word. Scans need OCR before their text can be found, and protected documents are found by title only."
      />
    );
  }

  return (
    <FlatList
      data={list.error ? null : list.results}
      extraData={selectedDocuments}
      keyExtractor={({ document }) => document.id}
      renderItem={({ item }) => (
        <DocumentRow
          result={item}
          selectionIndex={selectedDocuments?.findIndex(({ id }) => id === item.document.id)}
          onPress={onPress}
          onOpenMenu={onOpenMenu}
        />
      )}
      ListHeaderComponent={header}
      ListEmptyComponent={renderPlaceholder()}
      onEndReached={list.loadMore}
      windowSize={9}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, contentStyle]}
    />
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, gap: SPACING.sm } });
