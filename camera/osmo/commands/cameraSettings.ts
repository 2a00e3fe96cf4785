import type {ShootingMode} from '../../telemetry';
import {
  EV_RANGE,
  WHITE_BALANCE_RANGE,
  type ExposureMode,
  type FocusMode,
  type IsoSetting,
  type WhiteBalanceSetting,
} from '../../types';
import {encodeInt16, encodeZeros} from '../duml/fields';
import {ADDRESS, createRequest, type DumlRequest} from '../duml/request';
import {
  encodeIso,
  encodeShutter,
  EV_CODES_PER_STOP,
  EV_ZERO_CODE,
  EXPOSURE_MODE_CODES,
  KELVIN_PER_CODE,
  WHITE_BALANCE_MODE_CODES,
} from '../settingCodes';
import type {VideoFormat} from '../telemetry/imageValues';

// A function that can return null does so for a value that the protocol cannot express.

const FOCUS_MODE_CODES: Record<FocusMode, number> = {
  'AF-S': 0x01,
  'AF-C': 0x02,
};

function createSettingRequest(
  command: number,
  payload: readonly number[],
): DumlRequest {
  return createRequest(ADDRESS.camera, command, payload, {
    coalescingKey: `setting${command}`,
  });
}

export function createExposureModeRequest(mode: ExposureMode): DumlRequest {
  return createSettingRequest(0x021e, [EXPOSURE_MODE_CODES[mode], 0x00]);
}

/** `ev` is in stops and is rounded to thirds. */
export function createEvRequest(ev: number): DumlRequest | null {
  const code = EV_ZERO_CODE + Math.round(ev * EV_CODES_PER_STOP);
  return Math.abs(ev) <= EV_RANGE.maximum
    ? createSettingRequest(0x022e, [code])
    : null;
}

export function createIsoRequest(iso: IsoSetting): DumlRequest | null {
  const code = encodeIso(iso);
  return code === null ? null : createSettingRequest(0x022a, [code]);
}

export function createShutterRequest(shutter: string): DumlRequest | null {
  const bytes = encodeShutter(shutter);
  return (
    bytes && createSettingRequest(0x0228, [0x01, ...bytes, 0x00, 0x00, 0x40])
  );
}

/** The command also sets the tint, so `tint` must repeat the camera's current value. */
export function createWhiteBalanceRequest(
  whiteBalance: WhiteBalanceSetting,
  tint: number,
): DumlRequest | null {
  const isAuto = whiteBalance === 'auto';
  const isValid =
    isAuto ||
    (whiteBalance >= WHITE_BALANCE_RANGE.minimum &&
      whiteBalance <= WHITE_BALANCE_RANGE.maximum);
  if (!isValid) {
    return null;
  }
  return createSettingRequest(0x022c, [
    WHITE_BALANCE_MODE_CODES[isAuto ? 'auto' : 'custom'],
    ...encodeInt16(isAuto ? 0 : Math.round(whiteBalance / KELVIN_PER_CODE)),
    ...encodeInt16(tint),
  ]);
}

export function createFocusModeRequest(mode: FocusMode): DumlRequest {
  return createSettingRequest(0x0224, [FOCUS_MODE_CODES[mode]]);
}

export function createRecordRequest(
  isRecording: boolean,
  shootingMode: ShootingMode | null,
): DumlRequest {
  const command = shootingMode === 'timelapse' ? 0x0201 : 0x0202;
  return createSettingRequest(command, [Number(isRecording)]);
}

export function createVideoFormatRequest(format: VideoFormat): DumlRequest {
  return createSettingRequest(0x0218, [
    format.resolutionCode,
    format.frameRateCode,
    ...encodeZeros(3),
  ]);
}
