import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { SPACING } from '@/context/theme';
import { useTheme } from '@/hooks/useTheme';

import { Text } from './Text';

export function LoadingView({ label }: { label: string }): ReactNode {
  const { colors } = useTheme();
  return (
    <View accessible aria-busy style={styles.container}>
      <ActivityIndicator size="large" color={colors.primaryText} />
      <Text color="textSecondary" isCentered>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    padding: SPACING.xl,
  },
});
