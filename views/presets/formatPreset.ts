import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import {format} from 'date-fns/format';
import {isSameYear} from 'date-fns/isSameYear';
import {parseISO} from 'date-fns/parseISO';

import type {Shot} from '../../camera/control/shot';
import {messages as commonMessages} from '../../components/messages';
import {formatEv, formatKelvin, MISSING_VALUE} from '../../helpers/format';
import {messages} from './messages';

const RECENT_DAY_NAMES = [commonMessages.today, commonMessages.yesterday];

export function formatSaveTime(savedAt: string, now: Date): string {
  const date = parseISO(savedAt);
  const day =
    RECENT_DAY_NAMES[differenceInCalendarDays(now, date)] ??
    format(date, isSameYear(date, now) ? 'd MMM' : 'd MMM yyyy');
  return `${day} ${format(date, 'HH:mm')}`;
}

/** A value metered in an automatic mode shows as "Auto", because a recall restores the mode. */
export function formatExtras(shot: Shot): {label: string; value: string}[] {
  const formatExposureValue = (value: number | string | null): string => {
    if (value === null) {
      return MISSING_VALUE;
    }
    const isAutomatic = shot.exposureMode === 'auto' || value === 'auto';
    return isAutomatic ? messages.auto : String(value);
  };
  return [
    {label: messages.ev, value: formatEv(shot.ev)},
    {label: messages.iso, value: formatExposureValue(shot.iso)},
    {
      label: messages.whiteBalanceShort,
      value:
        shot.whiteBalanceMode === 'auto'
          ? messages.auto
          : formatKelvin(shot.whiteBalanceK),
    },
    {label: messages.shutter, value: formatExposureValue(shot.shutter)},
    {
      label: messages.autofocusShort,
      value: shot.afPoint === null ? MISSING_VALUE : messages.focusPointStored,
    },
  ];
}
