import { Canvas, DashPathEffect, Group, Line, Path, vec } from '@shopify/react-native-skia';
import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { Text } from '@/components/ui/Text';
import { SPACING } from '@/context/theme';
import { useStrokeGesture } from '@/hooks/useStrokeGesture';
import { getPadGeometry } from '@/lib/features/sign/padGeometry';
import { formatStrokePath, type Stroke, STROKE_WIDTH } from '@/lib/features/sign/strokes';

import { ON_PAPER_HINT_COLOR, ON_PAPER_LINE_COLOR, PaperCard } from './PaperCard';

interface SignaturePadProps {
  strokes: Stroke[];
  color: string;
  prompt: string;
  style: ViewStyle;
  onStroke(stroke: Stroke): void;
}

const BASELINE_FRACTION = 0.7;

export function SignaturePad({
  strokes,
  color,
  prompt,
  style,
  onStroke,
}: SignaturePadProps): ReactElement {
  const [{ width, height }, setSize] = useState({ width: 1, height: 1 });
  const geometry = useMemo(() => getPadGeometry(width, height, strokes), [width, height, strokes]);
  const finishedPath = useMemo(() => formatStrokePath(strokes), [strokes]);
  const { gesture, activePath } = useStrokeGesture(geometry, strokes, onStroke);
  const baselineY = height * BASELINE_FRACTION;

  return (
    <PaperCard style={style}>
      <GestureDetector gesture={gesture}>
        <View
          testID="signature-pad"
          accessible
          accessibilityLabel={`Signature pad, ${strokes.length === 0 ? 'empty' : 'signed'}`}
          accessibilityHint="Draw with two fingers, or choose Type or Image instead"
          collapsable={false}
          onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
          style={styles.surface}
        >
          <Canvas style={styles.canvas}>
            <Line
              p1={vec(SPACING.xl, baselineY)}
              p2={vec(width - SPACING.xl, baselineY)}
              color={ON_PAPER_LINE_COLOR}
              strokeWidth={1}
            >
              <DashPathEffect intervals={[4, 4]} />
            </Line>
            <Group
              transform={[
                { translateX: width / 2 },
                { translateY: height / 2 },
                { scale: geometry.dpPerUnit },
              ]}
              color={color}
              style="stroke"
              strokeWidth={STROKE_WIDTH}
              strokeCap="round"
              strokeJoin="round"
            >
              <Path path={finishedPath} />
              <Path path={activePath} />
            </Group>
          </Canvas>
          {strokes.length === 0 && (
            <Text variant="caption" isCentered style={styles.prompt}>
              {prompt}
            </Text>
          )}
        </View>
      </GestureDetector>
    </PaperCard>
  );
}

const styles = StyleSheet.create({
  surface: { flex: 1 },
  canvas: { flex: 1, pointerEvents: 'none' },
  prompt: {
    position: 'absolute',
    top: `${BASELINE_FRACTION * 100}%`,
    left: 0,
    right: 0,
    marginTop: SPACING.sm,
    color: ON_PAPER_HINT_COLOR,
    pointerEvents: 'none',
  },
});
