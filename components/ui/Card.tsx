import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

import { RADIUS, SPACING } from '@/context/theme';
import { useTheme } from '@/hooks/useTheme';

/** The bordered surface of cards, rows and fields, without padding. */
export function useCardStyle(): ViewStyle {
  const { colors } = useTheme();
  return {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: RADIUS.md,
  };
}

export function Card({ style, ...props }: ViewProps): ReactNode {
  return <View {...props} style={[useCardStyle(), styles.card, style]} />;
}

const styles = StyleSheet.create({ card: { padding: SPACING.md } });
