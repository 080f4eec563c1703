import type { ReactNode } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';

import { FileImage } from '@/components/ui/FileImage';
import { Icon } from '@/components/ui/Icon';
import { useTheme } from '@/hooks/useTheme';

import { useMeasuredPageSize, usePageImage } from './usePageImage';

interface PageThumbnailProps {
  pageIndex: number;
  widthDp: number;
  heightDp: number;
}

/** A page of the open document, fitted and centred in a box. */
export function PageThumbnail({ pageIndex, widthDp, heightDp }: PageThumbnailProps): ReactNode {
  const { colors } = useTheme();
  const widthPx = PixelRatio.getPixelSizeForLayoutSize(widthDp);
  const image = usePageImage({ pageIndex, widthPx }, 'visible');
  const { widthPt = widthDp, heightPt = heightDp } = useMeasuredPageSize(pageIndex) ?? {};
  const scale = Math.min(widthDp / widthPt, heightDp / heightPt);
  const paperStyle = {
    width: widthPt * scale,
    height: heightPt * scale,
    backgroundColor: colors.surfaceMuted,
    borderColor: colors.border,
  };

  return (
    <View style={[styles.centered, { width: widthDp, height: heightDp }]}>
      <View style={[styles.centered, styles.paper, paperStyle]}>
        {image === 'failed' && <Icon name="file-alert-outline" color={colors.textSecondary} />}
        {image !== null && image !== 'failed' && (
          <FileImage path={image.path} contentFit="fill" style={StyleSheet.absoluteFill} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center' },
  paper: { borderWidth: 1, borderRadius: 4, overflow: 'hidden' },
});
