import {
  Gesture,
  type PanGesture,
  type PinchGesture,
  type TapGesture,
} from 'react-native-gesture-handler';
import {
  cancelAnimation,
  ReduceMotion,
  type SharedValue,
  withDecay,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import {
  getDoubleTapZoom,
  getScrollRanges,
  panViewport,
  type SurfacePoint,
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
  focalPoint: SharedValue<SurfacePoint>,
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
    // The event's own focal point is relative to the view on Android, and to the window in a browser.
    .onTouchesMove(({ allTouches: [first, second] }) => {
      if (!first || !second) return;
      focalPoint.set({ x: (first.x + second.x) / 2, y: (first.y + second.y) / 2 });
    })
    .onChange(({ scaleChange, numberOfPointers }) => {
      // Android also reports a tap followed by a one-finger drag as a pinch.
      if (numberOfPointers < 2) return;
      const current = readViewport(viewport);
      const zoom = scaleChange / current.span;
      writeViewport(viewport, zoomViewport(current, zoom, focalPoint.get(), bounds));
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
