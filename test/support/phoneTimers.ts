import type {PhoneConditions} from '../simulator/phone/conditions';

const FRAME_PERIOD_MS = 1000 / 60;

/**
 * Makes `setTimeout` behave as on a phone in each test of the calling file or block: it fires on
 * 60 Hz display frames and can be paused. The simulated camera's timers stay exact.
 */
export function installPhoneTimers() {
  const exactTimers = {setTimeout, clearTimeout};
  /** In order of creation. */
  const timers = new Map<unknown, {callback: () => void; isDue: boolean}>();
  let isPaused = false;

  function fireTimer(timer: unknown) {
    const {callback} = timers.get(timer);
    if (isPaused) {
      timers.set(timer, {callback, isDue: true});
    } else {
      timers.delete(timer);
      callback();
    }
  }

  function setFrameTimeout(callback: () => void, delayMs = 0) {
    const nowMs = performance.now();
    const frameIndex = Math.floor((nowMs + delayMs) / FRAME_PERIOD_MS) + 1;
    const timer = exactTimers.setTimeout(
      () => fireTimer(timer),
      Math.ceil(frameIndex * FRAME_PERIOD_MS - nowMs),
    );
    timers.set(timer, {callback, isDue: false});
    return timer;
  }

  function clearFrameTimeout(timer: ReturnType<typeof setTimeout>) {
    timers.delete(timer);
    exactTimers.clearTimeout(timer);
  }

  /** As under an Android system dialog: datagrams and BLE notifications still arrive. */
  function pauseTimers() {
    isPaused = true;
  }

  async function resumeTimers() {
    isPaused = false;
    for (const timer of [...timers.keys()]) {
      if (timers.get(timer)?.isDue) {
        fireTimer(timer);
        await jest.advanceTimersByTimeAsync(0);
      }
    }
  }

  /** The worst order follows the stall: the overdue timers first, then the queued datagrams. */
  async function stallThread(conditions: PhoneConditions, durationMs: number) {
    // With a latency, each datagram is delivered by a timer.
    conditions.latencyMs = 1;
    pauseTimers();
    await jest.advanceTimersByTimeAsync(durationMs);
    await resumeTimers();
  }

  beforeEach(() => {
    isPaused = false;
    timers.clear();
    Object.assign(global, {
      setTimeout: setFrameTimeout,
      clearTimeout: clearFrameTimeout,
    });
  });
  afterEach(() => {
    Object.assign(global, exactTimers);
  });

  return {pauseTimers, resumeTimers, stallThread};
}
