import {waitForValue} from '../../helpers/async';
import {throwIfAborted} from '../../helpers/throwIfAborted';

interface TaskLimits {
  signals: readonly AbortSignal[];
  timeoutMs?: number;
}

/**
 * Runs `task` with a signal that aborts with any of `signals` or after `timeoutMs`.
 * Resolves with null on timeout, and rejects with AbortError when one of `signals` aborted.
 */
export async function runCancellableTask<Result>(
  task: (signal: AbortSignal) => Promise<Result>,
  {signals, timeoutMs}: TaskLimits,
): Promise<Result | null> {
  signals.forEach(throwIfAborted);
  const controller = new AbortController();
  const abortTask = (): void => controller.abort();
  const timer =
    timeoutMs === undefined ? undefined : setTimeout(abortTask, timeoutMs);
  signals.forEach(signal => signal.addEventListener('abort', abortTask));
  try {
    const result = await task(controller.signal);
    signals.forEach(throwIfAborted);
    return result;
  } catch (error) {
    signals.forEach(throwIfAborted);
    if (!controller.signal.aborted) {
      throw error;
    }
    return null;
  } finally {
    clearTimeout(timer);
    signals.forEach(signal => signal.removeEventListener('abort', abortTask));
  }
}

/** Settles as `promise` does, or rejects with AbortError as soon as `signal` aborts. */
export async function waitForPromise<Result>(
  promise: Promise<Result>,
  signal: AbortSignal,
): Promise<Result> {
  const settlement = promise.catch(() => null);
  await waitForValue(
    reportValue => {
      settlement.then(reportValue);
      return () => {};
    },
    {signal},
  );
  return promise;
}
