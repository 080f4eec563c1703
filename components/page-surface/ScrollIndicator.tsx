import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedReaction,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

import { RADIUS } from '@/context/theme';
import { useTheme } from '@/hooks/useTheme';
import { getScrollRanges, type ViewportBounds } from '@/lib/features/viewer/viewport';

import type { AnimatedViewport } from './animatedViewport';

const THUMB_HEIGHT = 48;
const FADE_DELAY_MS = 700;

interface ScrollIndicatorProps {
  viewport: AnimatedViewport;
  bounds: ViewportBounds;
}

/** Shows the position in the document while the pages move. */
export function ScrollIndicator({ viewport, bounds }: ScrollIndicatorProps): ReactNode {
  const { top, span } = viewport;
  const { colors } = useTheme();
  const opacity = useSharedValue(0);

  useAnimatedReaction(
    () => top.get(),
    (current, previous) => {
      if (previous === null || current === previous) return;
      opacity.set(1);
      opacity.set(withDelay(FADE_DELAY_MS, withTiming(0), ReduceMotion.Never));
    },
    [top, opacity],
  );

  const thumbStyle = useAnimatedStyle(() => {
    const [minTop, maxTop] = getScrollRanges(span.get(), bounds).top;
    const fraction = maxTop > minTop ? (top.get() - minTop) / (maxTop - minTop) : 0;
    return {
      opacity: opacity.get(),
      transform: [{ translateY: fraction * (bounds.heightDp - THUMB_HEIGHT) }],
    };
  }, [bounds, top, span, opacity]);

  return <Animated.View style={[styles.thumb, { backgroundColor: colors.outline }, thumbStyle]} />;
}

const styles = StyleSheet.create({
  thumb: {
    position: 'absolute',
    top: 0,
    right: 3,
    width: 4,
    height: THUMB_HEIGHT,
    borderRadius: RADIUS.pill,
    pointerEvents: 'none',
  },
});
