import type {ConnectionError} from '../CameraConnection';
import {assertStepFailure, StepError} from '../StepError';
import type {CameraTaskContext} from './TaskContext';

function hasTransport({link, target}: CameraTaskContext): boolean {
  return target.isDatalinkOpen || link.isBluetoothConnected();
}

/** Enters control-only mode or updates its cause. Throws when no transport can carry commands. */
export function enterControlOnly(
  context: CameraTaskContext,
  cause: ConnectionError,
): void {
  const {link, video, target, dispatch} = context;
  if (!hasTransport(context)) {
    throw new StepError('stepTimeout', `BLE is closed and no video: ${cause}`);
  }
  if (context.getState().status === 'reconnecting') {
    video.reset();
  }
  dispatch({type: 'videoUnavailable', cause});
  if (!target.isDatalinkOpen) {
    link.probeBluetoothControl().then(isAnswered =>
      dispatch({
        type: 'controlChecked',
        isControlAvailable: isAnswered || target.isDatalinkOpen,
      }),
    );
  }
}

/** Handles the failure of a Wi-Fi or video step. Rethrows `error` when no transport is left. */
export function fallBackToControlOnly(
  context: CameraTaskContext,
  error: unknown,
): void {
  assertStepFailure(error);
  if (!hasTransport(context)) {
    throw error;
  }
  context.events.emit('log', error.message);
  enterControlOnly(context, error.code);
}
