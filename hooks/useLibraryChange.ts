import { showErrorToast, showToast } from '@/stores/toast';

import { useRefreshLibrary } from './useRefreshLibrary';

type ApplyChange = (change: Promise<void>, confirmation?: string) => Promise<void>;

/** For short writes that need no job: reports the outcome in a toast, and refreshes the lists. */
export function useLibraryChange(): ApplyChange {
  const refreshLibrary = useRefreshLibrary();
  return async (change, confirmation) => {
    try {
      await change;
      if (confirmation) showToast(confirmation);
    } catch (error) {
      showErrorToast(error);
    } finally {
      await refreshLibrary();
    }
  };
}
