import {useCallback, useRef} from 'react';

import {useInterruption} from './useInterruption';

const PULSE_DURATION_MS = 250;

/**
 * A screen reader cannot hold a control, so each of its actions applies the input briefly.
 * Call the returned function after applying the input, with the function that releases it.
 */
export function useInputPulse(
  disabled: boolean,
): (releaseInput: () => void) => void {
  const pulseRef = useRef<{
    timer: ReturnType<typeof setTimeout>;
    releaseInput: () => void;
  }>(undefined);

  const endPulse = useCallback(() => {
    clearTimeout(pulseRef.current?.timer);
    pulseRef.current?.releaseInput();
    pulseRef.current = undefined;
  }, []);
  useInterruption(endPulse, disabled);

  return releaseInput => {
    clearTimeout(pulseRef.current?.timer);
    pulseRef.current = {
      timer: setTimeout(endPulse, PULSE_DURATION_MS),
      releaseInput,
    };
  };
}
