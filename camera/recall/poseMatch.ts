import {wrapDegrees} from '../../helpers/math';
import type {Attitude, Pose} from '../types';

const ANGLE_TOLERANCE_DEGREES = 0.6;
const ZOOM_TOLERANCE = 0.03;

export function isAttitudeMatch(reported: Attitude, target: Attitude): boolean {
  const errorDegrees = Math.hypot(
    wrapDegrees(reported.pan - target.pan),
    reported.tilt - target.tilt,
  );
  return errorDegrees <= ANGLE_TOLERANCE_DEGREES;
}

/** Whether the camera shows the framing of `target`, within the error that a recall can leave. */
export function isPoseMatch(reported: Pose, target: Pose): boolean {
  return (
    isAttitudeMatch(reported, target) &&
    Math.abs(reported.zoom - target.zoom) <= ZOOM_TOLERANCE
  );
}
