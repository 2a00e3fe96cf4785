const DEFAULT_TIMEOUT_MS = 120000;
const DEFAULT_POLL_INTERVAL_MS = 10;

let advanceClock: (durationMs: number) => Promise<unknown>;
let pollIntervalMs: number;

/** Jest, the screen tests and the benchmarks share the test set-up, and each registers its own fake clock. */
export function registerFakeClock(
  advance: typeof advanceClock,
  intervalMs: number = DEFAULT_POLL_INTERVAL_MS,
): void {
  advanceClock = advance;
  pollIntervalMs = intervalMs;
}

/** Advances the fake clock, and runs promise callbacks between the timers. */
export async function advanceTime(durationMs: number): Promise<void> {
  await advanceClock(durationMs);
}

/** Advances the fake clock until `predicate` holds. Throws after `timeoutMs`. */
export async function waitUntil(
  predicate: () => boolean,
  timeoutMs: number = DEFAULT_TIMEOUT_MS,
): Promise<void> {
  for (let elapsedMs = 0; !predicate(); elapsedMs += pollIntervalMs) {
    if (elapsedMs >= timeoutMs) {
      throw new Error(`Still false after ${timeoutMs} ms: ${predicate}`);
    }
    await advanceClock(pollIntervalMs);
  }
}

/** Advances the fake clock until `promise` settles, and then settles as it did. */
export async function waitForResult<Result>(
  promise: Promise<Result>,
): Promise<Result> {
  let isSettled = false;
  Promise.allSettled([promise]).then(() => (isSettled = true));
  await waitUntil(() => isSettled);
  return promise;
}
