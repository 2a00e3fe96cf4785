import {runStep} from '../runStep';
import type {CameraTaskContext} from './TaskContext';

/** Precedes every join: it starts the access point, and the SSID or password may have changed. */
export async function readCredentials({
  link,
  events,
  target,
  signal,
  dispatch,
}: CameraTaskContext): Promise<void> {
  const {ssid} = await runStep(
    stepSignal => link.readWifiCredentials(stepSignal),
    {signal},
  );
  // The camera's name is its SSID, which reveals a rename even without a scan.
  const camera = {...target.camera, name: ssid};
  dispatch({type: 'credentialsRead', camera});
  events.emit('cameraPaired', camera, ssid);
}
