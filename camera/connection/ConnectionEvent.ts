import type {CameraIdentity} from '../types';
import type {ConnectionError, ConnectionStep} from './CameraConnection';

/** An input of the transition table. */
export type ConnectionEvent =
  | {type: 'scanStarted'}
  | {type: 'scanEnded'}
  | {type: 'cameraSelected'; camera: CameraIdentity}
  | {type: 'stepStarted'; step: ConnectionStep}
  | {type: 'pairingAcknowledged'}
  | {type: 'credentialsRead'; camera: CameraIdentity}
  | {type: 'frameReceived'}
  | {type: 'videoUnavailable'; cause: ConnectionError}
  | {type: 'controlChecked'; isControlAvailable: boolean}
  | {type: 'reconnectScheduled'; reconnectAttempt: number}
  | {type: 'errorOccurred'; error: ConnectionError}
  | {type: 'disconnected'};
