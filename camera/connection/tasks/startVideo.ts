import {runStep} from '../runStep';
import {enterControlOnly, fallBackToControlOnly} from './controlOnly';
import {readCredentials} from './readCredentials';
import {startStream} from './startStream';
import type {CameraTaskContext} from './TaskContext';

/** The Wi-Fi and video steps. A join that exceeds its step continues in control-only mode. */
export async function startVideo(context: CameraTaskContext): Promise<void> {
  const {link, signal} = context;
  try {
    await runStep(stepSignal => link.joinWifi(stepSignal), {
      signal,
      onTimeout: () => enterControlOnly(context, 'wifiPending'),
    });
  } catch (error) {
    fallBackToControlOnly(context, error);
    return;
  }
  await startStream(context);
}

/** In control-only mode, repeats the steps from the first one that is in doubt. */
export async function restartVideo(context: CameraTaskContext): Promise<void> {
  const {link, target} = context;
  if (target.isDatalinkOpen) {
    target.isDatalinkOpen = false;
    link.closeDatalink();
    await startStream(context);
    return;
  }
  enterControlOnly(context, 'wifiPending');
  try {
    await readCredentials(context);
  } catch (error) {
    fallBackToControlOnly(context, error);
    return;
  }
  await startVideo(context);
}
