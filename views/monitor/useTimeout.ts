import {useEffect} from 'react';

import {useLatestRef} from './useLatestRef';

/** Calls `onTimeout` once `key` has been unchanged for `timeoutMs`. A null `key` stops the timer. */
export function useTimeout(
  onTimeout: () => void,
  timeoutMs: number,
  key: unknown,
): void {
  const onTimeoutRef = useLatestRef(onTimeout);
  useEffect(() => {
    if (key === null) {
      return undefined;
    }
    const timer = setTimeout(() => onTimeoutRef.current(), timeoutMs);
    return () => clearTimeout(timer);
  }, [onTimeoutRef, timeoutMs, key]);
}
