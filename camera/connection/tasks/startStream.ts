import {waitForDelay} from '../../../helpers/async';
import type {ConnectionError} from '../CameraConnection';
import {runStep} from '../runStep';
import {enterControlOnly, fallBackToControlOnly} from './controlOnly';
import type {CameraTaskContext} from './TaskContext';
import {waitForFirstFrame} from './waitForFirstFrame';

const HANDSHAKE_RETRY_DELAY_MS = 2000;

export async function openDatalink(
  {link, target, dispatch}: CameraTaskContext,
  signal: AbortSignal,
): Promise<void> {
  target.isDatalinkOpen = false;
  await link.openDatalink(signal);
  target.isDatalinkOpen = true;
  dispatch({type: 'controlChecked', isControlAvailable: true});
}

async function openStream(
  context: CameraTaskContext,
  signal: AbortSignal,
): Promise<void> {
  if (!context.target.isDatalinkOpen) {
    await openDatalink(context, signal);
  }
  await waitForFirstFrame(context, signal);
}

function getTimeoutCause({
  target,
  getState,
}: CameraTaskContext): ConnectionError {
  if (target.isDatalinkOpen) {
    return 'videoTimeout';
  }
  // The error of an earlier handshake is more specific than the silence of this one.
  const cause = getState().controlOnlyCause;
  return cause === null || cause === 'videoPending' ? 'noDatagrams' : cause;
}

/**
 * The video step. A handshake shows no system prompt, so it repeats in control-only mode: the
 * picture appears by itself once a VPN is off or the camera has released an earlier connection.
 */
export async function startStream(context: CameraTaskContext): Promise<void> {
  const {signal, getState, dispatch} = context;
  dispatch(
    getState().controlOnlyCause === null
      ? {type: 'stepStarted', step: 'video'}
      : {type: 'videoUnavailable', cause: 'videoPending'},
  );
  for (;;) {
    try {
      await runStep(stepSignal => openStream(context, stepSignal), {
        signal,
        onTimeout: () => enterControlOnly(context, getTimeoutCause(context)),
      });
      dispatch({type: 'frameReceived'});
      return;
    } catch (error) {
      fallBackToControlOnly(context, error);
    }
    await waitForDelay(HANDSHAKE_RETRY_DELAY_MS, signal);
  }
}
