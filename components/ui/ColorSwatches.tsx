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
      {options.map(({ value: color, label: colorName }) => (
        <Touchable
          key={color}
          role="radio"
          aria-label={colorName}
          aria-checked={color === value}
          onPress={() => {
            playSelectionHaptic();
            onChange(color);
          }}
          style={styles.target}
        >
          <View style={[styles.ring, color === value && { borderColor: colors.primaryText }]}>
            <View
              style={[styles.swatch, { backgroundColor: color, borderColor: colors.outline }]}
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
