import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getRectStyle } from '@/components/page-surface/getRectStyle';
import type { DisplayedPage } from '@/components/page-surface/types';
import { inflateRect } from '@/lib/model/geometry';
import { getLineRects } from '@/lib/text/getLineRects';

import type { DocumentSearch } from './useDocumentSearch';
import { usePageCharactersQuery } from './usePageCharactersQuery';

const PADDING_DP = 2;

interface SearchHitOverlayProps {
  page: DisplayedPage;
  search: DocumentSearch;
}

export function SearchHitOverlay({ page, search }: SearchHitOverlayProps): ReactNode {
  const hits = search.hits.filter(({ pageIndex }) => pageIndex === page.pageIndex);
  const getCharactersQuery = usePageCharactersQuery();
  const { data: characters } = useQuery({
    ...getCharactersQuery(page.pageIndex),
    enabled: hits.length > 0,
  });
  if (!characters) return null;

  const padding = { w: PADDING_DP / page.widthDp, h: PADDING_DP / page.heightDp };
  return hits
    .flatMap((hit) =>
      getLineRects(characters, hit.range).map((rect) => ({
        rect,
        isCurrent: hit === search.currentHit,
      })),
    )
    .map(({ rect, isCurrent }, index) => (
      <View
        key={index}
        testID={isCurrent ? 'current-search-hit' : 'search-hit'}
        style={[getRectStyle(inflateRect(rect, padding)), styles.hit, isCurrent && styles.current]}
      />
    ));
}

// Pages are white in both themes. The outline tells the current hit apart without colour.
const styles = StyleSheet.create({
  hit: { borderRadius: 2, backgroundColor: '#2563EB38' },
  current: { backgroundColor: '#F9731647', borderWidth: 1.5, borderColor: '#EA580C' },
});
