import { useQuery } from '@tanstack/react-query';

import { useDocumentSession } from '@/context/documentSession';
import { useServices } from '@/hooks/useServices';
import { countPages, type ExportRequest } from '@/lib/features/export/exportRequest';
import { measurePageImage } from '@/lib/features/export/measurePageImage';

/** No sample is rendered while the slider moves or a page number is typed. */
const DEBOUNCE_DELAY_MS = 300;

/** Returns the approximate size of the export in bytes, or null while it is unknown. */
export function useSizeEstimate(request: ExportRequest): number | null {
  const services = useServices();
  const { document, source } = useDocumentSession();
  const { format, jpgQuality, pageFrom, pageTo } = request;
  // The middle page is more typical than the first, which is often a cover.
  const pageIndex = Math.ceil((pageFrom + pageTo) / 2) - 1;

  const { data: imageSizeBytes } = useQuery({
    queryKey: ['image-size', document.id, pageIndex, format, jpgQuality],
    enabled: format !== 'pdf' && source !== null,
    queryFn: async ({ signal }) => {
      await new Promise((resolve) => setTimeout(resolve, DEBOUNCE_DELAY_MS));
      if (signal.aborted || !source) return null;
      return measurePageImage(services, source, pageIndex, { format, jpgQuality });
    },
  });

  const pageSizeBytes = format === 'pdf' ? document.sizeBytes / document.pageCount : imageSizeBytes;
  return pageSizeBytes ? Math.round(pageSizeBytes * countPages(request)) : null;
}
