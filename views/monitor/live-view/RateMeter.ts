/** The time over which the rate is averaged. */
const WINDOW_MS = 100;
/** Events that queued up arrive together, and must not give a huge rate. */
const MINIMUM_ELAPSED_MS = 1000 / 60;

interface Sample {
  value: number;
  timeMs: number;
}

/** Measures how fast a value changes, independently of how often it is sampled. */
export class RateMeter {
  private samples: Sample[];

  constructor(initialValue: number) {
    this.samples = [{value: initialValue, timeMs: performance.now()}];
  }

  /** Records `value` and returns its change per second. */
  addSample(value: number): number {
    const timeMs = performance.now();
    const windowStartMs = timeMs - WINDOW_MS;
    const previous = this.samples[this.samples.length - 1];
    this.samples =
      previous.timeMs < windowStartMs
        ? [{value: previous.value, timeMs: windowStartMs}]
        : this.samples.filter(sample => sample.timeMs >= windowStartMs);
    this.samples.push({value, timeMs});

    const [oldest] = this.samples;
    const elapsedMs = Math.max(timeMs - oldest.timeMs, MINIMUM_ELAPSED_MS);
    return ((value - oldest.value) * 1000) / elapsedMs;
  }
}
