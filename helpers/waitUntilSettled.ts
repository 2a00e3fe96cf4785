import {waitForValue, type WaitOptions} from './async';

/** Resolves with whether `promise` settled within `options.timeoutMs`. Rejects only on an abort. */
export async function waitUntilSettled(
  promise: Promise<unknown>,
  options: WaitOptions,
): Promise<boolean> {
  const settlement = promise.catch(() => {});
  const isSettled = await waitForValue<true>(reportValue => {
    settlement.then(() => reportValue(true));
    return () => {};
  }, options);
  return isSettled ?? false;
}
