import { useEffect } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { type DerivedValue, useDerivedValue, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';

import { type PadGeometry, toPadPoint } from '@/lib/features/sign/padGeometry';
import { formatStrokePath, type Stroke } from '@/lib/features/sign/strokes';

interface StrokeGesture {
  gesture: PanGesture;
  /** SVG path data of the stroke that `strokes` does not hold yet. */
  activePath: DerivedValue<string>;
}

/** Records a stroke on the UI thread, and passes it to `onStroke` when the finger lifts. */
export function useStrokeGesture(
  geometry: PadGeometry,
  strokes: Stroke[],
  onStroke: (stroke: Stroke) => void,
): StrokeGesture {
  const activeStroke = useSharedValue<Stroke>([]);
  const isDrawing = useSharedValue(false);
  const activePath = useDerivedValue(() =>
    activeStroke.get().length > 0 ? formatStrokePath([activeStroke.get()]) : '',
  );

  // Clearing the stroke when the finger lifts would hide it until React has rendered it.
  useEffect(() => {
    scheduleOnUI(() => {
      if (!isDrawing.get()) activeStroke.set([]);
    });
  }, [strokes, activeStroke, isDrawing]);

  const gesture = Gesture.Pan()
    .withTestId('signature-stroke')
    .minDistance(0)
    .maxPointers(1)
    .onBegin(({ x, y }) => {
      isDrawing.set(true);
      activeStroke.set([toPadPoint(geometry, x, y)]);
    })
    .onUpdate(({ x, y }) => {
      activeStroke.set([...activeStroke.get(), toPadPoint(geometry, x, y)]);
    })
    .onFinalize(() => {
      if (!isDrawing.get()) return;
      isDrawing.set(false);
      scheduleOnRN(onStroke, activeStroke.get());
    });

  return { gesture, activePath };
}
