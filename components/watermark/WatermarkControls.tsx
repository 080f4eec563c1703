import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { Row } from '@/components/ui/Row';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SliderRow } from '@/components/ui/SliderRow';
import { TextField } from '@/components/ui/TextField';
import { SPACING } from '@/context/theme';
import { MIN_WATERMARK_OPACITY, type WatermarkSpec } from '@/lib/features/watermark/watermarkSpec';
import { MAX_WATERMARK_LENGTH } from '@/lib/model/limits';

interface WatermarkControlsProps {
  spec: WatermarkSpec;
  textError: string | undefined;
  onChange(changes: Partial<WatermarkSpec>): void;
}

export function WatermarkControls({
  spec,
  textError,
  onChange,
}: WatermarkControlsProps): ReactElement {
  // Above the keyboard there is room for either the other controls or the preview.
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const opacityPercent = Math.round(spec.opacity * 100);

  return (
    <>
      <TextField
        label="Watermark text"
        isLabelHidden
        placeholder="Watermark text"
        value={spec.text}
        onChangeText={(text) => onChange({ text })}
        error={textError}
        maxLength={MAX_WATERMARK_LENGTH}
        hasCounter
        selectTextOnFocus
        returnKeyType="done"
      />
      {!isKeyboardVisible && (
        <>
          <SliderRow
            label="Opacity"
            value={opacityPercent}
            valueText={`${opacityPercent}%`}
            minimum={MIN_WATERMARK_OPACITY * 100}
            maximum={100}
            step={5}
            onChange={(percent) => onChange({ opacity: percent / 100 })}
          />
          <Row gap={SPACING.sm} style={styles.options}>
            <View style={styles.size}>
              <SegmentedControl<WatermarkSpec['size']>
                label="Size"
                options={[
                  { value: 'S', label: 'S', accessibilityLabel: 'Small' },
                  { value: 'M', label: 'M', accessibilityLabel: 'Medium' },
                  { value: 'L', label: 'L', accessibilityLabel: 'Large' },
                ]}
                value={spec.size}
                onChange={(size) => onChange({ size })}
              />
            </View>
            <View style={styles.angle}>
              <SegmentedControl<WatermarkSpec['angle']>
                label="Direction"
                options={[
                  { value: 'diagonal', label: 'Diagonal' },
                  { value: 'horizontal', label: 'Horizontal' },
                ]}
                value={spec.angle}
                onChange={(angle) => onChange({ angle })}
              />
            </View>
          </Row>
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // Large text on a small phone moves the direction to a line of its own.
  options: { flexWrap: 'wrap' },
  size: { flexGrow: 1 },
  angle: { flexGrow: 4 },
});
