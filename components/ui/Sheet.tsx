import { useIsFocused } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, {
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADIUS, SPACING } from '@/context/theme';
import { useTheme } from '@/hooks/useTheme';

import { KeyboardAvoider } from './KeyboardAvoider';
import { Row } from './Row';
import { TitleBlock } from './TitleBlock';

const ENTRY_OFFSET = 96;
const DISMISS_DISTANCE = 80;
const SLIDE_TIMING = { duration: 220, easing: Easing.out(Easing.cubic) };

export interface SheetProps {
  isVisible: boolean;
  /** Called for system back, a tap outside the sheet, and a drag down on its header. */
  onClose(): void;
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  /** Stays visible below the scrolling content. */
  footer?: ReactNode;
  /** False when the child is a list that scrolls by itself. */
  isScrollable?: boolean;
  /** False leaves only system back and the sheet's buttons, so that a stray touch loses nothing. */
  isDismissedByTouch?: boolean;
  children?: ReactNode;
}

export function Sheet({ isVisible, ...props }: SheetProps): ReactNode {
  const isMotionReduced = useReducedMotion();
  // A modal is a window of its own, which would cover a screen that opens above its owner.
  const isFocused = useIsFocused();
  if (!isVisible || !isFocused) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={() => props.onClose()}
    >
      <GestureHandlerRootView>
        <SheetContent {...props} />
      </GestureHandlerRootView>
    </Modal>
  );
}

function SheetContent({
  onClose,
  title,
  subtitle,
  leading,
  footer,
  isScrollable = true,
  isDismissedByTouch = true,
  children,
}: Omit<SheetProps, 'isVisible'>): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const offset = useSharedValue(ENTRY_OFFSET);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  useEffect(() => offset.set(withTiming(0, SLIDE_TIMING)), [offset]);

  const dragGesture = Gesture.Pan()
    .enabled(isDismissedByTouch)
    .runOnJS(true)
    .onUpdate((event) => offset.set(Math.max(0, event.translationY)))
    .onEnd((event) => {
      offset.set(withTiming(0, SLIDE_TIMING));
      if (event.translationY > DISMISS_DISTANCE) onClose();
    });

  return (
    <KeyboardAvoider
      style={[
        styles.window,
        { backgroundColor: colors.scrim, paddingTop: insets.top + SPACING.xl },
      ]}
    >
      {isDismissedByTouch && (
        <Pressable
          role="button"
          aria-label="Dismiss"
          onPress={() => onClose()}
          style={StyleSheet.absoluteFill}
        />
      )}
      <Animated.View
        style={[
          styles.sheet,
          { backgroundColor: colors.background, paddingBottom: insets.bottom + SPACING.lg },
          slideStyle,
        ]}
      >
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false} style={styles.header}>
            <View style={[styles.handle, { backgroundColor: colors.border }]} />
            <Row>
              {leading}
              <TitleBlock title={title} subtitle={subtitle} variant="heading" numberOfLines={2} />
            </Row>
          </View>
        </GestureDetector>
        {isScrollable ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            style={styles.body}
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.body, styles.content]}>{children}</View>
        )}
        {footer ? <View style={[styles.content, styles.footer]}>{footer}</View> : null}
      </Animated.View>
    </KeyboardAvoider>
  );
}

const styles = StyleSheet.create({
  window: { justifyContent: 'flex-end', alignItems: 'center' },
  sheet: {
    width: '100%',
    maxWidth: 560,
    flexShrink: 1,
    borderTopLeftRadius: RADIUS.lg,
    borderTopRightRadius: RADIUS.lg,
  },
  header: { gap: 14, paddingHorizontal: SPACING.lg, paddingTop: 10, paddingBottom: SPACING.md },
  handle: { alignSelf: 'center', width: 36, height: 4, borderRadius: RADIUS.pill },
  body: { flexGrow: 0, flexShrink: 1 },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg },
  footer: { paddingTop: SPACING.lg },
});
