import {AbortError} from '../../helpers/async';
import {runStep} from './runStep';

/** Starts a step whose operation ignores its signal and resolves after 20 s. */
function startSlowStep(onTimeout = undefined) {
  const controller = new AbortController();
  const step = {controller, operationSignal: null, outcome: 'pending'};
  const recordOutcome = outcome => (step.outcome = outcome);
  runStep(
    signal => {
      step.operationSignal = signal;
      return new Promise(resolve => setTimeout(resolve, 20000, 'late reply'));
    },
    {signal: controller.signal, onTimeout},
  ).then(recordOutcome, recordOutcome);
  return step;
}

it('aborts the operation and fails after 15 s', async () => {
  const step = startSlowStep();

  await jest.advanceTimersByTimeAsync(15000);

  expect(step.outcome).toMatchObject({code: 'stepTimeout'});
  expect(step.operationSignal.aborted).toBe(true);
});

it('lets the operation finish when onTimeout handles the timeout', async () => {
  const onTimeout = jest.fn();
  const step = startSlowStep(onTimeout);

  await jest.advanceTimersByTimeAsync(20000);

  expect(onTimeout).toHaveBeenCalledTimes(1);
  expect(step.outcome).toBe('late reply');
});

it('aborts the operation in the tick of its own abort', () => {
  const step = startSlowStep();

  step.controller.abort();

  expect(step.operationSignal.aborted).toBe(true);
});

it('discards a result that arrives after its abort', async () => {
  const step = startSlowStep();

  step.controller.abort();
  await jest.advanceTimersByTimeAsync(20000);

  expect(step.outcome).toBeInstanceOf(AbortError);
});
