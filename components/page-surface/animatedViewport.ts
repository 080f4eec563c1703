import { Easing, type SharedValue, withTiming } from 'react-native-reanimated';

import type { Viewport } from '@/lib/features/viewer/viewport';

const ZOOM_TIMING = { duration: 220, easing: Easing.out(Easing.cubic) };

/** The viewport as the UI thread holds it. */
export type AnimatedViewport = Record<keyof Viewport, SharedValue<number>>;

export function readViewport({ left, top, span }: AnimatedViewport): Viewport {
  'worklet';
  return { left: left.get(), top: top.get(), span: span.get() };
}

/** Also stops a running fling or zoom. */
export function writeViewport({ left, top, span }: AnimatedViewport, viewport: Viewport): void {
  'worklet';
  left.set(viewport.left);
  top.set(viewport.top);
  span.set(viewport.span);
}

export function animateViewport({ left, top, span }: AnimatedViewport, viewport: Viewport): void {
  'worklet';
  left.set(withTiming(viewport.left, ZOOM_TIMING));
  top.set(withTiming(viewport.top, ZOOM_TIMING));
  span.set(withTiming(viewport.span, ZOOM_TIMING));
}
