import type {StickDeflection} from '../../../camera/types';
import {getDistance, type Point} from '../../../helpers/geometry';
import {clampValue} from '../../../helpers/math';

export const KNOB_SIZE_FRACTION = 0.44;
const JOYSTICK_DEAD_ZONE = 0.06;
/** Covers the zoom readout in the middle of the rocker. */
const ROCKER_DEAD_ZONE = 0.15;

/** Rescales the rest of -1…1, so that the output rises from 0 without a step. */
function applyDeadZone(value: number, deadZone: number): number {
  const magnitude = (Math.abs(value) - deadZone) / (1 - deadZone);
  return magnitude > 0 ? Math.sign(value) * magnitude : 0;
}

/**
 * The point of zero deflection for a touch that starts at `point`. On the knob it is `point`
 * itself, because a thumb never lands on the exact centre. It is null outside the circle: native
 * hit areas are square, and a touch in a corner would start the gimbal at full speed.
 */
export function computeStickOrigin(point: Point, radius: number): Point | null {
  const center = {x: radius, y: radius};
  const distance = getDistance(center, point);
  if (distance > radius) {
    return null;
  }
  return distance <= radius * KNOB_SIZE_FRACTION ? point : center;
}

/** The offset from `origin` to `point` in units of `radius`, limited to a length of 1. */
export function computeKnobOffset(
  origin: Point,
  point: Point,
  radius: number,
): Point {
  const x = point.x - origin.x;
  const y = point.y - origin.y;
  const scale = Math.max(radius, Math.hypot(x, y));
  return {x: x / scale, y: y / scale};
}

/** Each axis has its own dead zone, so that a level pan does not drift in tilt. */
export function computeStickInput(knobOffset: Point): StickDeflection {
  return {
    pan: applyDeadZone(knobOffset.x, JOYSTICK_DEAD_ZONE),
    tilt: applyDeadZone(-knobOffset.y, JOYSTICK_DEAD_ZONE),
  };
}

/** The top edge zooms in at full speed. The square leaves most of the travel for slow zooms. */
export function computeZoomInput(touchY: number, rockerHeight: number): number {
  const deflection = applyDeadZone(
    clampValue(1 - (2 * touchY) / rockerHeight, -1, 1),
    ROCKER_DEAD_ZONE,
  );
  return deflection * Math.abs(deflection);
}
