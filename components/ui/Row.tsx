import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { SPACING } from '@/context/theme';

interface RowProps extends ViewProps {
  gap?: number;
}

/** Lays its children out horizontally, centred vertically. */
export function Row({ gap = SPACING.md, style, ...props }: RowProps): ReactNode {
  return <View {...props} style={[styles.row, { gap }, style]} />;
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', alignItems: 'center' } });
