import {useEffect, useState} from 'react';

import {MINIMUM_TOUCH_SIZE} from '../../../helpers/theme';
import {
  selectCurrentCamera,
  selectIsCameraActive,
  selectIsControlAvailable,
} from '../../../store/connection';
import {useAppSelector, useCameraValue} from '../../../store/hooks';
import {selectIsCleanView} from '../../../store/monitor';
import {selectMonitorStatus} from '../status/monitorStatus';

const HEAT_REMINDER_DELAY_MS = 45 * 60 * 1000;
const BANNER_HEIGHT = 36;

/** In descending priority. */
const WARNINGS = ['overheat', 'needsWifi', 'heatReminder'] as const;
export type Warning = (typeof WARNINGS)[number];

export interface Banners {
  /** The most urgent one. */
  warning: Warning | undefined;
  isExperimental: boolean;
  dismissHeatReminder: () => void;
}

export function getBannerHeight({warning, isExperimental}: Banners): number {
  if (warning === 'heatReminder') {
    return MINIMUM_TOUCH_SIZE;
  }
  return warning !== undefined || isExperimental ? BANNER_HEIGHT : 0;
}

export function useBanners(): Banners {
  const camera = useAppSelector(selectCurrentCamera);
  const isCameraActive = useAppSelector(selectIsCameraActive);
  const isCleanView = useAppSelector(selectIsCleanView);
  const overheat = useCameraValue('overheat');
  const needsWifi = useAppSelector(
    state =>
      selectMonitorStatus(state) === 'controlOnly' &&
      !selectIsControlAvailable(state),
  );

  // The camera's overheat flag is unconfirmed, so the time connected also gives a warning.
  const [isReminderDue, setIsReminderDue] = useState(false);
  useEffect(() => {
    if (!isCameraActive) {
      return undefined;
    }
    const timer = setTimeout(
      () => setIsReminderDue(true),
      HEAT_REMINDER_DELAY_MS,
    );
    return () => {
      clearTimeout(timer);
      setIsReminderDue(false);
    };
  }, [isCameraActive]);

  const isActive: Record<Warning, boolean> = {
    overheat,
    needsWifi,
    heatReminder: isReminderDue && !isCleanView,
  };
  return {
    warning: WARNINGS.find(warning => isActive[warning]),
    isExperimental: camera?.verified === false,
    dismissHeatReminder: () => setIsReminderDue(false),
  };
}
