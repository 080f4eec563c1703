import { type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { FileImage } from '@/components/ui/FileImage';
import type { PageRect } from '@/lib/model/geometry';

import { getRectStyle } from './getRectStyle';
import { usePageImage } from './usePageImage';

interface PageDetailProps {
  pageIndex: number;
  widthPx: number;
  visibleRect: PageRect;
}

/** A sharp render of the visible part of a zoomed page. */
export function PageDetail({ pageIndex, widthPx, visibleRect }: PageDetailProps): ReactNode {
  const { x, y, w, h } = visibleRect;
  const region = useMemo(() => ({ x, y, w, h }), [x, y, w, h]);
  const image = usePageImage({ pageIndex, widthPx, region }, 'detail');
  if (image === null || image === 'failed') return null;

  // The key replaces the view, which would otherwise stretch its old bitmap over the new region.
  return (
    <View key={image.path} testID={`page-detail-${pageIndex + 1}`} style={getRectStyle(image.rect)}>
      <FileImage path={image.path} contentFit="fill" style={StyleSheet.absoluteFill} />
    </View>
  );
}
