import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '@/context/theme';
import { useTheme } from '@/hooks/useTheme';
import { hideToast, useToastStore } from '@/stores/toast';

import { Row } from './Row';
import { Text } from './Text';
import { Touchable } from './Touchable';

const DURATION_MS = 4000;
const DURATION_WITH_ACTION_MS = 8000;
/** Clears the ad slot. */
const MIN_BOTTOM_OFFSET = 64;

export function ToastHost(): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { toast, footerHeight } = useToastStore();

  useEffect(() => hideToast, []);
  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timeout = setTimeout(hideToast, toast.action ? DURATION_WITH_ACTION_MS : DURATION_MS);
    return () => clearTimeout(timeout);
  }, [toast]);

  if (!toast) return null;
  const { message, action } = toast;
  const bottom = Math.max(insets.bottom + MIN_BOTTOM_OFFSET, footerHeight + SPACING.md);
  return (
    <KeyboardStickyView
      testID="toast"
      style={[styles.host, { bottom }, !action && styles.ignoresTouches]}
    >
      <Row gap={0} style={[styles.toast, { backgroundColor: colors.overlay }]}>
        <Text color="onOverlay" style={styles.message}>
          {message}
        </Text>
        {action && (
          <Touchable
            onPress={() => {
              hideToast();
              action.onPress();
            }}
            style={styles.action}
          >
            <Text variant="label" color="onOverlayAccent">
              {action.label}
            </Text>
          </Touchable>
        )}
      </Row>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  host: { position: 'absolute', left: SPACING.lg, right: SPACING.lg },
  ignoresTouches: { pointerEvents: 'none' },
  toast: { borderRadius: RADIUS.md, boxShadow: '0 4px 16px rgba(2, 6, 23, 0.28)' },
  message: { flex: 1, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  action: { minHeight: TOUCH_TARGET_SIZE, justifyContent: 'center', paddingHorizontal: SPACING.lg },
});
