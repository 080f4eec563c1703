import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { createJobContext } from '@/lib/documents/context';
import { indexDocuments } from '@/lib/features/library/indexDocuments';
import { runningJobCountStore } from '@/stores/runningJobs';

import { useLibrary } from './useLibrary';

/** Indexes page text at start-up and after each job, and stops while a job runs. */
export function useBackgroundIndexing(): void {
  const library = useLibrary();
  const queryClient = useQueryClient();

  useEffect(() => {
    let controller = new AbortController();

    function restartIndexing(runningJobCount: number): void {
      controller.abort();
      if (runningJobCount > 0) return;
      controller = new AbortController();
      indexDocuments(createJobContext(library, { signal: controller.signal })).then(
        () => queryClient.invalidateQueries({ queryKey: ['library', 'search'] }),
        // An aborted or failed pass keeps its progress, and the next pass resumes it.
        () => undefined,
      );
    }

    restartIndexing(runningJobCountStore.getState());
    const unsubscribe = runningJobCountStore.subscribe(restartIndexing);
    return () => {
      unsubscribe();
      controller.abort();
    };
  }, [library, queryClient]);
}
