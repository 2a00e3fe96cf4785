import type {WaitOptions} from '../../helpers/async';
import {throwIfAborted} from '../../helpers/throwIfAborted';
import {waitUntilSettled} from '../../helpers/waitUntilSettled';
import {StepError} from './StepError';

export const STEP_TIMEOUT_MS = 15000;

interface StepOptions extends WaitOptions {
  /** Replaces the timeout error. The operation continues unless this callback throws. */
  onTimeout?: () => void;
}

/**
 * Runs `operation` under a time limit, and aborts it when the step ends. Once `signal` has aborted
 * the step rejects with AbortError, so a late result never reaches the caller.
 */
export async function runStep<Result>(
  operation: (signal: AbortSignal) => Promise<Result>,
  {signal, timeoutMs = STEP_TIMEOUT_MS, onTimeout}: StepOptions,
): Promise<Result> {
  throwIfAborted(signal);
  const controller = new AbortController();
  const abortOperation = (): void => controller.abort();
  signal.addEventListener('abort', abortOperation);
  try {
    const result = operation(controller.signal);
    if (!(await waitUntilSettled(result, {signal, timeoutMs}))) {
      if (onTimeout === undefined) {
        throw new StepError('stepTimeout', `Step exceeded ${timeoutMs} ms`);
      }
      onTimeout();
      await waitUntilSettled(result, {signal});
    }
    return await result;
  } finally {
    signal.removeEventListener('abort', abortOperation);
    abortOperation();
  }
}
