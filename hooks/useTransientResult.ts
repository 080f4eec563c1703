import { useEffect, useState } from 'react';

export interface TransientResult<Value> {
  /** Undefined until the first result. It stays while the next one is computed. */
  value?: Value;
  error?: unknown;
  /** False while the result belongs to an earlier `compute`. */
  isCurrent: boolean;
}

/** Drawing blocks the JavaScript thread, so it waits for a pause in typing. */
const DEBOUNCE_DELAY_MS = 120;

interface Outcome<Value> {
  compute?: () => Promise<Value>;
  value?: Value;
  error?: unknown;
}

/**
 * Runs `compute` whenever its identity changes, and keeps the latest result in component state.
 * Unlike a query, it leaves nothing in a cache, so it may hold a signature.
 */
export function useTransientResult<Value>(compute: () => Promise<Value>): TransientResult<Value> {
  const [outcome, setOutcome] = useState<Outcome<Value>>({});

  useEffect(() => {
    let isSuperseded = false;

    const timer = setTimeout(() => {
      compute().then(
        (value) => !isSuperseded && setOutcome({ compute, value }),
        (error: unknown) => !isSuperseded && setOutcome({ compute, error }),
      );
    }, DEBOUNCE_DELAY_MS);
    return () => {
      isSuperseded = true;
      clearTimeout(timer);
    };
  }, [compute]);

  return { value: outcome.value, error: outcome.error, isCurrent: outcome.compute === compute };
}
