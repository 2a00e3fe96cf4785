import type {
  ExposureMode,
  FocusMode,
  IsoSetting,
  PicturePoint,
  WhiteBalanceMode,
} from './types';

export type RecordState = 'idle' | 'starting' | 'recording' | 'stopping';
export type ColorMode =
  | 'Normal'
  | 'HLG'
  | 'HDR'
  | 'D-Log M'
  | 'D-Log'
  | 'D-Log2';
export type ShootingMode =
  | 'video'
  | 'slowMotion'
  | 'timelapse'
  | 'hyperlapse'
  | 'lowLight'
  | 'photo';
export type Resolution = '1080p' | '2160p' | '2.7K' | '3K' | '4K';

/** The camera's latest reports. A field is null until the camera reports a known value. */
export interface CameraTelemetry {
  pan: number | null;
  tilt: number | null;
  /** The lens faces the operator, so manual pan input is negated. */
  isSelfiePose: boolean;
  /** The picture and touch x must be mirrored. */
  isPictureMirrored: boolean;
  zoom: number | null;
  /** The camera's limit in its current format; it can exceed ZOOM_RANGE. */
  maximumZoom: number | null;
  exposureMode: ExposureMode | null;
  /** Stops: exactly an integer divided by 3. */
  ev: number | null;
  /** The applied value. */
  iso: number | null;
  isoSetting: IsoSetting | null;
  /** Ascending. The model's defaults when the camera sends no list. */
  isoOptions: readonly number[];
  /** The applied value in seconds, such as "1/50" or "4". */
  shutter: string | null;
  shutterSetting: string | null;
  /** Fastest first. The model's defaults when the camera sends no list. */
  shutterOptions: readonly string[];
  whiteBalanceMode: WhiteBalanceMode | null;
  whiteBalanceK: number | null;
  focusMode: FocusMode | null;
  focusPoint: PicturePoint | null;
  colorMode: ColorMode | null;
  shootingMode: ShootingMode | null;
  resolution: Resolution | null;
  frameRate: number | null;
  recordState: RecordState;
  elapsedSeconds: number;
  remainingSeconds: number | null;
  /** False when the camera has neither a card nor internal storage. */
  hasStorage: boolean | null;
  isPlayback: boolean;
  batteryPct: number | null;
  isCharging: boolean;
  overheat: boolean;
}

export const INITIAL_TELEMETRY: CameraTelemetry = {
  pan: null,
  tilt: null,
  isSelfiePose: false,
  isPictureMirrored: false,
  zoom: null,
  maximumZoom: null,
  exposureMode: null,
  ev: null,
  iso: null,
  isoSetting: null,
  isoOptions: [],
  shutter: null,
  shutterSetting: null,
  shutterOptions: [],
  whiteBalanceMode: null,
  whiteBalanceK: null,
  focusMode: null,
  focusPoint: null,
  colorMode: null,
  shootingMode: null,
  resolution: null,
  frameRate: null,
  recordState: 'idle',
  elapsedSeconds: 0,
  remainingSeconds: null,
  hasStorage: null,
  isPlayback: false,
  batteryPct: null,
  isCharging: false,
  overheat: false,
};
