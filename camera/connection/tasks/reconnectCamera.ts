import {waitForDelay, waitForValue} from '../../../helpers/async';
import {type ConnectionError, RECONNECT_DELAYS_MS} from '../CameraConnection';
import {assertStepFailure} from '../StepError';
import {restoreLink} from './restoreLink';
import type {CameraTaskContext} from './TaskContext';

/** Failures that only the user can resolve. Any other is reported as `linkLost`. */
const USER_ACTION_ERRORS: readonly ConnectionError[] = [
  'bluetoothDenied',
  'bluetoothOff',
  'cameraBusy',
];

/** Resolves with the error to report, or with null when an attempt has succeeded. */
async function runAttempts(
  context: CameraTaskContext,
  delaysMs: readonly number[],
): Promise<ConnectionError | null> {
  const {events, signal, dispatch} = context;
  let lastError: ConnectionError = 'linkLost';
  for (const [index, delayMs] of delaysMs.entries()) {
    dispatch({type: 'reconnectScheduled', reconnectAttempt: index + 1});
    await waitForDelay(delayMs, signal);
    try {
      await restoreLink(context);
      return null;
    } catch (error) {
      assertStepFailure(error);
      events.emit('log', error.message);
      lastError = error.code;
    }
  }
  return USER_ACTION_ERRORS.includes(lastError) ? lastError : 'linkLost';
}

/** Also resolves when the scan fails, because the attempts that follow report the reason. */
async function waitForAdvertisement({
  link,
  target,
  signal,
}: CameraTaskContext): Promise<void> {
  await waitForValue(
    reportValue =>
      link.startScan(camera => {
        if (camera.id === target.camera.id) {
          reportValue(camera);
        }
      }, reportValue),
    {signal},
  );
}

/** Makes one attempt after each of `delaysMs`, and starts again when the camera advertises. */
export async function reconnectCamera(
  context: CameraTaskContext,
  delaysMs: readonly number[] = RECONNECT_DELAYS_MS,
): Promise<void> {
  const {link, video, dispatch} = context;
  video.suspend();
  const error = await runAttempts(context, delaysMs);
  if (error === null) {
    return;
  }
  // A camera does not advertise while it is connected.
  link.closeBluetooth();
  dispatch({type: 'errorOccurred', error});
  if (error === 'linkLost') {
    await waitForAdvertisement(context);
    await reconnectImmediately(context);
  }
}

/** Omits the delay before the first attempt. */
export function reconnectImmediately(
  context: CameraTaskContext,
): Promise<void> {
  return reconnectCamera(context, [0, ...RECONNECT_DELAYS_MS.slice(1)]);
}
