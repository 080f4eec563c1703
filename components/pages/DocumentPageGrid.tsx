import type { ReactNode, Ref } from 'react';
import { StyleSheet } from 'react-native';

import { PageGrid } from '@/components/page-grid/PageGrid';
import type { PageCardContent, PageGridHandle } from '@/components/page-grid/types';
import { PageThumbnail } from '@/components/page-surface/PageThumbnail';
import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { DocumentSessionContext, useDocumentSession } from '@/context/documentSession';
import { TOUCH_TARGET_SIZE } from '@/context/theme';
import { playSelectionHaptic } from '@/hooks/haptics';
import type { ListedPage, PageList } from '@/hooks/usePageList';
import { useTheme } from '@/hooks/useTheme';
import type { OpenDocument } from '@/lib/documents/openDocument';
import type { PageRenderer } from '@/lib/features/viewer/pageRenderer';

interface DocumentPageGridProps {
  list: PageList;
  /** For the appended documents. */
  rendererBySource: ReadonlyMap<OpenDocument, PageRenderer>;
  ref: Ref<PageGridHandle>;
}

export function DocumentPageGrid({
  list,
  rendererBySource,
  ref,
}: DocumentPageGridProps): ReactNode {
  const session = useDocumentSession();
  const { colors } = useTheme();

  function getContent(page: ListedPage): PageCardContent {
    const { source, pageIndex } = page;
    const renderer = rendererBySource.get(source);
    const isSelected = list.selectedIds.has(page.id);

    function togglePage(): void {
      playSelectionHaptic();
      list.togglePage(page);
    }

    return {
      renderImage: (box) => (
        <DocumentSessionContext value={renderer ? { ...session, source, renderer } : session}>
          <PageThumbnail pageIndex={pageIndex} {...box} />
        </DocumentSessionContext>
      ),
      // TalkBack reads the page itself as the checkbox.
      status: (
        <Touchable aria-hidden focusable={false} onPress={togglePage} style={styles.checkbox}>
          <Icon
            name={isSelected ? 'check-circle' : 'checkbox-blank-circle-outline'}
            color={isSelected ? colors.primaryText : colors.outline}
          />
        </Touchable>
      ),
      banner: renderer && <Badge label={source.document.title} tone="indigo" />,
      description: renderer && `From ${source.document.title}`,
      isSelected,
      onPress: togglePage,
      onRotate: () => list.rotatePages([page]),
      onDelete: () => list.deletePages([page]),
    };
  }

  return (
    <PageGrid
      ref={ref}
      pages={list.pages}
      getContent={getContent}
      onMove={(page, toIndex) => list.movePages([page], toIndex)}
    />
  );
}

const styles = StyleSheet.create({
  checkbox: { width: TOUCH_TARGET_SIZE, height: TOUCH_TARGET_SIZE, justifyContent: 'center' },
});
