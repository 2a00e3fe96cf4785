import {createNanoEvents} from 'nanoevents';

import {AbortError, waitForValue} from './async';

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
