import type {Unsubscribe} from './events';

/**
 * Calls `onTick` every `periodMs`, first after one period, until the returned function is called.
 *
 * React Native timers fire on display frames and `setInterval` re-arms from the firing time, which
 * turns 20 Hz into as little as 15 Hz. An accumulated deadline holds the mean rate. Ticks missed
 * during a stall of more than one period are skipped, not sent in a burst.
 *
 * Android pauses timers under system dialogs and in the background, but still delivers network
 * events. Each event of `subscribeToWakeups` runs an overdue tick.
 */
export function startRateLoop(
  periodMs: number,
  onTick: () => void,
  subscribeToWakeups?: (onWakeup: () => void) => Unsubscribe,
): () => void {
  let deadlineMs = performance.now() + periodMs;

  const runTick = (): void => {
    const nowMs = performance.now();
    const hasStalled = nowMs - deadlineMs > periodMs;
    deadlineMs = (hasStalled ? nowMs : deadlineMs) + periodMs;
    timer = setTimeout(runTick, deadlineMs - nowMs);
    onTick();
  };

  let timer = setTimeout(runTick, periodMs);
  const unsubscribe = subscribeToWakeups?.(() => {
    if (performance.now() >= deadlineMs) {
      clearTimeout(timer);
      runTick();
    }
  });
  return () => {
    // An emitter still calls a listener that was removed during the same event.
    deadlineMs = Infinity;
    clearTimeout(timer);
    unsubscribe?.();
  };
}
