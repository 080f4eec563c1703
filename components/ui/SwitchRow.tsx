import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '@/context/theme';
import { playSelectionHaptic } from '@/hooks/haptics';
import { useTheme } from '@/hooks/useTheme';

import { TitleBlock } from './TitleBlock';
import { Touchable } from './Touchable';

const THUMB_TRAVEL = 20;

interface SwitchRowProps {
  label: string;
  description?: string;
  value: boolean;
  onChange(value: boolean): void;
}

/** The whole row is the switch. */
export function SwitchRow({ label, description, value, onChange }: SwitchRowProps): ReactNode {
  const { colors } = useTheme();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: 140 }) }],
  }));
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={description}
      onPress={() => {
        playSelectionHaptic();
        onChange(!value);
      }}
      style={styles.row}
    >
      <TitleBlock title={label} subtitle={description} />
      <View style={[styles.track, { backgroundColor: value ? colors.primary : colors.outline }]}>
        <Animated.View style={[styles.thumb, { backgroundColor: colors.onPrimary }, thumbStyle]} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  track: { width: 48, padding: 3, borderRadius: RADIUS.pill },
  thumb: { width: 22, height: 22, borderRadius: RADIUS.pill },
});
