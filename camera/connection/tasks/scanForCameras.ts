import {waitForValue} from '../../../helpers/async';
import type {LinkError} from '../../LinkError';
import {STEP_TIMEOUT_MS} from '../runStep';
import {StepError} from '../StepError';
import type {TaskContext} from './TaskContext';

/** Reports nearby cameras for the length of one step. A scan that finds none has failed. */
export async function scanForCameras({
  link,
  events,
  signal,
  dispatch,
}: TaskContext): Promise<void> {
  let hasFoundCamera = false;
  const error = await waitForValue<LinkError>(
    reportError =>
      link.startScan(camera => {
        hasFoundCamera = true;
        events.emit('cameraDiscovered', camera);
      }, reportError),
    {signal, timeoutMs: STEP_TIMEOUT_MS},
  );
  if (error !== null) {
    throw error;
  }
  if (!hasFoundCamera) {
    throw new StepError(
      'scanTimeout',
      `No camera advertised within ${STEP_TIMEOUT_MS} ms`,
    );
  }
  dispatch({type: 'scanEnded'});
}
