import type {ReceivedAttitude} from './AttitudeMonitor';

/** By then the stop repeats have ended, and the reports have shown the end of the coasting. */
const WATCH_START_MS = 1000;
/** A longer loss of commands stalls the video, whose recovery ends in new stops. */
const WATCH_END_MS = 5000;

/**
 * Detects a gimbal that keeps moving after the stick was centred. Commands can be lost while
 * reports still arrive, and the link does not see that as an outage.
 */
export class StopWatchdog {
  /** Infinity while the stick is deflected. */
  private stoppedAtMs = -Infinity;

  recordDeflection(): void {
    this.stoppedAtMs = Infinity;
  }

  recordStop(): void {
    if (performance.now() - this.stoppedAtMs < WATCH_END_MS) {
      this.stoppedAtMs = performance.now();
    }
  }

  /** Call it when the camera is told to move by itself. */
  disarm(): void {
    this.stoppedAtMs = -Infinity;
  }

  isStopMissed({receivedAtMs, changedAtMs}: ReceivedAttitude): boolean {
    const elapsedMs = receivedAtMs - this.stoppedAtMs;
    return (
      changedAtMs === receivedAtMs &&
      elapsedMs >= WATCH_START_MS &&
      elapsedMs < WATCH_END_MS
    );
  }
}
