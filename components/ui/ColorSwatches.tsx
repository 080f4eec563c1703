import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, TOUCH_TARGET_SIZE } from '@/context/theme';
import { playSelectionHaptic } from '@/hooks/haptics';
import { useTheme } from '@/hooks/useTheme';

import { Row } from './Row';
import { Touchable } from './Touchable';

interface ColorSwatchesProps<Color extends string> {
  label: string;
  options: readonly { value: Color; label: string }[];
  value: Color;
  onChange(value: Color): void;
}

export function ColorSwatches<Color extends string>({
  label,
  options,
  value,
  onChange,
}: ColorSwatchesProps<Color>): ReactNode {
  const { colors } = useTheme();
  return (
    <Row gap={0} role="radiogroup" aria-label={label}>
      {options.map((option) => (
        <Touchable
          key={option.value}
          role="radio"
          aria-label={option.label}
          aria-checked={option.value === value}
          onPress={() => {
            playSelectionHaptic();
            onChange(option.value);
          }}
          style={styles.target}
        >
          <View
            style={[styles.ring, option.value === value && { borderColor: colors.primaryText }]}
          >
            <View
              style={[
                styles.swatch,
                { backgroundColor: option.value, borderColor: colors.outline },
              ]}
            />
          </View>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  target: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  ring: { padding: 2, borderWidth: 2, borderColor: 'transparent', borderRadius: RADIUS.pill },
  swatch: {
    width: 30,
    height: 30,
    borderWidth: StyleSheet.hairlineWidth,
    borderRadius: RADIUS.pill,
  },
});
