import {
  type ConnectionState,
  type ConnectionStatus,
  INITIAL_CONNECTION_STATE,
} from './CameraConnection';
import type {ConnectionEvent} from './ConnectionEvent';

/** A status, or control-only mode, which is published as the status `wifi`. */
export type ConnectionPhase = ConnectionStatus | 'controlOnly';

type Transitions = Partial<Record<ConnectionEvent['type'], ConnectionPhase>>;

const TRANSITIONS_FROM_ANY_PHASE: Transitions = {
  cameraSelected: 'pairing',
  disconnected: 'idle',
};

/** Phase → event → next phase. An event that a phase does not list is ignored in it. */
const TRANSITIONS: Record<ConnectionPhase, Transitions> = {
  idle: {
    scanStarted: 'scanning',
  },
  scanning: {
    scanEnded: 'idle',
    errorOccurred: 'failed',
  },
  pairing: {
    stepStarted: 'pairing',
    pairingAcknowledged: 'wifi',
    errorOccurred: 'failed',
  },
  wifi: {
    credentialsRead: 'wifi',
    stepStarted: 'wifi',
    frameReceived: 'streaming',
    videoUnavailable: 'controlOnly',
    errorOccurred: 'failed',
  },
  controlOnly: {
    credentialsRead: 'controlOnly',
    controlChecked: 'controlOnly',
    videoUnavailable: 'controlOnly',
    frameReceived: 'streaming',
    reconnectScheduled: 'reconnecting',
    errorOccurred: 'failed',
  },
  streaming: {
    reconnectScheduled: 'reconnecting',
  },
  reconnecting: {
    reconnectScheduled: 'reconnecting',
    credentialsRead: 'reconnecting',
    frameReceived: 'streaming',
    videoUnavailable: 'controlOnly',
    errorOccurred: 'failed',
  },
  failed: {
    scanStarted: 'scanning',
    reconnectScheduled: 'reconnecting',
    // The camera answered after the time limit, typically on a late approval.
    pairingAcknowledged: 'wifi',
    credentialsRead: 'wifi',
  },
};

export function getPhase(state: ConnectionState): ConnectionPhase {
  return state.controlOnlyCause === null ? state.status : 'controlOnly';
}

/** True from the end of the connection steps until the disconnect, also after a link loss. */
export function hasConnected({camera, step}: ConnectionState): boolean {
  return camera !== null && step === null;
}

/** The fields that hold a value after `event`. All others return to their initial values. */
function getNextFields(
  state: ConnectionState,
  event: ConnectionEvent,
): Partial<ConnectionState> {
  const {camera} = state;
  switch (event.type) {
    case 'scanStarted':
    case 'scanEnded':
    case 'disconnected':
      return {};
    case 'cameraSelected':
      return {camera: event.camera, step: 'bluetooth'};
    case 'stepStarted':
      return {camera, step: event.step};
    case 'pairingAcknowledged':
      return {camera, step: 'wifi'};
    case 'credentialsRead':
      return {...state, camera: event.camera, error: null};
    case 'frameReceived':
      return {camera, isControlAvailable: true};
    case 'videoUnavailable':
      return {
        camera,
        controlOnlyCause: event.cause,
        // Control is presumed to work until a probe goes unanswered.
        isControlAvailable:
          state.controlOnlyCause === null || state.isControlAvailable,
      };
    case 'controlChecked':
      return {...state, isControlAvailable: event.isControlAvailable};
    case 'reconnectScheduled':
      return {camera, reconnectAttempt: event.reconnectAttempt};
    case 'errorOccurred':
      return {camera, step: state.step, error: event.error};
  }
}

/** Returns `state` itself when its phase ignores `event`. */
export function applyEvent(
  state: ConnectionState,
  event: ConnectionEvent,
): ConnectionState {
  const nextPhase =
    TRANSITIONS_FROM_ANY_PHASE[event.type] ??
    TRANSITIONS[getPhase(state)][event.type];
  if (nextPhase === undefined) {
    return state;
  }
  return {
    ...INITIAL_CONNECTION_STATE,
    ...getNextFields(state, event),
    status: nextPhase === 'controlOnly' ? 'wifi' : nextPhase,
  };
}
