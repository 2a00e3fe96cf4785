import {clampValue, wrapDegrees, type Range} from '../../../helpers/math';
import type {Attitude, StickDeflection} from '../../types';
import {encodeInt16, encodeZeros} from '../duml/fields';
import {ADDRESS, createRequest, FLAGS, type DumlRequest} from '../duml/request';
import {GIMBAL_GEOMETRY} from '../gimbalGeometry';
import type {AttitudeReport} from '../telemetry/gimbalPushes';

const GIMBAL_MOTION_KEY = 'gimbalMotion';
const MOTION_OPTIONS = {flags: FLAGS.noReply, coalescingKey: GIMBAL_MOTION_KEY};

const STICK_CENTER = 1024;
/** The camera drops a frame that exceeds this offset. */
const STICK_MAXIMUM_OFFSET = 550;

function encodeStickAxis(deflection: number): number[] {
  const safeDeflection = Number.isNaN(deflection)
    ? 0
    : clampValue(deflection, -1, 1);
  return encodeInt16(
    STICK_CENTER + Math.round(safeDeflection * STICK_MAXIMUM_OFFSET),
  );
}

export function createStickRequest({pan, tilt}: StickDeflection): DumlRequest {
  return createRequest(
    ADDRESS.gimbal,
    0x0401,
    [
      ...encodeStickAxis(tilt),
      ...encodeZeros(2),
      ...encodeStickAxis(pan),
      ...[0x00, 0x80, 0x22, 0x00],
    ],
    MOTION_OPTIONS,
  );
}

export const STOP_GIMBAL_REQUEST: DumlRequest = {
  ...createStickRequest({pan: 0, tilt: 0}),
  isStop: true,
};

export const RECENTER_REQUEST = createRequest(
  ADDRESS.gimbal,
  0x044c,
  [0xfe, 0x08],
  {
    coalescingKey: GIMBAL_MOTION_KEY,
  },
);

const TIMED_MOVE_COMMAND = 0x0414;
const RELATIVE_MOVE = 0x04;
const ABSOLUTE_MOVE = 0x05;
const MAXIMUM_DEGREES_PER_SECOND = 120;
const MINIMUM_DURATION_TENTHS = 5;
const MAXIMUM_DURATION_TENTHS = 255;

/** A relative move by 0° in 0.1 s, which replaces the running move. */
export const INTERRUPT_MOVE_REQUEST = createRequest(
  ADDRESS.gimbal,
  TIMED_MOVE_COMMAND,
  [...encodeZeros(6), RELATIVE_MOVE, 1],
  {...MOTION_OPTIONS, isStop: true},
);

function isInRange(value: number, range: Range): boolean {
  return value >= range.minimum && value <= range.maximum;
}

function encodeAngle(degrees: number): number[] {
  return encodeInt16(Math.round(degrees * 10));
}

/**
 * Returns null when the move from `current` to `target` is unsafe.
 * `durationMs` is extended when it would exceed the gimbal's known speed.
 */
export function createTimedMoveRequest(
  current: AttitudeReport,
  target: Attitude,
  durationMs: number,
): DumlRequest | null {
  const {panTravel, timedTiltRange, unwrapPan} = GIMBAL_GEOMETRY;
  const targetPan = unwrapPan(target.pan);
  const panDistance = Math.abs(targetPan - current.panDegrees);
  const tiltChange = target.tilt - current.tiltDegrees;
  const isSafe =
    current.gimbalMode === 'follow' &&
    isInRange(current.tiltDegrees, timedTiltRange) &&
    isInRange(target.tilt, timedTiltRange) &&
    isInRange(targetPan, panTravel) &&
    // From 180° on, the firmware takes the shorter arc, through the dead zone.
    panDistance < 180 &&
    Number.isFinite(durationMs);
  if (!isSafe) {
    return null;
  }
  const shortestDurationMs =
    (Math.max(panDistance, Math.abs(tiltChange)) * 1000) /
    MAXIMUM_DEGREES_PER_SECOND;
  const durationTenths = Math.ceil(
    Math.round(Math.max(durationMs, shortestDurationMs)) / 100,
  );
  return createRequest(
    ADDRESS.gimbal,
    TIMED_MOVE_COMMAND,
    [
      ...encodeAngle(targetPan),
      ...encodeZeros(2),
      ...encodeAngle(wrapDegrees(current.nativePitchDegrees - tiltChange)),
      ABSOLUTE_MOVE,
      clampValue(
        durationTenths,
        MINIMUM_DURATION_TENTHS,
        MAXIMUM_DURATION_TENTHS,
      ),
    ],
    MOTION_OPTIONS,
  );
}
