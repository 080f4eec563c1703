import { useEffect, useState } from 'react';

export interface TransientResult<Value> {
  /** Undefined until the first result. It stays while the next one is computed. */
  value?: Value;
  error?: unknown;
  /** False while the result belongs to an earlier `compute`. */
  isCurrent: boolean;
}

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
    // The timer lets a keystroke render first, and skips the work when the next one is queued.
    const timer = setTimeout(() => {
      compute().then(
        (value) => !isSuperseded && setOutcome({ compute, value }),
        (error: unknown) => !isSuperseded && setOutcome({ compute, error }),
      );
    }, 0);
    return () => {
      isSuperseded = true;
      clearTimeout(timer);
    };
  }, [compute]);

  return { value: outcome.value, error: outcome.error, isCurrent: outcome.compute === compute };
}
