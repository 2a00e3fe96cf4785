import {type ConnectionState, RECONNECT_DELAYS_MS} from './CameraConnection';
import {getPhase} from './transitions';

/** One line for the connection log. */
export function describeState(state: ConnectionState): string {
  switch (getPhase(state)) {
    case 'idle':
      return 'Idle';
    case 'scanning':
      return 'Scanning';
    case 'pairing':
    case 'wifi':
      return `Connecting: ${state.step} (${state.camera?.model})`;
    case 'controlOnly':
      return `Control only: ${state.controlOnlyCause}${
        state.isControlAvailable ? '' : ', BLE commands unanswered'
      }`;
    case 'streaming':
      return 'Streaming';
    case 'reconnecting':
      return `Reconnecting: attempt ${state.reconnectAttempt} of ${RECONNECT_DELAYS_MS.length}`;
    case 'failed':
      return `Failed: ${state.error}`;
  }
}
