import type {Command} from '../commands';
import {hasBytesAt} from './bytes';
import {GIMBAL_MODES, GIMBAL_SPEEDS} from './codes';
import {defineConstantRequest, defineRequest} from './RequestFormat';

const STICK_CENTER = 1024;
const STICK_TRAVEL = 550;
const MOVE_NAMES: Record<number, 'moveByAngle' | 'moveToAngle' | undefined> = {
  0x04: 'moveByAngle',
  0x05: 'moveToAngle',
};

function decodeStick(payload: Uint8Array, view: DataView): Command | false {
  const tilt = (view.getUint16(0, true) - STICK_CENTER) / STICK_TRAVEL;
  const pan = (view.getUint16(4, true) - STICK_CENTER) / STICK_TRAVEL;
  const isValid =
    hasBytesAt(payload, 6, [0x00, 0x80, 0x22, 0x00]) &&
    Math.max(Math.abs(pan), Math.abs(tilt)) <= 1;
  return isValid && {name: 'moveStick', pan, tilt};
}

function decodeTimedMove(
  payload: Uint8Array,
  view: DataView,
): Command | undefined {
  const name = MOVE_NAMES[payload[6]];
  return (
    name && {
      name,
      pan: view.getInt16(0, true) / 10,
      nativePitch: view.getInt16(4, true) / 10,
      durationMs: payload[7] * 100,
    }
  );
}

export const GIMBAL_REQUESTS = [
  defineConstantRequest(0x0401, '00040000000400802200', {name: 'stopGimbal'}),
  defineRequest(0x0401, 10, decodeStick),
  defineConstantRequest(0x0414, '0000000000000401', {name: 'interruptMove'}),
  defineRequest(
    0x0414,
    8,
    (payload, view) => payload[7] > 0 && decodeTimedMove(payload, view),
  ),
  defineConstantRequest(0x044c, 'fe08', {name: 'recenterGimbal'}),
  defineConstantRequest(0x044c, 'fe09', {name: 'flipGimbal'}),
  defineRequest(0x044c, 2, payload => {
    const mode = payload[1] === 0x08 && GIMBAL_MODES.decode(payload[0]);
    return mode && {name: 'setGimbalMode', mode};
  }),
  defineConstantRequest(0x0450, '010405', {name: 'readGimbalSettings'}),
  defineConstantRequest(0x0450, '00040100', {
    name: 'setTiltLock',
    isLocked: false,
  }),
  defineConstantRequest(0x0450, '00040101', {
    name: 'setTiltLock',
    isLocked: true,
  }),
  defineRequest(0x0450, 4, payload => {
    const speed =
      hasBytesAt(payload, 0, [0, 5, 1]) && GIMBAL_SPEEDS.decode(payload[3]);
    return speed && {name: 'setGimbalSpeed', speed};
  }),
];
