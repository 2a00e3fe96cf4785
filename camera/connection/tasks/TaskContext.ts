import type {Emitter} from 'nanoevents';

import type {Subscribable} from '../../../helpers/events';
import type {CameraLink} from '../../CameraLink';
import type {CameraIdentity} from '../../types';
import type {
  CameraConnectionEvents,
  ConnectionState,
} from '../CameraConnection';
import type {ConnectionEvent} from '../ConnectionEvent';

/** The part of VideoSource that the connection uses. */
export interface VideoOutput {
  readonly events: Subscribable<{frame: () => void}>;
  suspend(): void;
  reset(): void;
}

/** Lasts from the tap on a camera until the disconnect, across retries and reconnects. */
export interface CameraTarget {
  readonly camera: CameraIdentity;
  readonly pairingId: string;
  isDatalinkOpen: boolean;
  /** The background ended the stream, or the wait for an advertisement. */
  isSuspended: boolean;
}

/** A task is the asynchronous work between transitions. Only one runs at a time. */
export interface TaskContext {
  link: CameraLink;
  video: VideoOutput;
  events: Emitter<CameraConnectionEvents>;
  /** Aborts when another task starts. */
  signal: AbortSignal;
  getState(): ConnectionState;
  /** Does nothing once `signal` has aborted. */
  dispatch(event: ConnectionEvent): void;
}

export interface CameraTaskContext extends TaskContext {
  target: CameraTarget;
}
