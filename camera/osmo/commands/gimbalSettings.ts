import type {GimbalSettings} from '../../CameraLink';
import {ADDRESS, createRequest, type DumlRequest} from '../duml/request';
import {findCodeName, GIMBAL_MODE_CODES} from '../settingCodes';

const MODE_COMMAND = 0x044c;
const PARAMETER_COMMAND = 0x0450;
const TILT_LOCK_PARAMETER = 0x04;
const SPEED_PARAMETER = 0x05;
const SPEED_CODES: Record<GimbalSettings['speed'], number> = {
  fast: 0x00,
  default: 0x01,
  slow: 0x02,
};

function createModeRequest(mode: GimbalSettings['mode']): DumlRequest {
  return createRequest(
    ADDRESS.gimbal,
    MODE_COMMAND,
    [GIMBAL_MODE_CODES[mode], 0x08],
    {
      coalescingKey: 'gimbalMode',
    },
  );
}

function createParameterRequest(parameter: number, value: number): DumlRequest {
  return createRequest(
    ADDRESS.gimbal,
    PARAMETER_COMMAND,
    [0x00, parameter, 0x01, value],
    {
      coalescingKey: `gimbalParameter${parameter}`,
    },
  );
}

/** Returns one request for each setting that is given. */
export function createGimbalSettingRequests({
  mode,
  speed,
  isTiltLocked,
}: Partial<GimbalSettings>): DumlRequest[] {
  const requests: DumlRequest[] = [];
  if (mode !== undefined) {
    requests.push(createModeRequest(mode));
  }
  if (speed !== undefined) {
    requests.push(createParameterRequest(SPEED_PARAMETER, SPEED_CODES[speed]));
  }
  if (isTiltLocked !== undefined) {
    requests.push(
      createParameterRequest(TILT_LOCK_PARAMETER, Number(isTiltLocked)),
    );
  }
  return requests;
}

export const READ_GIMBAL_PARAMETERS_REQUEST = createRequest(
  ADDRESS.gimbal,
  PARAMETER_COMMAND,
  [0x01, TILT_LOCK_PARAMETER, SPEED_PARAMETER],
);

const TILT_LOCK_OFFSET = 4;
const SPEED_OFFSET = 7;

export function parseGimbalParameters(
  reply: Uint8Array,
): Omit<GimbalSettings, 'mode'> | null {
  const speed = findCodeName(SPEED_CODES, reply[SPEED_OFFSET]);
  return speed && {speed, isTiltLocked: reply[TILT_LOCK_OFFSET] === 0x01};
}

export const READ_SELFIE_FLIP_REQUEST = createRequest(
  ADDRESS.camera,
  0x028e,
  [0x00, 0x01, 0x38, 0x00],
);

const SELFIE_FLIP_OFFSET = 6;

export function parseSelfieFlip(reply: Uint8Array): boolean | null {
  return reply.length > SELFIE_FLIP_OFFSET
    ? reply[SELFIE_FLIP_OFFSET] === 0x01
    : null;
}
