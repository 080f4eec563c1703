import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { BoxSize } from '@/components/page-grid/types';
import { FileImage } from '@/components/ui/FileImage';
import { useTheme } from '@/hooks/useTheme';
import type { ScanPage } from '@/lib/features/scan/scanPage';

/** The page before its rotation, fitted into `box`. */
export function ScanPageImage({ page, box }: { page: ScanPage; box: BoxSize }): ReactNode {
  const { colors } = useTheme();
  const scale = Math.min(box.widthDp / page.width, box.heightDp / page.height);
  const size = { width: page.width * scale, height: page.height * scale };
  return (
    <FileImage
      path={page.imagePath}
      contentFit="cover"
      style={[styles.paper, size, { backgroundColor: colors.paper, borderColor: colors.border }]}
    />
  );
}

const styles = StyleSheet.create({ paper: { borderWidth: 1, borderRadius: 4 } });
