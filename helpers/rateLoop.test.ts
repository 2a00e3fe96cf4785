import {createNanoEvents} from 'nanoevents';

import {startRateLoop} from './rateLoop';

afterEach(() => {
  jest.restoreAllMocks();
  jest.clearAllTimers();
});

describe('startRateLoop', () => {
  it('holds the mean rate when every timer fires 10 ms late', () => {
    const setExactTimeout = setTimeout;
    jest
      .spyOn(global, 'setTimeout')
      .mockImplementation((callback, delayMs) =>
        setExactTimeout(callback, delayMs + 10),
      );
    const onTick = jest.fn();

    startRateLoop(50, onTick);
    jest.advanceTimersByTime(1010);

    expect(onTick).toHaveBeenCalledTimes(20);
  });

  it('skips the ticks that a stall missed', () => {
    const setExactTimeout = setTimeout;
    jest
      .spyOn(global, 'setTimeout')
      .mockImplementationOnce(callback => setExactTimeout(callback, 1000));
    const onTick = jest.fn();

    startRateLoop(50, onTick);
    jest.advanceTimersByTime(1049);

    expect(onTick).toHaveBeenCalledTimes(1);
  });

  it.each([
    [49, 0],
    [50, 1],
  ])(
    'after %d ms of paused timers, wakeups run %d ticks',
    (elapsedMs, tickCount) => {
      const emitter = createNanoEvents();
      const onTick = jest.fn();
      startRateLoop(50, onTick, onWakeup => emitter.on('wakeup', onWakeup));
      const wakeupAtMs = performance.now() + elapsedMs;
      jest.spyOn(performance, 'now').mockReturnValue(wakeupAtMs);

      emitter.emit('wakeup');
      emitter.emit('wakeup');

      expect(onTick).toHaveBeenCalledTimes(tickCount);
    },
  );

  it('can be stopped from inside a tick', () => {
    const onTick = jest.fn(() => stopLoop());
    const stopLoop = startRateLoop(50, onTick);

    jest.advanceTimersByTime(1000);

    expect(onTick).toHaveBeenCalledTimes(1);
  });
});
