import type {Subscribable, Unsubscribe} from '../helpers/events';
import type {Range} from '../helpers/math';
import type {LinkError} from './LinkError';
import type {CameraTelemetry} from './telemetry';
import type {
  Attitude,
  CameraIdentity,
  DiscoveredCamera,
  ExposureMode,
  FocusMode,
  IsoSetting,
  PictureBox,
  PicturePoint,
  StickDeflection,
  WhiteBalanceSetting,
} from './types';

/** How a command ended. `accepted` is not `applied`: telemetry confirms the new value. */
export type CommandResult =
  | 'accepted'
  | 'unsupported'
  | 'wrongState'
  | 'invalidValue'
  | 'cardMissing'
  | 'cardFull'
  | 'cardFaulty'
  /** A newer value of the same setting replaced this one before it was answered. */
  | 'superseded'
  /** No reply within 2 s, or no transport is open. */
  | 'unanswered';

export interface GimbalProfile {
  hasTimedMoves: boolean;
  /** Reachable pan as one continuous range, in the degrees that `unwrapPan` returns. */
  panTravel: Range;
  tiltTravel: Range;
  /** A timed move must start and end within this tilt range. */
  timedTiltRange: Range;
  /** Maps a pan in -180…180 to the continuous range, where no path crosses the dead zone. */
  unwrapPan(pan: number): number;
  /** Ascending from (0, 0) to full deflection, at the default gimbal speed. */
  stickSpeeds: readonly {deflection: number; degreesPerSecond: number}[];
}

export interface GimbalSettings {
  mode: 'follow' | 'fpv' | 'directionLock';
  speed: 'fast' | 'default' | 'slow';
  isTiltLocked: boolean;
}

export interface CameraLinkEvents {
  /** The camera shows its pairing prompt. */
  approvalRequested: () => void;
  /** A paired BLE connection dropped. Before pairing, the running step rejects instead. */
  bluetoothLost: () => void;
  /** No datagram arrived for 2 s. The link has closed the datalink. */
  datalinkLost: () => void;
  /** Commands can reach the camera again: after each handshake, and after a gap in datagrams. */
  trafficResumed: () => void;
  /** Holds only the fields that changed. */
  telemetry: (changes: Partial<CameraTelemetry>) => void;
  /** Every attitude report, changed or not: 10 Hz, about 250 ms late. */
  attitude: (attitude: Attitude) => void;
  /** Every zoom report, changed or not, after the `telemetry` event that it causes. */
  zoomReported: () => void;
  /** Can arrive with tracking off; `readTrackingLock` gives the state. */
  trackingBox: (box: PictureBox) => void;
  /** One whole Annex B access unit. */
  accessUnit: (data: Uint8Array) => void;
  /** Video data was lost or the stream restarted, so decoding must resume at a keyframe. */
  videoDiscontinuity: () => void;
  /** One line for the connection log, without secrets. */
  log: (message: string) => void;
}

/**
 * The connection steps, in order. The caller owns each step's time limit and ends it through
 * `signal`; a step rejects with LinkError or AbortError. What a step opened outlives its signal.
 */
export interface CameraConnector {
  startScan(
    onCamera: (camera: DiscoveredCamera) => void,
    onError: (error: LinkError) => void,
  ): Unsubscribe;
  /** Replaces any earlier BLE connection; the datalink is unaffected. */
  connectBluetooth(camera: CameraIdentity, signal: AbortSignal): Promise<void>;
  /** Resends and retries a refusal by itself, then waits for approval until aborted. */
  pairCamera(pairingId: string, signal: AbortSignal): Promise<void>;
  /** Starts the access point. The password stays inside the link, in memory. */
  readWifiCredentials(signal: AbortSignal): Promise<{ssid: string}>;
  /** Keeps trying for up to 90 s while the network is not found. */
  joinWifi(signal: AbortSignal): Promise<void>;
  /** Handshake, registration, subscriptions and the live view request. Replaces an open datalink. */
  openDatalink(signal: AbortSignal): Promise<void>;
  closeDatalink(): void;
  /** Lets the camera advertise again. Unlike `disconnect`, it keeps what a reconnect needs. */
  closeBluetooth(): void;
  /**
   * Closes everything, leaves the camera's Wi-Fi, forgets its password and resets the telemetry.
   * Commands still queued for BLE are written first, 120 ms apart. The next `openDatalink` counts
   * as the user's first connection, which takes the camera out of playback.
   */
  disconnect(): void;
  isBluetoothConnected(): boolean;
  /** Resolves false when a read over BLE is unanswered for 2 s. */
  probeBluetoothControl(): Promise<boolean>;
}

/**
 * Commands use the datalink when it is open, else BLE. None throws or rejects. Those that return
 * nothing are sent once, in the calling tick, and are dropped when no transport is open.
 */
export interface CameraCommands {
  sendStick(deflection: StickDeflection): void;
  stopGimbal(): void;
  /** One segment of at most 120° of pan. Returns false, sending nothing, when it would be unsafe. */
  moveToAngle(target: Attitude, durationMs: number): boolean;
  interruptMove(): void;
  sendZoomTarget(zoom: number): Promise<CommandResult>;
  stopZoom(): void;
  recenterGimbal(): Promise<CommandResult>;
  readGimbalSettings(): Promise<GimbalSettings | null>;
  setGimbalSettings(settings: Partial<GimbalSettings>): Promise<CommandResult>;
  setExposureMode(mode: ExposureMode): Promise<CommandResult>;
  setEv(ev: number): Promise<CommandResult>;
  setIso(iso: IsoSetting): Promise<CommandResult>;
  setShutter(shutter: string): Promise<CommandResult>;
  setWhiteBalance(whiteBalance: WhiteBalanceSetting): Promise<CommandResult>;
  setFocusMode(mode: FocusMode): Promise<CommandResult>;
  setFocusPoint(point: PicturePoint): Promise<CommandResult>;
  setTrackingBox(box: PictureBox): Promise<CommandResult>;
  clearTracking(): Promise<CommandResult>;
  /** Whether the camera holds a subject; null when unanswered. */
  readTrackingLock(): Promise<boolean | null>;
  setRecording(isRecording: boolean): Promise<CommandResult>;
  /** Call it for every picture that cannot be decoded: the link limits the rate and escalates. */
  requestKeyframe(): void;
  exitPlayback(): void;
}

/** The app's only view of a camera: degrees, zoom factors and stops, and no protocol bytes. */
export interface CameraLink extends CameraConnector, CameraCommands {
  readonly events: Subscribable<CameraLinkEvents>;
  getTelemetry(): CameraTelemetry;
  getGimbalProfile(): GimbalProfile;
}
