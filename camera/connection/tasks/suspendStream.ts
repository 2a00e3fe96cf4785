import {waitForDelay} from '../../../helpers/async';
import type {TaskContext} from './TaskContext';

/** Keeps the link open for the stop repeats, which last 250 ms. */
export const CLOSE_DELAY_MS = 300;

/**
 * Releases the sockets and the decoder, which the system can invalidate in the background. Where
 * timers stop first, the reconnect on return replaces both.
 */
export async function suspendStream({
  link,
  video,
  signal,
}: TaskContext): Promise<void> {
  await waitForDelay(CLOSE_DELAY_MS, signal);
  link.closeDatalink();
  video.suspend();
}
