import { useEffect, useRef, type RefObject } from 'react';

/** Lets asynchronous work find out whether the caller is still mounted. */
export function useMountedRef(): RefObject<boolean> {
  const isMounted = useRef(false);
  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);
  return isMounted;
}
