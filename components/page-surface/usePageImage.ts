import { useCallback, useEffect, useState, useSyncExternalStore } from 'react';

import { usePageRenderer } from '@/context/documentSession';
import type { RenderPriority, RenderResult } from '@/lib/features/viewer/pageRenderer';
import type { PageImageRequest } from '@/lib/features/viewer/renderPageImage';
import type { PageSize } from '@/lib/model/geometry';

/** Returns the latest result for the page. It stays while a changed request is rendered. */
export function usePageImage(
  { pageIndex, widthPx, region }: PageImageRequest,
  priority: RenderPriority,
): RenderResult | null {
  const renderer = usePageRenderer();
  const [latest, setLatest] = useState<{ pageIndex: number; result: RenderResult } | null>(null);

  useEffect(
    () =>
      renderer.subscribeToImage({ pageIndex, widthPx, region }, priority, (result) =>
        setLatest({ pageIndex, result }),
      ),
    [renderer, pageIndex, widthPx, region, priority],
  );

  return latest?.pageIndex === pageIndex ? latest.result : null;
}

/** Returns the page's size once a render has measured it. */
export function useMeasuredPageSize(pageIndex: number): PageSize | undefined {
  const renderer = usePageRenderer();
  const subscribe = useCallback(
    (listener: () => void) => renderer.subscribeToPageSizes(listener),
    [renderer],
  );
  return useSyncExternalStore(subscribe, () => renderer.pageSizes.get(pageIndex));
}
