import type {ColorMode} from '../../camera/telemetry';
import type {
  ExposureMode,
  FocusMode,
  IsoSetting,
  PictureBox,
  PicturePoint,
  WhiteBalanceSetting,
} from '../../camera/types';
import type {CameraSettings} from './settings';

export interface TimedMove {
  /** Degrees, as sent. */
  pan: number;
  nativePitch: number;
  durationMs: number;
}

type GimbalCommand =
  /** Deflections in -1…1. A centred stick is `stopGimbal`. */
  | {name: 'moveStick'; pan: number; tilt: number}
  | {name: 'stopGimbal' | 'interruptMove' | 'recenterGimbal' | 'flipGimbal'}
  | ({name: 'moveToAngle' | 'moveByAngle'} & TimedMove)
  | {name: 'setGimbalMode'; mode: CameraSettings['gimbalMode']}
  | {name: 'setGimbalSpeed'; speed: CameraSettings['gimbalSpeed']}
  | {name: 'setTiltLock'; isLocked: boolean}
  | {name: 'readGimbalSettings'};

type CameraCommand =
  | {name: 'setZoom'; zoom: number}
  /** The change of ln(zoom) per second; negative zooms out. */
  | {name: 'setZoomRate'; rate: number}
  | {name: 'stopZoom' | 'selectSpotMetering' | 'clearTracking' | 'exitPlayback'}
  | {name: 'setRecording' | 'setTimelapseRecording'; isRecording: boolean}
  | {name: 'setExposureMode'; mode: ExposureMode}
  | {name: 'setEv'; ev: number}
  | {name: 'setIso'; iso: IsoSetting}
  | {name: 'setShutter'; shutter: string}
  | {name: 'setWhiteBalance'; whiteBalance: WhiteBalanceSetting; tint: number}
  | {name: 'setColorMode'; mode: ColorMode}
  | {
      name: 'setFormat';
      format: CameraSettings['format'];
      frameRate: CameraSettings['frameRate'];
    }
  | {name: 'setFocusMode'; mode: FocusMode}
  | {name: 'setFocusPoint' | 'setMeteringPoint'; point: PicturePoint}
  | {name: 'setTrackingBox'; box: PictureBox}
  | {name: 'readTrackingLock' | 'readSelfieFlip'}
  /** `02/68`, which precedes both a live view request and a metering point. */
  | {name: 'prepareRequest'}
  /** `01/01`, of the official app's live view sequence for the Pocket 3. */
  | {name: 'switchView'; isStart: boolean};

type LinkCommand =
  | {name: 'wakeCamera' | 'keepAlive' | 'acknowledgeApproval'}
  | {name: 'requestPairing'; identifier: string; token: string}
  | {name: 'startAccessPoint' | 'readSsid' | 'readPassword'}
  /** Registration steps 1, 2 and 3. */
  | {name: 'registerDevice' | 'registerPresence' | 'registerGimbal'}
  | {name: 'subscribe'; key: string}
  /** `isFallback`: addressed to `41`, as in the Pocket 3 sequence. */
  | {name: 'enableLiveView'; isFallback: boolean};

export type Command =
  | GimbalCommand
  | CameraCommand
  | LinkCommand
  /** `unknown` includes a wrong receiver; `malformed` is a wrong length or value. */
  | {name: 'unknown' | 'malformed'; commandSet: number; commandId: number};

export type CommandName = Command['name'];
export type CommandTransport = 'ble' | 'datalink';

const PASSIVE_COMMANDS: ReadonlySet<CommandName> = new Set([
  'wakeCamera',
  'keepAlive',
  'acknowledgeApproval',
  'requestPairing',
  'startAccessPoint',
  'readSsid',
  'readPassword',
  'registerDevice',
  'registerPresence',
  'registerGimbal',
  'subscribe',
  'enableLiveView',
  'prepareRequest',
  'readGimbalSettings',
  'readTrackingLock',
  'readSelfieFlip',
] as const);

/** True for a command that moves the camera or changes a setting: not a read or link upkeep. */
export function isControlCommand(command: Command): boolean {
  return !PASSIVE_COMMANDS.has(command.name);
}
