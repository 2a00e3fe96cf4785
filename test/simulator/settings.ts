import type {ColorMode, ShootingMode} from '../../camera/telemetry';
import type {
  ExposureMode,
  FocusMode,
  IsoSetting,
  PicturePoint,
  WhiteBalanceSetting,
} from '../../camera/types';

export type VideoFormat =
  | '1080p'
  | '2.7K'
  | '4K'
  | 'square 1080p'
  | 'square 2160p'
  | 'square 3K'
  | 'portrait 1080p'
  | 'portrait 2.7K'
  | 'portrait 3K';

/** Assigning a field is the same as changing it on the camera: the next push reports it. */
export interface CameraSettings {
  exposureMode: ExposureMode;
  /** Stops. Applies in auto exposure. */
  ev: number;
  /** `iso` and `shutter` apply in manual exposure. */
  iso: IsoSetting;
  shutter: string;
  whiteBalance: WhiteBalanceSetting;
  tint: number;
  focusMode: FocusMode;
  focusPoint: PicturePoint;
  colorMode: ColorMode;
  shootingMode: ShootingMode;
  format: VideoFormat;
  frameRate: 24 | 25 | 30 | 48 | 50 | 60 | 100 | 120 | 200 | 240;
  gimbalMode: 'follow' | 'fpv' | 'directionLock';
  gimbalSpeed: 'fast' | 'default' | 'slow';
  isTiltLocked: boolean;
  isSelfieFlipOn: boolean;
  isPlayback: boolean;
  storage: 'available' | 'missing' | 'full';
  batteryPct: number;
  isCharging: boolean;
}

export function createDefaultSettings(format: VideoFormat): CameraSettings {
  return {
    exposureMode: 'auto',
    ev: 0,
    iso: 800,
    shutter: '1/100',
    whiteBalance: 'auto',
    tint: 5,
    focusMode: 'AF-C',
    focusPoint: {x: 0.5, y: 0.5},
    colorMode: 'Normal',
    shootingMode: 'video',
    format,
    frameRate: 25,
    gimbalMode: 'follow',
    gimbalSpeed: 'default',
    isTiltLocked: false,
    isSelfieFlipOn: false,
    isPlayback: false,
    storage: 'available',
    batteryPct: 82,
    isCharging: false,
  };
}
