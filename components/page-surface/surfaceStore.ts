import { createStore, type StoreApi } from 'zustand';

import {
  createPageLayout,
  getCurrentPageIndex,
  getPageRow,
  getVisibleRange,
  type LayoutArea,
  PAGE_WIDTH,
  type PageLayout,
  type PageRange,
} from '@/lib/features/viewer/pageLayout';
import {
  clampViewport,
  createViewportBounds,
  getVisibleArea,
  scrollToPage,
  scrollToRect,
  type SurfaceSize,
  type Viewport,
  type ViewportBounds,
} from '@/lib/features/viewer/viewport';
import { clampNumber, type PageRect, type PageSize } from '@/lib/model/geometry';

export type SurfaceMode = 'continuous' | 'single';

interface JumpTarget {
  pageIndex: number;
  rect?: PageRect;
}

interface SurfaceOptions {
  mode: SurfaceMode;
  pageCount: number;
  /** Grows as pages are measured. */
  pageSizes: ReadonlyMap<number, PageSize>;
  initialPageIndex: number;
  initialSize: SurfaceSize;
}

interface SurfaceData {
  layout: PageLayout;
  bounds: ViewportBounds;
  /** The JavaScript thread's copy, at most a frame behind the UI thread's. */
  viewport: Viewport;
  visibleRange: PageRange;
  currentPageIndex: number;
  /** Held in view while sizes change, until the user moves the viewport. */
  jumpTarget: JumpTarget | null;
  /** A position for the UI thread to adopt. */
  requestedViewport: Viewport;
  /** Where the viewport last came to rest. Pages are laid out and sharpened for it. */
  settledView: { area: LayoutArea; zoom: number };
}

interface SurfaceState extends SurfaceData {
  jumpTo(target: JumpTarget): void;
  clearJumpTarget(): void;
  resizeSurface(size: SurfaceSize): void;
  applyPageSize(pageIndex: number): void;
  trackViewport(viewport: Viewport): void;
  settleViewport(): void;
}

export type SurfaceStore = StoreApi<SurfaceState>;

/** The state of one page surface, apart from the animated viewport that the UI thread owns. */
export function createSurfaceStore(options: SurfaceOptions): SurfaceStore {
  const { mode, pageCount, pageSizes } = options;

  function layOutPages(
    size: SurfaceSize,
    anchor: { pageIndex: number; top: number },
  ): Pick<SurfaceData, 'layout' | 'bounds'> {
    const range =
      mode === 'single'
        ? { firstIndex: anchor.pageIndex, lastIndex: anchor.pageIndex }
        : { firstIndex: 0, lastIndex: pageCount - 1 };
    const layout = createPageLayout(range, pageSizes, anchor);
    return {
      layout,
      bounds: createViewportBounds(layout, size, mode === 'single' ? 'page' : 'width'),
    };
  }

  function createJumpData(
    target: JumpTarget,
    { bounds: size, viewport: previous }: { bounds: SurfaceSize; viewport: Viewport },
    top: number,
  ): SurfaceData {
    const pageIndex = clampNumber(target.pageIndex, 0, pageCount - 1);
    const { layout, bounds } = layOutPages(size, { pageIndex, top });
    const row = getPageRow(layout, pageIndex);
    const viewport = target.rect
      ? scrollToRect(previous, row, target.rect, bounds)
      : scrollToPage(previous, row, bounds);
    const area = getVisibleArea(viewport, bounds);
    return {
      layout,
      bounds,
      viewport,
      visibleRange: getVisibleRange(layout, area),
      currentPageIndex: pageIndex,
      jumpTarget: target,
      requestedViewport: viewport,
      settledView: { area, zoom: 1 / viewport.span },
    };
  }

  return createStore<SurfaceState>((set, get) => {
    function enforceBounds(): void {
      const { viewport, bounds } = get();
      const clamped = clampViewport(viewport, bounds);
      // Requesting a position ends a fling, so request one only when the old one is out of bounds.
      if (clamped.left === viewport.left && clamped.top === viewport.top) return;
      set({ viewport: clamped, requestedViewport: clamped });
    }

    function updateLayout(size: SurfaceSize): void {
      const { layout, currentPageIndex, jumpTarget, viewport } = get();
      const anchor = getPageRow(layout, currentPageIndex);
      if (jumpTarget)
        return set(createJumpData(jumpTarget, { bounds: size, viewport }, anchor.top));

      set(layOutPages(size, anchor));
      enforceBounds();
      get().trackViewport(get().viewport);
    }

    return {
      ...createJumpData(
        { pageIndex: options.initialPageIndex },
        { bounds: options.initialSize, viewport: { left: 0, top: 0, span: 1 } },
        0,
      ),

      jumpTo(target) {
        set(createJumpData(target, get(), getPageRow(get().layout, target.pageIndex).top));
      },

      clearJumpTarget() {
        set({ jumpTarget: null });
      },

      resizeSurface: updateLayout,

      applyPageSize(pageIndex) {
        const size = pageSizes.get(pageIndex);
        const { height } = getPageRow(get().layout, pageIndex);
        if (size && height !== (PAGE_WIDTH * size.heightPt) / size.widthPt) {
          updateLayout(get().bounds);
        }
      },

      trackViewport(viewport) {
        const { layout, bounds, currentPageIndex, jumpTarget } = get();
        const area = getVisibleArea(viewport, bounds);
        set({
          viewport,
          visibleRange: getVisibleRange(layout, area),
          currentPageIndex: jumpTarget
            ? currentPageIndex
            : getCurrentPageIndex(layout, area, currentPageIndex),
        });
      },

      settleViewport() {
        // A fling keeps the limits that it started with, although measured pages may change them.
        enforceBounds();
        const { viewport, bounds } = get();
        set({ settledView: { area: getVisibleArea(viewport, bounds), zoom: 1 / viewport.span } });
      },
    };
  });
}
