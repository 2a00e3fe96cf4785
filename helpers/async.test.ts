import {createNanoEvents} from 'nanoevents';

import {
  AbortError,
  runCancellableTask,
  runWithTimeout,
  waitForValue,
} from './async';

function startWaiting(controller = new AbortController()) {
  const emitter = createNanoEvents();
  const result = waitForValue(report => emitter.on('value', report), {
    signal: controller.signal,
    timeoutMs: 100,
  });
  return {emitter, controller, result};
}

describe('waitForValue', () => {
  it('resolves with the first reported value', async () => {
    const {emitter, result} = startWaiting();

    emitter.emit('value', 7);

    expect(await result).toBe(7);
  });

  it('resolves with null at the timeout', async () => {
    const {result} = startWaiting();

    jest.advanceTimersByTime(100);

    expect(await result).toBeNull();
  });

  it('rejects when the signal was aborted before the call', async () => {
    const controller = new AbortController();
    controller.abort();

    await expect(startWaiting(controller).result).rejects.toThrow(AbortError);
  });

  it('leaves no listener or timer after an abort', async () => {
    const {emitter, controller, result} = startWaiting();

    controller.abort();

    await expect(result).rejects.toThrow(AbortError);
    expect([emitter.events.value, jest.getTimerCount()]).toEqual([[], 0]);
  });
});

describe('a task that ignores its signal', () => {
  const createEndlessTask = () => jest.fn(() => new Promise(() => {}));

  it('is abandoned when any signal of runCancellableTask aborts', async () => {
    const controller = new AbortController();
    const signals = [new AbortController().signal, controller.signal];
    const result = runCancellableTask(createEndlessTask(), signals);

    controller.abort();

    await expect(result).rejects.toThrow(AbortError);
  });

  it('is aborted and yields null at the timeout of runWithTimeout', async () => {
    const task = createEndlessTask();
    const {signal} = new AbortController();
    const result = runWithTimeout(task, {signal, timeoutMs: 100});

    jest.advanceTimersByTime(100);

    expect(await result).toBeNull();
    expect(task.mock.calls[0][0].aborted).toBe(true);
  });
});
