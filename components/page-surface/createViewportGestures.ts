import {
  Gesture,
  type PanGesture,
  type PinchGesture,
  type TapGesture,
} from 'react-native-gesture-handler';
import { cancelAnimation, ReduceMotion, withDecay } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import {
  getDoubleTapZoom,
  getScrollRanges,
  panViewport,
  type ViewportBounds,
  zoomViewport,
} from '@/lib/features/viewer/viewport';

import {
  type AnimatedViewport,
  animateViewport,
  readViewport,
  writeViewport,
} from './animatedViewport';

export const TAP_SLOP_DP = 10;
const DOUBLE_TAP_DELAY_MS = 220;

interface ViewportGestures {
  scroll: PanGesture;
  pinch: PinchGesture;
  doubleTap: TapGesture;
}

/** The gestures that move the viewport. They run on the UI thread, apart from `onMoveStart`. */
export function createViewportGestures(
  viewport: AnimatedViewport,
  bounds: ViewportBounds,
  scrollPointerCount: number,
  onMoveStart: () => void,
): ViewportGestures {
  const scroll = Gesture.Pan()
    .minPointers(scrollPointerCount)
    .averageTouches(true)
    .enableTrackpadTwoFingerGesture(true)
    .onBegin(() => {
      cancelAnimation(viewport.left);
      cancelAnimation(viewport.top);
      cancelAnimation(viewport.span);
    })
    .onStart(() => scheduleOnRN(onMoveStart))
    .onChange(({ changeX, changeY }) => {
      const change = { x: changeX, y: changeY };
      writeViewport(viewport, panViewport(readViewport(viewport), change, bounds));
    })
    .onEnd(({ velocityX, velocityY }, isCompleted) => {
      if (!isCompleted) return;
      const span = viewport.span.get();
      const ranges = getScrollRanges(span, bounds);
      const unitsPerDp = span / bounds.fitScale;
      // The system's scroll views also keep their momentum when motion is reduced.
      const reduceMotion = ReduceMotion.Never;
      viewport.left.set(
        withDecay({ velocity: -velocityX * unitsPerDp, clamp: ranges.left, reduceMotion }),
      );
      viewport.top.set(
        withDecay({ velocity: -velocityY * unitsPerDp, clamp: ranges.top, reduceMotion }),
      );
    });

  const pinch = Gesture.Pinch()
    .onStart(() => scheduleOnRN(onMoveStart))
    .onChange(({ scaleChange, focalX, focalY }) => {
      const current = readViewport(viewport);
      const focalPoint = { x: focalX, y: focalY };
      writeViewport(
        viewport,
        zoomViewport(current, scaleChange / current.span, focalPoint, bounds),
      );
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDelay(DOUBLE_TAP_DELAY_MS)
    .maxDistance(3 * TAP_SLOP_DP)
    .onStart(({ x, y }) => {
      scheduleOnRN(onMoveStart);
      const current = readViewport(viewport);
      const zoom = getDoubleTapZoom(current.span);
      animateViewport(viewport, zoomViewport(current, zoom, { x, y }, bounds));
    });

  return { scroll, pinch, doubleTap };
}
