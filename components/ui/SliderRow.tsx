import Slider from '@react-native-community/slider';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { TOUCH_TARGET_SIZE } from '@/context/theme';
import { useTheme } from '@/hooks/useTheme';

import { Row } from './Row';
import { Text } from './Text';

interface SliderRowProps {
  label: string;
  value: number;
  minimum: number;
  maximum: number;
  step?: number;
  valueText?: string;
  onChange(value: number): void;
}

export function SliderRow({
  label,
  value,
  minimum,
  maximum,
  step = 1,
  valueText = String(value),
  onChange,
}: SliderRowProps): ReactNode {
  const { colors, isDark } = useTheme();
  const activeColor = isDark ? colors.primaryText : colors.primary;
  return (
    <View>
      <Row style={styles.labels}>
        <Text variant="label">{label}</Text>
        <Text variant="label">{valueText}</Text>
      </Row>
      <Slider
        // The native slider ignores `aria-*` properties.
        accessibilityLabel={label}
        accessibilityValue={{ text: valueText }}
        value={value}
        minimumValue={minimum}
        maximumValue={maximum}
        step={step}
        onValueChange={onChange}
        minimumTrackTintColor={activeColor}
        maximumTrackTintColor={colors.outline}
        thumbTintColor={activeColor}
        style={styles.slider}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  labels: { justifyContent: 'space-between' },
  slider: { height: TOUCH_TARGET_SIZE },
});
