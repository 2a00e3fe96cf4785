import type {ExposureMode, FocusMode, IsoSetting} from '../../../camera/types';
import type {CameraSettings, VideoFormat} from '../settings';

/** Maps values to their wire codes and back. */
export class CodeTable<Value> {
  constructor(
    private readonly entries: readonly (readonly [Value, number])[],
  ) {}

  encode(value: Value): number {
    const entry = this.entries.find(candidate => candidate[0] === value);
    if (!entry) {
      throw new Error(`The value ${value} has no wire code`);
    }
    return entry[1];
  }

  decode(code: number): Value | undefined {
    return this.entries.find(entry => entry[1] === code)?.[0];
  }
}

export const EV_ZERO_CODE = 16;
export const ZOOM_POSITIONS_PER_FACTOR = 217;
export const WHITE_BALANCE_AUTO = 0x00;
export const WHITE_BALANCE_CUSTOM = 0x06;

export const EXPOSURE_MODES = new CodeTable<ExposureMode>([
  ['auto', 0x01],
  ['manual', 0x04],
]);
export const FOCUS_MODES = new CodeTable<FocusMode>([
  ['AF-S', 0x01],
  ['AF-C', 0x02],
]);
export const GIMBAL_MODES = new CodeTable<CameraSettings['gimbalMode']>([
  ['directionLock', 0],
  ['fpv', 1],
  ['follow', 2],
]);
export const GIMBAL_SPEEDS = new CodeTable<CameraSettings['gimbalSpeed']>([
  ['fast', 0],
  ['default', 1],
  ['slow', 2],
]);
export const ISO_SETTINGS = new CodeTable<IsoSetting>([
  ['auto', 0x00],
  [50, 0x02],
  [100, 0x03],
  [200, 0x04],
  [400, 0x05],
  [800, 0x06],
  [1600, 0x07],
  [3200, 0x08],
  [6400, 0x09],
  [12800, 0x0a],
  [25600, 0x0b],
  [9600, 0x10],
  [16000, 0x11],
]);
export const FORMATS = new CodeTable<VideoFormat>([
  ['1080p', 0x0a],
  ['2.7K', 0x2d],
  ['4K', 0x10],
  ['square 1080p', 0x69],
  ['square 2160p', 0x6a],
  ['square 3K', 0x6b],
  ['portrait 1080p', 0x42],
  ['portrait 2.7K', 0x43],
  ['portrait 3K', 0x6c],
]);
export const FRAME_RATES = new CodeTable<CameraSettings['frameRate']>([
  [24, 0x01],
  [25, 0x02],
  [30, 0x03],
  [48, 0x04],
  [50, 0x05],
  [60, 0x06],
  [120, 0x07],
  [240, 0x08],
  [100, 0x0a],
  [200, 0x13],
]);
