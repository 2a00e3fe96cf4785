import type {Point} from '../helpers/geometry';
import type {Range} from '../helpers/math';

export const CAMERA_MODELS = ['Pocket 4 Pro', 'Pocket 4', 'Pocket 3'] as const;
export type CameraModel = (typeof CAMERA_MODELS)[number];

export interface CameraIdentity {
  /** The BLE identifier. */
  id: string;
  name: string;
  model: CameraModel;
  verified: boolean;
}

export interface DiscoveredCamera extends CameraIdentity {
  rssiDbm: number;
}

/** Degrees. `pan` is in -180…180 and positive to the right; `tilt` is positive upward. */
export interface Attitude {
  pan: number;
  tilt: number;
}

export interface Pose extends Attitude {
  zoom: number;
}

/** Each axis is in -1…1, positive to the right and upward. */
export interface StickDeflection {
  pan: number;
  tilt: number;
}

/** Each axis is in 0…1, from the top left of the stream as received. */
export type PicturePoint = Point;

/** In the coordinates of PicturePoint. */
export interface PictureBox {
  centerX: number;
  centerY: number;
  width: number;
  height: number;
}

export type ExposureMode = 'auto' | 'manual';
export type WhiteBalanceMode = 'auto' | 'custom';
export type FocusMode = 'AF-S' | 'AF-C';
export type IsoSetting = number | 'auto';
/** A colour temperature in kelvin, or automatic. */
export type WhiteBalanceSetting = number | 'auto';

export const ZOOM_RANGE: Range = {minimum: 1, maximum: 4};
export const EV_RANGE: Range = {minimum: -3, maximum: 3};
export const WHITE_BALANCE_RANGE: Range = {minimum: 2000, maximum: 10000};
