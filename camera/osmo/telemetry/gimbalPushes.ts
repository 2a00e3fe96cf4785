import {createDataView} from '../../../helpers/bytes';
import type {GimbalSettings} from '../../CameraLink';
import {GIMBAL_GEOMETRY} from '../gimbalGeometry';
import {findCodeName, GIMBAL_MODE_CODES} from '../settingCodes';

export const ATTITUDE_PUSH = 0x0405;
export const FLIP_STATE_PUSH = 0x0427;

export interface AttitudeReport {
  /** Relative to gravity: ±180 is level, and the value falls as the lens tilts up. */
  nativePitchDegrees: number;
  /** In -180…180, positive to the right. */
  yawDegrees: number;
  /** The yaw within the gimbal's continuous travel of -48…225. */
  panDegrees: number;
  /** Relative to the handle, positive upward. */
  tiltDegrees: number;
  gimbalMode: GimbalSettings['mode'] | null;
}

const ATTITUDE_LENGTHS = [49, 50];
const NATIVE_PITCH_OFFSET = 0;
const YAW_OFFSET = 4;
const MODE_OFFSET = 6;
const MODE_SHIFT = 6;
const NEGATED_TILT_OFFSET = 20;

const FLIP_STATE_OFFSET = 2;
const FLIPPED_BIT = 0x40;

/** Returns null for a payload of unknown length. Angles on the wire are in 0.1°. */
export function parseAttitude(payload: Uint8Array): AttitudeReport | null {
  if (!ATTITUDE_LENGTHS.includes(payload.length)) {
    return null;
  }
  const view = createDataView(payload);
  const yawDegrees = view.getInt16(YAW_OFFSET, true) / 10;
  return {
    nativePitchDegrees: view.getInt16(NATIVE_PITCH_OFFSET, true) / 10,
    yawDegrees,
    panDegrees: GIMBAL_GEOMETRY.unwrapPan(yawDegrees),
    // Unary minus would turn a level tilt into -0.
    tiltDegrees: (0 - view.getInt16(NEGATED_TILT_OFFSET, true)) / 10,
    gimbalMode: findCodeName(
      GIMBAL_MODE_CODES,
      payload[MODE_OFFSET] >> MODE_SHIFT,
    ),
  };
}

/** Returns the bit that each 180° flip toggles, or null for a short payload. */
export function parseFlipState(payload: Uint8Array): boolean | null {
  return payload.length > FLIP_STATE_OFFSET
    ? (payload[FLIP_STATE_OFFSET] & FLIPPED_BIT) !== 0
    : null;
}
