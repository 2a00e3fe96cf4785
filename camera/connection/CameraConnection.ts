import type {Subscribable} from '../../helpers/events';
import type {LinkErrorCode} from '../LinkError';
import type {CameraIdentity, DiscoveredCamera} from '../types';

export type ConnectionStatus =
  | 'idle'
  | 'scanning'
  | 'pairing'
  | 'wifi'
  | 'streaming'
  | 'reconnecting'
  | 'failed';
export type ConnectionStep =
  | 'bluetooth'
  | 'pairing'
  | 'approval'
  | 'wifi'
  | 'video';
export type ConnectionError =
  | LinkErrorCode
  | 'scanTimeout'
  | 'stepTimeout'
  | 'approvalTimeout'
  | 'videoTimeout'
  | 'linkLost'
  /** Control only: a reconnect found the camera in playback, which sends no live view. */
  | 'playbackOpen'
  /** Control only, while the Wi-Fi join continues. */
  | 'wifiPending'
  /** Control only, while the first frame of a new stream is awaited. */
  | 'videoPending';

export const RECONNECT_DELAYS_MS = [2000, 4000, 8000] as const;

export interface ConnectionState {
  status: ConnectionStatus;
  /** Set while `status` is `failed`. After a failed scan, `camera` is null. */
  error: ConnectionError | null;
  /** The camera being connected, connected, or last failed. */
  camera: CameraIdentity | null;
  /** The step of the first connection that is in progress or has failed; null once all have passed. */
  step: ConnectionStep | null;
  /** From 1 while `status` is `reconnecting`, else 0. */
  reconnectAttempt: number;
  /** Set in control-only mode, in which `status` stays `wifi`. */
  controlOnlyCause: ConnectionError | null;
  /** Whether commands reach the camera and it obeys them. */
  isControlAvailable: boolean;
}

export const INITIAL_CONNECTION_STATE: ConnectionState = {
  status: 'idle',
  error: null,
  camera: null,
  step: null,
  reconnectAttempt: 0,
  controlOnlyCause: null,
  isControlAvailable: false,
};

export interface CameraConnectionEvents {
  state: (state: ConnectionState) => void;
  cameraDiscovered: (camera: DiscoveredCamera) => void;
  cameraPaired: (camera: CameraIdentity, wifiSsid: string) => void;
  log: (message: string) => void;
}

/** Owns the order, time limits and retries of the CameraConnector steps. */
export interface CameraConnection {
  readonly events: Subscribable<CameraConnectionEvents>;
  startScan(): void;
  stopScan(): void;
  /** Abandons any earlier attempt. */
  connectCamera(camera: CameraIdentity, pairingId: string): void;
  /** Repeats what failed: the scan, the connection or the reconnect. */
  retryConnection(): void;
  /** In control-only mode, tries Wi-Fi and video again. */
  retryVideo(): void;
  /** Cancels an attempt or ends the connection. Stops motion and leaves a recording running. */
  disconnect(): void;
  /** The app entered the background. Sends the stops in the calling tick. */
  suspend(): void;
  /** The app is active again, after the background or a system dialog. */
  resume(): void;
}
