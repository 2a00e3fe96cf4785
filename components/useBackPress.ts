import {useEffect, useRef} from 'react';

import {useServices} from '../services/ServicesContext';

/** Consumes Android Back while `isEnabled`. The caller that was enabled last gets the press. */
export function useBackPress(onPress: () => void, isEnabled = true): void {
  const {lifecycle} = useServices();
  // A new `onPress` must not resubscribe, because that would change the listeners' order.
  const onPressRef = useRef(onPress);
  onPressRef.current = onPress;

  useEffect(() => {
    if (!isEnabled) {
      return undefined;
    }
    return lifecycle.subscribeToBackPress(() => {
      onPressRef.current();
      return true;
    });
  }, [lifecycle, isEnabled]);
}
