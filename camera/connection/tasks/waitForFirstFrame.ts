import {waitForValue} from '../../../helpers/async';
import {StepError} from '../StepError';
import {enterControlOnly} from './controlOnly';
import type {CameraTaskContext} from './TaskContext';

/** A reconnect leaves playback running, so it must not wait for a frame that cannot come. */
function reportPlayback(context: CameraTaskContext): void {
  if (
    context.getState().status === 'reconnecting' &&
    context.link.getTelemetry().isPlayback
  ) {
    enterControlOnly(context, 'playbackOpen');
  }
}

/** Call it with the datalink open. Rejects when the datalink is lost first. */
export async function waitForFirstFrame(
  context: CameraTaskContext,
  signal: AbortSignal,
): Promise<void> {
  const {link, video} = context;
  reportPlayback(context);
  const hasFrame = await waitForValue<boolean>(
    reportValue => {
      const subscriptions = [
        video.events.on('frame', () => reportValue(true)),
        link.events.on('datalinkLost', () => reportValue(false)),
        link.events.on('telemetry', () => reportPlayback(context)),
      ];
      return () => subscriptions.forEach(unsubscribe => unsubscribe());
    },
    {signal},
  );
  if (!hasFrame) {
    throw new StepError('noDatagrams', 'Datalink lost before the first frame');
  }
}
