import {secondsToHours} from 'date-fns/secondsToHours';
import {secondsToMinutes} from 'date-fns/secondsToMinutes';

import {MISSING_VALUE} from '../../../helpers/format';
import {selectCameraState} from '../../../store/camera';
import type {RootState} from '../../../store/rootReducer';
import {messages} from '../messages';

const padNumber = (value: number): string => `${value}`.padStart(2, '0');

/** Such as "02:41" or "1:02:41". */
export function formatElapsedTime(seconds: number): string {
  const hours = secondsToHours(seconds);
  const minutes = secondsToMinutes(seconds) % 60;
  const clock = `${padNumber(minutes)}:${padNumber(seconds % 60)}`;
  return hours > 0 ? `${hours}:${clock}` : clock;
}

/** Such as "2h 10m", "9m" or "45s". Rounds down, so that it never overstates `seconds`. */
export function formatRemainingTime(seconds: number): string {
  const hours = secondsToHours(seconds);
  const minutes = secondsToMinutes(seconds) % 60;
  if (hours > 0) {
    return `${hours}h ${padNumber(minutes)}m`;
  }
  return minutes > 0 ? `${minutes}m` : `${seconds}s`;
}

/** Such as "4K 25"; null until the camera reports its format. */
export function selectFormatText(state: RootState): string | null {
  const {resolution, frameRate} = selectCameraState(state);
  return resolution && `${resolution} ${frameRate ?? ''}`.trim();
}

export function selectCardTimeText(state: RootState): string {
  const {hasStorage, remainingSeconds} = selectCameraState(state);
  if (hasStorage === false) {
    return messages.details.noCard;
  }
  return remainingSeconds === null
    ? MISSING_VALUE
    : formatRemainingTime(remainingSeconds);
}
