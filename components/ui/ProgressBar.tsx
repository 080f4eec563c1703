import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { RADIUS } from '@/context/theme';
import { useTheme } from '@/hooks/useTheme';

const INDETERMINATE_WIDTH_PERCENT = 30;

interface ProgressBarProps {
  /** 0-1, or null when the total is unknown. */
  fraction: number | null;
  label: string;
}

export function ProgressBar({ fraction, label }: ProgressBarProps): ReactNode {
  const { colors } = useTheme();
  const percent = fraction === null ? undefined : Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { backgroundColor: colors.border }]}
    >
      {percent === undefined ? (
        <IndeterminateFill color={colors.primary} />
      ) : (
        <View style={[styles.fill, { width: `${percent}%`, backgroundColor: colors.primary }]} />
      )}
    </View>
  );
}

function IndeterminateFill({ color }: { color: string }): ReactNode {
  const leftPercent = useSharedValue(0);
  useEffect(() => {
    const animation = withTiming(100 - INDETERMINATE_WIDTH_PERCENT, { duration: 900 });
    leftPercent.set(withRepeat(animation, -1, true));
  }, [leftPercent]);
  const positionStyle = useAnimatedStyle(() => ({ left: `${leftPercent.get()}%` }));
  return (
    <Animated.View
      style={[styles.fill, styles.indeterminate, { backgroundColor: color }, positionStyle]}
    />
  );
}

const styles = StyleSheet.create({
  track: { height: 6, borderRadius: RADIUS.pill, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: RADIUS.pill },
  indeterminate: { width: `${INDETERMINATE_WIDTH_PERCENT}%` },
});
