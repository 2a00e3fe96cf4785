import type {CameraTelemetry} from '../../telemetry';
import {EV_RANGE} from '../../types';
import {readUint16} from '../duml/fields';
import {
  decodeIso,
  decodeShutter,
  EV_CODES_PER_STOP,
  EV_ZERO_CODE,
  EXPOSURE_MODE_CODES,
  findCodeName,
  SHUTTER_LENGTH,
} from '../settingCodes';

// Each parser returns no fields for a value that is too short.

const SHUTTER_SETTING_OFFSET = 2;
const ISO_SETTING_OFFSET = 5;
const EV_OFFSET = 6;
const MODE_OFFSET = 7;
const APPLIED_ISO_OFFSET = 16;
const APPLIED_SHUTTER_OFFSET = 20;

export function parseExposure(value: Uint8Array): Partial<CameraTelemetry> {
  if (value.length < APPLIED_SHUTTER_OFFSET + SHUTTER_LENGTH) {
    return {};
  }
  const ev = (value[EV_OFFSET] - EV_ZERO_CODE) / EV_CODES_PER_STOP;
  return {
    exposureMode: findCodeName(EXPOSURE_MODE_CODES, value[MODE_OFFSET]),
    ev: Math.abs(ev) <= EV_RANGE.maximum ? ev : null,
    iso: readUint16(value, APPLIED_ISO_OFFSET) || null,
    isoSetting: decodeIso(value[ISO_SETTING_OFFSET]),
    shutter: decodeShutter(value, APPLIED_SHUTTER_OFFSET),
    shutterSetting: decodeShutter(value, SHUTTER_SETTING_OFFSET),
  };
}

const ISO_COUNT_OFFSET = 4;
const SHUTTER_COUNT_OFFSET = 12;

/** Returns the offsets of the entries that follow a count byte; none when the list is truncated. */
function listEntryOffsets(
  value: Uint8Array,
  countOffset: number,
  entryLength: number,
): number[] {
  const firstOffset = countOffset + 1;
  const count = value[countOffset] ?? 0;
  return firstOffset + count * entryLength <= value.length
    ? Array.from(
        {length: count},
        (_, index) => firstOffset + index * entryLength,
      )
    : [];
}

export function parseIsoOptions(value: Uint8Array): Partial<CameraTelemetry> {
  const isoOptions = listEntryOffsets(value, ISO_COUNT_OFFSET, 1)
    .map(offset => decodeIso(value[offset]))
    .filter(iso => typeof iso === 'number')
    .sort((first, second) => first - second);
  return isoOptions.length > 0 ? {isoOptions} : {};
}

export function parseShutterOptions(
  value: Uint8Array,
): Partial<CameraTelemetry> {
  const shutterOptions = listEntryOffsets(
    value,
    SHUTTER_COUNT_OFFSET,
    SHUTTER_LENGTH,
  )
    .map(offset => decodeShutter(value, offset))
    .filter(shutter => shutter !== null);
  return shutterOptions.length > 0 ? {shutterOptions} : {};
}
