import { useMemo, useState } from 'react';
import { type ComposedGesture, Gesture, type PanGesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { type LocatedPoint, locatePoint } from '@/lib/features/viewer/locatePoint';
import type { SurfacePoint } from '@/lib/features/viewer/viewport';
import { createRectFromCorners } from '@/lib/model/geometry';

import type { AnimatedViewport } from './animatedViewport';
import { createViewportGestures, TAP_SLOP_DP } from './createViewportGestures';
import type { SurfaceStore } from './surfaceStore';
import type { DrawingMode, PageDrag, PageLocation } from './types';

/** Follows one drag at a time, in the coordinates of the page on which it starts. */
function createDragTracker(store: SurfaceStore): {
  beginDrag(surfacePoint: SurfacePoint): void;
  getDrag(surfacePoint: SurfacePoint): PageDrag;
} {
  let start: LocatedPoint;
  return {
    beginDrag(surfacePoint) {
      start = locatePoint(store.getState(), surfacePoint);
    },
    getDrag(surfacePoint) {
      const end = locatePoint(store.getState(), surfacePoint, start.row).point;
      const rect = createRectFromCorners(start.point, end);
      return { pageIndex: start.row.pageIndex, start: start.point, end, rect };
    },
  };
}

/** Returns the surface's gesture, its pan gestures, and the drag that is being drawn. */
export function useSurfaceGesture(
  store: SurfaceStore,
  viewport: AnimatedViewport,
  drawing: DrawingMode | undefined,
  onTap: ((location: PageLocation) => void) | undefined,
): { gesture: ComposedGesture; pans: PanGesture[]; draft: PageDrag | null } {
  const bounds = useStore(store, (state) => state.bounds);
  const [{ beginDrag, getDrag }] = useState(() => createDragTracker(store));
  const focalPoint = useSharedValue<SurfacePoint>({ x: 0, y: 0 });
  const [draft, setDraft] = useState<PageDrag | null>(null);

  // Each frame of a drag renders the draft, and must not send the gestures to the UI thread again.
  const gestures = useMemo(() => {
    const { scroll, pinch, doubleTap } = createViewportGestures(
      viewport,
      focalPoint,
      bounds,
      drawing ? 2 : 1,
      store.getState().clearJumpTarget,
    );

    const draw = Gesture.Pan()
      .runOnJS(true)
      .enabled(drawing !== undefined)
      .maxPointers(1)
      .minDistance(TAP_SLOP_DP)
      .onBegin(beginDrag)
      .onUpdate((event) => setDraft(getDrag(event)))
      .onEnd((event, isCompleted) => {
        const drag = getDrag(event);
        if (isCompleted && drag.rect.w + drag.rect.h > 0) drawing?.onDraw(drag);
      })
      .onFinalize(() => setDraft(null));

    const tap = Gesture.Tap()
      .runOnJS(true)
      .maxDistance(TAP_SLOP_DP)
      .onStart((event) => {
        const { row, point, isInsidePage } = locatePoint(store.getState(), event);
        if (isInsidePage) onTap?.({ pageIndex: row.pageIndex, point });
      });

    const gesture = Gesture.Race(
      Gesture.Simultaneous(scroll, pinch, draw),
      Gesture.Exclusive(doubleTap, tap),
    );
    return { gesture, pans: [scroll, draw] };
  }, [store, viewport, focalPoint, bounds, drawing, onTap, beginDrag, getDrag]);

  return { ...gestures, draft };
}
