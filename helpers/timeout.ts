const SLICE_MS = 250;

/**
 * Calls `onTimeout` after `timeoutMs`, unless the returned function is called first.
 *
 * A JS stall or a pause of the timers counts as at most two slices. Otherwise the overdue timer
 * would fire ahead of the queued event that it was waiting for.
 */
export function startTimeout(
  timeoutMs: number,
  onTimeout: () => void,
): () => void {
  let timer: ReturnType<typeof setTimeout>;

  const scheduleSlice = (remainingMs: number): void => {
    const startMs = performance.now();
    timer = setTimeout(() => {
      const elapsedMs = Math.min(performance.now() - startMs, 2 * SLICE_MS);
      if (remainingMs <= Math.max(elapsedMs, SLICE_MS)) {
        onTimeout();
      } else {
        scheduleSlice(remainingMs - elapsedMs);
      }
    }, Math.min(remainingMs, SLICE_MS));
  };

  scheduleSlice(timeoutMs);
  return () => clearTimeout(timer);
}
