import {waitForValue, type WaitOptions} from '../helpers/async';

/**
 * Resolves with true once `promise` is fulfilled or rejected, or with false after `timeoutMs`.
 * Rejects with AbortError when `signal` aborts. A later rejection of `promise` is ignored.
 */
export async function waitUntilSettled(
  promise: Promise<unknown>,
  options: WaitOptions,
): Promise<boolean> {
  const isSettled = await waitForValue<true>(reportValue => {
    const reportSettled = (): void => reportValue(true);
    promise.then(reportSettled, reportSettled);
    return () => {};
  }, options);
  return isSettled ?? false;
}
