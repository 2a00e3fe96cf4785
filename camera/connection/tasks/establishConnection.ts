import {startTimeout} from '../../../helpers/timeout';
import type {ConnectionError} from '../CameraConnection';
import {runStep, STEP_TIMEOUT_MS} from '../runStep';
import {assertStepFailure, StepError} from '../StepError';
import {readCredentials} from './readCredentials';
import {startVideo} from './startVideo';
import type {CameraTaskContext} from './TaskContext';

/** Leaves time for a late timer and a render, so that "busy" is on screen within 15 s of the tap. */
const BUSY_TIMEOUT_MS = STEP_TIMEOUT_MS - 250;
const LATE_APPROVAL_TIMEOUT_MS = 90000;

/** The protocol has no "busy" reply: a camera that another app holds is silent or disconnects. */
const BUSY_ERRORS: readonly ConnectionError[] = [
  'bluetoothFailed',
  'stepTimeout',
];

/**
 * The Bluetooth steps. Their timeouts report the failure and leave BLE open, so that a late
 * approval is still acknowledged and the connection continues by itself.
 */
async function pairCamera(context: CameraTaskContext): Promise<void> {
  const {link, target, signal, getState, dispatch} = context;
  let cancelFailure = (): void => {};
  const scheduleFailure = (error: ConnectionError, timeoutMs: number): void => {
    cancelFailure();
    cancelFailure = startTimeout(timeoutMs, () =>
      dispatch({type: 'errorOccurred', error}),
    );
  };
  const unsubscribe = link.events.on('approvalRequested', () => {
    unsubscribe();
    dispatch({type: 'stepStarted', step: 'approval'});
    scheduleFailure('approvalTimeout', STEP_TIMEOUT_MS);
  });

  try {
    scheduleFailure('cameraBusy', BUSY_TIMEOUT_MS);
    await runStep(
      stepSignal => link.connectBluetooth(target.camera, stepSignal),
      {signal},
    );
    dispatch({type: 'stepStarted', step: 'pairing'});
    await runStep(stepSignal => link.pairCamera(target.pairingId, stepSignal), {
      signal,
      timeoutMs: LATE_APPROVAL_TIMEOUT_MS,
    });
    const {status, step} = getState();
    if (step === 'approval' || status === 'failed') {
      // The time that the user took to approve does not count against the camera.
      scheduleFailure('cameraBusy', BUSY_TIMEOUT_MS);
    }
    dispatch({type: 'pairingAcknowledged'});
    await readCredentials(context);
  } finally {
    cancelFailure();
    unsubscribe();
  }
}

/** From the tap on a camera to streaming or control-only mode. */
export async function establishConnection(
  context: CameraTaskContext,
): Promise<void> {
  try {
    await pairCamera(context);
  } catch (error) {
    assertStepFailure(error);
    throw BUSY_ERRORS.includes(error.code)
      ? new StepError('cameraBusy', error.message)
      : error;
  }
  await startVideo(context);
}
