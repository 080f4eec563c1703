import { useRef } from 'react';

import { showErrorToast } from '@/stores/toast';

const DOUBLE_TAP_TIMEOUT_MS = 1000;

/**
 * Returns a function that runs `launch`, which opens the scanner or a picker. It ignores a double
 * tap, but only for a moment, because the activity may never return a result.
 */
export function useSystemActivity(): (launch: () => Promise<void>) => void {
  const blockedUntil = useRef(0);
  return (launch) => {
    if (Date.now() < blockedUntil.current) return;
    blockedUntil.current = Date.now() + DOUBLE_TAP_TIMEOUT_MS;
    launch()
      .catch(showErrorToast)
      .finally(() => {
        blockedUntil.current = 0;
      });
  };
}
