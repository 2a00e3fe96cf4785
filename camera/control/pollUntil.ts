import {
  throwIfAborted,
  waitForValue,
  type WaitOptions,
} from '../../helpers/async';
import {startRateLoop} from '../../helpers/rateLoop';
import {COMMAND_PERIOD_MS} from './CameraControl';

/**
 * Calls `isDone` in the calling tick and then at the command rate. Resolves true once it returns
 * true, or false after `timeoutMs`. Rejects with AbortError when `signal` aborts.
 */
export async function pollUntil(
  isDone: () => boolean,
  options: WaitOptions,
): Promise<boolean> {
  throwIfAborted(options.signal);
  if (isDone()) {
    return true;
  }
  const result = await waitForValue<true>(
    reportValue =>
      startRateLoop(COMMAND_PERIOD_MS, () => {
        if (isDone()) {
          reportValue(true);
        }
      }),
    options,
  );
  return result ?? false;
}
