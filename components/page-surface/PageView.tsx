import { memo, type ReactNode } from 'react';
import { ActivityIndicator, PixelRatio, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { FileImage } from '@/components/ui/FileImage';
import { useTheme } from '@/hooks/useTheme';
import {
  getVisibleRect,
  type LayoutArea,
  PAGE_WIDTH,
  type PageRow,
} from '@/lib/features/viewer/pageLayout';
import { getPageImageSize } from '@/lib/features/viewer/renderPageImage';

import type { AnimatedViewport } from './animatedViewport';
import { PageDetail } from './PageDetail';
import { PageFailure } from './PageFailure';
import { PageReader, type PageReaderAction } from './PageReader';
import type { DisplayedPage } from './types';
import { useMeasuredPageSize, usePageImage } from './usePageImage';

/** The whole-page image still looks sharp when it is enlarged by this factor. */
const MAX_SHARP_ENLARGEMENT = 1.05;

interface PageViewProps {
  row: PageRow;
  viewport: AnimatedViewport;
  fitScale: number;
  imageWidthPx: number;
  settledView: { area: LayoutArea; zoom: number };
  isVisible: boolean;
  renderOverlay: (page: DisplayedPage) => ReactNode;
  onReaderAction: (action: PageReaderAction) => void;
}

/**
 * The outer view follows the live viewport on the UI thread. The inner view is laid out at the
 * settled zoom and scaled back by the same factor, so adopting a new zoom never moves a pixel.
 */
export const PageView = memo(function PageView(props: PageViewProps): ReactNode {
  const { row, fitScale, imageWidthPx, settledView, isVisible } = props;
  const { pageIndex, top: pageTop } = row;
  const { left, top, span } = props.viewport;
  const { colors } = useTheme();
  const size = useMeasuredPageSize(pageIndex);
  const image = usePageImage(
    { pageIndex, widthPx: imageWidthPx },
    isVisible ? 'visible' : 'neighbour',
  );

  const pixelRatio = PixelRatio.get();
  const liveStyle = useAnimatedStyle(() => {
    const scalePx = (fitScale / span.get()) * pixelRatio;
    return {
      // Whole pixels keep the image from being resampled.
      transform: [
        { translateX: Math.round(-left.get() * scalePx) / pixelRatio },
        { translateY: Math.round((pageTop - top.get()) * scalePx) / pixelRatio },
        { scale: 1 / span.get() },
      ],
    };
  }, [fitScale, pageTop, pixelRatio, left, top, span]);

  const { zoom } = settledView;
  const fitSize = { width: PAGE_WIDTH * fitScale, height: row.height * fitScale };
  const widthDp = fitSize.width * zoom;
  const heightDp = fitSize.height * zoom;
  const widthPx = PixelRatio.getPixelSizeForLayoutSize(widthDp);
  const visibleRect = getVisibleRect(row, settledView.area);
  const needsDetail =
    size !== undefined &&
    visibleRect.w * visibleRect.h > 0 &&
    widthPx > getPageImageSize(size, imageWidthPx).widthPx * MAX_SHARP_ENLARGEMENT;

  return (
    <Animated.View style={[styles.layer, fitSize, liveStyle]}>
      <View
        testID={`page-${pageIndex + 1}`}
        style={[
          styles.layer,
          styles.paper,
          { width: widthDp, height: heightDp, transform: [{ scale: 1 / zoom }] },
          { backgroundColor: image === 'failed' ? colors.surface : colors.paper },
        ]}
      >
        {image === null && <ActivityIndicator style={styles.fill} color={colors.primary} />}
        {image === 'failed' && (
          <PageFailure pageIndex={pageIndex} sideDp={Math.min(widthDp, heightDp)} />
        )}
        {image !== null && image !== 'failed' && (
          <View testID={`page-image-${pageIndex + 1}`} style={styles.fill}>
            <FileImage path={image.path} contentFit="fill" style={styles.fill} />
          </View>
        )}
        {needsDetail && (
          <PageDetail pageIndex={pageIndex} widthPx={widthPx} visibleRect={visibleRect} />
        )}
        <PageReader pageIndex={pageIndex} onAction={props.onReaderAction} />
        {size && props.renderOverlay({ pageIndex, size, widthDp, heightDp })}
      </View>
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  layer: { position: 'absolute', left: 0, top: 0, transformOrigin: 'top left' },
  paper: { boxShadow: '0 1px 3px rgba(15, 23, 42, 0.18)' },
  fill: { position: 'absolute', inset: 0 },
});
