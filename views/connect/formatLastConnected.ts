import {formatDistanceStrict} from 'date-fns/formatDistanceStrict';
import {isToday} from 'date-fns/isToday';
import {isYesterday} from 'date-fns/isYesterday';
import {startOfDay} from 'date-fns/startOfDay';

import {messages} from '../../components/messages';

/** Counts calendar days, so that the day before yesterday is never "1 day ago". */
export function formatLastConnected(lastConnectedAt: string): string {
  if (isToday(lastConnectedAt)) {
    return messages.today;
  }
  if (isYesterday(lastConnectedAt)) {
    return messages.yesterday;
  }
  return formatDistanceStrict(
    startOfDay(lastConnectedAt),
    startOfDay(Date.now()),
    {addSuffix: true},
  );
}
