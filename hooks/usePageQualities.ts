import { useEffect, useRef, useState } from 'react';

import type { ScanPage } from '@/lib/features/scan/scanPage';
import type { ImageQuality } from '@/lib/ocr/imageQuality';

import { useServices } from './useServices';

export type PageQuality = ImageQuality | 'unavailable';

/** Checks one page at a time, in order. A page without an entry is still waiting. */
export function usePageQualities(
  pages: ScanPage[],
  isPaused: boolean,
): Partial<Record<string, PageQuality>> {
  const services = useServices();
  const [qualityById, setQualityById] = useState<Record<string, PageQuality>>({});
  const isChecking = useRef(false);

  useEffect(() => {
    const page = pages.find(({ id }) => !(id in qualityById));
    if (!page || isPaused || isChecking.current) return;
    isChecking.current = true;
    void import('@/lib/ocr/checkImageQuality')
      .then(({ checkImageQuality }) => checkImageQuality(services, page.imagePath))
      .catch((): PageQuality => 'unavailable')
      .then((quality) => {
        isChecking.current = false;
        setQualityById((previous) => ({ ...previous, [page.id]: quality }));
      });
  }, [services, pages, qualityById, isPaused]);

  return qualityById;
}
