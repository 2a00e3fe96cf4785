import {waitForValue} from '../../../helpers/async';
import {startRateLoop} from '../../../helpers/rateLoop';
import type {TaskContext} from './TaskContext';

/** Keeps the link open for the stop repeats, which last 250 ms. */
export const CLOSE_DELAY_MS = 300;

/** Releases the sockets and the decoder, which the system can invalidate in the background. */
export async function suspendStream({
  link,
  video,
  signal,
}: TaskContext): Promise<void> {
  // Android fires no timer in the background, so an attitude report can also end the delay.
  await waitForValue<void>(
    endDelay =>
      startRateLoop(CLOSE_DELAY_MS, endDelay, onWakeup =>
        link.events.on('attitude', onWakeup),
      ),
    {signal},
  );
  link.closeDatalink();
  video.suspend();
}
