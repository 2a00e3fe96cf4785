import type {Subscribable} from '../../helpers/events';
import type {CommandResult} from '../CameraLink';
import {INITIAL_TELEMETRY, type CameraTelemetry} from '../telemetry';
import type {
  ExposureMode,
  FocusMode,
  IsoSetting,
  PictureBox,
  PicturePoint,
  StickDeflection,
  WhiteBalanceSetting,
} from '../types';
import type {Shot} from './shot';

/** A control that an "unsupported" reply greys out until disconnect. */
export type CameraFeature =
  | 'zoom'
  | 'recenter'
  | 'exposureMode'
  | 'ev'
  | 'iso'
  | 'shutter'
  | 'whiteBalance'
  | 'focusMode'
  | 'focusPoint'
  | 'tracking'
  | 'record';

export interface ManualInputSettings {
  speedCurve: 'linear' | 'expo';
  invertPan: boolean;
  invertTilt: boolean;
}

/** The telemetry with each unconfirmed change already applied, and the state that the app adds. */
export interface CameraState extends CameraTelemetry {
  recording: boolean;
  /** While set, `exposureMode` and `focusMode` are the modes that the release restores. */
  aeAfLocked: boolean;
  /** The box that was drawn, then the one that the camera reports; null when not tracking. */
  trackingBox: PictureBox | null;
  unsupportedFeatures: readonly CameraFeature[];
}

export const INITIAL_CAMERA_STATE: CameraState = {
  ...INITIAL_TELEMETRY,
  recording: false,
  aeAfLocked: false,
  trackingBox: null,
  unsupportedFeatures: [],
};

/** Something that the user must be told. */
export type ControlNotice =
  | {type: 'commandFailed'; feature: CameraFeature; result: CommandResult}
  | {type: 'changeUnconfirmed'; feature: CameraFeature}
  | {type: 'zoomLimited'; maximumZoom: number}
  | {type: 'zoomBlockedByColorMode'}
  | {type: 'lockFailed'}
  | {type: 'evLimitedByShutter'}
  | {type: 'subjectNotFound'}
  | {type: 'trackingLost'};

export interface RecallOptions {
  /** 0 moves as fast as is safe. */
  minimumDurationMs: number;
  /** `progress` rises from 0 to 1. */
  onProgress: (progress: number) => void;
}

export type RecallResult = 'arrived' | 'missed' | 'cancelled';

export interface CameraControlEvents {
  /** Emitted only when a field changed; unchanged fields keep their identity. */
  state: (state: CameraState) => void;
  notice: (notice: ControlNotice) => void;
}

/** Operates a connected camera. One source moves the gimbal at a time: manual input, recall or tracking. */
export interface CameraControl {
  readonly events: Subscribable<CameraControlEvents>;
  getState(): CameraState;
  setManualInputSettings(settings: ManualInputSettings): void;
  /** `input` points the camera as the user sees it, before curve, inversion and selfie negation. */
  setStickInput(input: StickDeflection): void;
  releaseStick(): void;
  /** `speed` is in -1…1; at 1 the zoom factor grows by ZOOM_DOUBLINGS_PER_SECOND. */
  setZoomInput(speed: number): void;
  releaseZoom(): void;
  /** Releases the stick and the zoom. A recall or tracking continues. */
  releaseManualInput(): void;
  /** Ends manual input, recall and tracking, and sends the first stops in the calling tick. */
  stopMotion(): void;
  recenterGimbal(): void;
  /** Also ends tracking and the AE/AF lock. */
  focusAtPoint(point: PicturePoint): void;
  startTracking(box: PictureBox): void;
  lockAeAf(point: PicturePoint): void;
  /** Rounds `ev` to thirds of a stop within EV_RANGE. */
  setEv(ev: number): void;
  setExposureMode(mode: ExposureMode): void;
  setIso(iso: IsoSetting): void;
  setShutter(shutter: string): void;
  setWhiteBalance(whiteBalance: WhiteBalanceSetting): void;
  setFocusMode(mode: FocusMode): void;
  toggleRecording(): void;
  /** What the camera reports once motion has settled; null when it does not settle or a new move starts first. */
  captureShot(): Promise<Shot | null>;
  /** Cancels an earlier recall. */
  recallShot(shot: Shot, options: RecallOptions): Promise<RecallResult>;
  /** Sends the first stops in the calling tick. Tracking continues. */
  cancelRecall(): void;
  /**
   * Before a disconnect, in the calling tick: stops motion and restores the camera's modes.
   * Only the stop repeats follow, for 250 ms.
   */
  releaseCamera(): void;
}

/** Stick deflections, zoom targets and stop repeats are sent at 20 Hz. */
export const COMMAND_PERIOD_MS = 50;
export const ZOOM_DOUBLINGS_PER_SECOND = 1.5;
