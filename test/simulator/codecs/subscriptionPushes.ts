import {createDataView} from '../../../helpers/bytes';
import {clampValue} from '../../../helpers/math';
import type {CameraBody} from '../body/CameraBody';
import {getAppliedExposure, getAppliedKelvin} from '../body/exposure';
import {decodeHex, encodeText} from './bytes';
import {
  EV_ZERO_CODE,
  EXPOSURE_MODES,
  FOCUS_MODES,
  FORMATS,
  FRAME_RATES,
  ISO_SETTINGS,
  WHITE_BALANCE_AUTO,
  WHITE_BALANCE_CUSTOM,
  ZOOM_POSITIONS_PER_FACTOR,
} from './codes';
import {ADDRESS} from './frames';
import {encodeShutter} from './shutter';
import type {Push} from './statusPushes';

// Captured values supply the bytes whose meaning is unknown.
const EXPOSURE = decodeHex(
  '00000000000010010000000902c800108601000032800000000000006400000001d800026400000001010000',
);
const LENS = decodeHex(
  'b200ffff3e00ffff3e00d9006403d90000000712071228027a0647070100000000000000000000ab000000ab000000',
);
const IMAGE_EFFECT = decodeHex('00003d0006380005000638000000fefe');
const VIDEO_FORMAT = decodeHex('10060000000201000101');
const FIELD_OF_VIEW = decodeHex('00300000001b000001000000c4540000');
const SHUTTER_LIST = decodeHex(
  '016d000002000101001e00052180be00409f00009900889300a08f00808c00c48900d08700408600e28400e88300208300808200f48100908100408100f08000c88000a080007880006480005080003c80003280002880001e80001980000c80000a8000088000068000058000048000',
);

function encodeExposure({profile, settings}: CameraBody): Uint8Array {
  const value = new Uint8Array(profile.hasPocket3Firmware ? 44 : 46);
  const applied = getAppliedExposure(settings);
  value.set(EXPOSURE);
  value.set(encodeShutter(settings.shutter), 2);
  value[5] = ISO_SETTINGS.encode(settings.iso);
  value[6] = EV_ZERO_CODE + Math.round(settings.ev * 3);
  value[7] = EXPOSURE_MODES.encode(settings.exposureMode);
  value[15] = EV_ZERO_CODE + Math.round(clampValue(applied.stops, -3, 3) * 3);
  createDataView(value).setUint16(16, applied.iso, true);
  value.set(encodeShutter(applied.shutter), 20);
  return value;
}

function encodeLens({lens, profile, settings}: CameraBody): Uint8Array {
  const value = new Uint8Array(profile.hasPocket3Firmware ? 47 : 67);
  const view = createDataView(value);
  value.set(LENS);
  value[0] = 0xb0 | FOCUS_MODES.encode(settings.focusMode);
  view.setFloat32(1, settings.focusPoint.x, true);
  view.setFloat32(5, settings.focusPoint.y, true);
  view.setUint16(12, lens.getMaximumZoom() * ZOOM_POSITIONS_PER_FACTOR, true);
  view.setUint16(
    14,
    Math.round(lens.getZoom() * ZOOM_POSITIONS_PER_FACTOR),
    true,
  );
  return value;
}

function encodeImageEffect({profile, settings}: CameraBody): Uint8Array {
  const value = IMAGE_EFFECT.slice();
  value[2] = profile.colorModes.encode(settings.colorMode);
  value[4] =
    settings.whiteBalance === 'auto'
      ? WHITE_BALANCE_AUTO
      : WHITE_BALANCE_CUSTOM;
  value[5] = getAppliedKelvin(settings) / 100;
  if (!profile.hasPocket3Firmware) {
    createDataView(value).setInt16(7, settings.tint, true);
  }
  return value;
}

function encodeVideoFormat({settings}: CameraBody): Uint8Array {
  const value = VIDEO_FORMAT.slice();
  value[0] = FORMATS.encode(settings.format);
  value[1] = FRAME_RATES.encode(settings.frameRate);
  return value;
}

function encodeIsoList({profile}: CameraBody): Uint8Array {
  const codes = profile.isoValues.map(iso => ISO_SETTINGS.encode(iso));
  return Uint8Array.of(1, codes.length + 2, 0, 0, codes.length, ...codes);
}

export interface SubscriptionTopic {
  /** Infinity for a value that is pushed once. */
  periodMs: number;
  encodeValue(body: CameraBody): Uint8Array;
}

/** The keys with a published layout. Others are accepted and never pushed. */
export const SUBSCRIPTION_TOPICS = new Map<string, SubscriptionTopic>([
  ['cam_expo_param', {periodMs: 1000, encodeValue: encodeExposure}],
  ['cam_lens_state', {periodMs: 400, encodeValue: encodeLens}],
  ['cam_image_effect', {periodMs: 1000, encodeValue: encodeImageEffect}],
  ['cam_video_param_v2', {periodMs: 1000, encodeValue: encodeVideoFormat}],
  ['cam_fov', {periodMs: 2000, encodeValue: () => FIELD_OF_VIEW}],
  ['camcap_iso', {periodMs: Infinity, encodeValue: encodeIsoList}],
  ['camcap_shutter', {periodMs: Infinity, encodeValue: () => SHUTTER_LIST}],
]);

export function encodeSubscriptionPush(
  key: string,
  value: Uint8Array,
  counter: number,
): Push {
  const payload = new Uint8Array(23 + key.length + value.length);
  const view = createDataView(payload);
  payload.set([0x02, 0x06]);
  view.setUint32(4, counter, true);
  view.setUint16(11, key.length + value.length + 10, true);
  view.setUint16(13, key.length, true);
  payload.set(encodeText(key), 15);
  view.setUint16(21 + key.length, value.length, true);
  payload.set(value, 23 + key.length);
  return {
    sender: ADDRESS.subscriptions,
    commandSet: 0x00,
    commandId: 0x99,
    payload,
  };
}
