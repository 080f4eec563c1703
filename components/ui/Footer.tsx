import { useIsFocused } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/context/theme';
import { useTheme } from '@/hooks/useTheme';
import { setFooterHeight } from '@/stores/toast';

interface FooterProps {
  /** Uses the tighter padding that a row of `ToolbarButton` needs. */
  isToolbar?: boolean;
  children: ReactNode;
}

/** The bar at the bottom of a screen, above the gesture bar. */
export function Footer({ isToolbar, children }: FooterProps): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const [height, setHeight] = useState(0);

  useEffect(() => {
    if (!isFocused) return;
    setFooterHeight(height);
    return () => setFooterHeight(0);
  }, [height, isFocused]);

  return (
    <View
      testID="footer"
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      style={[
        styles.footer,
        {
          paddingBottom: insets.bottom,
          backgroundColor: colors.background,
          borderColor: colors.border,
        },
      ]}
    >
      <View style={isToolbar ? styles.toolbar : styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { borderTopWidth: 1 },
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  toolbar: { flexDirection: 'row', padding: SPACING.xs },
});
