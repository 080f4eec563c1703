import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { RADIUS } from '@/context/theme';
import { useTheme } from '@/hooks/useTheme';

/** For hints on paper, which is white in both themes. */
export const ON_PAPER_HINT_COLOR = '#5B6B82';
export const ON_PAPER_LINE_COLOR = '#CBD5E1';

/** Shows ink as it will look on the page. */
export function PaperCard({ style, ...viewProps }: ViewProps): ReactElement {
  const { colors } = useTheme();
  const colorStyle = { backgroundColor: colors.paper, borderColor: colors.border };
  return <View {...viewProps} style={[styles.card, colorStyle, style]} />;
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.md, borderWidth: 1, overflow: 'hidden' },
});
