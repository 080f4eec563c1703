import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/hooks/useTheme';

import { Icon } from './Icon';

export function AppLogo({ size }: { size: number }): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, borderRadius: size * 0.3, backgroundColor: colors.primary },
      ]}
    >
      <Icon name="file-document-multiple" size={size * 0.6} color={colors.onPrimary} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
