import {runStep} from '../runStep';
import {assertStepFailure} from '../StepError';
import {readCredentials} from './readCredentials';
import {openDatalink, startStream} from './startStream';
import {startVideo} from './startVideo';
import type {CameraTaskContext} from './TaskContext';

/** A reachable camera completes a handshake in under a second. */
const HANDSHAKE_TIMEOUT_MS = 3000;

/** Resolves false when the camera does not answer on the network that the phone is on. */
async function reopenDatalink(context: CameraTaskContext): Promise<boolean> {
  try {
    await runStep(stepSignal => openDatalink(context, stepSignal), {
      signal: context.signal,
      timeoutMs: HANDSHAKE_TIMEOUT_MS,
    });
    return true;
  } catch (error) {
    assertStepFailure(error);
    context.events.emit('log', `Datalink not reopened: ${error.message}`);
    return false;
  }
}

async function reopenBluetooth({
  link,
  target,
  signal,
}: CameraTaskContext): Promise<void> {
  await runStep(
    stepSignal => link.connectBluetooth(target.camera, stepSignal),
    {signal},
  );
  await runStep(stepSignal => link.pairCamera(target.pairingId, stepSignal), {
    signal,
  });
}

/** One reconnect attempt. A handshake alone comes first: it is fast and shows no system prompt. */
export async function restoreLink(context: CameraTaskContext): Promise<void> {
  const {link, getState} = context;
  if (await reopenDatalink(context)) {
    await startStream(context);
    return;
  }
  // A failed attempt can leave BLE open but unpaired.
  if (!link.isBluetoothConnected() || getState().reconnectAttempt > 1) {
    await reopenBluetooth(context);
  }
  await readCredentials(context);
  await startVideo(context);
}
