import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/context/theme';

interface ScrollBodyProps {
  /** True when a `Footer` follows, which pads the bottom inset instead. */
  hasFooter?: boolean;
  children: ReactNode;
}

/** A screen's scrolling content, with the screen margin. */
export function ScrollBody({ hasFooter, children }: ScrollBodyProps): ReactNode {
  const insets = useSafeAreaInsets();
  const paddingBottom = SPACING.lg + (hasFooter ? 0 : insets.bottom);
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom }]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.lg, padding: SPACING.lg },
});
