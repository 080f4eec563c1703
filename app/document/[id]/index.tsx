import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AnnotationEditorSheets } from '@/components/annotations/AnnotationEditorSheets';
import { AnnotationListSheet } from '@/components/annotations/AnnotationListSheet';
import { AnnotationOptions } from '@/components/annotations/AnnotationOptions';
import { AnnotationOverlay } from '@/components/annotations/AnnotationOverlay';
import { useAnnotationEditor } from '@/components/annotations/useAnnotationEditor';
import { PageSurface } from '@/components/page-surface/PageSurface';
import type { PageSurfaceHandle } from '@/components/page-surface/types';
import { Screen } from '@/components/ui/Screen';
import { SearchHeader } from '@/components/viewer/SearchHeader';
import { SearchHitOverlay } from '@/components/viewer/SearchHitOverlay';
import { ToolsSheet } from '@/components/viewer/ToolsSheet';
import { useDocumentSearch } from '@/components/viewer/useDocumentSearch';
import { useSavedPageIndex } from '@/components/viewer/useSavedPageIndex';
import { ViewerHeader } from '@/components/viewer/ViewerHeader';
import { ViewerToolbar } from '@/components/viewer/ViewerToolbar';
import { useOpenDocument } from '@/context/documentSession';
import { SPACING } from '@/context/theme';
import { useSystemBack } from '@/hooks/useSystemBack';
import { useTheme } from '@/hooks/useTheme';

export default function ViewerScreen(): ReactNode {
  const params = useLocalSearchParams<{ page?: string; query?: string }>();
  const { document } = useOpenDocument();
  const { width, height } = useWindowDimensions();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isLandscape = width > height;
  const surfaceRef = useRef<PageSurfaceHandle>(null);

  const requestedPageIndex = Number(params.page);
  const [pageIndex, setPageIndex] = useState(
    Number.isInteger(requestedPageIndex) ? requestedPageIndex : document.lastPageIndex,
  );
  const [query, setQuery] = useState(params.query ?? null);
  const [sheet, setSheet] = useState<'list' | 'tools' | null>(null);
  const isSearching = query !== null;

  const editor = useAnnotationEditor(pageIndex);
  const search = useDocumentSearch(query ?? '', pageIndex, (hitPageIndex, rect) =>
    surfaceRef.current?.jumpToRect(hitPageIndex, rect),
  );
  useSavedPageIndex(document, pageIndex);
  useSystemBack(isSearching, () => setQuery(null));
  useSystemBack(editor.activeType !== null, () => editor.selectType(null));

  const annotationOptions = editor.activeType && (
    <AnnotationOptions
      type={editor.activeType}
      editor={editor}
      getVisibleCenter={() => surfaceRef.current?.getVisibleCenter()}
    />
  );
  const hasBottomToolbar = !isSearching && !isLandscape;

  return (
    <Screen>
      {isSearching ? (
        <SearchHeader
          query={query}
          search={search}
          onChangeQuery={setQuery}
          onClose={() => setQuery(null)}
        />
      ) : (
        <ViewerHeader
          editor={editor}
          annotationOptions={isLandscape && annotationOptions}
          onOpenSearch={() => setQuery('')}
        />
      )}
      <View style={[styles.body, isLandscape && styles.row]}>
        <View style={[styles.body, !hasBottomToolbar && { paddingBottom: insets.bottom }]}>
          <PageSurface
            ref={surfaceRef}
            initialPageIndex={pageIndex}
            drawing={editor.drawing}
            onPageChange={setPageIndex}
            onTap={editor.handlePageTap}
            renderOverlay={(page) => (
              <>
                <SearchHitOverlay page={page} search={search} />
                <AnnotationOverlay
                  page={page}
                  annotations={editor.annotations}
                  onOpenNote={editor.editAnnotation}
                />
              </>
            )}
          />
        </View>
        {!isLandscape && annotationOptions && (
          <View style={[styles.row, styles.options, { borderColor: colors.border }]}>
            {annotationOptions}
          </View>
        )}
        {!isSearching && (
          <ViewerToolbar
            isRail={isLandscape}
            activeType={editor.activeType}
            onSelectType={editor.selectType}
            onOpenList={() => setSheet('list')}
            onOpenTools={() => setSheet('tools')}
          />
        )}
      </View>
      <ToolsSheet
        isVisible={sheet === 'tools'}
        pageIndex={pageIndex}
        onClose={() => setSheet(null)}
      />
      <AnnotationListSheet
        isVisible={sheet === 'list'}
        editor={editor}
        onJump={({ pageIndex, rect }) => surfaceRef.current?.jumpToRect(pageIndex, rect)}
        onClose={() => setSheet(null)}
      />
      <AnnotationEditorSheets editor={editor} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  row: { flexDirection: 'row' },
  options: {
    justifyContent: 'space-between',
    borderTopWidth: 1,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
  },
});
