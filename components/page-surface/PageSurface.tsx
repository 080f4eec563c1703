import {
  type ReactNode,
  type Ref,
  useCallback,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useState,
} from 'react';
import { PixelRatio, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useOpenDocument, usePageRenderer } from '@/context/documentSession';
import { useTheme } from '@/hooks/useTheme';
import { getMountedRows, PAGE_MARGIN, PAGE_WIDTH } from '@/lib/features/viewer/pageLayout';

import { DraftRect } from './DraftRect';
import { PAGE_CONTROLS_HEIGHT, PageControls } from './PageControls';
import { PageView } from './PageView';
import { ScrollIndicator } from './ScrollIndicator';
import { SurfacePansContext } from './surfacePans';
import { createSurfaceStore, type SurfaceMode } from './surfaceStore';
import type { DisplayedPage, DrawingMode, PageLocation, PageSurfaceHandle } from './types';
import { useAnimatedViewport } from './useAnimatedViewport';
import { useSurfaceCommands } from './useSurfaceCommands';
import { useSurfaceGesture } from './useSurfaceGesture';

interface PageSurfaceProps {
  ref?: Ref<PageSurfaceHandle>;
  /** Read on mount, as is `initialPageIndex`. */
  mode?: SurfaceMode;
  initialPageIndex?: number;
  /** While it is set, one finger draws and two fingers scroll. */
  drawing?: DrawingMode;
  /** Returns absolutely positioned plain views. A page-sized canvas would take 105 MB at 400%. */
  renderOverlay?: (page: DisplayedPage) => ReactNode;
  onPageChange?: (pageIndex: number) => void;
  onTap?: (location: PageLocation) => void;
}

/**
 * Shows the open document's pages. It moves them with transforms and not with scroll views, which
 * on Android cannot zoom, pan diagonally, or change their content size and offset in one frame.
 */
export function PageSurface({
  ref,
  mode = 'continuous',
  initialPageIndex = 0,
  drawing,
  renderOverlay,
  onPageChange,
  onTap,
}: PageSurfaceProps): ReactNode {
  const { colors } = useTheme();
  const { pageCount } = useOpenDocument();
  const renderer = usePageRenderer();
  const windowSize = useWindowDimensions();
  const bottomInsetDp = PAGE_CONTROLS_HEIGHT;

  // The window's width is nearly always the surface's, so the first render starts before layout.
  const [store] = useState(() =>
    createSurfaceStore({
      mode,
      pageCount,
      pageSizes: renderer.pageSizes,
      initialPageIndex,
      initialSize: { widthDp: windowSize.width, heightDp: windowSize.height, bottomInsetDp },
    }),
  );
  const { layout, bounds, firstIndex, lastIndex, currentPageIndex, settledView } = useStore(
    store,
    useShallow(({ layout, bounds, visibleRange, currentPageIndex, settledView }) => {
      return { layout, bounds, ...visibleRange, currentPageIndex, settledView };
    }),
  );
  const { resizeSurface, applyPageSize } = store.getState();
  const viewport = useAnimatedViewport(store);
  const commands = useSurfaceCommands(store, viewport);
  const { gesture, pans, draft } = useSurfaceGesture(store, viewport, drawing, onTap);

  useEffect(() => renderer.subscribeToPageSizes(applyPageSize), [renderer, applyPageSize]);

  const reportPageChange = useEffectEvent((pageIndex: number) => onPageChange?.(pageIndex));
  useEffect(() => reportPageChange(currentPageIndex), [currentPageIndex]);

  useImperativeHandle(ref, () => commands, [commands]);

  const renderPageOverlay = useCallback(
    (page: DisplayedPage) => (
      <SurfacePansContext value={pans}>
        {renderOverlay?.(page)}
        {drawing &&
          draft?.pageIndex === page.pageIndex &&
          (drawing.renderDraft?.(draft, page) ?? (
            <DraftRect rect={draft.rect} color={drawing.color} />
          ))}
      </SurfacePansContext>
    ),
    [renderOverlay, pans, drawing, draft],
  );

  const imageWidthPx = PixelRatio.getPixelSizeForLayoutSize(
    (bounds.widthDp * PAGE_WIDTH) / (PAGE_WIDTH + 2 * PAGE_MARGIN),
  );

  return (
    <View style={[styles.container, { backgroundColor: colors.pageBackdrop }]}>
      <GestureDetector gesture={gesture}>
        <View
          testID="page-surface"
          collapsable={false}
          style={styles.container}
          onLayout={({ nativeEvent: { layout: size } }) => {
            if (size.width === 0 || size.height === 0) return;
            resizeSurface({ widthDp: size.width, heightDp: size.height, bottomInsetDp });
          }}
        >
          {getMountedRows(layout, { firstIndex, lastIndex }).map((row) => (
            <PageView
              key={row.pageIndex}
              row={row}
              viewport={viewport}
              fitScale={bounds.fitScale}
              imageWidthPx={imageWidthPx}
              settledView={settledView}
              isVisible={row.pageIndex >= firstIndex && row.pageIndex <= lastIndex}
              renderOverlay={renderPageOverlay}
              onReaderAction={commands.runReaderAction}
            />
          ))}
        </View>
      </GestureDetector>
      {mode === 'continuous' && <ScrollIndicator viewport={viewport} bounds={bounds} />}
      <PageControls
        mode={mode}
        pageIndex={currentPageIndex}
        pageCount={pageCount}
        zoom={settledView.zoom}
        onJump={commands.jumpToPage}
        onFit={() => commands.zoomTo(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
});
