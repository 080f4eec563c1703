import { useCallback, useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { TitleBlock } from '@/components/ui/TitleBlock';
import { SPACING } from '@/context/theme';
import { playSelectionHaptic } from '@/hooks/haptics';
import { useDocumentList } from '@/hooks/useDocumentList';
import { useDocumentNavigation } from '@/hooks/useDocumentNavigation';
import { useDocumentSelection } from '@/hooks/useDocumentSelection';
import { useSystemBack } from '@/hooks/useSystemBack';
import type { SearchResult } from '@/lib/features/library/searchLibrary';
import type { Document } from '@/lib/model/document';
import { formatCount } from '@/lib/text/format';

import { DocumentListView } from './DocumentListView';
import { DocumentMenu } from './DocumentMenu';
import { SelectionToolbar } from './SelectionToolbar';
import { SortControl } from './SortControl';

interface DocumentBrowserProps {
  isFavouritesOnly?: boolean;
  header: ReactNode;
  /** Shown above the documents, except during a search. */
  actions?: ReactNode;
  emptyState: ReactElement;
  /** Must pad the bottom inset. */
  footer: ReactNode;
}

/** A whole screen of documents, with search, sorting, row menus and selection. */
export function DocumentBrowser({
  isFavouritesOnly,
  header,
  actions,
  emptyState,
  footer,
}: DocumentBrowserProps): ReactNode {
  const { openDocument } = useDocumentNavigation();
  const [query, setQuery] = useState('');
  const [menuDocument, setMenuDocument] = useState<Document | null>(null);
  const list = useDocumentList(query, { isFavouritesOnly });
  const selection = useDocumentSelection();
  const { toggle } = selection;
  const isSelecting = selection.documents.length > 0;
  const isSearching = list.query !== '';
  const resultCount = list.results?.length ?? 0;
  const hasSearchField = resultCount > 0 || isSearching || query !== '';

  useSystemBack(isSelecting || query !== '', isSelecting ? selection.clear : () => setQuery(''));

  const pressRow = useCallback(
    ({ document, hit }: SearchResult) => {
      Keyboard.dismiss();
      if (isSelecting) toggle(document);
      else openDocument(document.id, hit ? { page: hit.pageIndex, query: hit.snippet.match } : {});
    },
    [isSelecting, openDocument, toggle],
  );
  const openMenu = useCallback((document: Document) => {
    playSelectionHaptic();
    setMenuDocument(document);
  }, []);

  const resultsTitle = list.hasMore ? 'Results' : formatCount(resultCount, 'result');
  const listHeader = (
    <View style={styles.listHeader}>
      {!isSearching && actions}
      {resultCount > 0 && (
        <Row aria-live="polite" collapsable={false} style={styles.sectionTitle}>
          <TitleBlock variant="heading" title={isSearching ? resultsTitle : 'Documents'} />
          <SortControl />
        </Row>
      )}
    </View>
  );

  return (
    <Screen>
      {isSelecting ? (
        <Header
          title={`${selection.documents.length} selected`}
          navigationButton={
            <IconButton icon="close" label="Cancel selection" onPress={selection.clear} />
          }
        />
      ) : (
        header
      )}
      {hasSearchField && (
        <View style={styles.search}>
          <SearchField label="Search titles and text" value={query} onChangeText={setQuery} />
        </View>
      )}
      <DocumentListView
        list={list}
        header={listHeader}
        emptyState={emptyState}
        selectedDocuments={isSelecting ? selection.documents : undefined}
        onPress={pressRow}
        onOpenMenu={isSelecting ? undefined : openMenu}
        contentStyle={[styles.list, hasSearchField && styles.listBelowSearch]}
      />
      {isSelecting ? <SelectionToolbar selection={selection} /> : footer}
      <DocumentMenu
        document={menuDocument}
        onClose={() => setMenuDocument(null)}
        onSelect={toggle}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.lg, paddingBottom: SPACING.sm },
  list: { padding: SPACING.lg },
  listBelowSearch: { paddingTop: SPACING.xs },
  listHeader: { gap: SPACING.xs },
  sectionTitle: { marginBottom: -SPACING.sm },
});
