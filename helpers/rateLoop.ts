/**
 * Calls `onTick` every `periodMs`, first after one period, until the returned function is called.
 *
 * React Native timers fire on display frames and `setInterval` re-arms from the firing time, which
 * turns 20 Hz into as little as 15 Hz. An accumulated deadline holds the mean rate. Ticks missed
 * during a stall of more than one period are skipped, not sent in a burst.
 */
export function startRateLoop(
  periodMs: number,
  onTick: () => void,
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
  return () => clearTimeout(timer);
}
