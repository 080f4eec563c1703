import { showErrorToast, showToast } from '@/stores/toast';

import { useRefreshLibrary } from './useRefreshLibrary';

/** Resolves with whether `change` succeeded. */
type ApplyChange = (change: Promise<void>, confirmation?: string) => Promise<boolean>;

/** For short writes that need no job: reports the outcome in a toast, and refreshes the lists. */
export function useLibraryChange(): ApplyChange {
  const refreshLibrary = useRefreshLibrary();
  return async (change, confirmation) => {
    try {
      await change;
      if (confirmation) showToast(confirmation);
      return true;
    } catch (error) {
      showErrorToast(error);
      return false;
    } finally {
      await refreshLibrary();
    }
  };
}
