/**
 * The timers of one connection or component, so that closing it cancels all of them. They use
 * `setInterval`, which the app does not, so a test can delay the phone's timers and not the camera's.
 */
export class TimerGroup {
  private readonly timers = new Set<ReturnType<typeof setInterval>>();

  scheduleOnce(delayMs: number, callback: () => void): () => void {
    const cancelTimer = this.scheduleRepeating(delayMs, () => {
      cancelTimer();
      callback();
    });
    return cancelTimer;
  }

  scheduleRepeating(periodMs: number, callback: () => void): () => void {
    const timer = setInterval(callback, periodMs);
    this.timers.add(timer);
    return () => {
      clearInterval(timer);
      this.timers.delete(timer);
    };
  }

  cancelAll(): void {
    this.timers.forEach(timer => clearInterval(timer));
    this.timers.clear();
  }
}
