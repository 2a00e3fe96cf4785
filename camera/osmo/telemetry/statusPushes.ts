import {createDataView} from '../../../helpers/bytes';
import type {CameraTelemetry, RecordState, ShootingMode} from '../../telemetry';

// Each parser returns no fields for a payload that is too short.

export const STATUS_PUSH = 0x0280;
export const STORAGE_PUSH = 0x02dc;
export const BATTERY_PUSH = 0x0d02;

const RECORD_STATE_SHIFT = 6;
/** Known from older DJI cameras and unconfirmed on a Pocket. */
const OVERHEAT_BIT = 1 << 17;
const PLAYBACK_BIT = 1 << 30;
const REMAINING_SECONDS_OFFSET = 17;
const ELAPSED_SECONDS_OFFSET = 29;
const SHOOTING_MODE_OFFSET = 57;

const RECORD_STATES: readonly RecordState[] = [
  'idle',
  'starting',
  'recording',
  'stopping',
];
const SHOOTING_MODES: Partial<Record<number, ShootingMode>> = {
  0x00: 'slowMotion',
  0x01: 'video',
  0x02: 'timelapse',
  0x05: 'photo',
  0x0a: 'hyperlapse',
  0x17: 'photo',
  0x28: 'lowLight',
};

export function parseStatus(payload: Uint8Array): Partial<CameraTelemetry> {
  if (payload.length <= SHOOTING_MODE_OFFSET) {
    return {};
  }
  const view = createDataView(payload);
  const flags = view.getUint32(0, true);
  return {
    recordState: RECORD_STATES[(flags >> RECORD_STATE_SHIFT) & 0b11],
    overheat: (flags & OVERHEAT_BIT) !== 0,
    isPlayback: (flags & PLAYBACK_BIT) !== 0,
    remainingSeconds: view.getUint32(REMAINING_SECONDS_OFFSET, true),
    elapsedSeconds: view.getUint16(ELAPSED_SECONDS_OFFSET, true),
    shootingMode: SHOOTING_MODES[payload[SHOOTING_MODE_OFFSET]] ?? null,
  };
}

const CARD_TOTAL_OFFSET = 6;
const INTERNAL_TOTAL_OFFSET = 24;

export function parseStorage(payload: Uint8Array): Partial<CameraTelemetry> {
  const view = createDataView(payload);
  // A camera without internal storage sends a shorter payload.
  const totalsMiB = [CARD_TOTAL_OFFSET, INTERNAL_TOTAL_OFFSET]
    .filter(offset => offset + 4 <= payload.length)
    .map(offset => view.getUint32(offset, true));
  return totalsMiB.length > 0
    ? {hasStorage: totalsMiB.some(totalMiB => totalMiB > 0)}
    : {};
}

const BATTERY_PERCENT_OFFSET = 20;
const CHARGING_OFFSET = 32;

export function parseBattery(payload: Uint8Array): Partial<CameraTelemetry> {
  if (payload.length <= CHARGING_OFFSET) {
    return {};
  }
  const percent = payload[BATTERY_PERCENT_OFFSET];
  return {
    batteryPct: percent <= 100 ? percent : null,
    isCharging: payload[CHARGING_OFFSET] === 0x01,
  };
}
