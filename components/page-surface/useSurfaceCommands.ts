import { useMemo } from 'react';
import { AccessibilityInfo } from 'react-native';
import { scheduleOnUI } from 'react-native-worklets';

import { getPageRow, getVisibleRect } from '@/lib/features/viewer/pageLayout';
import { getVisibleArea, zoomViewport } from '@/lib/features/viewer/viewport';

import { getRectCenter } from '@/lib/model/geometry';
import { type AnimatedViewport, animateViewport } from './animatedViewport';
import type { PageReaderAction } from './PageReader';
import type { SurfaceStore } from './surfaceStore';
import type { PageSurfaceHandle } from './types';

const READER_ZOOM_FACTOR = 1.5;

interface SurfaceCommands extends PageSurfaceHandle {
  /** Zooms around the centre of the surface. */
  zoomTo(zoom: number): void;
  runReaderAction(action: PageReaderAction): void;
}

function createSurfaceCommands(store: SurfaceStore, viewport: AnimatedViewport): SurfaceCommands {
  const { jumpTo, clearJumpTarget } = store.getState();

  function zoomTo(zoom: number): void {
    const { bounds, viewport: current } = store.getState();
    const center = { x: bounds.widthDp / 2, y: bounds.heightDp / 2 };
    clearJumpTarget();
    scheduleOnUI(animateViewport, viewport, zoomViewport(current, zoom, center, bounds));
  }

  function stepPage(step: number): void {
    jumpTo({ pageIndex: store.getState().currentPageIndex + step });
    AccessibilityInfo.announceForAccessibility(`Page ${store.getState().currentPageIndex + 1}`);
  }

  return {
    zoomTo,
    jumpToPage: (pageIndex) => jumpTo({ pageIndex }),
    jumpToRect: (pageIndex, rect) => jumpTo({ pageIndex, rect }),
    getVisibleCenter() {
      const { layout, bounds, currentPageIndex, viewport: current } = store.getState();
      const row = getPageRow(layout, currentPageIndex);
      const visibleRect = getVisibleRect(row, getVisibleArea(current, bounds));
      return { pageIndex: row.pageIndex, point: getRectCenter(visibleRect) };
    },
    runReaderAction(action) {
      const zoom = 1 / store.getState().viewport.span;
      if (action === 'nextPage') stepPage(1);
      if (action === 'previousPage') stepPage(-1);
      if (action === 'zoomIn') zoomTo(zoom * READER_ZOOM_FACTOR);
      if (action === 'zoomOut') zoomTo(zoom / READER_ZOOM_FACTOR);
    },
  };
}

/** The ways to move the viewport without a gesture. */
export function useSurfaceCommands(
  store: SurfaceStore,
  viewport: AnimatedViewport,
): SurfaceCommands {
  return useMemo(() => createSurfaceCommands(store, viewport), [store, viewport]);
}
