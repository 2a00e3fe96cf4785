import type {Unsubscribe} from './events';

/** Rejects a wait whose signal was aborted. React Native's AbortSignal carries no `reason`. */
export class AbortError extends Error {
  constructor() {
    super('The operation was aborted');
    this.name = 'AbortError';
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
      clearTimeout(timer);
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
    const timer =
      timeoutMs === undefined
        ? undefined
        : setTimeout(() => handleValue(null), timeoutMs);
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

/** A `catch` handler for background tasks, for which an abort is the normal end. */
export function ignoreAbortError(error: unknown): void {
  if (!(error instanceof AbortError)) {
    throw error;
  }
}
