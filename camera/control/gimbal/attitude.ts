import type {Attitude} from '../../types';

/** The combined pan and tilt difference in degrees. Both pans must be unwrapped. */
export function getAngularDistance(from: Attitude, to: Attitude): number {
  return Math.hypot(to.pan - from.pan, to.tilt - from.tilt);
}

/** Whether two attitudes differ by at most the 0.1° resolution of a report on each axis. */
export function isSameAttitude(first: Attitude, second: Attitude): boolean {
  return getAngularDistance(first, second) <= 0.15;
}
