import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { useOpenDocument } from '@/context/documentSession';
import { useLibrary } from '@/hooks/useLibrary';
import { createJobContext } from '@/lib/documents/context';
import { searchDocument, type SearchHit } from '@/lib/features/viewer/searchDocument';
import type { PageRect } from '@/lib/model/geometry';
import { getLineRects } from '@/lib/text/getLineRects';
import { showErrorToast } from '@/stores/toast';

import { usePageCharactersQuery } from './usePageCharactersQuery';

const TYPING_DELAY_MS = 200;
const PUBLISH_INTERVAL_MS = 200;
/** One letter has half a million hits in a long book. The search stops at this count. */
const MAX_HIT_COUNT = 5000;

type SearchStatus = 'idle' | 'searching' | 'done' | 'stopped';

interface SearchProgress {
  query: string;
  status: SearchStatus;
  /** In page order. */
  hits: SearchHit[];
}

export interface DocumentSearch extends Omit<SearchProgress, 'query'> {
  currentHit: SearchHit | null;
  /** Moves to the next or previous hit, and wraps around. */
  stepHit(step: 1 | -1): void;
}

/** Searches from the page being read, and calls `onShowHit` for the first hit and each step. */
export function useDocumentSearch(
  query: string,
  currentPageIndex: number,
  onShowHit: (pageIndex: number, rect: PageRect | undefined) => void,
): DocumentSearch {
  const library = useLibrary();
  const source = useOpenDocument();
  const queryClient = useQueryClient();
  const getCharactersQuery = usePageCharactersQuery();
  const [result, setResult] = useState<SearchProgress | null>(null);
  const [currentHit, setCurrentHit] = useState<SearchHit | null>(null);
  /** The user may step on, or end the search, while a page's character boxes load. */
  const latestHitRef = useRef<SearchHit | null>(null);
  const isBlank = query.trim() === '';

  async function showHit(hit: SearchHit | undefined): Promise<void> {
    if (!hit) return;
    setCurrentHit(hit);
    latestHitRef.current = hit;
    try {
      const characters = await queryClient.fetchQuery(getCharactersQuery(hit.pageIndex));
      if (latestHitRef.current !== hit) return;
      onShowHit(hit.pageIndex, getLineRects(characters, hit.range)[0]);
    } catch (error) {
      if (latestHitRef.current === hit) showErrorToast(error);
    }
  }

  const showFirstHit = useEffectEvent(showHit);
  const getStartPageIndex = useEffectEvent(() => currentPageIndex);

  useEffect(() => {
    if (isBlank) return;
    const controller = new AbortController();
    const { signal } = controller;
    const foundHits: SearchHit[] = [];
    let publishTimer: ReturnType<typeof setTimeout> | undefined;

    function publishResult(status: SearchStatus): void {
      clearTimeout(publishTimer);
      publishTimer = undefined;
      if (signal.aborted) return;
      // Each page's hits are consecutive, and only the wrap-around breaks their order.
      const firstPageIndex = foundHits[0]?.pageIndex ?? 0;
      const hits = [
        ...foundHits.filter(({ pageIndex }) => pageIndex < firstPageIndex),
        ...foundHits.filter(({ pageIndex }) => pageIndex >= firstPageIndex),
      ];
      setResult({ query, status, hits });
    }

    function addHits(hits: SearchHit[]): void {
      if (signal.aborted) return;
      const isFirst = foundHits.length === 0;
      foundHits.push(...hits.slice(0, MAX_HIT_COUNT - foundHits.length));
      if (isFirst) void showFirstHit(hits[0]);
      if (foundHits.length === MAX_HIT_COUNT) {
        publishResult('stopped');
        controller.abort();
      } else if (isFirst) {
        publishResult('searching');
      } else {
        publishTimer ??= setTimeout(() => publishResult('searching'), PUBLISH_INTERVAL_MS);
      }
    }

    const startTimer = setTimeout(() => {
      const context = createJobContext(library, { signal });
      searchDocument(context, source, query, addHits, getStartPageIndex()).then(
        () => publishResult('done'),
        (error) => {
          if (!signal.aborted) showErrorToast(error);
          publishResult('stopped');
        },
      );
    }, TYPING_DELAY_MS);

    return () => {
      controller.abort();
      latestHitRef.current = null;
      clearTimeout(startTimer);
      clearTimeout(publishTimer);
    };
  }, [library, source, query, isBlank]);

  const { status, hits }: Omit<SearchProgress, 'query'> =
    result?.query === query ? result : { status: isBlank ? 'idle' : 'searching', hits: [] };

  return {
    status,
    hits,
    currentHit,
    stepHit(step) {
      const index = hits.findIndex((hit) => hit === currentHit);
      void showHit(hits.at((index + step) % hits.length));
    },
  };
}
