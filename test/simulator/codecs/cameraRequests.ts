import type {PicturePoint} from '../../../camera/types';
import type {Command} from '../commands';
import {hasBytesAt} from './bytes';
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
import {defineConstantRequest, defineRequest} from './RequestFormat';
import {decodeShutter} from './shutter';

const ZOOM_SPEED_ZERO_CODE = 0x47;
const ZOOM_RATE_PER_SPEED = 0.208;

/** Reads two f32 values, each of which must be in 0…1. */
function decodePoint(view: DataView, offset: number): PicturePoint | false {
  const x = view.getFloat32(offset, true);
  const y = view.getFloat32(offset + 4, true);
  return x >= 0 && x <= 1 && y >= 0 && y <= 1 && {x, y};
}

function decodeZoomRate(payload: Uint8Array): Command | false {
  const speed = payload[1] - ZOOM_SPEED_ZERO_CODE;
  const rate = ZOOM_RATE_PER_SPEED * (payload[2] ? speed : -speed);
  return (
    payload[0] === 1 && speed >= 1 && speed <= 7 && {name: 'setZoomRate', rate}
  );
}

function decodeWhiteBalance(
  payload: Uint8Array,
  view: DataView,
): Command | false {
  const kelvin = view.getUint16(1, true) * 100;
  const tint = view.getInt16(3, true);
  if (payload[0] === WHITE_BALANCE_AUTO) {
    return (
      kelvin === 0 && {name: 'setWhiteBalance', whiteBalance: 'auto', tint}
    );
  }
  const isValid =
    payload[0] === WHITE_BALANCE_CUSTOM && kelvin >= 2000 && kelvin <= 10000;
  return isValid && {name: 'setWhiteBalance', whiteBalance: kelvin, tint};
}

function decodeTrackingBox(
  payload: Uint8Array,
  view: DataView,
): Command | false {
  const center = decodePoint(view, 5);
  const size = decodePoint(view, 13);
  if (!hasBytesAt(payload, 0, [1, 0, 0]) || !center || !size) {
    return false;
  }
  return {
    name: 'setTrackingBox',
    box: {centerX: center.x, centerY: center.y, width: size.x, height: size.y},
  };
}

const ZOOM_REQUESTS = [
  defineConstantRequest(0x02b8, 'ff000000', {name: 'stopZoom'}),
  defineRequest(0x02b8, 4, decodeZoomRate),
  defineRequest(0x02b8, 4, (payload, view) => {
    const zoom = view.getUint16(2, true) / ZOOM_POSITIONS_PER_FACTOR;
    return hasBytesAt(payload, 0, [0x0a, 0x4e]) && {name: 'setZoom', zoom};
  }),
];

const IMAGE_REQUESTS = [
  defineRequest(0x021e, 2, payload => {
    const mode = EXPOSURE_MODES.decode(payload[0]);
    return mode && {name: 'setExposureMode', mode};
  }),
  defineRequest(0x022e, 1, payload => {
    const ev = (payload[0] - EV_ZERO_CODE) / 3;
    return Math.abs(ev) <= 3 && {name: 'setEv', ev};
  }),
  defineRequest(0x022a, 1, payload => {
    const iso = ISO_SETTINGS.decode(payload[0]);
    return iso !== undefined && {name: 'setIso', iso};
  }),
  defineRequest(0x0228, 7, (payload, view) => {
    const isValid = payload[0] === 1 && hasBytesAt(payload, 4, [0, 0, 0x40]);
    return isValid && {name: 'setShutter', shutter: decodeShutter(view, 1)};
  }),
  defineRequest(0x022c, 5, decodeWhiteBalance),
  defineRequest(0x0242, 1, (payload, _view, profile) => {
    const mode = profile.colorModes.decode(payload[0]);
    return mode && {name: 'setColorMode', mode};
  }),
  defineRequest(0x0218, 5, payload => {
    const format = FORMATS.decode(payload[0]);
    const frameRate = FRAME_RATES.decode(payload[1]);
    return format && frameRate && {name: 'setFormat', format, frameRate};
  }),
];

const FOCUS_REQUESTS = [
  defineRequest(0x0224, 1, payload => {
    const mode = FOCUS_MODES.decode(payload[0]);
    return mode && {name: 'setFocusMode', mode};
  }),
  defineConstantRequest(0x0222, '02', {name: 'selectSpotMetering'}),
  defineRequest(0x0230, 21, (_payload, view) => {
    const point = decodePoint(view, 0);
    return point && {name: 'setFocusPoint', point};
  }),
  defineRequest(0x0232, 20, (payload, view) => {
    const point = hasBytesAt(payload, 0, [0, 2, 1, 0]) && decodePoint(view, 4);
    return point && {name: 'setMeteringPoint', point};
  }),
  defineConstantRequest(0x02a6, '00'.repeat(21), {name: 'clearTracking'}),
  defineRequest(0x02a6, 21, decodeTrackingBox),
  defineConstantRequest(0x02a5, '00', {name: 'readTrackingLock'}),
];

export const CAMERA_REQUESTS = [
  ...ZOOM_REQUESTS,
  ...IMAGE_REQUESTS,
  ...FOCUS_REQUESTS,
  defineRequest(
    0x0202,
    1,
    ([action]) =>
      action <= 1 && {name: 'setRecording', isRecording: action === 1},
  ),
  defineRequest(
    0x0201,
    1,
    ([action]) =>
      action <= 1 && {name: 'setTimelapseRecording', isRecording: action === 1},
  ),
  defineConstantRequest(0x0268, '08', {name: 'prepareRequest'}),
  defineConstantRequest(0x028e, '00013800', {name: 'readSelfieFlip'}),
  defineConstantRequest(0x020c, '01010000', {name: 'exitPlayback'}),
  defineConstantRequest(0x0101, '0100000000040000000501', {
    name: 'switchView',
    isStart: true,
  }),
  defineConstantRequest(0x0101, '0000000000040000000401', {
    name: 'switchView',
    isStart: false,
  }),
];
