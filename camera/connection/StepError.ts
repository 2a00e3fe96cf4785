import {LinkError} from '../LinkError';
import type {ConnectionError} from './CameraConnection';

/** A failure that the state machine detects or reclassifies, such as a timeout. */
export class StepError extends Error {
  constructor(readonly code: ConnectionError, message: string) {
    super(message);
    this.name = 'StepError';
  }
}

/** Rethrows whatever is not the failure of a step: an abort, or a programming error. */
export function assertStepFailure(
  error: unknown,
): asserts error is LinkError | StepError {
  if (!(error instanceof LinkError || error instanceof StepError)) {
    throw error;
  }
}
