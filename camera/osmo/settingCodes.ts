import type {GimbalSettings} from '../CameraLink';
import type {ExposureMode, IsoSetting, WhiteBalanceMode} from '../types';
import {encodeInt16, readUint16} from './duml/fields';

// Wire values that commands and telemetry share.

export const EV_ZERO_CODE = 16;
export const EV_CODES_PER_STOP = 3;
export const KELVIN_PER_CODE = 100;
export const ZOOM_POSITION_AT_1X = 217;

export const GIMBAL_MODE_CODES: Record<GimbalSettings['mode'], number> = {
  directionLock: 0x00,
  fpv: 0x01,
  follow: 0x02,
};

export const EXPOSURE_MODE_CODES: Record<ExposureMode, number> = {
  auto: 0x01,
  manual: 0x04,
};

export const WHITE_BALANCE_MODE_CODES: Record<WhiteBalanceMode, number> = {
  auto: 0x00,
  custom: 0x06,
};

const ISO_CODES: readonly {iso: IsoSetting; code: number}[] = [
  {iso: 'auto', code: 0x00},
  {iso: 50, code: 0x02},
  {iso: 100, code: 0x03},
  {iso: 200, code: 0x04},
  {iso: 400, code: 0x05},
  {iso: 800, code: 0x06},
  {iso: 1600, code: 0x07},
  {iso: 3200, code: 0x08},
  {iso: 6400, code: 0x09},
  {iso: 9600, code: 0x10},
  {iso: 12800, code: 0x0a},
  {iso: 16000, code: 0x11},
  {iso: 25600, code: 0x0b},
];

/** A u16 whose top bit selects 1/N seconds, then a byte with the decimal digits of N. */
export const SHUTTER_LENGTH = 3;
const RECIPROCAL_BIT = 0x8000;
const SHUTTER_PATTERN = /^(1\/)?([1-9]\d*|0(?=\.))(?:\.([1-9]\d?))?$/;

/** Returns the name that `codes` maps to `code`, or null for an unknown code. */
export function findCodeName<Name extends string>(
  codes: Record<Name, number>,
  code: number,
): Name | null {
  const names = Object.keys(codes) as Name[];
  return names.find(name => codes[name] === code) ?? null;
}

export function encodeIso(iso: IsoSetting): number | null {
  return ISO_CODES.find(entry => entry.iso === iso)?.code ?? null;
}

export function decodeIso(code: number): IsoSetting | null {
  return ISO_CODES.find(entry => entry.code === code)?.iso ?? null;
}

/** Encodes seconds such as "1/50", "1/12.5" or "4". Returns null for any other text. */
export function encodeShutter(shutter: string): number[] | null {
  const match = SHUTTER_PATTERN.exec(shutter);
  if (!match) {
    return null;
  }
  const [, reciprocalPrefix, integerDigits, decimalDigits = '0'] = match;
  const integerPart = Number(integerDigits);
  if (integerPart >= RECIPROCAL_BIT) {
    return null;
  }
  const field = reciprocalPrefix ? integerPart | RECIPROCAL_BIT : integerPart;
  return [...encodeInt16(field), Number(decimalDigits)];
}

/** Returns null for zero, which the camera reports when no shutter is set. */
export function decodeShutter(
  bytes: Uint8Array,
  offset: number,
): string | null {
  const field = readUint16(bytes, offset);
  const value = Number(`${field & ~RECIPROCAL_BIT}.${bytes[offset + 2]}`);
  if (value === 0) {
    return null;
  }
  return field & RECIPROCAL_BIT ? `1/${value}` : `${value}`;
}
