import { queryOptions, type UseQueryOptions } from '@tanstack/react-query';

import { useOpenDocument, usePageRenderer } from '@/context/documentSession';
import { useServices } from '@/hooks/useServices';
import { loadTextLines, type TextLine } from '@/lib/features/annotations/textLines';
import type { PageSize } from '@/lib/model/geometry';

interface PageText {
  lines: TextLine[];
  pageSize: PageSize;
}

type PageTextQuery = UseQueryOptions<PageText, Error, PageText, (string | number)[]>;

/** Returns a function that describes the query for one page's lines. */
export function usePageTextQuery(): (pageIndex: number) => PageTextQuery {
  const { pdfEngine } = useServices();
  const { document, handle } = useOpenDocument();
  const renderer = usePageRenderer();

  return (pageIndex) =>
    queryOptions({
      queryKey: ['page-text', document.id, pageIndex],
      queryFn: async () => {
        const pageSize = await renderer.loadPageSize(pageIndex);
        return { lines: await loadTextLines(pdfEngine, handle, pageIndex, pageSize), pageSize };
      },
    });
}
