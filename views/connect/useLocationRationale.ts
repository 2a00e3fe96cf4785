import {useRef, useState} from 'react';

import {useServices} from '../../services/ServicesContext';

interface LocationRationale {
  isVisible: boolean;
  /** Runs `action`, after the explanation if the system has yet to ask for location access. */
  runAfterRationale(action: () => void): Promise<void>;
  /** The action runs on either answer, because control over Bluetooth needs no location. */
  answerRationale(isAccepted: boolean): Promise<void>;
}

/** Android needs location access to join Wi-Fi and, before version 12, to scan. */
export function useLocationRationale(): LocationRationale {
  const {permissions} = useServices();
  const [pendingAction, setPendingAction] = useState<(() => void) | null>(null);
  const hasAnsweredRef = useRef(false);

  return {
    isVisible: pendingAction !== null,
    async runAfterRationale(action) {
      const status = await permissions.getLocationStatus();
      if (status === 'undetermined' && !hasAnsweredRef.current) {
        setPendingAction(() => action);
      } else {
        action();
      }
    },
    async answerRationale(isAccepted) {
      hasAnsweredRef.current = true;
      setPendingAction(null);
      if (isAccepted) {
        await permissions.requestLocation();
      }
      pendingAction?.();
    },
  };
}
