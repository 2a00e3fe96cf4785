import type {CameraTelemetry, Resolution} from '../../telemetry';
import type {FocusMode} from '../../types';
import {createDataView} from '../../../helpers/bytes';
import {readUint16} from '../duml/fields';
import type {ModelProfile} from '../models';
import {
  findCodeName,
  KELVIN_PER_CODE,
  WHITE_BALANCE_MODE_CODES,
  ZOOM_POSITION_AT_1X,
} from '../settingCodes';
import {readPicturePoint} from './pictureCoordinates';

// Each parser returns no fields for a value that is too short.

export interface VideoFormat {
  resolutionCode: number;
  frameRateCode: number;
}

/** Telemetry, and the wire values that some commands must repeat. */
export interface SubscriptionReport extends Partial<CameraTelemetry> {
  tint?: number;
  videoFormat?: VideoFormat;
}

const FOCUS_MODES: Partial<Record<number, FocusMode>> = {
  0xb1: 'AF-S',
  0xb2: 'AF-C',
};
const FOCUS_POINT_OFFSET = 1;
const MAXIMUM_ZOOM_OFFSET = 12;
const ZOOM_OFFSET = 14;

function readZoom(value: Uint8Array, offset: number): number | null {
  return readUint16(value, offset) / ZOOM_POSITION_AT_1X || null;
}

export function parseLensState(value: Uint8Array): SubscriptionReport {
  if (value.length < ZOOM_OFFSET + 2) {
    return {};
  }
  return {
    focusMode: FOCUS_MODES[value[0]] ?? null,
    focusPoint: readPicturePoint(value, FOCUS_POINT_OFFSET),
    maximumZoom: readZoom(value, MAXIMUM_ZOOM_OFFSET),
    zoom: readZoom(value, ZOOM_OFFSET),
  };
}

const COLOR_MODE_OFFSET = 2;
const WHITE_BALANCE_MODE_OFFSET = 4;
const KELVIN_OFFSET = 5;
const TINT_OFFSET = 7;

export function parseImageEffect(
  value: Uint8Array,
  model: ModelProfile,
): SubscriptionReport {
  if (value.length < TINT_OFFSET + 2) {
    return {};
  }
  const whiteBalanceMode = findCodeName(
    WHITE_BALANCE_MODE_CODES,
    value[WHITE_BALANCE_MODE_OFFSET],
  );
  const kelvinCode =
    whiteBalanceMode === 'custom'
      ? readUint16(value, KELVIN_OFFSET)
      : value[KELVIN_OFFSET];
  return {
    colorMode: model.colorModes[value[COLOR_MODE_OFFSET]] ?? null,
    whiteBalanceMode,
    whiteBalanceK: kelvinCode * KELVIN_PER_CODE || null,
    tint: model.hasTint ? createDataView(value).getInt16(TINT_OFFSET, true) : 0,
  };
}

/** Landscape, square and portrait formats. */
const RESOLUTIONS: Partial<Record<number, Resolution>> = {
  0x0a: '1080p',
  0x2d: '2.7K',
  0x10: '4K',
  0x69: '1080p',
  0x6a: '2160p',
  0x6b: '3K',
  0x42: '1080p',
  0x43: '2.7K',
  0x6c: '3K',
};
const FRAME_RATES: Partial<Record<number, number>> = {
  0x01: 24,
  0x02: 25,
  0x03: 30,
  0x04: 48,
  0x05: 50,
  0x06: 60,
  0x07: 120,
  0x08: 240,
  0x0a: 100,
  0x13: 200,
};

export function parseVideoFormat(value: Uint8Array): SubscriptionReport {
  if (value.length < 2) {
    return {};
  }
  const [resolutionCode, frameRateCode] = value;
  return {
    resolution: RESOLUTIONS[resolutionCode] ?? null,
    frameRate: FRAME_RATES[frameRateCode] ?? null,
    videoFormat: {resolutionCode, frameRateCode},
  };
}
