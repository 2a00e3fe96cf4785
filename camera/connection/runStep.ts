import {
  runCancellableTask,
  waitUntilSettled,
  type WaitOptions,
} from '../../helpers/async';
import {StepError} from './StepError';

export const STEP_TIMEOUT_MS = 15000;

interface StepOptions extends WaitOptions {
  /** Replaces the timeout error. The operation continues unless this callback throws. */
  onTimeout?: () => void;
}

/** Runs `operation` under a time limit, and aborts it when the step ends. */
export function runStep<Result>(
  operation: (signal: AbortSignal) => Promise<Result>,
  {signal, timeoutMs = STEP_TIMEOUT_MS, onTimeout}: StepOptions,
): Promise<Result> {
  return runCancellableTask(
    async stepSignal => {
      const result = operation(stepSignal);
      if (!(await waitUntilSettled(result, {signal, timeoutMs}))) {
        if (onTimeout === undefined) {
          throw new StepError('stepTimeout', `Step exceeded ${timeoutMs} ms`);
        }
        onTimeout();
      }
      return result;
    },
    [signal],
  );
}
