import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '@/context/theme';
import { playSelectionHaptic } from '@/hooks/haptics';
import { useTheme } from '@/hooks/useTheme';

import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly { value: Value; label: string; accessibilityLabel?: string }[];
  value: Value;
  onChange(value: Value): void;
  isLabelVisible?: boolean;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
  isLabelVisible,
}: SegmentedControlProps<Value>): ReactNode {
  const { colors } = useTheme();
  const selectedStyle = [styles.selected, { backgroundColor: colors.surfaceRaised }];
  return (
    <View style={styles.container}>
      {isLabelVisible && <Text variant="label">{label}</Text>}
      <View
        role="radiogroup"
        aria-label={label}
        style={[styles.track, { backgroundColor: colors.surfaceMuted }]}
      >
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={option.label}
              role="radio"
              aria-label={option.accessibilityLabel ?? option.label}
              aria-checked={isSelected}
              onPress={() => {
                playSelectionHaptic();
                onChange(option.value);
              }}
              style={styles.target}
            >
              <View style={[styles.segment, isSelected && selectedStyle]}>
                <Text
                  variant="label"
                  color={isSelected ? 'primaryText' : 'textSecondary'}
                  numberOfLines={1}
                  adjustsFontSizeToFit
                >
                  {option.label}
                </Text>
              </View>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm },
  track: { flexDirection: 'row', borderRadius: RADIUS.md },
  target: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: TOUCH_TARGET_SIZE,
    minHeight: TOUCH_TARGET_SIZE,
    padding: SPACING.xs,
  },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 2,
    borderRadius: RADIUS.sm,
  },
  selected: { boxShadow: '0 1px 3px rgba(15, 23, 42, 0.16)' },
});
