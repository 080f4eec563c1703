import { useEffect, useMemo } from 'react';
import { useAnimatedReaction, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';

import { type AnimatedViewport, readViewport, writeViewport } from './animatedViewport';
import type { SurfaceStore } from './surfaceStore';

const SETTLE_DELAY_MS = 120;

/** Creates the UI thread's viewport, and keeps it and `store` in step. */
export function useAnimatedViewport(store: SurfaceStore): AnimatedViewport {
  const { viewport: initialViewport, trackViewport } = store.getInitialState();
  const left = useSharedValue(initialViewport.left);
  const top = useSharedValue(initialViewport.top);
  const span = useSharedValue(initialViewport.span);
  const animatedViewport = useMemo(() => ({ left, top, span }), [left, top, span]);

  useAnimatedReaction(
    () => readViewport({ left, top, span }),
    (viewport) => scheduleOnRN(trackViewport, viewport),
    [left, top, span, trackViewport],
  );

  useEffect(() => {
    let settleTimer: ReturnType<typeof setTimeout> | undefined;
    const unsubscribe = store.subscribe((state, previous) => {
      if (state.requestedViewport !== previous.requestedViewport) {
        scheduleOnUI(writeViewport, animatedViewport, state.requestedViewport);
      }
      if (state.viewport !== previous.viewport) {
        clearTimeout(settleTimer);
        settleTimer = setTimeout(state.settleViewport, SETTLE_DELAY_MS);
      }
    });
    return () => {
      unsubscribe();
      clearTimeout(settleTimer);
    };
  }, [store, animatedViewport]);

  return animatedViewport;
}
