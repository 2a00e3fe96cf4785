import type {PictureBox} from '../../../camera/types';
import {createDataView} from '../../../helpers/bytes';
import {wrapDegrees} from '../../../helpers/math';
import type {CameraBody} from '../body/CameraBody';
import {decodeHex} from './bytes';
import {GIMBAL_MODES} from './codes';
import {ADDRESS} from './frames';

export interface Push {
  sender: number;
  commandSet: number;
  commandId: number;
  payload: Uint8Array;
}

// Captured payloads supply the bytes whose meaning is unknown.
const ATTITUDE = decodeHex(
  '0807000000008600000000020219cd05b3c5000000000200aa10d73532d7763f15bb873e1fb8b43600000000010000000000',
);
const POCKET_3_ATTITUDE = decodeHex(
  'b70600006ef9800081f80001f3ca1a006b0400009cff04006fb1903dd563c9bd301c7e3ffe76e53b000000000000000000',
);
const STATUS = decodeHex(
  '010480000100000000000000000000000000000000000000000000000000000002460000010000000000000000000000000000000000000000010000',
);
const STORAGE = decodeHex('001201000001b9db0100230a0100000000004e180000');
const BATTERY = decodeHex(
  '0086100000ce01000000000000000000003601005800000000000020040000000101',
);
const TRACKING = decodeHex('0000000000a0418510053fc54cc53ec0883f3eca30ca3e');

const RECORD_STATE_CODES = {idle: 0, starting: 1, recording: 2, stopping: 3};
const SHOOTING_MODE_CODES = {
  slowMotion: 0x00,
  video: 0x01,
  timelapse: 0x02,
  hyperlapse: 0x0a,
  lowLight: 0x28,
  photo: 0x17,
};
const POCKET_3_PHOTO_CODE = 0x05;
const OVERHEAT_FLAG = 1 << 17;
const PLAYBACK_FLAG = 1 << 30;
const FLIPPED_FLAG = 0x40;

export function encodeAttitudePush({
  faults,
  gimbal,
  profile,
  random,
  settings,
}: CameraBody): Push {
  const payload = (
    profile.hasPocket3Firmware ? POCKET_3_ATTITUDE : ATTITUDE
  ).slice();
  const view = createDataView(payload);
  const drawNoise = (): number =>
    faults.attitudeNoiseDegrees &&
    faults.attitudeNoiseDegrees * (2 * random() - 1);
  const attitude = gimbal.getReportedAttitude();
  const pan = attitude.pan + drawNoise();
  const tilt = attitude.tilt + drawNoise();
  const tiltTenths = Math.round(tilt * 10);
  const nativePitch = wrapDegrees(gimbal.getNativePitch(tiltTenths / 10));
  view.setInt16(0, Math.round(nativePitch * 10), true);
  view.setInt16(4, Math.round(wrapDegrees(pan) * 10), true);
  payload[6] =
    (payload[6] & 0x3f) | (GIMBAL_MODES.encode(settings.gimbalMode) << 6);
  view.setUint32(12, performance.now(), true);
  view.setInt16(20, -tiltTenths, true);
  return {sender: ADDRESS.gimbal, commandSet: 0x04, commandId: 0x05, payload};
}

export function encodeFlipPush({gimbal}: CameraBody): Push {
  const payload = Uint8Array.of(
    0,
    0,
    gimbal.isFlipped ? 0x08 | FLIPPED_FLAG : 0x08,
    0,
    0,
  );
  return {sender: ADDRESS.gimbal, commandSet: 0x04, commandId: 0x27, payload};
}

export function encodeStatusPush({
  faults,
  profile,
  recorder,
  settings,
}: CameraBody): Push {
  const payload = STATUS.slice();
  const view = createDataView(payload);
  const {totalMiB, freeMiB, remainingSeconds} = recorder.getCapacity();
  const flags =
    view.getUint32(0, true) |
    (RECORD_STATE_CODES[recorder.getState()] << 6) |
    (faults.isOverheated ? OVERHEAT_FLAG : 0) |
    (settings.isPlayback ? PLAYBACK_FLAG : 0);
  view.setUint32(0, flags, true);
  view.setUint32(5, totalMiB, true);
  view.setUint32(9, freeMiB, true);
  view.setUint32(17, remainingSeconds, true);
  view.setUint16(29, recorder.getElapsedSeconds(), true);
  payload[57] =
    settings.shootingMode === 'photo' && profile.hasPocket3Firmware
      ? POCKET_3_PHOTO_CODE
      : SHOOTING_MODE_CODES[settings.shootingMode];
  return {sender: ADDRESS.camera, commandSet: 0x02, commandId: 0x80, payload};
}

/** The Pocket 4 layout adds internal storage, which is reported as absent. */
export function encodeStoragePush({profile, recorder}: CameraBody): Push {
  const payload = new Uint8Array(profile.hasPocket3Firmware ? 22 : 40);
  payload.set(STORAGE);
  const view = createDataView(payload);
  const {totalMiB, freeMiB} = recorder.getCapacity();
  view.setUint32(6, totalMiB, true);
  view.setUint32(10, freeMiB, true);
  return {sender: ADDRESS.camera, commandSet: 0x02, commandId: 0xdc, payload};
}

export function encodeBatteryPush({settings}: CameraBody): Push {
  const payload = BATTERY.slice();
  payload[20] = settings.batteryPct;
  payload[32] = Number(settings.isCharging);
  return {sender: ADDRESS.battery, commandSet: 0x0d, commandId: 0x02, payload};
}

export function encodeTrackingPush(box: PictureBox): Push {
  const payload = TRACKING.slice();
  const view = createDataView(payload);
  view.setFloat32(7, box.centerX, true);
  view.setFloat32(11, box.centerY, true);
  view.setFloat32(15, box.width, true);
  view.setFloat32(19, box.height, true);
  return {sender: ADDRESS.camera, commandSet: 0x02, commandId: 0x89, payload};
}
