import {getAngularDistance} from '../control/gimbal/attitude';
import type {Attitude} from '../types';

/** The firmware takes the shorter arc, which for a longer pan can lead into the dead zone. */
const MAXIMUM_PAN_DEGREES = 120;
/** The highest speed at which a camera is known to have completed a timed move. */
const MAXIMUM_DEGREES_PER_SECOND = 80;
const MINIMUM_DURATION_MS = 500;
const DURATION_STEP_MS = 100;

export interface Segment {
  end: Attitude;
  lengthDegrees: number;
  durationMs: number;
}

/** Plans the first of the equal segments that lead from `start` to `target` in at least `totalDurationMs`. */
export function planSegment(
  start: Attitude,
  target: Attitude,
  totalDurationMs: number,
): Segment {
  const segmentCount =
    Math.floor(Math.abs(target.pan - start.pan) / MAXIMUM_PAN_DEGREES) + 1;
  const lengthDegrees = getAngularDistance(start, target) / segmentCount;
  const durationMs = Math.max(
    MINIMUM_DURATION_MS,
    (1000 * lengthDegrees) / MAXIMUM_DEGREES_PER_SECOND,
    totalDurationMs / segmentCount,
  );
  return {
    end:
      segmentCount === 1
        ? target
        : {
            pan: start.pan + (target.pan - start.pan) / segmentCount,
            tilt: start.tilt + (target.tilt - start.tilt) / segmentCount,
          },
    lengthDegrees,
    durationMs: Math.ceil(durationMs / DURATION_STEP_MS) * DURATION_STEP_MS,
  };
}
