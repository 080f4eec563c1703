import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { RADIUS, SPACING } from '@/context/theme';
import { useTheme } from '@/hooks/useTheme';

/** `selectionIndex` is the item's index in the selection, or -1 when it is not selected. */
export function SelectionMark({ selectionIndex }: { selectionIndex: number }): ReactNode {
  const { colors } = useTheme();
  if (selectionIndex < 0) return <View style={[styles.mark, { borderColor: colors.outline }]} />;
  return (
    <View style={[styles.mark, { borderColor: colors.primary, backgroundColor: colors.primary }]}>
      <Text variant="badge" color="onPrimary" maxFontSizeMultiplier={1.2}>
        {selectionIndex + 1}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  mark: {
    minWidth: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderWidth: 2,
    borderRadius: RADIUS.pill,
  },
});
