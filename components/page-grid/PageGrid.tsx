import { useImperativeHandle, useRef, useState, type ReactNode, type Ref } from 'react';
import { AccessibilityInfo, StyleSheet, useWindowDimensions } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Sortable from 'react-native-sortables';

import { SPACING } from '@/context/theme';
import { playSelectionHaptic } from '@/hooks/haptics';

import { getCardHeight, PageCard } from './PageCard';
import { SectionStepper } from './SectionStepper';
import type { GridPage, PageCardContent, PageGridHandle } from './types';

/** The sortable grid mounts every item that it is given, so it gets one section at a time. */
const SECTION_SIZE = 24;
const MIN_CARD_WIDTH_DP = 160;
const GAP_DP = SPACING.sm;
const MARGIN_DP = SPACING.lg;

function getSectionStart(index: number): number {
  return index - (index % SECTION_SIZE);
}

interface PageGridProps<Page> {
  pages: Page[];
  getContent(page: Page, index: number): PageCardContent;
  onMove(page: Page, toIndex: number): void;
  ref?: Ref<PageGridHandle>;
}

/** Page cards that the user holds and drags to reorder. */
export function PageGrid<Page extends GridPage>({
  pages,
  getContent,
  onMove,
  ref,
}: PageGridProps<Page>): ReactNode {
  const { left, right } = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const rowWidthDp = width - left - right - 2 * MARGIN_DP + GAP_DP;
  const columnCount = Math.max(2, Math.floor(rowWidthDp / (MIN_CARD_WIDTH_DP + GAP_DP)));
  const cardWidthDp = rowWidthDp / columnCount - GAP_DP;
  const rowHeightDp = getCardHeight(cardWidthDp) + GAP_DP;

  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const [targetIndex, setTargetIndex] = useState(0);
  const startIndex = getSectionStart(Math.min(targetIndex, pages.length - 1));
  const [topRowIndex, setTopRowIndex] = useState(0);
  /** Applied again when the content grows, until the user touches the grid. */
  const pendingOffset = useRef<number | null>(null);
  const contentHeight = useRef(0);

  function applyPendingOffset(): void {
    if (pendingOffset.current === null) return;
    scrollRef.current?.scrollTo({ y: pendingOffset.current, animated: false });
  }

  function scrollToPage(index: number): void {
    const rowIndex = Math.floor((index % SECTION_SIZE) / columnCount);
    pendingOffset.current = rowIndex * rowHeightDp;
    setTargetIndex(index);
    applyPendingOffset();
  }
  useImperativeHandle(ref, () => ({ scrollToPage }));

  function isInView(sectionIndex: number): boolean {
    const rowOffset = Math.floor(sectionIndex / columnCount) - topRowIndex;
    return rowOffset >= -1 && rowOffset <= Math.ceil(height / rowHeightDp);
  }

  function movePage(page: Page, toIndex: number): void {
    onMove(page, toIndex);
    if (getSectionStart(toIndex) !== startIndex) scrollToPage(toIndex);
    AccessibilityInfo.announceForAccessibility(`Moved to position ${toIndex + 1}`);
  }

  return (
    <>
      {pages.length > SECTION_SIZE && (
        <SectionStepper
          startIndex={startIndex}
          sectionSize={SECTION_SIZE}
          pageCount={pages.length}
          onJump={scrollToPage}
        />
      )}
      <Animated.ScrollView
        ref={scrollRef}
        testID="page-grid"
        contentContainerStyle={styles.content}
        onContentSizeChange={(_, newHeight) => {
          if (newHeight > contentHeight.current) applyPendingOffset();
          contentHeight.current = newHeight;
        }}
        onScroll={({ nativeEvent }) =>
          setTopRowIndex(Math.floor(nativeEvent.contentOffset.y / rowHeightDp))
        }
        onTouchStart={() => {
          pendingOffset.current = null;
        }}
      >
        <Sortable.Grid
          key={startIndex}
          data={pages.slice(startIndex, startIndex + SECTION_SIZE)}
          columns={columnCount}
          columnGap={GAP_DP}
          rowGap={GAP_DP}
          customHandle
          scrollableRef={scrollRef}
          enableActiveItemSnap={false}
          activeItemScale={1.04}
          inactiveItemOpacity={0.8}
          dragActivationDelay={250}
          onDragStart={() => playSelectionHaptic()}
          onDragEnd={({ key, fromIndex, toIndex }) => {
            const page = pages.find(({ id }) => id === key);
            if (page && fromIndex !== toIndex) movePage(page, startIndex + toIndex);
          }}
          renderItem={({ item, index }) => (
            <PageCard
              {...getContent(item, startIndex + index)}
              index={startIndex + index}
              pageCount={pages.length}
              rotation={item.rotation}
              widthDp={cardWidthDp}
              isInView={isInView(index)}
              onMove={(toIndex) => movePage(item, toIndex)}
            />
          )}
        />
      </Animated.ScrollView>
    </>
  );
}

const styles = StyleSheet.create({ content: { padding: MARGIN_DP } });
