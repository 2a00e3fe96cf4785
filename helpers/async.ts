import type {Unsubscribe} from './events';
import {startTimeout} from './timeout';

/** Rejects a wait whose signal was aborted. React Native's AbortSignal carries no `reason`. */
export class AbortError extends Error {
  constructor() {
    super('The operation was aborted');
    this.name = 'AbortError';
  }
}

/** React Native's AbortSignal lacks the method of this name. */
export function throwIfAborted(signal: AbortSignal): void {
  if (signal.aborted) {
    throw new AbortError();
  }
}

/** A `catch` handler for background tasks, for which an abort is the normal end. */
export function ignoreAbortError(error: unknown): void {
  if (!(error instanceof AbortError)) {
    throw error;
  }
}

export interface WaitOptions {
  signal: AbortSignal;
  /** Without it, the wait ends only with a value or an abort. */
  timeoutMs?: number;
}

/**
 * Resolves with the first value that `subscribe` reports, or with null after `timeoutMs`.
 * Rejects with AbortError when `signal` aborts. Every outcome removes the subscription and timer.
 * `subscribe` must not report a value before it returns.
 */
export function waitForValue<Value>(
  subscribe: (reportValue: (value: Value) => void) => Unsubscribe,
  {signal, timeoutMs}: WaitOptions,
): Promise<Value | null> {
  return new Promise((resolve, reject) => {
    if (signal.aborted) {
      reject(new AbortError());
      return;
    }
    const releaseResources = (): void => {
      cancelTimeout?.();
      unsubscribe();
      signal.removeEventListener('abort', handleAbort);
    };
    const handleAbort = (): void => {
      releaseResources();
      reject(new AbortError());
    };
    const handleValue = (value: Value | null): void => {
      releaseResources();
      resolve(value);
    };
    const cancelTimeout =
      timeoutMs === undefined
        ? undefined
        : startTimeout(timeoutMs, () => handleValue(null));
    const unsubscribe = subscribe(handleValue);
    signal.addEventListener('abort', handleAbort);
  });
}

/** Resolves after `delayMs`. Rejects with AbortError when `signal` aborts. */
export async function waitForDelay(
  delayMs: number,
  signal: AbortSignal,
): Promise<void> {
  await waitForValue(() => () => {}, {signal, timeoutMs: delayMs});
}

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
  throwIfAborted(options.signal);
  return isSettled ?? false;
}

/** Settles as `promise` does, or rejects with AbortError as soon as `signal` aborts. */
export async function waitForPromise<Result>(
  promise: Promise<Result>,
  signal: AbortSignal,
): Promise<Result> {
  await waitUntilSettled(promise, {signal});
  return promise;
}

/**
 * Runs `task` with a signal that aborts with any of `signals`, and when the task ends.
 * Rejects with AbortError as soon as one of `signals` aborts, so a late result is never returned.
 */
export async function runCancellableTask<Result>(
  task: (signal: AbortSignal) => Promise<Result>,
  signals: readonly AbortSignal[],
): Promise<Result> {
  signals.forEach(throwIfAborted);
  const controller = new AbortController();
  const abortTask = (): void => controller.abort();
  signals.forEach(signal => signal.addEventListener('abort', abortTask));
  try {
    return await waitForPromise(task(controller.signal), controller.signal);
  } finally {
    signals.forEach(signal => signal.removeEventListener('abort', abortTask));
    abortTask();
  }
}

/** Like `runCancellableTask`, but aborts `task` and resolves with null after `options.timeoutMs`. */
export function runWithTimeout<Result>(
  task: (signal: AbortSignal) => Promise<Result>,
  options: WaitOptions,
): Promise<Result | null> {
  return runCancellableTask(
    async taskSignal => {
      const result = task(taskSignal);
      return (await waitUntilSettled(result, options)) ? result : null;
    },
    [options.signal],
  );
}
